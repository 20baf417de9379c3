import { isCharacterKey, isModifierKey, type HostOs, type KeyCode } from '@nibwire/protocol';

import { i18n } from '.';

const MAC_MODIFIER_SYMBOLS = { Control: '⌃', Alt: '⌥', Shift: '⇧', Meta: '⌘' };

const ARROW_SYMBOLS: Partial<Record<KeyCode, string>> = {
  ArrowLeft: '←',
  ArrowUp: '↑',
  ArrowDown: '↓',
  ArrowRight: '→',
};

/** The name that a screen reader speaks: "Command", "Left arrow". */
export function getKeyName(code: KeyCode, os: HostOs): string {
  if (isCharacterKey(code)) return code;
  return isModifierKey(code)
    ? i18n.t(`keys:modifiers.${os}.${code}`)
    : i18n.t(`keys:named.${code}`);
}

/** What is printed on the key: "⌘", "←", "Ctrl". */
export function getKeySymbol(code: KeyCode, os: HostOs): string {
  if (os === 'mac' && isModifierKey(code)) return MAC_MODIFIER_SYMBOLS[code];
  return ARROW_SYMBOLS[code] ?? getKeyName(code, os);
}

/** A key combination as the menus of `os` print it: "Ctrl+S", "⌘S". */
export function formatKeySymbols(keys: readonly KeyCode[], os: HostOs): string {
  return keys.map((code) => getKeySymbol(code, os)).join(os === 'mac' ? '' : '+');
}

/** A key combination for a screen reader: "Command + S". */
export function formatKeyNames(keys: readonly KeyCode[], os: HostOs): string {
  return keys.map((code) => getKeyName(code, os)).join(' + ');
}
