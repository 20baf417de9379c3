import { createNanoEvents } from 'nanoevents';

import { DeferredReleases } from './DeferredReleases';
import { FingerTracker } from './FingerTracker';
import { GestureRouter } from './GestureRouter';
import { IgnoredFingerDetector } from './IgnoredFingerDetector';
import { PenButtons } from './PenButtons';
import { PenSampler } from './PenSampler';
import { isFinger, isStylus, listPointerUpdates, type PointerUpdate } from './pointerUpdate';
import { StylusProximity } from './StylusProximity';
import { StylusTracker } from './StylusTracker';
import { TapRecognizer } from './TapRecognizer';
import type { PointerInputEvents, PointerInputOptions, RawPointerEvent } from './types';

/**
 * Turns the raw events of one pointer view into pen samples, gestures and commands. The stylus has
 * priority over fingers.
 */
export class PointerInput {
  readonly events = createNanoEvents<PointerInputEvents>();

  private readonly proximity = new StylusProximity(() => this.handleStylusExit());
  private readonly holdReleases = new DeferredReleases(() => this.proximity.isInRange);
  private readonly sampler: PenSampler;
  private readonly buttons: PenButtons;
  private readonly stylusTracker: StylusTracker;
  private readonly fingerTracker: FingerTracker;
  private readonly tapRecognizer: TapRecognizer;
  private readonly ignoredFingerDetector: IgnoredFingerDetector;
  private hasReportedStylusContact = false;

  constructor(options: PointerInputOptions) {
    const context = { ...options, emitter: this.events };
    const gestureRouter = new GestureRouter(context);
    this.sampler = new PenSampler(context);
    this.buttons = new PenButtons(context);
    this.stylusTracker = new StylusTracker(context, this.sampler, this.buttons);
    this.tapRecognizer = new TapRecognizer(context);
    this.ignoredFingerDetector = new IgnoredFingerDetector(context);
    this.fingerTracker = new FingerTracker(context, this.sampler, (gesture) => {
      this.tapRecognizer.cancel();
      gestureRouter.handleGesture(gesture);
    });
  }

  handlePointerEvent(event: RawPointerEvent): void {
    const updates = listPointerUpdates(event);
    const stylus = updates.find((update) => !isFinger(update));
    if (!stylus) this.handleFingers(updates);
    else if (stylus.phase !== 'button') this.handleStylus(stylus, event);
    // Button events also arrive from a stylus on the toolbar, and no exit follows those.
    else if (this.proximity.isInRange) this.stylusTracker.handleUpdate(stylus, event);
  }

  /**
   * Call this in place of `release` when the finger on a toolbar hold button is cancelled. If the
   * stylus caused that, the hold lasts until the next stroke ends or the stylus leaves range.
   */
  deferHoldRelease(release: () => void): void {
    this.holdReleases.deferRelease(release);
  }

  /** Ends the open stroke or gesture, releases every key that it holds, and stops its timers. */
  cancel(): void {
    this.cancelFingers();
    this.proximity.reset();
    this.sampler.leaveRange();
    this.buttons.cancelPresses();
    this.holdReleases.releaseAll();
  }

  private handleStylus(update: PointerUpdate, event: RawPointerEvent): void {
    const { phase } = update;
    this.proximity.recordSample(update.current.timestamp);
    this.cancelFingers();
    this.stylusTracker.handleUpdate(update, event);

    const hasStrokeEnded = phase === 'up' || phase === 'cancel';
    if (hasStrokeEnded) this.holdReleases.releaseAll();
    // A stylus that cannot hover reports nothing after its stroke.
    if (hasStrokeEnded || phase === 'hoverExit') this.proximity.scheduleExit();

    if (phase === 'down' && isStylus(update) && !this.hasReportedStylusContact) {
      this.hasReportedStylusContact = true;
      this.events.emit('firstStylusContact');
    }
  }

  private handleStylusExit(): void {
    this.sampler.leaveRange();
    this.buttons.setButtonState(0);
    this.holdReleases.releaseAll();
  }

  private handleFingers(fingers: PointerUpdate[]): void {
    const [firstFinger] = fingers;
    if (!firstFinger || this.proximity.blocksFingersAt(firstFinger.current.timestamp)) return;
    this.tapRecognizer.handleFingers(fingers);
    this.fingerTracker.handleFingers(fingers);
    if (!this.proximity.hasDetectedStylus) this.ignoredFingerDetector.handleFingers(fingers);
  }

  private cancelFingers(): void {
    this.tapRecognizer.cancel();
    this.fingerTracker.cancel();
  }
}
