import { isModifierKey, type KeyCode } from '@nibwire/protocol';

import type { Keyboard } from '../platform/types';

const MAX_HELD_KEY_COUNT = 32;

/** Tracks the keys that are down, so that each one is released exactly once. */
export class KeyInjector {
  private readonly heldKeys = new Set<KeyCode>();

  constructor(private readonly keyboard: Keyboard) {}

  pressKey(code: KeyCode): void {
    if (this.heldKeys.has(code)) return;
    if (this.heldKeys.size >= MAX_HELD_KEY_COUNT) {
      throw new RangeError(`held key count exceeds MAX_HELD_KEY_COUNT (${MAX_HELD_KEY_COUNT})`);
    }
    this.heldKeys.add(code);
    this.keyboard.pressKey(code);
  }

  releaseKey(code: KeyCode): void {
    if (this.heldKeys.delete(code)) this.keyboard.releaseKey(code);
  }

  /** Suspends the held modifiers, which would turn the characters into shortcuts. */
  typeText(text: string): void {
    const modifiers = [...this.heldKeys].filter(isModifierKey);
    for (const code of modifiers) this.keyboard.releaseKey(code);
    this.keyboard.typeText(text.replace(/\r\n?/g, '\n'));
    for (const code of modifiers) this.keyboard.pressKey(code);
  }

  releaseHeldKeys(): void {
    for (const code of [...this.heldKeys].reverse()) this.releaseKey(code);
  }
}
