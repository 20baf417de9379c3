import {
  ARROW_KEYS,
  FUNCTION_KEYS,
  type KeyCode,
  KEYPAD_KEYS,
  type ModifierKey,
  type NamedKey,
  NAVIGATION_KEYS,
} from '@nibwire/protocol';

/** A key, with the CGEventFlags that its own events need. */
export interface Keystroke {
  virtualKey: number;
  flags: number;
}

// Mac keyboards have Help in the position of Insert.
// prettier-ignore
export const VIRTUAL_KEYS: Record<NamedKey, number> = {
  Control: 0x3b, Alt: 0x3a, Shift: 0x38, Meta: 0x37,
  F1: 0x7a, F2: 0x78, F3: 0x63, F4: 0x76, F5: 0x60, F6: 0x61,
  F7: 0x62, F8: 0x64, F9: 0x65, F10: 0x6d, F11: 0x67, F12: 0x6f,
  ArrowLeft: 0x7b, ArrowRight: 0x7c, ArrowDown: 0x7d, ArrowUp: 0x7e,
  Space: 0x31, Tab: 0x30, Enter: 0x24, Escape: 0x35, Backspace: 0x33, Delete: 0x75,
  Insert: 0x72, Home: 0x73, End: 0x77, PageUp: 0x74, PageDown: 0x79,
  Numpad0: 0x52, Numpad1: 0x53, Numpad2: 0x54, Numpad3: 0x55, Numpad4: 0x56,
  Numpad5: 0x57, Numpad6: 0x58, Numpad7: 0x59, Numpad8: 0x5b, Numpad9: 0x5c,
  NumpadDecimal: 0x41, NumpadMultiply: 0x43, NumpadAdd: 0x45,
  NumpadDivide: 0x4b, NumpadEnter: 0x4c, NumpadSubtract: 0x4e,
};

export const RIGHT_MODIFIER_VIRTUAL_KEYS: Record<ModifierKey, number> = {
  Control: 0x3e,
  Alt: 0x3d,
  Shift: 0x3c,
  Meta: 0x36,
};

/** The documented flag, with the bit of the left-hand key, which some applications also test. */
const MODIFIER_FLAGS: Record<ModifierKey, number> = {
  Control: 0x40000 | 0x1,
  Alt: 0x80000 | 0x20,
  Shift: 0x20000 | 0x2,
  Meta: 0x100000 | 0x8,
};

const NUMERIC_PAD_FLAG = 0x200000;
const NUMERIC_PAD_FLAG_KEYS = new Set<KeyCode>([...KEYPAD_KEYS, ...ARROW_KEYS]);

const FUNCTION_FLAG = 0x800000;
const FUNCTION_FLAG_KEYS = new Set<KeyCode>([
  ...FUNCTION_KEYS,
  ...ARROW_KEYS,
  ...NAVIGATION_KEYS,
  'Delete',
]);

export function combineModifierFlags(modifiers: ModifierKey[]): number {
  return modifiers.reduce((flags, modifier) => flags | MODIFIER_FLAGS[modifier], 0);
}

/** Has the flags that a real keyboard sets, without which system shortcuts do not match. */
export function getNamedKeystroke(code: NamedKey): Keystroke {
  const numericPadFlag = NUMERIC_PAD_FLAG_KEYS.has(code) ? NUMERIC_PAD_FLAG : 0;
  const functionFlag = FUNCTION_FLAG_KEYS.has(code) ? FUNCTION_FLAG : 0;
  return { virtualKey: VIRTUAL_KEYS[code], flags: numericPadFlag | functionFlag };
}
