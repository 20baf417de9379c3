import type { KeyCode } from '@nibwire/protocol';

import type { Keyboard } from '../../types';
import {
  INPUT_KEYBOARD,
  KEYEVENTF_KEYUP,
  KEYEVENTF_UNICODE,
  type KeyboardInput,
} from '../bindings/keyboard';
import { resolveKey } from './resolveKey';
import { sendInputs } from './sendInputs';

/** Applications act on these keys, and ignore their characters. */
const CONTROL_CHARACTER_KEYS: Record<string, KeyCode> = { '\n': 'Enter', '\t': 'Tab' };

export class WindowsKeyboard implements Keyboard {
  /** Kept for the release, because the layout can change while a key is held. */
  private readonly heldKeys = new Map<KeyCode, KeyboardInput>();

  /** A required Shift or AltGr is down only around the key-down, so it does not modify the pen. */
  pressKey(code: KeyCode): void {
    const { keyDown, requiredModifiers } = resolveKey(code);
    const modifierKeyDowns = requiredModifiers
      .filter((modifier) => !this.heldKeys.has(modifier))
      .map((modifier) => resolveKey(modifier).keyDown);
    this.heldKeys.set(code, keyDown);
    sendKeys([...modifierKeyDowns, keyDown, ...modifierKeyDowns.map(createKeyUp).reverse()]);
  }

  releaseKey(code: KeyCode): void {
    const keyDown = this.heldKeys.get(code) ?? resolveKey(code).keyDown;
    this.heldKeys.delete(code);
    sendKeys([createKeyUp(keyDown)]);
  }

  typeText(text: string): void {
    const keyDowns = text.split('').map(resolveCodeUnit);
    sendKeys(keyDowns.flatMap((keyDown) => [keyDown, createKeyUp(keyDown)]));
  }
}

function resolveCodeUnit(codeUnit: string): KeyboardInput {
  const controlKey = CONTROL_CHARACTER_KEYS[codeUnit];
  if (controlKey) return resolveKey(controlKey).keyDown;
  return { wVk: 0, wScan: codeUnit.charCodeAt(0), dwFlags: KEYEVENTF_UNICODE };
}

function createKeyUp(keyDown: KeyboardInput): KeyboardInput {
  return { ...keyDown, dwFlags: keyDown.dwFlags | KEYEVENTF_KEYUP };
}

function sendKeys(keys: KeyboardInput[]): void {
  sendInputs(keys.map((key) => ({ type: INPUT_KEYBOARD, data: { ki: key } })));
}
