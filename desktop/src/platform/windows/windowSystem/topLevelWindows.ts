import type { Rectangle } from '@nibwire/protocol';
import koffi, { type TypeObject } from 'koffi';

import type { DesktopWindow, ForegroundApplication } from '../../types';
import { isFailure } from '../bindings/com';
import { INPUT_MOUSE } from '../bindings/keyboard';
import {
  collectHandles,
  convertRect,
  createEmptyRect,
  readWideString,
  RECT,
  type Pointer,
  type Rect,
} from '../bindings/windef';
import {
  DWM_CLOAKED_SHELL,
  DwmGetWindowAttribute,
  DWMWA_CLOAKED,
  DWMWA_EXTENDED_FRAME_BOUNDS,
  EnumWindows,
  GetClassNameW,
  GetForegroundWindow,
  GetWindowLongW,
  GetWindowRect,
  GetWindowTextW,
  GWL_EXSTYLE,
  HWND_TOP,
  IsIconic,
  IsWindowVisible,
  SetForegroundWindow,
  SetWindowPos,
  ShowWindowAsync,
  SW_RESTORE,
  SWP_ASYNCWINDOWPOS,
  SWP_NOACTIVATE,
  SWP_NOMOVE,
  SWP_NOSIZE,
  WS_EX_APPWINDOW,
  WS_EX_TOOLWINDOW,
} from '../bindings/windows';
import { sendInputs } from '../input/sendInputs';
import { getApplicationName } from './getApplicationName';
import { getExecutablePath, isInputBlocked } from './windowProcess';

const MAX_CLASS_NAME_LENGTH = 256;
const MAX_TITLE_LENGTH = 512;
const UWP_CLASS_NAMES = ['ApplicationFrameWindow', 'Windows.UI.Core.CoreWindow'];
const Z_ORDER_ONLY_FLAGS = SWP_NOMOVE | SWP_NOSIZE | SWP_NOACTIVATE;

export function listWindows(): DesktopWindow[] {
  return collectHandles((onWindow) => EnumWindows(onWindow, 0))
    .filter((window) => IsWindowVisible(window) && !isToolWindow(window))
    .filter((window) => getCloakFlags(window) === 0 || isOnOtherVirtualDesktop(window))
    .map(describeWindow)
    .filter(({ title, bounds }) => title !== '' && bounds.width > 0 && bounds.height > 0);
}

export function findWindow(windowId: string): DesktopWindow | null {
  const window = BigInt(windowId);
  return IsWindowVisible(window) ? describeWindow(window) : null;
}

/** The synchronous calls would block for as long as the window's application does not respond. */
export function raiseWindow(windowId: string): void {
  const window = BigInt(windowId);
  if (IsIconic(window)) ShowWindowAsync(window, SW_RESTORE);
  // A background process may set the foreground window only if it sent the last input.
  sendInputs([{ type: INPUT_MOUSE }]);
  SetForegroundWindow(window);
  SetWindowPos(window, HWND_TOP, 0, 0, 0, 0, Z_ORDER_ONLY_FLAGS | SWP_ASYNCWINDOWPOS);
}

export function getForegroundApplication(): ForegroundApplication | null {
  const window = GetForegroundWindow();
  if (!window) return null;
  return { name: describeWindow(window).applicationName, isElevated: isInputBlocked(window) };
}

function describeWindow(window: Pointer): DesktopWindow {
  const title = readWideString(MAX_TITLE_LENGTH, (buffer, capacity) =>
    GetWindowTextW(window, buffer, capacity),
  );
  return {
    id: window.toString(),
    title,
    applicationName: getApplicationName(getExecutablePath(window), title),
    bounds: getVisibleFrame(window),
    isMinimized: IsIconic(window) !== 0 || getCloakFlags(window) !== 0,
  };
}

/** Palettes, tooltips, the taskbar and the desktop: the windows that have no taskbar button. */
function isToolWindow(window: Pointer): boolean {
  const style = GetWindowLongW(window, GWL_EXSTYLE);
  return (style & WS_EX_TOOLWINDOW) !== 0 && (style & WS_EX_APPWINDOW) === 0;
}

/** A cloaked window is not drawn, although IsWindowVisible is true. Returns 0 for any other. */
function getCloakFlags(window: Pointer): number {
  return readDwmAttribute<number>(window, DWMWA_CLOAKED, koffi.types.uint32) ?? 0;
}

/**
 * The shell also cloaks its own UWP panels and closed UWP applications, so no UWP window counts.
 * IVirtualDesktopManager can tell them apart, but each call blocks until Explorer answers.
 */
function isOnOtherVirtualDesktop(window: Pointer): boolean {
  const className = readWideString(MAX_CLASS_NAME_LENGTH, (buffer, capacity) =>
    GetClassNameW(window, buffer, capacity),
  );
  return getCloakFlags(window) === DWM_CLOAKED_SHELL && !UWP_CLASS_NAMES.includes(className);
}

/** GetWindowRect includes the invisible resize borders, so it serves only when the DWM fails. */
function getVisibleFrame(window: Pointer): Rectangle {
  const frame = readDwmAttribute<Rect>(window, DWMWA_EXTENDED_FRAME_BOUNDS, RECT);
  if (frame) return convertRect(frame);
  const rect = createEmptyRect();
  return convertRect(GetWindowRect(window, rect) ? rect : createEmptyRect());
}

function readDwmAttribute<Value>(
  window: Pointer,
  attribute: number,
  type: TypeObject,
): Value | null {
  const buffer = Buffer.alloc(type.size);
  if (isFailure(DwmGetWindowAttribute(window, attribute, buffer, buffer.length))) return null;
  return koffi.decode(buffer, type) as Value;
}
