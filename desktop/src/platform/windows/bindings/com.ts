import koffi from 'koffi';

import { declareOutput, type NativeType } from './declareLibrary';
import { POINTER, type Output, type Pointer } from './windef';

/** Unsigned, so that a result equals the hexadecimal constant of winerror.h. */
export const HRESULT = 'uint32';
const MIN_FAILURE_HRESULT = 0x80000000;

export function isFailure(result: number): boolean {
  return result >= MIN_FAILURE_HRESULT;
}

export function checkResult(functionName: string, result: number): void {
  if (isFailure(result)) {
    throw new Error(`${functionName} failed with HRESULT 0x${result.toString(16)}`);
  }
}

/** Returns the bytes of a GUID, whose first three fields are little-endian. */
export function parseGuid(text: string): Buffer {
  const fields = text.split('-').map((field) => Buffer.from(field, 'hex'));
  return Buffer.concat(fields.map((field, index) => (index < 3 ? field.reverse() : field)));
}

/** `vtableIndex` counts the inherited methods too. `parameterTypes` excludes `This`. */
export function declareMethod<Arguments extends unknown[], Result = number>(
  vtableIndex: number,
  resultType: NativeType,
  parameterTypes: NativeType[],
): (object: Pointer, ...values: Arguments) => Result {
  const prototype = koffi.proto('__stdcall', null, resultType, [POINTER, ...parameterTypes]);
  const byteOffset = vtableIndex * koffi.sizeof(POINTER);
  return (object, ...values) => {
    const vtable = koffi.decode(object, POINTER) as Pointer;
    const method = koffi.decode(vtable, byteOffset, POINTER) as Pointer;
    return koffi.call(method, prototype, object, ...values) as Result;
  };
}

export const IUnknown = {
  QueryInterface: declareMethod<[interfaceId: Buffer, object: Output<Pointer>]>(0, HRESULT, [
    POINTER,
    declareOutput(POINTER),
  ]),
  Release: declareMethod<[]>(2, 'uint32', []),
};
