import {
  isCharacterKey,
  type CharacterKey,
  type KeyCode,
  type ModifierKey,
} from '@nibwire/protocol';

import {
  GetKeyboardLayout,
  KEYEVENTF_EXTENDEDKEY,
  MapVirtualKeyExW,
  MAPVK_VK_TO_VSC,
  VkKeyScanExW,
  type KeyboardInput,
} from '../bindings/keyboard';
import type { Pointer } from '../bindings/windef';
import { GetForegroundWindow, GetWindowThreadProcessId } from '../bindings/windows';
import { NAMED_KEYS, US_PUNCTUATION_VIRTUAL_KEYS, type WindowsKey } from './virtualKeys';

const CURRENT_THREAD_ID = 0;
const NO_KEY = -1;

/** By bit index in the shift state of VkKeyScanExW. Windows treats Control with Alt as AltGr. */
const SHIFT_STATE_MODIFIERS: ModifierKey[] = ['Shift', 'Control', 'Alt'];

interface ResolvedKey {
  keyDown: KeyboardInput;
  /** The modifiers without which the key gives another character. */
  requiredModifiers: ModifierKey[];
}

export function resolveKey(code: KeyCode): ResolvedKey {
  if (!isCharacterKey(code)) {
    return { keyDown: createKeyDown(NAMED_KEYS[code]), requiredModifiers: [] };
  }
  const layout = getForegroundLayout();
  const { virtualKey, shiftState } = findCharacterKey(code, layout);
  const scanCode = MapVirtualKeyExW(virtualKey, MAPVK_VK_TO_VSC, layout);
  return {
    keyDown: createKeyDown({ virtualKey, scanCode }),
    requiredModifiers: SHIFT_STATE_MODIFIERS.filter((_, bitIndex) => shiftState & (1 << bitIndex)),
  };
}

/**
 * Shortcuts are bound to the virtual keys of the letters, which a layout for another script has
 * too. Any other character that the layout lacks uses its key in the US layout.
 */
function findCharacterKey(
  character: CharacterKey,
  layout: Pointer | null,
): { virtualKey: number; shiftState: number } {
  const asciiCode = character.charCodeAt(0);
  const keyScan = /[A-Z]/.test(character) ? NO_KEY : VkKeyScanExW(asciiCode, layout);
  if (keyScan !== NO_KEY) return { virtualKey: keyScan & 0xff, shiftState: keyScan >> 8 };
  return { virtualKey: US_PUNCTUATION_VIRTUAL_KEYS[character] ?? asciiCode, shiftState: 0 };
}

/** Some applications read the virtual key and others the scan code, so both are set. */
function createKeyDown({ virtualKey, scanCode }: WindowsKey): KeyboardInput {
  const isExtended = scanCode > 0xff;
  return {
    wVk: virtualKey,
    wScan: scanCode & 0xff,
    dwFlags: isExtended ? KEYEVENTF_EXTENDEDKEY : 0,
  };
}

/** Each thread can have its own layout. */
function getForegroundLayout(): Pointer | null {
  const window = GetForegroundWindow();
  // A console window reports no layout.
  const layout = window ? GetKeyboardLayout(GetWindowThreadProcessId(window, null)) : null;
  return layout ?? GetKeyboardLayout(CURRENT_THREAD_ID);
}
