import koffi from 'koffi';

import { declareLibrary } from './declareLibrary';
import { BOOL, POINTER, type Pointer } from './windef';

const declareKernel32 = declareLibrary('kernel32.dll');
const declareWinmm = declareLibrary('winmm.dll');

export const ES_SYSTEM_REQUIRED = 0x1;
export const ES_DISPLAY_REQUIRED = 0x2;
export const ES_CONTINUOUS = 0x80000000;

/** `ProcessPowerThrottling` of PROCESS_INFORMATION_CLASS. */
export const PROCESS_POWER_THROTTLING_CLASS = 4;
export const PROCESS_POWER_THROTTLING_CURRENT_VERSION = 1;
export const PROCESS_POWER_THROTTLING_EXECUTION_SPEED = 0x1;
export const PROCESS_POWER_THROTTLING_IGNORE_TIMER_RESOLUTION = 0x4;

interface PowerThrottlingState {
  Version: number;
  ControlMask: number;
  StateMask: number;
}
export const PROCESS_POWER_THROTTLING_STATE = koffi.struct({
  Version: 'uint32',
  ControlMask: 'uint32',
  StateMask: 'uint32',
});

export const SetProcessInformation = declareKernel32<
  [process: Pointer, informationClass: number, state: PowerThrottlingState, byteCount: number],
  number
>('SetProcessInformation', BOOL, [
  POINTER,
  'int32',
  koffi.pointer(PROCESS_POWER_THROTTLING_STATE),
  'uint32',
]);

/** Returns the previous state. */
export const SetThreadExecutionState = declareKernel32<[state: number], number>(
  'SetThreadExecutionState',
  'uint32',
  ['uint32'],
);

export const timeBeginPeriod = declareWinmm<[periodMs: number], number>(
  'timeBeginPeriod',
  'uint32',
  ['uint32'],
);

export const timeEndPeriod = declareWinmm<[periodMs: number], number>('timeEndPeriod', 'uint32', [
  'uint32',
]);
