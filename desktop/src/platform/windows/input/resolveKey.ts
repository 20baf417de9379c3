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
import { EXTENDED_KEYS, NAMED_VIRTUAL_KEYS, US_PUNCTUATION_VIRTUAL_KEYS } from './virtualKeys';

const CURRENT_THREAD_ID = 0;
const NO_KEY = -1;

/** By bit index in the shift state of VkKeyScanExW. Windows treats Control with Alt as AltGr. */
const SHIFT_STATE_MODIFIERS: ModifierKey[] = ['Shift', 'Control', 'Alt'];

interface ResolvedKey {
  keyDown: KeyboardInput;
  /** The modifiers without which the key gives another character. */
  requiredModifiers: ModifierKey[];
}

/** Finds the key for `code` in the foreground window's layout: each thread can have its own. */
export function resolveKey(code: KeyCode): ResolvedKey {
  const layout = getForegroundLayout();
  if (isCharacterKey(code)) return resolveCharacter(code, layout);
  const flags = EXTENDED_KEYS.has(code) ? KEYEVENTF_EXTENDEDKEY : 0;
  return { keyDown: createKeyDown(NAMED_VIRTUAL_KEYS[code], layout, flags), requiredModifiers: [] };
}

/**
 * Every layout assigns the virtual keys of the letters, which shortcuts are bound to, also when it
 * types another script. A character that the layout lacks uses its key in the US layout.
 */
function resolveCharacter(character: CharacterKey, layout: Pointer | null): ResolvedKey {
  const asciiCode = character.charCodeAt(0);
  const keyScan = /[A-Z]/.test(character) ? NO_KEY : VkKeyScanExW(asciiCode, layout);
  if (keyScan === NO_KEY) {
    const virtualKey = US_PUNCTUATION_VIRTUAL_KEYS[character] ?? asciiCode;
    return { keyDown: createKeyDown(virtualKey, layout), requiredModifiers: [] };
  }
  const shiftState = keyScan >> 8;
  return {
    keyDown: createKeyDown(keyScan & 0xff, layout),
    requiredModifiers: SHIFT_STATE_MODIFIERS.filter((_, bitIndex) => shiftState & (1 << bitIndex)),
  };
}

/** Some applications read the virtual key and others the scan code, so both are set. */
function createKeyDown(virtualKey: number, layout: Pointer | null, flags = 0): KeyboardInput {
  return {
    wVk: virtualKey,
    wScan: MapVirtualKeyExW(virtualKey, MAPVK_VK_TO_VSC, layout),
    dwFlags: flags,
  };
}

function getForegroundLayout(): Pointer | null {
  const window = GetForegroundWindow();
  // A console window reports no layout.
  const layout = window ? GetKeyboardLayout(GetWindowThreadProcessId(window, null)) : null;
  return layout ?? GetKeyboardLayout(CURRENT_THREAD_ID);
}
