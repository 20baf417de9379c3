import { isCharacterKey, type KeyCode, MODIFIER_KEYS, type ModifierKey } from '@nibwire/protocol';

import type { Keyboard } from '../../types';
import type { NativeApi } from '../native/createNativeApi';
import { HID_SYSTEM_STATE } from './eventConstants';
import { findCharacterKeystroke } from './findCharacterKeystroke';
import type { QuartzEventSource } from './QuartzEventSource';
import {
  combineModifierFlags,
  getNamedKeystroke,
  type Keystroke,
  RIGHT_MODIFIER_VIRTUAL_KEYS,
  VIRTUAL_KEYS,
} from './virtualKeys';

/** Carries typed text, which replaces the key's own character. */
const TEXT_VIRTUAL_KEY = 0;

/** Applications recognise these characters by their key, and ignore them as text. */
const WHITESPACE_VIRTUAL_KEYS = new Map([
  ['\n', VIRTUAL_KEYS.Enter],
  ['\t', VIRTUAL_KEYS.Tab],
]);

export class MacosKeyboard implements Keyboard {
  /** Kept until the release, because the layout can change while a key is down. */
  private readonly heldKeystrokes = new Map<KeyCode, Keystroke>();

  constructor(
    private readonly api: NativeApi,
    private readonly eventSource: QuartzEventSource,
  ) {}

  pressKey(code: KeyCode): void {
    const keystroke = isCharacterKey(code)
      ? findCharacterKeystroke(this.api, code, this.heldKeystrokes.has('Meta'))
      : getNamedKeystroke(code);
    if (!keystroke) throw new Error('no keyboard layout has a key for the requested character');
    this.heldKeystrokes.set(code, keystroke);
    this.postKeystroke(keystroke, true);
  }

  releaseKey(code: KeyCode): void {
    const keystroke = isCharacterKey(code)
      ? this.heldKeystrokes.get(code)
      : getNamedKeystroke(code);
    this.heldKeystrokes.delete(code);
    if (keystroke) this.postKeystroke(keystroke, false);
  }

  typeText(text: string): void {
    for (const character of text) {
      const whitespaceKey = WHITESPACE_VIRTUAL_KEYS.get(character);
      for (const isDown of [true, false]) {
        if (whitespaceKey) this.eventSource.postKeyEvent(whitespaceKey, isDown, 0);
        else this.eventSource.postKeyEvent(TEXT_VIRTUAL_KEY, isDown, 0, character);
      }
    }
  }

  /** Returns the flags of the modifiers that are held on the device or on the Mac's keyboard. */
  getPointerFlags(): number {
    return combineModifierFlags(
      MODIFIER_KEYS.filter((code) => this.heldKeystrokes.has(code) || this.isPhysicalKeyDown(code)),
    );
  }

  private isPhysicalKeyDown(code: ModifierKey): boolean {
    return (
      this.api.CGEventSourceKeyState(HID_SYSTEM_STATE, VIRTUAL_KEYS[code]) ||
      this.api.CGEventSourceKeyState(HID_SYSTEM_STATE, RIGHT_MODIFIER_VIRTUAL_KEYS[code])
    );
  }

  private postKeystroke({ virtualKey, flags }: Keystroke, isDown: boolean): void {
    const heldModifiers = MODIFIER_KEYS.filter((code) => this.heldKeystrokes.has(code));
    this.eventSource.postKeyEvent(virtualKey, isDown, flags | combineModifierFlags(heldModifiers));
  }
}
