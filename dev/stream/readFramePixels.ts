import type { Rectangle } from '@nibwire/protocol';
import { AlphaType, ColorType } from '@shopify/react-native-skia/lib/commonjs/headless';

import type { PresentedFrame, SkiaApi } from '@/stream/types';

/** Draws `frame` at `scale` and returns the pixels in `bounds` as 0xRRGGBB, row by row. */
export function readFramePixels(
  skia: SkiaApi,
  frame: PresentedFrame,
  bounds: Rectangle = { x: 0, y: 0, ...frame.size },
  scale = 1,
): Int32Array {
  const { x, y, width, height } = bounds;
  const surface = skia.Surface.Make(width, height);
  if (!surface) throw new Error(`cannot allocate a ${width}×${height} surface`);
  const canvas = surface.getCanvas();
  canvas.translate(-x, -y);
  canvas.scale(scale, scale);
  canvas.drawPicture(frame.picture);
  const format = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
  const bytes = canvas.readPixels(0, 0, { width, height, ...format });
  surface.dispose();
  if (!bytes) throw new Error(`cannot read ${width}×${height} pixels`);
  const rgbaView = new DataView(bytes.buffer);
  return new Int32Array(width * height).map((_, index) => rgbaView.getUint32(index * 4) >>> 8);
}
