// ACTION_HOVER_EXIT also precedes each ACTION_DOWN, so an exit counts only when nothing follows it.
const EXIT_DELAY_MS = 50;
const FINGER_BLOCK_DURATION_MS = 300;

/** Decides whether the stylus is in range of the screen. */
export class StylusProximity {
  isInRange = false;
  private lastTimestamp: number | null = null;
  private exitTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly onExit: () => void) {}

  get hasDetectedStylus(): boolean {
    return this.lastTimestamp !== null;
  }

  recordSample(timestamp: number): void {
    clearTimeout(this.exitTimer);
    this.isInRange = true;
    this.lastTimestamp = timestamp;
  }

  scheduleExit(): void {
    this.exitTimer = setTimeout(() => {
      this.isInRange = false;
      this.onExit();
    }, EXIT_DELAY_MS);
  }

  /** Does not call `onExit`. */
  reset(): void {
    clearTimeout(this.exitTimer);
    this.isInRange = false;
  }

  blocksFingersAt(timestamp: number): boolean {
    if (this.lastTimestamp === null) return false;
    return this.isInRange || timestamp - this.lastTimestamp < FINGER_BLOCK_DURATION_MS;
  }
}
