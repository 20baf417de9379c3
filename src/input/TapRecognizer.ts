import type { HistoryCommand } from '@/domain/historyKeys';

import { isOnlyFinger, type PointerUpdate } from './pointerUpdate';
import type { InputContext, RawPointerSample } from './types';
import { exceedsTouchSlop } from './viewGeometry';

const MAX_CONTACT_DURATION_MS = 300;
// Some digitizers report a resting hand as lifted just before they report the stylus.
const CONFIRMATION_DELAY_MS = 100;
const COMMANDS_BY_FINGER_COUNT: Partial<Record<number, HistoryCommand>> = { 2: 'undo', 3: 'redo' };

/** Recognizes short, stationary taps of two or three fingers with nothing else on the view. */
export class TapRecognizer {
  /** The down sample of each finger by pointer id; null when the current touch is not a tap. */
  private downSamples: Map<number, RawPointerSample> | null = null;
  private confirmationTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly context: InputContext) {}

  handleFingers(fingers: PointerUpdate[]): void {
    if (isOnlyFinger(fingers, 'down')) this.downSamples = new Map();
    for (const finger of fingers) this.trackFinger(finger);
    if (!this.downSamples || !isOnlyFinger(fingers, 'up')) return;

    const command = COMMANDS_BY_FINGER_COUNT[this.downSamples.size];
    this.downSamples = null;
    if (!command || !this.context.getSettings().tapGestures) return;
    this.confirmationTimer = setTimeout(
      () => this.context.emitter.emit('tap', command),
      CONFIRMATION_DELAY_MS,
    );
  }

  cancel(): void {
    this.downSamples = null;
    clearTimeout(this.confirmationTimer);
  }

  private trackFinger({ id, phase, current }: PointerUpdate): void {
    if (phase === 'down') this.downSamples?.set(id, current);
    const downSample = this.downSamples?.get(id);
    const isTap =
      downSample !== undefined &&
      phase !== 'cancel' &&
      current.timestamp - downSample.timestamp <= MAX_CONTACT_DURATION_MS &&
      !exceedsTouchSlop(downSample, current);
    if (!isTap) this.downSamples = null;
  }
}
