import type { Viewport } from '@nibwire/protocol';

import type { ScreenCapturer } from '../platform/types';
import { FrameProducer } from './FrameProducer';
import { FrameSender } from './FrameSender';
import { PenTracker } from './PenTracker';
import { PictureLayout } from './PictureLayout';
import type { FrameStreamListener, PenActivity, SourceGeometry } from './types';

const RESTART_DELAY_MS = 500;

/** The stream of one session. It owns the capturer, and replaces it after a failure. */
export class StreamSession {
  private readonly penTracker = new PenTracker();
  private readonly sender: FrameSender;
  private source: SourceGeometry | null = null;
  private viewport: Viewport | null = null;
  private capturer: ScreenCapturer | null = null;
  private producer: FrameProducer | null = null;
  private errorMessage: string | null = null;
  private restartTimer: NodeJS.Timeout | undefined;

  constructor(
    private readonly createCapturer: () => ScreenCapturer,
    private readonly listener: FrameStreamListener,
  ) {
    this.sender = new FrameSender((message) => {
      this.reportError(null);
      listener.onFrameMessage(message);
    });
  }

  setSource(source: SourceGeometry | null): void {
    this.source = source;
    this.restartProducer();
  }

  setViewport(viewport: Viewport): void {
    this.viewport = viewport;
    this.restartProducer();
  }

  setPenActivity(activity: PenActivity): void {
    this.penTracker.recordActivity(activity);
    this.producer?.handlePenActivity();
  }

  notifyInput(): void {
    this.producer?.handleInput();
  }

  acknowledgeMessage(frameId: number, receivedAtMs: number): void {
    this.sender.acknowledgeMessage(frameId, receivedAtMs);
    this.producer?.resume();
  }

  stopCapture(): void {
    this.stopProducer();
    this.capturer?.close();
    this.capturer = null;
  }

  private stopProducer(): void {
    clearTimeout(this.restartTimer);
    this.producer?.stop();
    this.producer = null;
  }

  private restartProducer(): void {
    this.stopProducer();
    if (!this.source || !this.viewport) return;
    try {
      this.producer = new FrameProducer({
        capturer: this.capturer ?? this.openCapturer(),
        layout: new PictureLayout(this.source, this.viewport),
        sender: this.sender,
        penTracker: this.penTracker,
        onError: (error) => this.handleError(error),
      });
      this.producer.resume();
    } catch (error) {
      this.handleError(error);
    }
  }

  private openCapturer(): ScreenCapturer {
    this.capturer = this.createCapturer();
    this.capturer.watchChanges?.((regions) => this.producer?.invalidateRegions(regions));
    return this.capturer;
  }

  private handleError(error: unknown): void {
    this.stopCapture();
    this.restartTimer = setTimeout(() => this.restartProducer(), RESTART_DELAY_MS);
    this.reportError(error instanceof Error ? error.message : String(error));
  }

  private reportError(errorMessage: string | null): void {
    if (errorMessage === this.errorMessage) return;
    this.errorMessage = errorMessage;
    this.listener.onCaptureError(errorMessage);
  }
}
