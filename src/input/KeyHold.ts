import type { KeyCode } from '@nibwire/protocol';

import type { KeySender } from './types';

/** The keys of one toolbar hold button. */
export class KeyHold {
  private releaseKeys: (() => void) | null = null;
  /** Set while a delayed press waits. */
  private pressTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly keySender: Pick<KeySender, 'holdKeys'>,
    private readonly keys: readonly KeyCode[],
  ) {}

  press(): void {
    this.abort();
    this.releaseKeys = this.keySender.holdKeys(this.keys);
  }

  /** Sends nothing when the touch is cancelled within `delayMs`, as it is by a scroll. */
  pressAfter(delayMs: number): void {
    this.abort();
    this.pressTimer = setTimeout(() => this.press(), delayMs);
  }

  /** A delayed press that is still waiting becomes a tap. */
  release(): void {
    if (this.pressTimer !== undefined) this.press();
    this.abort();
  }

  abort(): void {
    const releaseKeys = this.detach();
    releaseKeys?.();
  }

  /** Leaves the keys down, if they are, and returns the function that releases them. */
  detach(): (() => void) | null {
    const { releaseKeys } = this;
    clearTimeout(this.pressTimer);
    this.pressTimer = undefined;
    this.releaseKeys = null;
    return releaseKeys;
  }
}
