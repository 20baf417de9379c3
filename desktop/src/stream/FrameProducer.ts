import { intersectRectangles, type FrameRectangle, type Rectangle } from '@nibwire/protocol';

import type { ScreenCapturer } from '../platform/types';
import { CapturedPicture } from './CapturedPicture';
import { ChangeEncoder } from './ChangeEncoder';
import { ChangePoller } from './ChangePoller';
import type { FrameSender } from './FrameSender';
import type { PenTracker } from './PenTracker';
import type { PictureLayout } from './PictureLayout';
import { getArea, getTotalArea, mergeRectangles } from './rectangles';
import { Refiner } from './Refiner';

const MAX_INK_FRACTION = 0.5;

interface FrameProducerOptions {
  capturer: ScreenCapturer;
  layout: PictureLayout;
  sender: FrameSender;
  penTracker: PenTracker;
  /** The producer has stopped when this is called. */
  onError: (error: unknown) => void;
}

/**
 * Produces the frames of one layout, starting with a full one. It captures only when the link can
 * take a frame, so a slow link gets fewer frames, never older ones.
 */
export class FrameProducer {
  private readonly picture: CapturedPicture;
  private readonly changeEncoder: ChangeEncoder;
  private readonly refiner: Refiner;
  private readonly poller: ChangePoller | null;
  /** What may have changed since its last capture, in desktop coordinates. */
  private invalidRegions: Rectangle[] = [];
  private needsFullFrame = true;
  private capturedPenTimestamp: number | null = null;
  private resumeTimer: NodeJS.Timeout | undefined;
  private isRunning = false;
  private isStopped = false;

  constructor(private readonly options: FrameProducerOptions) {
    const { capturer, layout, penTracker } = options;
    this.picture = new CapturedPicture(capturer, layout);
    this.changeEncoder = new ChangeEncoder(this.picture);
    this.refiner = new Refiner(this.picture, layout.picture);
    this.poller = capturer.watchChanges
      ? null
      : new ChangePoller(layout.captureBounds, penTracker, (region) =>
          this.invalidateRegions([region]),
        );
  }

  invalidateRegions(regions: Rectangle[]): void {
    const visibleRegions = clipRegions(regions, this.options.layout.captureBounds);
    this.invalidRegions = mergeRectangles([...this.invalidRegions, ...visibleRegions]);
    this.resume();
  }

  handlePenActivity(): void {
    this.poller?.activatePenPolling();
    this.resume();
  }

  handleInput(): void {
    this.poller?.activateSourcePolling();
  }

  /** Sends whatever is due and the link can take. */
  resume(): void {
    if (this.isRunning) return;
    this.sendDueFrames().catch((error: unknown) => {
      if (this.isStopped) return;
      this.stop();
      this.options.onError(error);
    });
  }

  stop(): void {
    this.isStopped = true;
    this.poller?.stop();
    clearTimeout(this.resumeTimer);
  }

  private async sendDueFrames(): Promise<void> {
    clearTimeout(this.resumeTimer);
    this.isRunning = true;
    let delayMs = this.getDelayMs();
    for (; delayMs <= 0; delayMs = this.getDelayMs()) {
      await (this.needsFullFrame ? this.sendFullFrame() : this.sendChanges());
      if (this.getRefinementDelayMs() <= 0) await this.sendRefinement();
    }
    this.isRunning = false;
    if (delayMs < Infinity) this.resumeTimer = setTimeout(() => this.resume(), Math.ceil(delayMs));
  }

  private getDelayMs(): number {
    if (this.isStopped) return Infinity;
    const hasChanges = this.needsFullFrame || this.invalidRegions.length > 0;
    const sendDelayMs = this.options.sender.getSendDelayMs();
    return hasChanges ? sendDelayMs : Math.max(sendDelayMs, this.getRefinementDelayMs());
  }

  private getRefinementDelayMs(): number {
    const strokeEndMs = this.options.penTracker.getStrokeEndMs();
    return Math.max(this.refiner.getDueAtMs(), strokeEndMs) - performance.now();
  }

  private async sendFullFrame(): Promise<void> {
    const { captureBounds, picture } = this.options.layout;
    this.needsFullFrame = false;
    this.captureRegions([captureBounds]);
    this.poller?.activateSourcePolling();
    await this.sendRectangles([{ x: 0, y: 0, width: picture.width, height: picture.height }]);
  }

  private async sendChanges(): Promise<void> {
    const penRegion = this.options.penTracker.getActiveRegion();
    const isSmallCapture = penRegion && getTotalArea(this.invalidRegions) <= getArea(penRegion);
    const unsentRectangles = penRegion && !isSmallCapture ? await this.sendInk(penRegion) : [];
    if (this.isStopped) return;
    const regions = this.invalidRegions.splice(0);
    const startMs = performance.now();
    const dirtyRectangles = this.captureRegions(regions);
    if (regions.length > 0 && !isSmallCapture) {
      if (dirtyRectangles.length > 0) this.poller?.activateSourcePolling();
      this.poller?.scheduleSourcePoll(performance.now() - startMs);
    }
    await this.sendRectangles(mergeRectangles([...dirtyRectangles, ...unsentRectangles]));
  }

  /**
   * Applications report far more than they draw, so ink is sent before the rest is captured.
   * A change that fills `penRegion` is part of a larger one: it is returned, to be sent with that.
   */
  private async sendInk(penRegion: Rectangle): Promise<Rectangle[]> {
    if (this.refiner.isInMotion(performance.now())) return [];
    const regions = clipRegions(this.invalidRegions, penRegion);
    const dirtyRectangles = this.captureRegions(regions);
    if (getTotalArea(dirtyRectangles) > getTotalArea(regions) * MAX_INK_FRACTION)
      return dirtyRectangles;
    await this.sendRectangles(dirtyRectangles);
    return [];
  }

  private captureRegions(regions: Rectangle[]): Rectangle[] {
    if (regions.length > 0) this.capturedPenTimestamp = this.options.penTracker.getTimestamp();
    return this.picture.captureRegions(regions);
  }

  private async sendRectangles(dirtyRectangles: Rectangle[]): Promise<void> {
    if (dirtyRectangles.length === 0) return;
    const byteBudget = this.options.sender.getFrameByteBudget();
    this.sendFrame(await this.changeEncoder.encodeChange(dirtyRectangles, byteBudget));
  }

  private async sendRefinement(): Promise<void> {
    const byteBudget = this.options.sender.getFrameByteBudget();
    this.sendFrame(await this.refiner.encodeNextParts(byteBudget, performance.now()));
  }

  private sendFrame(rectangles: FrameRectangle[]): void {
    if (this.isStopped || rectangles.length === 0) return;
    const { layout, sender } = this.options;
    sender.sendFrame({
      sourceRevision: layout.source.sourceRevision,
      picture: layout.picture,
      rectangles,
      penTimestamp: this.capturedPenTimestamp,
    });
    this.refiner.recordSentRectangles(rectangles, performance.now());
  }
}

function clipRegions(regions: Rectangle[], bounds: Rectangle): Rectangle[] {
  return regions.flatMap((region) => intersectRectangles(region, bounds) ?? []);
}
