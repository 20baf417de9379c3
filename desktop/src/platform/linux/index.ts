import { hostname } from 'node:os';

import type { Platform, ScreenCapturer } from '../types';
import { DesktopMapping } from './DesktopMapping';
import type { PointerDevices } from './types';
import { createUinputDevices } from './uinput/createUinputDevices';
import { X11Capturer } from './X11Capturer';
import { X11Keyboard } from './X11Keyboard';
import { X11WindowSystem } from './X11WindowSystem';
import { XConnection } from './XConnection';
import { XResetScreenSaver } from './xlib';

const IDLE_RESET_INTERVAL_MS = 20_000;

export function createLinuxPlatform(
  createPointerDevices: (mapping: DesktopMapping) => PointerDevices = createUinputDevices,
): Platform {
  const connection = new XConnection();
  const keyboard = new X11Keyboard(connection);
  const pointerDevices = createPointerDevices(new DesktopMapping(connection));
  return {
    os: 'linux',
    computerName: hostname(),
    windowSystem: new X11WindowSystem(connection),
    pen: pointerDevices.pen,
    gestures: pointerDevices.gestures,
    keyboard,
    permissions: pointerDevices.permissions,
    preventIdleSleep: () => preventIdleSleep(connection),
    close() {
      pointerDevices.close();
      keyboard.close();
      connection.close();
    },
  };
}

export function createLinuxCapturer(): ScreenCapturer {
  return new X11Capturer(new XConnection());
}

/** Screen savers and the desktops' power managers all read the X server's idle time. */
function preventIdleSleep(connection: XConnection): () => void {
  const resetIdleTime = (): void => {
    XResetScreenSaver(connection.display);
    connection.flush();
  };
  resetIdleTime();
  const timer = setInterval(resetIdleTime, IDLE_RESET_INTERVAL_MS);
  return () => clearInterval(timer);
}
