import type { Rectangle } from '@nibwire/protocol';
import type { ClipOp, FilterMode, MipmapMode, SkCanvas } from '@shopify/react-native-skia';

import type { Patch } from './types';

// Importing these enums as values would load React Native, and this module also runs in Node.
const CLIP_INTERSECT: ClipOp.Intersect = 1;
const FILTER_LINEAR: FilterMode.Linear = 1;
const MIPMAP_NONE: MipmapMode.None = 0;

/** Draws the part of `patch` inside `clip`. Adjacent clips leave no gap at any scale. */
export function drawPatch(canvas: SkCanvas, { image, bounds }: Patch, clip: Rectangle): void {
  canvas.save();
  canvas.clipRect(clip, CLIP_INTERSECT, false);
  canvas.translate(bounds.x, bounds.y);
  canvas.scale(bounds.width / image.width(), bounds.height / image.height());
  canvas.drawImageOptions(image, 0, 0, FILTER_LINEAR, MIPMAP_NONE);
  canvas.restore();
}
