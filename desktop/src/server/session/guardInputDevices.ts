import type { InputDevices } from '../../platform/types';
import type { RunGuarded } from '../createErrorGuard';

/** Returns devices that never throw, so one failed OS call cannot leave the other keys held. */
export function guardInputDevices(
  { pen, gestures, keyboard }: InputDevices,
  runGuarded: RunGuarded,
): InputDevices {
  function guardCall<Arguments extends unknown[]>(call: (...args: Arguments) => void): typeof call {
    return (...args) => runGuarded('input injection', () => call(...args));
  }

  return {
    pen: { injectPenEvent: guardCall(pen.injectPenEvent.bind(pen)) },
    gestures:
      gestures.kind === 'touchscreen'
        ? { kind: 'touchscreen', injectContacts: guardCall(gestures.injectContacts.bind(gestures)) }
        : {
            kind: 'trackpad',
            injectScroll: guardCall(gestures.injectScroll.bind(gestures)),
            injectMagnify: guardCall(gestures.injectMagnify.bind(gestures)),
            injectRotate: guardCall(gestures.injectRotate.bind(gestures)),
          },
    keyboard: {
      pressKey: guardCall(keyboard.pressKey.bind(keyboard)),
      releaseKey: guardCall(keyboard.releaseKey.bind(keyboard)),
      typeText: guardCall(keyboard.typeText.bind(keyboard)),
    },
  };
}
