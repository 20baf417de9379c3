import {
  CloseHandle,
  GetCurrentProcess,
  GetTokenInformation,
  OpenProcess,
  OpenProcessToken,
  PROCESS_QUERY_LIMITED_INFORMATION,
  QueryFullProcessImageNameW,
  TOKEN_ELEVATION_CLASS,
  TOKEN_QUERY,
} from '../bindings/processes';
import { readWideString, type Output, type Pointer } from '../bindings/windef';
import { GetWindowThreadProcessId } from '../bindings/windows';

const MAX_PATH_LENGTH = 1_024;

/** Returns null when Windows denies access to the window's process. */
export function getExecutablePath(window: Pointer): string | null {
  return queryProcess(getProcessId(window), readImagePath) || null;
}

/** true when the window's process is elevated and the companion is not. */
export function isInputBlocked(window: Pointer): boolean {
  const processId = getProcessId(window);
  if (processId === 0 || isElevated(GetCurrentProcess())) return false;
  // Windows denies access to a process that runs as another user, such as an administrator.
  return queryProcess(processId, isElevated) ?? true;
}

/** Returns 0 when the window has closed. */
function getProcessId(window: Pointer): number {
  const processId: Output<number> = [0];
  return GetWindowThreadProcessId(window, processId) ? processId[0] : 0;
}

function queryProcess<Value>(
  processId: number,
  readValue: (processHandle: Pointer) => Value,
): Value | null {
  const processHandle = OpenProcess(PROCESS_QUERY_LIMITED_INFORMATION, 0, processId);
  if (!processHandle) return null;
  const value = readValue(processHandle);
  CloseHandle(processHandle);
  return value;
}

function readImagePath(processHandle: Pointer): string {
  return readWideString(MAX_PATH_LENGTH, (buffer, capacity) => {
    const length: Output<number> = [capacity];
    return QueryFullProcessImageNameW(processHandle, 0, buffer, length) ? length[0] : 0;
  });
}

/** Returns null when Windows denies access to the process's token. */
function isElevated(processHandle: Pointer): boolean | null {
  const token: Output<Pointer> = [0n];
  if (!OpenProcessToken(processHandle, TOKEN_QUERY, token)) return null;
  const elevation = Buffer.alloc(Uint32Array.BYTES_PER_ELEMENT);
  GetTokenInformation(token[0], TOKEN_ELEVATION_CLASS, elevation, elevation.length, [0]);
  CloseHandle(token[0]);
  return elevation.readUInt32LE() !== 0;
}
