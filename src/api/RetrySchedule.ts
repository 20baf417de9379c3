/** With RETRY_INTERVAL_MS, attempts start at 0, 1, 2, 4, 6, 8, … s. */
const FIRST_RETRY_DELAYS_MS = [1_000, 1_000];
const RETRY_INTERVAL_MS = 2_000;

interface RetryListener {
  onAttempt: () => void;
  onTimeout: () => void;
}

export class RetrySchedule {
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private timeoutTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly listener: RetryListener) {}

  /** Makes the first attempt at once. A schedule that is already running keeps its deadline. */
  start(timeoutMs: number): void {
    this.timeoutTimer ??= setTimeout(() => {
      this.stop();
      this.listener.onTimeout();
    }, timeoutMs);
    clearTimeout(this.retryTimer);
    this.runAttempt(0);
  }

  stop(): void {
    clearTimeout(this.retryTimer);
    clearTimeout(this.timeoutTimer);
    this.timeoutTimer = undefined;
  }

  private runAttempt(attemptIndex: number): void {
    const delayMs = FIRST_RETRY_DELAYS_MS[attemptIndex] ?? RETRY_INTERVAL_MS;
    this.retryTimer = setTimeout(() => this.runAttempt(attemptIndex + 1), delayMs);
    this.listener.onAttempt();
  }
}
