import type { Rectangle } from '@nibwire/protocol';

import { BYTES_PER_PIXEL, type CapturedImage, type ScreenCapturer } from '../types';
import { DamageWatcher } from './DamageWatcher';
import { COLOR_DEPTH, SharedSegment } from './SharedSegment';
import type { XConnection } from './XConnection';

export class X11Capturer implements ScreenCapturer {
  private segment: SharedSegment | undefined;
  private damageWatcher: DamageWatcher | undefined;

  constructor(private readonly connection: XConnection) {}

  captureRegion(region: Rectangle): CapturedImage {
    const { width, height } = region;
    const bytesPerRow = width * BYTES_PER_PIXEL;
    const byteCount = bytesPerRow * height;
    this.damageWatcher?.scheduleRead();
    const segment = this.reserveSegment(byteCount);
    segment.readRegion(region);
    return { width, height, bytesPerRow, pixels: segment.bytes.subarray(0, byteCount) };
  }

  watchChanges(onChange: (regions: Rectangle[]) => void): void {
    this.damageWatcher = new DamageWatcher(this.connection, onChange);
  }

  close(): void {
    this.damageWatcher?.close();
    this.segment?.close();
    this.connection.close();
  }

  /** A segment holds the whole desktop, so it is replaced only after the resolution increases. */
  private reserveSegment(byteCount: number): SharedSegment {
    if (this.segment && this.segment.bytes.length >= byteCount) return this.segment;
    const { width, height, depth } = this.connection.getRootGeometry();
    if (depth !== COLOR_DEPTH) {
      throw new Error(`root window depth ${depth} is not COLOR_DEPTH (${COLOR_DEPTH})`);
    }
    const segment = new SharedSegment(this.connection, width * height * BYTES_PER_PIXEL);
    this.segment?.close();
    this.segment = segment;
    return segment;
  }
}
