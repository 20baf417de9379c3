import {
  intersectRectangles,
  uniteRectangles,
  type Rectangle,
  type SourceRef,
} from '@nibwire/protocol';

import type { DesktopWindow, Display, WindowSystem } from '../platform/types';
import { getApplicationId } from './sourceRefs';

export interface SourceArea {
  bounds: Rectangle;
  pixelRatio: number;
}

/** A source that is outside every display counts as minimised. */
export function locateSource(
  windowSystem: WindowSystem,
  source: SourceRef,
): SourceArea | 'minimized' | 'closed' {
  const displays = windowSystem.listDisplays();
  if (source.kind === 'screen') {
    return displays.find(({ id }) => id === source.targetId) ?? 'closed';
  }
  const windows = listSourceWindows(windowSystem, source);
  if (windows.length === 0) return 'closed';
  const visibleAreas = windows
    .filter((window) => !window.isMinimized)
    .flatMap((window) => splitByDisplay(roundRectangle(window.bounds), displays));
  if (visibleAreas.length === 0) return 'minimized';
  return {
    bounds: visibleAreas.map((area) => area.bounds).reduce(uniteRectangles),
    pixelRatio: Math.max(...visibleAreas.map((area) => area.pixelRatio)),
  };
}

/** Returns the windows of `source` front to back; none for a screen. */
export function listSourceWindows(windowSystem: WindowSystem, source: SourceRef): DesktopWindow[] {
  switch (source.kind) {
    case 'screen':
      return [];
    case 'app':
      return windowSystem
        .listWindows()
        .filter((window) => getApplicationId(window) === source.targetId);
    case 'window': {
      const window = windowSystem.findWindow(source.targetId);
      return window ? [window] : [];
    }
  }
}

function splitByDisplay(rectangle: Rectangle, displays: Display[]): SourceArea[] {
  return displays.flatMap((display) => {
    const bounds = intersectRectangles(rectangle, display.bounds);
    return bounds ? [{ bounds, pixelRatio: display.pixelRatio }] : [];
  });
}

function roundRectangle({ x, y, width, height }: Rectangle): Rectangle {
  return {
    x: Math.round(x),
    y: Math.round(y),
    width: Math.round(width),
    height: Math.round(height),
  };
}
