import type { DesktopMapping } from '../../desktop/src/platform/linux/DesktopMapping';
import type { PointerDevices } from '../../desktop/src/platform/linux/types';
import type { PenEvent } from '../../desktop/src/platform/types';
import { InputTestDevice, type Valuators } from './InputTestDevice';

const TIP_BUTTON = 1;
const RIGHT_BUTTON = 3;

/** Replaces uinput in a process that has the environment of an `XorgDesktop`. It has no tilt. */
export function createInputTestDevices(mapping: DesktopMapping): PointerDevices {
  const runtimeDirectory = process.env.XDG_RUNTIME_DIR;
  if (!runtimeDirectory) throw new Error('XDG_RUNTIME_DIR is not set');
  const devices = {
    pen: new InputTestDevice(runtimeDirectory, 'stylus'),
    eraser: new InputTestDevice(runtimeDirectory, 'eraser'),
    touchscreen: new InputTestDevice(runtimeDirectory, 'touchscreen'),
  };
  return {
    pen: {
      injectPenEvent({ action, tool, position, pressure }) {
        if (action === 'enter') mapping.refreshMapping();
        sendPenAction(devices[tool], action, { pressure, ...mapping.mapToAxes(position) });
        // Xorg reads its sockets in any order, so another device could overtake this one.
        if (action === 'up' || action === 'leave') devices[tool].synchronize();
      },
    },
    gestures: {
      kind: 'touchscreen',
      injectContacts(phase, contacts) {
        if (phase === 'begin') mapping.refreshMapping();
        contacts.forEach((contact, touchId) => {
          devices.touchscreen.sendTouch(touchId, phase, {
            ...mapping.mapToAxes(contact),
            pressure: 1,
          });
        });
        if (phase === 'end') devices.touchscreen.synchronize();
      },
    },
    permissions: { listPermissions: () => [], requestPermission: () => undefined },
    close() {
      for (const device of Object.values(devices)) device.close();
    },
  };
}

/** As in the libinput driver, a motion precedes each button event. */
function sendPenAction(
  device: InputTestDevice,
  action: PenEvent['action'],
  valuators: Valuators,
): void {
  if (action === 'enter' || action === 'leave') device.sendProximity(action === 'enter', valuators);
  if (action !== 'leave') device.sendMotion(valuators);
  if (action === 'down' || action === 'up') {
    device.sendButton(TIP_BUTTON, action === 'down', valuators);
  } else if (action === 'rightDown' || action === 'rightUp') {
    device.sendButton(RIGHT_BUTTON, action === 'rightDown', valuators);
  }
}
