import { hostname } from 'node:os';

import type { Platform } from '../types';
import { declareSyntheticPointerApi } from './bindings/syntheticPointer';
import { WindowsKeyboard } from './input/WindowsKeyboard';
import { WindowsPen } from './input/WindowsPen';
import { WindowsTouchscreen } from './input/WindowsTouchscreen';
import { preventIdleSleep } from './power';
import { enableDpiAwareness, listDisplays } from './windowSystem/displays';
import {
  findWindow,
  getForegroundApplication,
  listWindows,
  raiseWindow,
} from './windowSystem/topLevelWindows';

export function createWindowsPlatform(
  pointerApi = declareSyntheticPointerApi('user32.dll'),
): Platform {
  enableDpiAwareness();
  const pen = new WindowsPen(pointerApi);
  const touchscreen = new WindowsTouchscreen(pointerApi);
  return {
    os: 'windows',
    computerName: hostname(),
    windowSystem: { listDisplays, listWindows, findWindow, raiseWindow, getForegroundApplication },
    pen,
    gestures: touchscreen,
    keyboard: new WindowsKeyboard(),
    // Windows requires no permission to capture the screen or to inject input.
    permissions: { listPermissions: () => [], requestPermission: () => undefined },
    preventIdleSleep,
    close() {
      pen.close();
      touchscreen.close();
    },
  };
}
