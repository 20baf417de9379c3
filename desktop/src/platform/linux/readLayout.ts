import { ISO_LEVEL3_SHIFT, NAMED_KEYSYMS, NO_SYMBOL } from './keysyms';
import type { Pointer } from './libraries';
import { SUCCESS, XkbFreeKeyboard, XkbGetMap, XkbGetState, XkbTranslateKeyCode } from './xlib';

export const XKB_USE_CORE_KEYBOARD = 0x100;
export const CAPS_LOCK_MASK = 1 << 1;

const SHIFT_MASK = 1 << 0;
const ALT_GR_MASK = 1 << 7;
const GROUP_BIT_OFFSET = 13;
const XKB_KEY_TYPES_AND_SYMS_MASK = 0b11;
const MIN_KEYCODE = 9;
const MAX_KEYCODE = 255;

/** The size of `XkbStateRec`, and the offsets of its `group` and `locked_mods`. */
const XKB_STATE = { byteCount: 18, groupOffset: 0, lockedModifiersOffset: 9 };

/** In order of preference. */
const SHIFT_LEVELS = [
  { mask: 0, modifiers: [] },
  { mask: SHIFT_MASK, modifiers: [NAMED_KEYSYMS.Shift] },
  { mask: ALT_GR_MASK, modifiers: [ISO_LEVEL3_SHIFT] },
  { mask: ALT_GR_MASK | SHIFT_MASK, modifiers: [ISO_LEVEL3_SHIFT, NAMED_KEYSYMS.Shift] },
];

export interface Layout {
  /** The keycodes that produce each keysym, modifiers first. */
  chords: Map<number, number[]>;
  /** Keycodes without a keysym. */
  spareKeycodes: Set<number>;
  isCapsLockOn: boolean;
}

/** Reads the active layout in the keymap of `deviceId`, as it is with Caps Lock off. */
export function readLayout(display: Pointer, deviceId: number): Layout {
  const xkbState = Buffer.alloc(XKB_STATE.byteCount);
  const status = XkbGetState(display, XKB_USE_CORE_KEYBOARD, xkbState);
  if (status !== SUCCESS) throw new Error(`XkbGetState failed with status ${status}`);
  const lockedModifiers = xkbState.readUInt8(XKB_STATE.lockedModifiersOffset);
  const group = xkbState.readUInt8(XKB_STATE.groupOffset);

  const keymap = XkbGetMap(display, XKB_KEY_TYPES_AND_SYMS_MASK, deviceId);
  if (!keymap) throw new Error(`XkbGetMap failed for deviceId ${deviceId}`);
  const keys = indexKeymap(
    keymap,
    (group << GROUP_BIT_OFFSET) | (lockedModifiers & ~CAPS_LOCK_MASK),
  );
  XkbFreeKeyboard(keymap, 0, 1);
  return { ...keys, isCapsLockOn: (lockedModifiers & CAPS_LOCK_MASK) !== 0 };
}

function indexKeymap(keymap: Pointer, state: number): Omit<Layout, 'isCapsLockOn'> {
  const keycodes = Array.from(
    { length: MAX_KEYCODE - MIN_KEYCODE + 1 },
    (_, index) => MIN_KEYCODE + index,
  );
  const chords = new Map<number, number[]>();
  const spareKeycodes = new Set(keycodes);
  const output = Buffer.alloc(8);
  for (const { mask, modifiers } of SHIFT_LEVELS) {
    const modifierKeycodes = modifiers.flatMap((modifier) => chords.get(modifier) ?? []);
    for (const keycode of keycodes) {
      XkbTranslateKeyCode(keymap, keycode, state | mask, null, output);
      const keysym = output.readUInt32LE();
      if (keysym === NO_SYMBOL) continue;
      spareKeycodes.delete(keycode);
      if (!chords.has(keysym)) chords.set(keysym, [...modifierKeycodes, keycode]);
    }
  }
  return { chords, spareKeycodes };
}
