import type { Rectangle } from '@nibwire/protocol';

import type { Display } from '../../types';
import {
  DPI_AWARENESS_CONTEXT_PER_MONITOR_AWARE,
  EnumDisplayMonitors,
  GetMonitorInfoW,
  GetSystemMetrics,
  MONITORINFOEXW,
  MONITORINFOF_PRIMARY,
  SetProcessDpiAwarenessContext,
  SetThreadDpiAwarenessContext,
  SM_CXVIRTUALSCREEN,
  SM_CYVIRTUALSCREEN,
  SM_XVIRTUALSCREEN,
  SM_YVIRTUALSCREEN,
} from '../bindings/displays';
import { collectHandles, convertRect, createEmptyRect } from '../bindings/windef';

/** Makes the calling thread's coordinates physical pixels on every display, whatever its scale. */
export function enableDpiAwareness(): void {
  // The process default covers the threads of DXGI. It can be set only once, so this may fail.
  SetProcessDpiAwarenessContext(DPI_AWARENESS_CONTEXT_PER_MONITOR_AWARE);
  SetThreadDpiAwarenessContext(DPI_AWARENESS_CONTEXT_PER_MONITOR_AWARE);
}

/** Returns the bounding rectangle of the displays. */
export function getVirtualScreen(): Rectangle {
  return {
    x: GetSystemMetrics(SM_XVIRTUALSCREEN),
    y: GetSystemMetrics(SM_YVIRTUALSCREEN),
    width: GetSystemMetrics(SM_CXVIRTUALSCREEN),
    height: GetSystemMetrics(SM_CYVIRTUALSCREEN),
  };
}

export function listDisplays(): Display[] {
  const monitors = collectHandles((onMonitor) => EnumDisplayMonitors(null, null, onMonitor, 0));
  return monitors.flatMap((monitor) => {
    const info = {
      cbSize: MONITORINFOEXW.size,
      rcMonitor: createEmptyRect(),
      dwFlags: 0,
      szDevice: '',
    };
    // Fails for a display that was unplugged after the enumeration.
    if (!GetMonitorInfoW(monitor, info)) return [];
    return {
      id: info.szDevice,
      bounds: convertRect(info.rcMonitor),
      pixelRatio: 1,
      isPrimary: (info.dwFlags & MONITORINFOF_PRIMARY) !== 0,
    };
  });
}
