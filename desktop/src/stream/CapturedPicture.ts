import type { Rectangle } from '@nibwire/protocol';

import type { ScreenCapturer } from '../platform/types';
import type { PictureLayout } from './PictureLayout';
import { mergeRectangles } from './rectangles';
import { scalePixels, type RgbImage } from './scalePixels';
import { ShadowFramebuffer } from './ShadowFramebuffer';

/** The newest captured pixels of one layout, read on the picture's grid. */
export class CapturedPicture {
  private readonly shadow: ShadowFramebuffer;

  constructor(
    private readonly capturer: ScreenCapturer,
    private readonly layout: PictureLayout,
  ) {
    this.shadow = new ShadowFramebuffer(layout.captureSize);
  }

  /** Captures `regions`, which are inside `captureBounds`; returns the picture's dirty rectangles. */
  captureRegions(regions: Rectangle[]): Rectangle[] {
    const changes = regions.flatMap((region) => this.captureRegion(region));
    return mergeRectangles(changes.map((change) => this.layout.mapCaptureToPicture(change)));
  }

  /** A `scale` below 1 returns a smaller image of the same `bounds`. */
  readPixels(bounds: Rectangle, scale = 1): RgbImage {
    const scaleRange = (start: number, length: number): [number, number] => {
      const scaledStart = Math.floor(start * scale);
      return [scaledStart, Math.ceil((start + length) * scale) - scaledStart];
    };
    const { picture } = this.layout;
    const gridSize = {
      width: Math.ceil(picture.width * scale),
      height: Math.ceil(picture.height * scale),
    };
    const [x, width] = scaleRange(bounds.x, bounds.width);
    const [y, height] = scaleRange(bounds.y, bounds.height);
    return scalePixels(this.shadow, gridSize, { x, y, width, height });
  }

  private captureRegion(region: Rectangle): Rectangle[] {
    const { captureBounds, source } = this.layout;
    const { pixelRatio } = source;
    const image = this.capturer.captureRegion(region, pixelRatio);
    if (image.width !== region.width * pixelRatio || image.height !== region.height * pixelRatio) {
      throw new Error(
        `captured ${image.width}×${image.height} pixels for a ${region.width}×${region.height} region at pixelRatio ${pixelRatio}`,
      );
    }
    return this.shadow.updatePixels(image, {
      x: (region.x - captureBounds.x) * pixelRatio,
      y: (region.y - captureBounds.y) * pixelRatio,
    });
  }
}
