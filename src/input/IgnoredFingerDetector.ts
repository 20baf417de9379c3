import { isOnlyFinger, type PointerUpdate } from './pointerUpdate';
import type { InputContext } from './types';

const ATTEMPTS_PER_NOTIFICATION = 2;

/** Reports repeated one-finger touches that palm rejection discards. */
export class IgnoredFingerDetector {
  private isSingleFingerTouch = false;
  private attemptCount = 0;

  constructor(private readonly context: InputContext) {}

  handleFingers(fingers: PointerUpdate[]): void {
    if (isOnlyFinger(fingers, 'down')) this.isSingleFingerTouch = true;
    if (fingers.length > 1) this.isSingleFingerTouch = false;

    const isAttempt = this.isSingleFingerTouch && isOnlyFinger(fingers, 'up');
    if (!isAttempt || !this.context.getSettings().palmRejection) return;
    this.attemptCount += 1;
    if (this.attemptCount % ATTEMPTS_PER_NOTIFICATION === 0) {
      this.context.emitter.emit('fingerIgnored');
    }
  }
}
