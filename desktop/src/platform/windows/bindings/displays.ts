import koffi from 'koffi';

import { declareLibrary } from './declareLibrary';
import { BOOL, POINTER, RECT, type Pointer, type Rect } from './windef';

const declareUser32 = declareLibrary('user32.dll');

export const DPI_AWARENESS_CONTEXT_PER_MONITOR_AWARE = -3;
export const MONITORINFOF_PRIMARY = 0x1;
export const SM_XVIRTUALSCREEN = 76;
export const SM_YVIRTUALSCREEN = 77;
export const SM_CXVIRTUALSCREEN = 78;
export const SM_CYVIRTUALSCREEN = 79;

interface MonitorInfo {
  cbSize: number;
  rcMonitor: Rect;
  dwFlags: number;
  szDevice: string;
}
export const MONITORINFOEXW = koffi.struct({
  cbSize: 'uint32',
  rcMonitor: RECT,
  rcWork: RECT,
  dwFlags: 'uint32',
  szDevice: koffi.array('char16', 32, 'String'),
});

const MONITORENUMPROC = koffi.pointer(
  koffi.proto('__stdcall', null, BOOL, [POINTER, POINTER, POINTER, 'intptr']),
);

export const EnumDisplayMonitors = declareUser32<
  [deviceContext: null, clip: null, onMonitor: (monitor: Pointer) => number, data: number],
  number
>('EnumDisplayMonitors', BOOL, [POINTER, POINTER, MONITORENUMPROC, 'intptr']);

export const GetMonitorInfoW = declareUser32<[monitor: Pointer, info: MonitorInfo], number>(
  'GetMonitorInfoW',
  BOOL,
  [POINTER, koffi.inout(koffi.pointer(MONITORINFOEXW))],
);

export const GetSystemMetrics = declareUser32<[index: number], number>(
  'GetSystemMetrics',
  'int32',
  ['int32'],
);

export const SetProcessDpiAwarenessContext = declareUser32<[context: number], number>(
  'SetProcessDpiAwarenessContext',
  BOOL,
  ['intptr'],
);

export const SetThreadDpiAwarenessContext = declareUser32<[context: number], Pointer | null>(
  'SetThreadDpiAwarenessContext',
  POINTER,
  ['intptr'],
);
