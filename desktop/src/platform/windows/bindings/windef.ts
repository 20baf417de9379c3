import type { Rectangle } from '@nibwire/protocol';
import koffi from 'koffi';

/** Any pointer or handle. koffi returns NULL as null. */
export type Pointer = bigint;
export const POINTER = 'void *';

/** 4 bytes, unlike C's `bool`. 0 is false. */
export const BOOL = 'int32';

/** koffi writes an output parameter to the array's element. */
export type Output<Value> = [Value];

export const POINT = koffi.struct({ x: 'int32', y: 'int32' });

/** `right` and `bottom` are exclusive. */
export interface Rect {
  left: number;
  top: number;
  right: number;
  bottom: number;
}
export const RECT = koffi.struct({ left: 'int32', top: 'int32', right: 'int32', bottom: 'int32' });

export function createEmptyRect(): Rect {
  return { left: 0, top: 0, right: 0, bottom: 0 };
}

export function convertRect({ left, top, right, bottom }: Rect): Rectangle {
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** Calls a function that writes at most `capacity` UTF-16 code units and returns their count. */
export function readWideString(
  capacity: number,
  writeString: (buffer: Buffer, capacity: number) => number,
): string {
  const buffer = Buffer.allocUnsafe(2 * capacity);
  return buffer.toString('utf16le', 0, 2 * writeString(buffer, capacity));
}

/** Calls an enumeration function, which continues while its callback returns a nonzero value. */
export function collectHandles(
  enumerateHandles: (onHandle: (handle: Pointer) => number) => void,
): Pointer[] {
  const handles: Pointer[] = [];
  enumerateHandles((handle) => {
    handles.push(handle);
    return 1;
  });
  return handles;
}
