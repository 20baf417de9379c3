import {
  ES_CONTINUOUS,
  ES_DISPLAY_REQUIRED,
  ES_SYSTEM_REQUIRED,
  PROCESS_POWER_THROTTLING_CLASS,
  PROCESS_POWER_THROTTLING_CURRENT_VERSION,
  PROCESS_POWER_THROTTLING_EXECUTION_SPEED,
  PROCESS_POWER_THROTTLING_IGNORE_TIMER_RESOLUTION,
  PROCESS_POWER_THROTTLING_STATE,
  SetProcessInformation,
  SetThreadExecutionState,
  timeBeginPeriod,
  timeEndPeriod,
} from './bindings/power';
import { GetCurrentProcess } from './bindings/processes';

const TIMER_RESOLUTION_MS = 1;

/** A thread has one execution state, which overlapping requests share. */
const wakeRequests = new Set<symbol>();

export function preventIdleSleep(): () => void {
  const request = Symbol('wake request');
  wakeRequests.add(request);
  SetThreadExecutionState(ES_CONTINUOUS + ES_SYSTEM_REQUIRED + ES_DISPLAY_REQUIRED);
  return () => {
    wakeRequests.delete(request);
    if (wakeRequests.size === 0) SetThreadExecutionState(ES_CONTINUOUS);
  };
}

/** Shortens the timer resolution from its default of 15.6 ms until the result is called. */
export function requestPreciseTimers(): () => void {
  // Windows 11 slows a process whose window is hidden, and ignores its timer resolution.
  disablePowerThrottling(
    PROCESS_POWER_THROTTLING_EXECUTION_SPEED | PROCESS_POWER_THROTTLING_IGNORE_TIMER_RESOLUTION,
  );
  timeBeginPeriod(TIMER_RESOLUTION_MS);
  return () => {
    timeEndPeriod(TIMER_RESOLUTION_MS);
    disablePowerThrottling(0);
  };
}

/** Windows controls the mechanisms outside `mechanismMask`. Windows 10 refuses, with no effect. */
function disablePowerThrottling(mechanismMask: number): void {
  SetProcessInformation(
    GetCurrentProcess(),
    PROCESS_POWER_THROTTLING_CLASS,
    { Version: PROCESS_POWER_THROTTLING_CURRENT_VERSION, ControlMask: mechanismMask, StateMask: 0 },
    PROCESS_POWER_THROTTLING_STATE.size,
  );
}
