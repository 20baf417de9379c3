import * as z from 'zod';

/** `Alt` is Option on macOS. `Meta` is Win, Command or Super. */
export const MODIFIER_KEYS = ['Control', 'Alt', 'Shift', 'Meta'] as const;
export type ModifierKey = (typeof MODIFIER_KEYS)[number];

// prettier-ignore
export const LETTER_KEYS = [
  'A', 'B', 'C', 'D', 'E', 'F', 'G', 'H', 'I', 'J', 'K', 'L', 'M', 'N', 'O', 'P', 'Q', 'R', 'S',
  'T', 'U', 'V', 'W', 'X', 'Y', 'Z',
] as const;

export const DIGIT_KEYS = ['1', '2', '3', '4', '5', '6', '7', '8', '9', '0'] as const;

export const PUNCTUATION_KEYS = ['[', ']', '-', '=', ',', '.', '/', '\\', ';', "'", '`'] as const;

// prettier-ignore
export const FUNCTION_KEYS = [
  'F1', 'F2', 'F3', 'F4', 'F5', 'F6', 'F7', 'F8', 'F9', 'F10', 'F11', 'F12',
] as const;

export const ARROW_KEYS = ['ArrowLeft', 'ArrowUp', 'ArrowDown', 'ArrowRight'] as const;

export const EDITING_KEYS = ['Space', 'Tab', 'Enter', 'Escape', 'Backspace', 'Delete'] as const;

export const NAVIGATION_KEYS = ['Insert', 'Home', 'End', 'PageUp', 'PageDown'] as const;

// prettier-ignore
export const KEYPAD_KEYS = [
  'Numpad7', 'Numpad8', 'Numpad9', 'NumpadDivide', 'Numpad4', 'Numpad5', 'Numpad6',
  'NumpadMultiply', 'Numpad1', 'Numpad2', 'Numpad3', 'NumpadSubtract', 'Numpad0', 'NumpadDecimal',
  'NumpadEnter', 'NumpadAdd',
] as const;

const CHARACTER_KEYS = [...LETTER_KEYS, ...DIGIT_KEYS, ...PUNCTUATION_KEYS] as const;

/** Names a character, not a position: the computer finds its key in the active layout. */
export type CharacterKey = (typeof CHARACTER_KEYS)[number];

export const keyCodeSchema = z.enum([
  ...MODIFIER_KEYS,
  ...CHARACTER_KEYS,
  ...FUNCTION_KEYS,
  ...ARROW_KEYS,
  ...EDITING_KEYS,
  ...NAVIGATION_KEYS,
  ...KEYPAD_KEYS,
]);
export type KeyCode = z.infer<typeof keyCodeSchema>;

/** A key that is the same in every keyboard layout. */
export type NamedKey = Exclude<KeyCode, CharacterKey>;

export function isModifierKey(code: KeyCode): code is ModifierKey {
  return MODIFIER_KEYS.some((modifier) => modifier === code);
}

export function isCharacterKey(code: KeyCode): code is CharacterKey {
  return CHARACTER_KEYS.some((character) => character === code);
}
