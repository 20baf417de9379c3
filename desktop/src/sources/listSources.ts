import type { SourceList } from '@nibwire/protocol';

import type { DesktopWindow, WindowSystem } from '../platform/types';
import { getPixelSize } from './getPixelSize';
import { createScreenRef, createWindowRef, getApplicationId } from './sourceRefs';

/** Applications and windows are listed front to back. */
export function listSources(windowSystem: WindowSystem): SourceList {
  const windows = windowSystem.listWindows();
  return {
    displays: listScreens(windowSystem),
    applications: listApplications(windows),
    windows: windows.map((window) => ({ source: createWindowRef(window) })),
  };
}

export function listScreens(windowSystem: WindowSystem): SourceList['displays'] {
  return windowSystem.listDisplays().map((display, index) => ({
    source: createScreenRef(display, index),
    ...getPixelSize(display),
    isPrimary: display.isPrimary,
  }));
}

function listApplications(windows: DesktopWindow[]): SourceList['applications'] {
  const windowCounts = new Map<string, number>();
  for (const applicationId of windows.map(getApplicationId)) {
    windowCounts.set(applicationId, (windowCounts.get(applicationId) ?? 0) + 1);
  }
  return Array.from(windowCounts, ([applicationId, windowCount]) => ({
    source: { kind: 'app', targetId: applicationId, label: applicationId },
    windowCount,
  }));
}
