import { LINK_TIMEOUT_MS } from './constants';

/**
 * Calls `onTimeout` after LINK_TIMEOUT_MS without a message. A message only moves the deadline,
 * because restarting a timer is a native call in React Native.
 */
export class LinkTimer {
  private deadlineMs = performance.now() + LINK_TIMEOUT_MS;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly onTimeout: () => void) {
    this.checkDeadline();
  }

  recordMessage(): void {
    this.deadlineMs = performance.now() + LINK_TIMEOUT_MS;
  }

  expectMessageWithin(timeoutMs: number): void {
    this.deadlineMs = Math.min(this.deadlineMs, performance.now() + timeoutMs);
    this.stop();
    this.checkDeadline();
  }

  stop(): void {
    clearTimeout(this.timer);
  }

  private checkDeadline(): void {
    const remainingMs = this.deadlineMs - performance.now();
    if (remainingMs <= 0) this.onTimeout();
    else this.timer = setTimeout(() => this.checkDeadline(), Math.ceil(remainingMs));
  }
}
