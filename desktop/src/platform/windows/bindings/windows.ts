import koffi from 'koffi';

import { HRESULT } from './com';
import { declareLibrary, declareOutput } from './declareLibrary';
import { BOOL, POINTER, RECT, type Output, type Pointer, type Rect } from './windef';

const declareUser32 = declareLibrary('user32.dll');
const declareDwmapi = declareLibrary('dwmapi.dll');

export const DWM_CLOAKED_SHELL = 2;
export const DWMWA_EXTENDED_FRAME_BOUNDS = 9;
export const DWMWA_CLOAKED = 14;
export const GWL_EXSTYLE = -20;
export const HWND_TOP = 0;
export const SW_RESTORE = 9;
export const SWP_NOSIZE = 0x1;
export const SWP_NOMOVE = 0x2;
export const SWP_NOACTIVATE = 0x10;
export const SWP_ASYNCWINDOWPOS = 0x4000;
export const WS_EX_TOOLWINDOW = 0x80;
export const WS_EX_APPWINDOW = 0x40000;

const WNDENUMPROC = koffi.pointer(koffi.proto('__stdcall', null, BOOL, [POINTER, 'intptr']));

export const EnumWindows = declareUser32<
  [onWindow: (window: Pointer) => number, data: number],
  number
>('EnumWindows', BOOL, [WNDENUMPROC, 'intptr']);

export const GetClassNameW = declareUser32<
  [window: Pointer, className: Buffer, capacity: number],
  number
>('GetClassNameW', 'int32', [POINTER, POINTER, 'int32']);

export const GetForegroundWindow = declareUser32<[], Pointer | null>(
  'GetForegroundWindow',
  POINTER,
  [],
);

export const GetWindowLongW = declareUser32<[window: Pointer, index: number], number>(
  'GetWindowLongW',
  'int32',
  [POINTER, 'int32'],
);

export const GetWindowRect = declareUser32<[window: Pointer, rect: Rect], number>(
  'GetWindowRect',
  BOOL,
  [POINTER, declareOutput(RECT)],
);

export const GetWindowTextW = declareUser32<
  [window: Pointer, text: Buffer, capacity: number],
  number
>('GetWindowTextW', 'int32', [POINTER, POINTER, 'int32']);

export const GetWindowThreadProcessId = declareUser32<
  [window: Pointer, processId: Output<number> | null],
  number
>('GetWindowThreadProcessId', 'uint32', [POINTER, declareOutput('uint32')]);

export const IsIconic = declareUser32<[window: Pointer], number>('IsIconic', BOOL, [POINTER]);

export const IsWindowVisible = declareUser32<[window: Pointer], number>('IsWindowVisible', BOOL, [
  POINTER,
]);

export const SetForegroundWindow = declareUser32<[window: Pointer], number>(
  'SetForegroundWindow',
  BOOL,
  [POINTER],
);

export const SetWindowPos = declareUser32<
  [
    window: Pointer,
    insertAfter: number,
    x: number,
    y: number,
    width: number,
    height: number,
    flags: number,
  ],
  number
>('SetWindowPos', BOOL, [POINTER, 'intptr', 'int32', 'int32', 'int32', 'int32', 'uint32']);

export const ShowWindowAsync = declareUser32<[window: Pointer, command: number], number>(
  'ShowWindowAsync',
  BOOL,
  [POINTER, 'int32'],
);

export const DwmGetWindowAttribute = declareDwmapi<
  [window: Pointer, attribute: number, value: Buffer, byteCount: number],
  number
>('DwmGetWindowAttribute', HRESULT, [POINTER, 'uint32', POINTER, 'uint32']);
