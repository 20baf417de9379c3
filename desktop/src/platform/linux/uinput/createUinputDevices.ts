import type { DesktopMapping } from '../DesktopMapping';
import type { PointerDevices } from '../types';
import { createPenReport, PEN_DESCRIPTOR } from './penReport';
import { createTouchReport, TOUCH_DESCRIPTOR } from './touchReport';
import { UinputDevice } from './UinputDevice';

/** The kernel module is not loaded, or the user has no write access. */
const UNAVAILABLE_ERROR_CODES = ['ENOENT', 'ENODEV', 'EACCES', 'EPERM'];

interface OpenDevices {
  pen: UinputDevice;
  touchscreen: UinputDevice;
}

/** Without access to `devicePath`, drops input and tries again at each permission check. */
export function createUinputDevices(
  mapping: DesktopMapping,
  devicePath = '/dev/uinput',
): PointerDevices {
  let devices = openDevices(devicePath);
  return {
    pen: {
      injectPenEvent(event) {
        if (event.action === 'enter') mapping.refreshMapping();
        devices?.pen.writeReport(createPenReport(event, mapping.mapToAxes(event.position)));
      },
    },
    gestures: {
      kind: 'touchscreen',
      injectContacts(phase, [first, second]) {
        if (phase === 'begin') mapping.refreshMapping();
        const report = createTouchReport(phase, [
          mapping.mapToAxes(first),
          mapping.mapToAxes(second),
        ]);
        devices?.touchscreen.writeReport(report);
      },
    },
    permissions: {
      listPermissions() {
        devices ??= openDevices(devicePath);
        return [{ permission: 'uinput', isGranted: devices !== null }];
      },
      requestPermission() {
        // Linux has no prompt: the control page shows the udev rule.
      },
    },
    close() {
      devices?.pen.close();
      devices?.touchscreen.close();
    },
  };
}

function openDevices(devicePath: string): OpenDevices | null {
  let pen: UinputDevice | undefined;
  try {
    pen = new UinputDevice(devicePath, PEN_DESCRIPTOR);
    return { pen, touchscreen: new UinputDevice(devicePath, TOUCH_DESCRIPTOR) };
  } catch (error) {
    pen?.close();
    const { code = '' } = error as NodeJS.ErrnoException;
    if (UNAVAILABLE_ERROR_CODES.includes(code)) return null;
    throw error;
  }
}
