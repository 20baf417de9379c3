import type { CharacterKey, ModifierKey } from '@nibwire/protocol';

import { deliverPendingNotifications } from '../native/coreFoundation';
import type { NativeApi } from '../native/createNativeApi';
import { type ReleasePool, withReleasePool } from '../native/releasePool';
import type { Reference } from '../native/types';
import { combineModifierFlags, type Keystroke } from './virtualKeys';

const KEY_ACTION_DISPLAY = 3;
const NO_DEAD_KEYS_OPTION = 1;
const COMMAND_STATE = 0x1;

/** The main block and the two extra JIS keys. The keypad has its own key codes. */
const CHARACTER_VIRTUAL_KEYS = [...Array(0x33).keys(), 0x5d, 0x5e];

/** Simplest first. `state` is UCKeyTranslate's `modifierKeyState`. */
const SHIFT_LEVELS: { state: number; modifiers: ModifierKey[] }[] = [
  { state: 0x0, modifiers: [] },
  { state: 0x2, modifiers: ['Shift'] },
  { state: 0x8, modifiers: ['Alt'] },
  { state: 0xa, modifiers: ['Shift', 'Alt'] },
];

/** Returns the active layout, then the user's Latin layout. */
function listLayouts(api: NativeApi, pool: ReleasePool): Reference[] {
  const propertyKey = api.getConstant('kTISPropertyUnicodeKeyLayoutData');
  return [
    pool.addOptional(api.TISCopyCurrentKeyboardLayoutInputSource()),
    pool.addOptional(api.TISCopyCurrentASCIICapableKeyboardLayoutInputSource()),
  ].flatMap((inputSource) => {
    const data = inputSource && api.TISGetInputSourceProperty(inputSource, propertyKey);
    return data ? [api.CFDataGetBytePtr(data)] : [];
  });
}

function findVirtualKey(
  api: NativeApi,
  layout: Reference,
  modifierState: number,
  character: string,
): number | undefined {
  const keyboardType = api.LMGetKbdType();
  const length = new BigUint64Array(1);
  const codeUnits = new Uint16Array(4);
  return CHARACTER_VIRTUAL_KEYS.find((virtualKey) => {
    const deadKeyState = new Uint32Array(1);
    const status = api.UCKeyTranslate(
      layout,
      virtualKey,
      KEY_ACTION_DISPLAY,
      modifierState,
      keyboardType,
      NO_DEAD_KEYS_OPTION,
      deadKeyState,
      codeUnits.length,
      length,
      codeUnits,
    );
    return status === 0 && length[0] === 1n && codeUnits[0] === character.charCodeAt(0);
  });
}

/** Returns null when no layout has the character. Must run on the main thread. */
export function findCharacterKeystroke(
  api: NativeApi,
  code: CharacterKey,
  isCommandDown: boolean,
): Keystroke | null {
  // Non-Latin layouts and "Dvorak - QWERTY ⌘" map the keys differently while Command is down.
  const levels = isCommandDown
    ? [{ state: COMMAND_STATE, modifiers: [] }, ...SHIFT_LEVELS]
    : SHIFT_LEVELS;
  return withReleasePool(api, (pool) => {
    deliverPendingNotifications(api);
    for (const layout of listLayouts(api, pool)) {
      for (const { state, modifiers } of levels) {
        const virtualKey = findVirtualKey(api, layout, state, code.toLowerCase());
        if (virtualKey !== undefined) return { virtualKey, flags: combineModifierFlags(modifiers) };
      }
    }
    return null;
  });
}
