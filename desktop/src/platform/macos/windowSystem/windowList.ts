import type { Rectangle } from '@nibwire/protocol';

import type { DesktopWindow } from '../../types';
import { readArray, readNumber, readString } from '../native/coreFoundation';
import type { NativeApi, VariableName } from '../native/createNativeApi';
import { type ReleasePool, withReleasePool } from '../native/releasePool';
import type { Reference } from '../native/types';

export interface MacosWindow extends DesktopWindow {
  processId: number;
}

/** Values of CGWindowListOption. Only `onScreen` lists the windows front to back. */
export const WindowListOption = { all: 0, onScreen: 1 } as const;
export const NULL_WINDOW_ID = 0;

/** Menus, panels, the Dock and the wallpaper are on other layers. */
const NORMAL_WINDOW_LAYER = 0;

/** In points. Smaller windows are title bar accessories and placeholders. */
const MIN_WINDOW_SIDE = 50;

/** Their overlays, such as Stage Manager's, are on the normal layer too. */
const SYSTEM_PROCESS_NAMES = ['Window Server', 'WindowManager'];

const ALL_SPACES_MASK = 7;

function readBounds(api: NativeApi, dictionary: Reference | null): Rectangle {
  const output = new Float64Array(4);
  if (dictionary) api.CGRectMakeWithDictionaryRepresentation(dictionary, output);
  const [x = 0, y = 0, width = 0, height = 0] = output;
  return { x, y, width, height };
}

/**
 * The window server still lists a closed window that its application keeps in memory. Unlike a
 * minimised or hidden window, it belongs to no Space.
 */
function belongsToSpace(api: NativeApi, pool: ReleasePool, windowNumber: Reference): boolean {
  const callbacks = api.getAddress('kCFTypeArrayCallBacks');
  const values = BigUint64Array.of(windowNumber);
  const windowNumbers = pool.add('CFArray', api.CFArrayCreate(null, values, 1, callbacks));
  const spaces = api.CGSCopySpacesForWindows(
    api.CGSMainConnectionID(),
    ALL_SPACES_MASK,
    windowNumbers,
  );
  return readArray(api, pool.addOptional(spaces)).length > 0;
}

/** Returns null unless `description` is an open application window. */
function readWindow(api: NativeApi, pool: ReleasePool, description: Reference): MacosWindow | null {
  const getValue = (key: VariableName): Reference | null =>
    api.CFDictionaryGetValue(description, api.getConstant(key));

  if (readNumber(api, getValue('kCGWindowLayer')) !== NORMAL_WINDOW_LAYER) return null;
  const bounds = readBounds(api, getValue('kCGWindowBounds'));
  const windowNumber = getValue('kCGWindowNumber');
  if (!windowNumber || Math.min(bounds.width, bounds.height) < MIN_WINDOW_SIDE) return null;
  const isOnScreen = getValue('kCGWindowIsOnscreen') === api.getConstant('kCFBooleanTrue');
  const isOpen = isOnScreen
    ? readNumber(api, getValue('kCGWindowAlpha')) > 0
    : belongsToSpace(api, pool, windowNumber);
  const applicationName = readString(api, getValue('kCGWindowOwnerName'));
  if (!isOpen || SYSTEM_PROCESS_NAMES.includes(applicationName)) return null;
  return {
    id: String(readNumber(api, windowNumber)),
    title: readString(api, getValue('kCGWindowName')),
    applicationName,
    processId: readNumber(api, getValue('kCGWindowOwnerPID')),
    bounds,
    isMinimized: !isOnScreen,
  };
}

function readWindows(
  api: NativeApi,
  copyDescriptions: (pool: ReleasePool) => Reference | null,
): MacosWindow[] {
  return withReleasePool(api, (pool) => {
    const descriptions = readArray(api, pool.addOptional(copyDescriptions(pool)));
    return descriptions.flatMap((description) => readWindow(api, pool, description) ?? []);
  });
}

/** A window that is hidden or on another Space counts as minimised. */
export function queryWindows(api: NativeApi, listOption: number): MacosWindow[] {
  return readWindows(api, () => api.CGWindowListCopyWindowInfo(listOption, NULL_WINDOW_ID));
}

export function queryWindow(api: NativeApi, windowId: string): MacosWindow | null {
  if (!/^\d+$/.test(windowId)) return null;
  const windows = readWindows(api, (pool) => {
    // This array holds the ids themselves, not objects, so it has no callbacks.
    const values = BigUint64Array.of(BigInt(windowId));
    const windowIds = pool.add('CFArray', api.CFArrayCreate(null, values, 1, null));
    return api.CGWindowListCreateDescriptionFromArray(windowIds);
  });
  return windows.find(({ id }) => id === windowId) ?? null;
}
