import type { NativeApi } from './createNativeApi';
import type { Reference } from './types';

export const UTF8_ENCODING = 0x08000100;

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;
const FLOAT64_NUMBER_TYPE = 6;
const RUN_LOOP_HANDLED_SOURCE = 4;

/** Returns '' for NULL. */
export function readString(api: NativeApi, string: Reference | null): string {
  if (!string) return '';
  const bytes = Buffer.alloc(api.CFStringGetLength(string) * MAX_UTF8_BYTES_PER_CODE_UNIT + 1);
  if (!api.CFStringGetCString(string, bytes, bytes.length, UTF8_ENCODING)) return '';
  return bytes.toString('utf8', 0, bytes.indexOf(0));
}

/** Returns 0 for NULL. */
export function readNumber(api: NativeApi, number: Reference | null): number {
  const output = new Float64Array(1);
  if (number) api.CFNumberGetValue(number, FLOAT64_NUMBER_TYPE, output);
  return output[0] ?? 0;
}

/** Returns [] for NULL. The elements are valid until the array is released. */
export function readArray(api: NativeApi, array: Reference | null): Reference[] {
  if (!array) return [];
  const length = api.CFArrayGetCount(array);
  return Array.from({ length }, (_, index) => api.CFArrayGetValueAtIndex(array, index));
}

/**
 * The frameworks cache state such as the keyboard layout until the main run loop delivers a
 * change notification, and Node never runs that loop.
 */
export function deliverPendingNotifications(api: NativeApi): void {
  const mode = api.getConstant('kCFRunLoopDefaultMode');
  while (api.CFRunLoopRunInMode(mode, 0, true) === RUN_LOOP_HANDLED_SOURCE) continue;
}

/** For CGError, IOReturn and OSStatus, in which 0 is success. */
export function checkStatus(functionName: string, status: number): void {
  if (status !== 0) throw new Error(`${functionName} failed with status ${status}`);
}
