import { intersectRectangles, type Rectangle, type Size } from '@nibwire/protocol';

import type { CapturedImage, ScreenCapturer } from '../../desktop/src/platform/types';

/** Returns the colour of a pixel as 0xRRGGBB. */
export type Pattern = (x: number, y: number) => number;

/** Pixels that no codec can compress. */
export function createNoisePattern(seed: number): Pattern {
  return (x, y) => {
    const mixed = Math.imul(x + y * 8_191 + seed * 131_071, 0x9e3779b1);
    return Math.imul(mixed ^ (mixed >>> 15), 0x85ebca6b) >>> 8;
  };
}

/** A white screen in memory. Every rectangle but a captured region is in physical pixels. */
export class FakeScreen {
  readonly bounds: Rectangle;
  /** Thrown by each capture while it is set. */
  captureError: Error | null = null;
  captureCount = 0;
  private readonly pixels: Int32Array;
  private readonly openCapturers = new Map<object, ((regions: Rectangle[]) => void) | null>();

  constructor(
    size: Size,
    readonly pixelRatio = 1,
  ) {
    this.bounds = { x: 0, y: 0, ...size };
    this.pixels = new Int32Array(size.width * size.height).fill(0xffffff);
  }

  get openCapturerCount(): number {
    return this.openCapturers.size;
  }

  drawPattern(pattern: Pattern, bounds = this.bounds): void {
    const area = intersectRectangles(bounds, this.bounds);
    if (!area) return;
    for (let y = area.y; y < area.y + area.height; y++) {
      for (let x = area.x; x < area.x + area.width; x++) {
        this.pixels[y * this.bounds.width + x] = pattern(x, y);
      }
    }
    const x = Math.floor(area.x / this.pixelRatio);
    const y = Math.floor(area.y / this.pixelRatio);
    for (const onChange of this.openCapturers.values()) onChange?.([{ ...area, x, y }]);
  }

  readPixels({ x, y, width, height } = this.bounds): Int32Array {
    const pixels = new Int32Array(width * height);
    for (let row = 0; row < height; row++) {
      const start = (y + row) * this.bounds.width + x;
      pixels.set(this.pixels.subarray(start, start + width), row * width);
    }
    return pixels;
  }

  createCapturer({ hasNotifications = true } = {}): ScreenCapturer {
    const capturer: ScreenCapturer = {
      captureRegion: (region) => this.captureRegion(region),
      close: () => this.openCapturers.delete(capturer),
    };
    if (hasNotifications) {
      capturer.watchChanges = (onChange) => this.openCapturers.set(capturer, onChange);
    }
    this.openCapturers.set(capturer, null);
    return capturer;
  }

  private captureRegion(region: Rectangle): CapturedImage {
    this.captureCount++;
    if (this.captureError) throw this.captureError;
    const { pixelRatio } = this;
    const size = { width: region.width * pixelRatio, height: region.height * pixelRatio };
    const { buffer } = this.readPixels({
      x: region.x * pixelRatio,
      y: region.y * pixelRatio,
      ...size,
    });
    return { ...size, pixels: Buffer.from(buffer), bytesPerRow: size.width * 4 };
  }
}
