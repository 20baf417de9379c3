import type { FrameMessage, Size } from '@nibwire/protocol';
import type { SkPicture } from '@shopify/react-native-skia';

import type { FrameSink } from '@/api/types';

import { Framebuffer } from './Framebuffer';
import type { Graphics, PresentedFrame } from './types';

/** Turns frame messages into pictures, in order. Sole owner of the stream's Skia objects. */
export class FrameCompositor implements FrameSink {
  private queueTail: Promise<unknown> = Promise.resolve();
  private framebuffer: Framebuffer | null = null;
  private presentedPicture: SkPicture | null = null;
  private readonly replacedPictures: SkPicture[] = [];
  private isDisposed = false;

  constructor(
    private readonly graphics: Graphics,
    private readonly onPresent: (frame: PresentedFrame) => void,
  ) {}

  /** Rejects when a rectangle cannot be decoded; later messages are still handled. */
  handleFrameMessage(message: FrameMessage): Promise<void> {
    const result = this.queueTail.then(() => this.applyMessage(message));
    this.queueTail = result.catch(() => undefined);
    return result;
  }

  /** The caller must stop drawing the last picture in the same task. */
  dispose(): void {
    this.isDisposed = true;
    this.framebuffer?.dispose();
    this.framebuffer = null;
    this.replacePresentedPicture(null);
  }

  private async applyMessage(message: FrameMessage): Promise<void> {
    for (const { x, y, width, height, encoding, data } of message.rectangles) {
      const image = await this.graphics.decodeImage(data);
      if (this.isDisposed) return image.dispose();
      const patch = { image, bounds: { x, y, width, height } };
      const framebuffer = this.getFramebuffer(message.picture);
      if (encoding === 'png') framebuffer.addLosslessPatch(patch);
      else framebuffer.addLossyPatch(patch);
    }
    if (message.isLast && !this.isDisposed) this.presentFrame(message);
  }

  /** The first frame of a new size covers the whole picture, so no pixels are carried over. */
  private getFramebuffer({ width, height }: Size): Framebuffer {
    if (this.framebuffer?.size.width !== width || this.framebuffer.size.height !== height) {
      this.framebuffer?.dispose();
      this.framebuffer = new Framebuffer(this.graphics.skia, { width, height });
    }
    return this.framebuffer;
  }

  private presentFrame(message: FrameMessage): void {
    const framebuffer = this.getFramebuffer(message.picture);
    const picture = framebuffer.recordPicture();
    this.onPresent({
      picture,
      size: framebuffer.size,
      region: message.picture.region,
      sourceRevision: message.sourceRevision,
      penTimestamp: message.penTimestamp,
    });
    this.replacePresentedPicture(picture);
  }

  private replacePresentedPicture(picture: SkPicture | null): void {
    const replacedPicture = this.presentedPicture;
    this.presentedPicture = picture;
    if (!replacedPicture) return;
    this.replacedPictures.push(replacedPicture);
    if (this.replacedPictures.length === 1) void this.disposeReplacedPictures();
  }

  /** The UI thread may still draw a replaced picture until its next frame. */
  private async disposeReplacedPictures(): Promise<void> {
    while (this.replacedPictures.length > 0) {
      const pictureCount = this.replacedPictures.length;
      await this.graphics.waitForUiFrame();
      for (const picture of this.replacedPictures.splice(0, pictureCount)) picture.dispose();
    }
  }
}
