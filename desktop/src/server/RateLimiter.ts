/** Allows at most `maxCount` events in any period of `windowMs`. */
export class RateLimiter {
  private readonly timestampsMs: number[] = [];

  constructor(
    private readonly maxCount: number,
    private readonly windowMs: number,
  ) {}

  /** Counts one event, or returns false when it would exceed the limit. */
  tryAcquire(): boolean {
    const nowMs = performance.now();
    if (nowMs - (this.timestampsMs[0] ?? nowMs) >= this.windowMs) this.timestampsMs.shift();
    if (this.timestampsMs.length === this.maxCount) return false;
    this.timestampsMs.push(nowMs);
    return true;
  }
}
