import type { CharacterKey, NamedKey } from '@nibwire/protocol';

export interface WindowsKey {
  /** A VK_ constant of winuser.h. */
  virtualKey: number;
  /** An extended key has the prefix 0xe0. */
  scanCode: number;
}

/** Modifiers are the left-hand keys. */
export const NAMED_KEYS: Record<NamedKey, WindowsKey> = {
  Control: { virtualKey: 0xa2, scanCode: 0x1d },
  Alt: { virtualKey: 0xa4, scanCode: 0x38 },
  Shift: { virtualKey: 0xa0, scanCode: 0x2a },
  Meta: { virtualKey: 0x5b, scanCode: 0xe05b },
  Space: { virtualKey: 0x20, scanCode: 0x39 },
  Tab: { virtualKey: 0x09, scanCode: 0x0f },
  Enter: { virtualKey: 0x0d, scanCode: 0x1c },
  Escape: { virtualKey: 0x1b, scanCode: 0x01 },
  Backspace: { virtualKey: 0x08, scanCode: 0x0e },
  Delete: { virtualKey: 0x2e, scanCode: 0xe053 },
  ArrowLeft: { virtualKey: 0x25, scanCode: 0xe04b },
  ArrowUp: { virtualKey: 0x26, scanCode: 0xe048 },
  ArrowDown: { virtualKey: 0x28, scanCode: 0xe050 },
  ArrowRight: { virtualKey: 0x27, scanCode: 0xe04d },
  Insert: { virtualKey: 0x2d, scanCode: 0xe052 },
  Home: { virtualKey: 0x24, scanCode: 0xe047 },
  End: { virtualKey: 0x23, scanCode: 0xe04f },
  PageUp: { virtualKey: 0x21, scanCode: 0xe049 },
  PageDown: { virtualKey: 0x22, scanCode: 0xe051 },
  F1: { virtualKey: 0x70, scanCode: 0x3b },
  F2: { virtualKey: 0x71, scanCode: 0x3c },
  F3: { virtualKey: 0x72, scanCode: 0x3d },
  F4: { virtualKey: 0x73, scanCode: 0x3e },
  F5: { virtualKey: 0x74, scanCode: 0x3f },
  F6: { virtualKey: 0x75, scanCode: 0x40 },
  F7: { virtualKey: 0x76, scanCode: 0x41 },
  F8: { virtualKey: 0x77, scanCode: 0x42 },
  F9: { virtualKey: 0x78, scanCode: 0x43 },
  F10: { virtualKey: 0x79, scanCode: 0x44 },
  F11: { virtualKey: 0x7a, scanCode: 0x57 },
  F12: { virtualKey: 0x7b, scanCode: 0x58 },
  Numpad0: { virtualKey: 0x60, scanCode: 0x52 },
  Numpad1: { virtualKey: 0x61, scanCode: 0x4f },
  Numpad2: { virtualKey: 0x62, scanCode: 0x50 },
  Numpad3: { virtualKey: 0x63, scanCode: 0x51 },
  Numpad4: { virtualKey: 0x64, scanCode: 0x4b },
  Numpad5: { virtualKey: 0x65, scanCode: 0x4c },
  Numpad6: { virtualKey: 0x66, scanCode: 0x4d },
  Numpad7: { virtualKey: 0x67, scanCode: 0x47 },
  Numpad8: { virtualKey: 0x68, scanCode: 0x48 },
  Numpad9: { virtualKey: 0x69, scanCode: 0x49 },
  NumpadAdd: { virtualKey: 0x6b, scanCode: 0x4e },
  NumpadSubtract: { virtualKey: 0x6d, scanCode: 0x4a },
  NumpadMultiply: { virtualKey: 0x6a, scanCode: 0x37 },
  NumpadDivide: { virtualKey: 0x6f, scanCode: 0xe035 },
  NumpadDecimal: { virtualKey: 0x6e, scanCode: 0x53 },
  NumpadEnter: { virtualKey: 0x0d, scanCode: 0xe01c },
};

/** The VK_OEM_ constants of the US layout. A letter's or digit's virtual key is its ASCII code. */
export const US_PUNCTUATION_VIRTUAL_KEYS: Partial<Record<CharacterKey, number>> = {
  ';': 0xba,
  '=': 0xbb,
  ',': 0xbc,
  '-': 0xbd,
  '.': 0xbe,
  '/': 0xbf,
  '`': 0xc0,
  '[': 0xdb,
  '\\': 0xdc,
  ']': 0xdd,
  "'": 0xde,
};
