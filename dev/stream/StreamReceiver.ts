import type { FrameMessage, Rectangle } from '@nibwire/protocol';

import { FrameCompositor } from '@/stream/FrameCompositor';
import type { Graphics, PresentedFrame } from '@/stream/types';

import type { FrameStream } from '../../desktop/src/stream/types';
import { waitUntil } from '../testing/waitUntil';
import { readFramePixels } from './readFramePixels';

/** Connects a frame stream straight to the app's compositor, and records what passes. */
export class StreamReceiver {
  /** Only those with rectangles. */
  readonly messages: FrameMessage[] = [];
  readonly errorMessages: (string | null)[] = [];
  frame: PresentedFrame | null = null;
  private readonly compositor: FrameCompositor;
  private withheldFrameIds: number[] | null = null;

  constructor(
    readonly stream: FrameStream,
    private readonly graphics: Graphics,
  ) {
    this.compositor = new FrameCompositor(graphics, (frame) => (this.frame = frame));
    this.startSession();
  }

  /** As after a reconnection, the compositor keeps its picture. */
  startSession(): void {
    this.stream.startSession({
      onFrameMessage: (message) => void this.handleFrameMessage(message),
      onCaptureError: (errorMessage) => this.errorMessages.push(errorMessage),
    });
  }

  withholdAcknowledgements(): void {
    this.withheldFrameIds ??= [];
  }

  resumeAcknowledgements(): void {
    const frameIds = this.withheldFrameIds ?? [];
    this.withheldFrameIds = null;
    for (const frameId of frameIds) this.stream.acknowledgeMessage(frameId, performance.now());
  }

  readPixels(bounds?: Rectangle): Int32Array {
    return this.frame ? readFramePixels(this.graphics.skia, this.frame, bounds) : new Int32Array();
  }

  /** Resolves with the displayed pixels in `bounds` once they equal `expectedPixels`. */
  waitForPixels(expectedPixels: ArrayLike<number>, bounds?: Rectangle): Promise<Int32Array> {
    let comparedFrame: PresentedFrame | null = null;
    return waitUntil(() => {
      if (this.frame === comparedFrame) return null;
      comparedFrame = this.frame;
      const pixels = this.readPixels(bounds);
      const isEqual =
        pixels.length === expectedPixels.length &&
        pixels.every((pixel, index) => pixel === expectedPixels[index]);
      return isEqual ? pixels : null;
    }, 20_000);
  }

  async close(): Promise<void> {
    await this.stream.close();
    this.compositor.dispose();
  }

  private async handleFrameMessage(message: FrameMessage): Promise<void> {
    if (message.rectangles.length > 0) this.messages.push(message);
    await this.compositor.handleFrameMessage(message);
    if (this.withheldFrameIds) this.withheldFrameIds.push(message.frameId);
    else this.stream.acknowledgeMessage(message.frameId, performance.now());
  }
}
