import {
  clamp,
  MAX_VIEWPORT_SIDE_PX,
  type Rectangle,
  type Size,
  type Viewport,
} from '@nibwire/protocol';

import { roundOutward } from './rectangles';
import type { SourceGeometry } from './types';

/** How the visible part of a source maps to the picture, the one pixel grid of its frames. */
export class PictureLayout {
  /** The visible part of the source, in desktop coordinates. */
  readonly captureBounds: Rectangle;
  /** The size of `captureBounds` in physical pixels. */
  readonly captureSize: Size;
  /** Never larger than `captureSize`: the device enlarges a zoomed picture itself. */
  readonly picture: Viewport;

  constructor(
    readonly source: SourceGeometry,
    viewport: Viewport,
  ) {
    const { bounds, pixelRatio } = source;
    const crop = getCrop(bounds, viewport.region);
    this.captureBounds = { ...crop, x: bounds.x + crop.x, y: bounds.y + crop.y };
    this.captureSize = { width: crop.width * pixelRatio, height: crop.height * pixelRatio };

    const scale = Math.min(
      1,
      viewport.width / (viewport.region.width * bounds.width * pixelRatio),
      viewport.height / (viewport.region.height * bounds.height * pixelRatio),
    );
    this.picture = {
      width: clamp(Math.round(this.captureSize.width * scale), 1, MAX_VIEWPORT_SIDE_PX),
      height: clamp(Math.round(this.captureSize.height * scale), 1, MAX_VIEWPORT_SIDE_PX),
      region: {
        x: crop.x / bounds.width,
        y: crop.y / bounds.height,
        width: crop.width / bounds.width,
        height: crop.height / bounds.height,
      },
    };
  }

  /** Returns every pixel of the picture that the captured pixels in `bounds` contribute to. */
  mapCaptureToPicture({ x, y, width, height }: Rectangle): Rectangle {
    const { picture, captureSize } = this;
    const mapX = (value: number): number => (value * picture.width) / captureSize.width;
    const mapY = (value: number): number => (value * picture.height) / captureSize.height;
    return roundOutward({ x: mapX(x), y: mapY(y) }, { x: mapX(x + width), y: mapY(y + height) });
  }
}

/** Returns `region` in whole units of the source: inside it, and at least 1×1. */
function getCrop({ width, height }: Size, region: Rectangle): Rectangle {
  const x = Math.min(region.x * width, width - 1);
  const y = Math.min(region.y * height, height - 1);
  const right = clamp((region.x + region.width) * width, x + 1, width);
  const bottom = clamp((region.y + region.height) * height, y + 1, height);
  return roundOutward({ x, y }, { x: right, y: bottom });
}
