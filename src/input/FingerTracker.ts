import type { Point } from '@nibwire/protocol';

import { FingerStroke } from './FingerStroke';
import type { PenSampler } from './PenSampler';
import { isOnlyFinger, type PointerUpdate } from './pointerUpdate';
import { type FingerPair, TwoFingerGesture } from './TwoFingerGesture';
import type { InputContext, ViewGesture } from './types';

/**
 * Makes a stroke of one finger and a gesture of exactly two. A finger whose down event it did not
 * receive, or that was down at `cancel`, is ignored until it lifts.
 */
export class FingerTracker {
  private readonly positions = new Map<number, Point>();
  private stroke: FingerStroke | null = null;
  private gesture: TwoFingerGesture | null = null;

  constructor(
    private readonly context: InputContext,
    private readonly sampler: PenSampler,
    private readonly onGesture: (gesture: ViewGesture) => void,
  ) {}

  handleFingers(fingers: PointerUpdate[]): void {
    // An activated gesture handler takes pointers from the view without an up or cancel event.
    if (isOnlyFinger(fingers, 'down')) this.cancel();

    for (const finger of fingers) {
      if (finger.phase === 'down') this.addFinger(finger);
      else if (!this.positions.has(finger.id)) continue;
      else if (finger.phase === 'move') this.moveFinger(finger);
      else this.removeFinger(finger);
    }
    this.updateGesture();
  }

  cancel(): void {
    this.positions.clear();
    this.stroke?.cancel();
    this.stroke = null;
    this.updateGesture();
  }

  private addFinger({ id, current }: PointerUpdate): void {
    this.positions.set(id, current);
    this.stroke?.interrupt();
    const canDraw = this.positions.size === 1 && !this.context.getSettings().palmRejection;
    this.stroke = canDraw ? new FingerStroke(this.sampler, current) : null;
  }

  private moveFinger({ id, history, current }: PointerUpdate): void {
    this.positions.set(id, current);
    this.stroke?.addSamples([...history, current]);
  }

  private removeFinger({ id, phase, history, current }: PointerUpdate): void {
    this.positions.delete(id);
    this.stroke?.addSamples(history);
    if (phase === 'up') this.stroke?.finish(current);
    else this.stroke?.cancel();
    this.stroke = null;
  }

  private updateGesture(): void {
    const pair = this.getFingerPair();
    if (!pair) {
      this.gesture?.finish();
      this.gesture = null;
    } else if (this.gesture) {
      this.gesture.moveFingers(pair);
    } else {
      this.gesture = new TwoFingerGesture(pair, this.onGesture);
    }
  }

  private getFingerPair(): FingerPair | null {
    const [first, second, third] = this.positions.values();
    return first && second && !third ? [first, second] : null;
  }
}
