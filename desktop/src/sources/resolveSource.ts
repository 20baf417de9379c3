import type { SourceRef } from '@nibwire/protocol';

import type { WindowSystem } from '../platform/types';
import { listScreens } from './listSources';
import { listSourceWindows } from './locateSource';
import { createWindowRef } from './sourceRefs';

/** Returns the current reference to `saved`, whose `targetId` may be stale. */
export function resolveSource(windowSystem: WindowSystem, saved: SourceRef): SourceRef | undefined {
  switch (saved.kind) {
    case 'screen': {
      const screens = listScreens(windowSystem).map(({ source }) => source);
      return findByIdOrLabel(screens, saved);
    }
    case 'app':
      return listSourceWindows(windowSystem, saved).length > 0 ? saved : undefined;
    case 'window':
      return resolveWindow(windowSystem, saved);
  }
}

export function findPrimaryScreen(windowSystem: WindowSystem): SourceRef | undefined {
  const screens = listScreens(windowSystem);
  return (screens.find((screen) => screen.isPrimary) ?? screens[0])?.source;
}

function resolveWindow(windowSystem: WindowSystem, saved: SourceRef): SourceRef | undefined {
  const windows = windowSystem.listWindows().map(createWindowRef);
  if (saved.applicationName === undefined) return findByIdOrLabel(windows, saved);
  // The OS reuses window ids, so an id counts only within the same application.
  const candidates = windows.filter((window) => window.applicationName === saved.applicationName);
  return findByIdOrLabel(candidates, saved) ?? candidates[0];
}

function findByIdOrLabel(candidates: SourceRef[], saved: SourceRef): SourceRef | undefined {
  return (
    candidates.find(({ targetId }) => targetId === saved.targetId) ??
    candidates.find(({ label }) => label === saved.label)
  );
}
