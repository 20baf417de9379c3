import { LinkTimer, PING_INTERVAL_MS } from '@nibwire/protocol';

import { calculateDelayMs, DELAY_PING_COUNT } from '@/domain/delay';

const PROBE_TIMEOUT_MS = 500;

/** Pings the companion, measures the delay and detects a silent link. */
export class Heartbeat {
  private roundTripsMs: number[] = [];
  private readonly linkTimer: LinkTimer;
  private readonly pingTimer = setInterval(() => this.sendPing(), PING_INTERVAL_MS);

  constructor(
    private readonly onPing: (timestamp: number) => void,
    onTimeout: () => void,
  ) {
    this.linkTimer = new LinkTimer(onTimeout);
  }

  sendPing(): void {
    this.onPing(performance.now());
  }

  /** Times out unless a message arrives within PROBE_TIMEOUT_MS. */
  probeLink(): void {
    this.sendPing();
    this.linkTimer.expectMessageWithin(PROBE_TIMEOUT_MS);
  }

  recordMessage(): void {
    this.linkTimer.recordMessage();
  }

  recordPong(pingTimestamp: number): void {
    const roundTripMs = performance.now() - pingTimestamp;
    this.roundTripsMs = [...this.roundTripsMs, roundTripMs].slice(-DELAY_PING_COUNT);
  }

  getDelayMs(): number | null {
    return calculateDelayMs(this.roundTripsMs);
  }

  stop(): void {
    clearInterval(this.pingTimer);
    this.linkTimer.stop();
  }
}
