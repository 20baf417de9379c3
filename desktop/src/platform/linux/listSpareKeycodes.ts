import type { Pointer } from './libraries';
import { listInputDevices } from './listInputDevices';
import { readLayout, XKB_USE_CORE_KEYBOARD } from './readLayout';

const XI_SLAVE_KEYBOARD = 4;

/** Returns the keycodes that no keyboard uses: binding one changes the keymap of every keyboard. */
export function listSpareKeycodes(display: Pointer): number[] {
  const layouts = listInputDevices(display)
    .filter(({ use }) => use === XI_SLAVE_KEYBOARD)
    .map(({ deviceid }) => readLayout(display, deviceid));
  return [...readLayout(display, XKB_USE_CORE_KEYBOARD).spareKeycodes].filter((keycode) =>
    layouts.every(({ spareKeycodes }) => spareKeycodes.has(keycode)),
  );
}
