import type { Point, Rectangle } from '@nibwire/protocol';

import { BYTES_PER_PIXEL, type ScreenCapturer } from '../../../desktop/src/platform/types';
import { createWindowsCapturer } from '../../../desktop/src/platform/windows';

/** Reduces the Windows capturer's images and callbacks to values that JSON can carry. */
export class CaptureProbe {
  private capturer: ScreenCapturer | null = null;
  private changes: Rectangle[] = [];

  openCapturer(): { reportsChanges: boolean } {
    this.capturer = createWindowsCapturer();
    this.capturer.watchChanges?.((regions) => this.changes.push(...regions));
    return { reportsChanges: this.capturer.watchChanges !== undefined };
  }

  /** Returns the regions that were reported since the previous call. */
  takeChanges(): Rectangle[] {
    return this.changes.splice(0);
  }

  /** Returns 0xRRGGBB at each of `points`, which are relative to `region`. */
  captureColors(region: Rectangle, points: Point[]): number[] {
    if (!this.capturer) throw new Error('captureColors requires openCapturer');
    const { pixels, bytesPerRow } = this.capturer.captureRegion(region, 1);
    return points.map(({ x, y }) => pixels.readUIntLE(y * bytesPerRow + x * BYTES_PER_PIXEL, 3));
  }

  closeCapturer(): void {
    this.capturer?.close();
    this.capturer = null;
  }
}
