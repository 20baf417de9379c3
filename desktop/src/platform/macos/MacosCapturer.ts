import type { Rectangle } from '@nibwire/protocol';

import { BYTES_PER_PIXEL, type CapturedImage, type ScreenCapturer } from '../types';
import type { NativeApi } from './native/createNativeApi';
import { type ReleasePool, withReleasePool } from './native/releasePool';
import type { Reference } from './native/types';
import { NULL_WINDOW_ID, WindowListOption } from './windowSystem/windowList';

const BEST_RESOLUTION = 1 << 3;
const NOMINAL_RESOLUTION = 1 << 4;
const BITS_PER_COMPONENT = 8;
const COPY_BLEND_MODE = 17;

/** kCGImageAlphaNoneSkipFirst with kCGBitmapByteOrder32Little: blue, green, red, unused. */
const BGRX_BITMAP_INFO = 6 | (2 << 12);

/** macOS reports no changed regions to this API, so the stream polls. */
export class MacosCapturer implements ScreenCapturer {
  private buffer = Buffer.alloc(0);

  constructor(private readonly api: NativeApi) {}

  captureRegion(region: Rectangle, pixelRatio: number): CapturedImage {
    const { api } = this;
    const resolution = pixelRatio > 1 ? BEST_RESOLUTION : NOMINAL_RESOLUTION;
    const target = this.allocateImage(region.width * pixelRatio, region.height * pixelRatio);
    withReleasePool(api, (pool) => {
      const image = api.CGWindowListCreateImage(
        region,
        WindowListOption.onScreen,
        NULL_WINDOW_ID,
        resolution,
      );
      this.drawImage(pool, pool.add('CGImage', image), target);
    });
    return target;
  }

  close(): void {
    this.buffer = Buffer.alloc(0);
  }

  private allocateImage(width: number, height: number): CapturedImage {
    const bytesPerRow = width * BYTES_PER_PIXEL;
    const byteCount = bytesPerRow * height;
    if (this.buffer.length < byteCount) this.buffer = Buffer.alloc(byteCount);
    return { width, height, bytesPerRow, pixels: this.buffer.subarray(0, byteCount) };
  }

  /** Drawing converts the image's row padding, byte order, colour space and scale, which vary. */
  private drawImage(pool: ReleasePool, image: Reference, target: CapturedImage): void {
    const { api } = this;
    const { pixels, width, height, bytesPerRow } = target;
    const colorSpaceName = api.getConstant('kCGColorSpaceSRGB');
    const colorSpace = pool.add('CGColorSpace', api.CGColorSpaceCreateWithName(colorSpaceName));
    const context = pool.add(
      'CGContext',
      api.CGBitmapContextCreate(
        pixels,
        width,
        height,
        BITS_PER_COMPONENT,
        bytesPerRow,
        colorSpace,
        BGRX_BITMAP_INFO,
      ),
    );
    // Areas between displays are transparent, and blending would keep the previous capture there.
    api.CGContextSetBlendMode(context, COPY_BLEND_MODE);
    api.CGContextDrawImage(context, { x: 0, y: 0, width, height }, image);
  }
}
