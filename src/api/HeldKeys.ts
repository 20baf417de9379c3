import { isModifierKey, type KeyCode, type KeyMessage } from '@nibwire/protocol';

/** Reference-counts keys: a key goes down with its first hold and up with its last. */
export class HeldKeys {
  private readonly holds = new Set<KeyCode[]>();

  constructor(private readonly sendKey: (message: KeyMessage) => void) {}

  /** Modifiers come first, which is the order in which keys must go down. */
  listKeys(): KeyCode[] {
    const keys = [...new Set([...this.holds].flat())];
    return [...keys.filter(isModifierKey), ...keys.filter((code) => !isModifierKey(code))];
  }

  /** Returns the function that releases this hold. */
  holdKeys(keys: readonly KeyCode[]): () => void {
    const hold = [...keys];
    this.changeHolds(() => this.holds.add(hold));
    return () => this.changeHolds(() => this.holds.delete(hold));
  }

  releaseAllKeys(): void {
    this.changeHolds(() => this.holds.clear());
  }

  resendKeys(): void {
    for (const code of this.listKeys()) this.sendKey({ action: 'down', code });
  }

  private changeHolds(applyChange: () => void): void {
    const previousKeys = this.listKeys();
    applyChange();
    const keys = this.listKeys();
    const releasedKeys = previousKeys.filter((code) => !keys.includes(code)).reverse();
    const pressedKeys = keys.filter((code) => !previousKeys.includes(code));
    for (const code of releasedKeys) this.sendKey({ action: 'up', code });
    for (const code of pressedKeys) this.sendKey({ action: 'down', code });
  }
}
