import type { Rectangle } from '@nibwire/protocol';

import type { ScreenCapturer } from '../platform/types';
import type { PictureLayout } from './PictureLayout';
import { mergeRectangles } from './rectangles';
import type { RgbImage } from './RgbImage';
import { samplePixels } from './samplePixels';
import { scalePixels } from './scalePixels';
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

  readPixels(bounds: Rectangle): RgbImage {
    return scalePixels(this.shadow, this.layout.picture, bounds);
  }

  /** Faster and less exact than `readPixels`. The image has `scale` times the size of `bounds`. */
  readApproximatePixels({ x, y, width, height }: Rectangle, scale: number): RgbImage {
    const { picture, captureSize } = this.layout;
    const ratioX = captureSize.width / picture.width;
    const ratioY = captureSize.height / picture.height;
    return samplePixels(
      this.shadow,
      { x: x * ratioX, y: y * ratioY, width: width * ratioX, height: height * ratioY },
      { width: Math.ceil(width * scale), height: Math.ceil(height * scale) },
    );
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
