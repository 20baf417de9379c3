import { LINK_TIMEOUT_MS, PING_INTERVAL_MS } from '@nibwire/protocol';

/** Allows the two clocks to drift apart by 0.1%. */
const MAX_DRIFT_PER_PING_MS = 1;

/**
 * Detects a link that is too slow for its input. Such a link is never silent, but each message
 * arrives later than the one before.
 */
export class BacklogDetector {
  /** The companion's clock minus the device's, from the fastest ping. */
  private clockOffsetMs = Infinity;
  /** On the companion's clock. */
  private lastPingSentAtMs = performance.now();

  recordPing(timestamp: number): void {
    const offsetMs = performance.now() - timestamp;
    this.clockOffsetMs = Math.min(this.clockOffsetMs + MAX_DRIFT_PER_PING_MS, offsetMs);
    this.lastPingSentAtMs = timestamp + this.clockOffsetMs;
  }

  /** true when a message that arrives now, ahead of the next ping, is over LINK_TIMEOUT_MS old. */
  hasBacklog(): boolean {
    const nextPingSentAtMs = this.lastPingSentAtMs + PING_INTERVAL_MS;
    return performance.now() - nextPingSentAtMs > LINK_TIMEOUT_MS;
  }
}
