import { isCharacterKey, type KeyCode, type NamedKey } from '@nibwire/protocol';

export const NO_SYMBOL = 0;

/** The AltGr key. */
export const ISO_LEVEL3_SHIFT = 0xfe03;

const UNICODE_KEYSYM_BASE = 0x01000000;

// The values of X11/keysymdef.h.
// prettier-ignore
export const NAMED_KEYSYMS: Record<NamedKey, number> = {
  Control: 0xffe3, Alt: 0xffe9, Shift: 0xffe1, Meta: 0xffeb,
  F1: 0xffbe, F2: 0xffbf, F3: 0xffc0, F4: 0xffc1, F5: 0xffc2, F6: 0xffc3,
  F7: 0xffc4, F8: 0xffc5, F9: 0xffc6, F10: 0xffc7, F11: 0xffc8, F12: 0xffc9,
  ArrowLeft: 0xff51, ArrowUp: 0xff52, ArrowRight: 0xff53, ArrowDown: 0xff54,
  Space: 0x20, Tab: 0xff09, Enter: 0xff0d, Escape: 0xff1b, Backspace: 0xff08, Delete: 0xffff,
  Insert: 0xff63, Home: 0xff50, End: 0xff57, PageUp: 0xff55, PageDown: 0xff56,
  Numpad0: 0xffb0, Numpad1: 0xffb1, Numpad2: 0xffb2, Numpad3: 0xffb3, Numpad4: 0xffb4,
  Numpad5: 0xffb5, Numpad6: 0xffb6, Numpad7: 0xffb7, Numpad8: 0xffb8, Numpad9: 0xffb9,
  NumpadMultiply: 0xffaa, NumpadAdd: 0xffab, NumpadSubtract: 0xffad, NumpadDecimal: 0xffae,
  NumpadDivide: 0xffaf, NumpadEnter: 0xff8d,
};

export function getKeyKeysym(code: KeyCode): number {
  return isCharacterKey(code) ? getCharacterKeysym(code.toLowerCase()) : NAMED_KEYSYMS[code];
}

/** Omits control characters other than line feed and tab. */
export function getTextKeysyms(text: string): number[] {
  return Array.from(text.replace(/(?![\n\t])\p{Cc}/gu, ''), getCharacterKeysym);
}

function getCharacterKeysym(character: string): number {
  if (character === '\n') return NAMED_KEYSYMS.Enter;
  if (character === '\t') return NAMED_KEYSYMS.Tab;
  const codePoint = character.codePointAt(0) ?? NO_SYMBOL;
  return codePoint <= 0xff ? codePoint : UNICODE_KEYSYM_BASE + codePoint;
}
