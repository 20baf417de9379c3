import type { WindowSystem } from '../../types';
import type { NativeApi } from '../native/createNativeApi';
import { listDisplays } from './listDisplays';
import { raiseWindow } from './raiseWindow';
import { queryWindow, queryWindows, WindowListOption } from './windowList';

export function createWindowSystem(api: NativeApi): WindowSystem {
  return {
    listDisplays: () => listDisplays(api),

    listWindows() {
      const visibleWindows = queryWindows(api, WindowListOption.onScreen);
      const visibleIds = new Set(visibleWindows.map(({ id }) => id));
      // Applications keep untitled windows off screen for their own use.
      const otherWindows = queryWindows(api, WindowListOption.all).filter(
        ({ id, title }) => !visibleIds.has(id) && title !== '',
      );
      return [...visibleWindows, ...otherWindows];
    },

    findWindow: (windowId) => queryWindow(api, windowId),

    raiseWindow(windowId) {
      const window = queryWindow(api, windowId);
      if (window) raiseWindow(api, window);
    },

    getForegroundApplication() {
      // NSWorkspace's frontmostApplication never updates in a process without a run loop.
      const [frontWindow] = queryWindows(api, WindowListOption.onScreen);
      return frontWindow ? { name: frontWindow.applicationName, isElevated: false } : null;
    },
  };
}
