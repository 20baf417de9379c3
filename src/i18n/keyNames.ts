import { isCharacterKey, isModifierKey, type HostOs, type KeyCode } from '@nibwire/protocol';

import { i18n } from '.';

const MAC_MODIFIER_SYMBOLS = { Control: '⌃', Alt: '⌥', Shift: '⇧', Meta: '⌘' };

const ARROW_SYMBOLS: Partial<Record<KeyCode, string>> = {
  ArrowLeft: '←',
  ArrowUp: '↑',
  ArrowDown: '↓',
  ArrowRight: '→',
};

const KEYPAD_OPERATOR_SYMBOLS: Partial<Record<KeyCode, string>> = {
  NumpadDivide: '/',
  NumpadMultiply: '*',
  NumpadSubtract: '−',
  NumpadAdd: '+',
  NumpadDecimal: '.',
};

/** The name that a screen reader speaks: "Command", "Left arrow". */
export function getKeyName(code: KeyCode, os: HostOs): string {
  if (isCharacterKey(code)) return code;
  return isModifierKey(code)
    ? i18n.t(`keys:modifiers.${os}.${code}`)
    : i18n.t(`keys:named.${code}`);
}

/** The short form in a key combination: "⌘", "←", "Ctrl", "Num 5". */
export function getKeySymbol(code: KeyCode, os: HostOs): string {
  if (os === 'mac' && isModifierKey(code)) return MAC_MODIFIER_SYMBOLS[code];
  return ARROW_SYMBOLS[code] ?? getKeyName(code, os);
}

/** What is printed on the key itself. A keypad key has no prefix: "5". */
export function getKeyLegend(code: KeyCode, os: HostOs): string {
  if (!code.startsWith('Numpad')) return getKeySymbol(code, os);
  return KEYPAD_OPERATOR_SYMBOLS[code] ?? code.replace('Numpad', '');
}

/** A key combination as the menus of `os` print it: "Ctrl+S", "⌘S". */
export function formatKeySymbols(keys: readonly KeyCode[], os: HostOs): string {
  return keys.map((code) => getKeySymbol(code, os)).join(os === 'mac' ? '' : '+');
}

/** A key combination for a screen reader: "Command + S". */
export function formatKeyNames(keys: readonly KeyCode[], os: HostOs): string {
  return keys.map((code) => getKeyName(code, os)).join(' + ');
}
