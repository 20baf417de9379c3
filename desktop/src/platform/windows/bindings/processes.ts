import koffi from 'koffi';

import { declareLibrary, declareOutput } from './declareLibrary';
import { BOOL, POINTER, type Output, type Pointer } from './windef';

const declareKernel32 = declareLibrary('kernel32.dll');
const declareAdvapi32 = declareLibrary('advapi32.dll');

export const PROCESS_QUERY_LIMITED_INFORMATION = 0x1000;
export const TOKEN_QUERY = 0x8;

/** `TokenElevation` of TOKEN_INFORMATION_CLASS. */
export const TOKEN_ELEVATION_CLASS = 20;

export const CloseHandle = declareKernel32<[handle: Pointer], number>('CloseHandle', BOOL, [
  POINTER,
]);

/** Returns a pseudo handle, which needs no `CloseHandle`. */
export const GetCurrentProcess = declareKernel32<[], Pointer>('GetCurrentProcess', POINTER, []);

export const GetLastError = declareKernel32<[], number>('GetLastError', 'uint32', []);

export const OpenProcess = declareKernel32<
  [access: number, inheritHandle: number, processId: number],
  Pointer | null
>('OpenProcess', POINTER, ['uint32', BOOL, 'uint32']);

export const QueryFullProcessImageNameW = declareKernel32<
  [process: Pointer, flags: number, path: Buffer, length: Output<number>],
  number
>('QueryFullProcessImageNameW', BOOL, [POINTER, 'uint32', POINTER, koffi.inout('uint32 *')]);

export const OpenProcessToken = declareAdvapi32<
  [process: Pointer, access: number, token: Output<Pointer>],
  number
>('OpenProcessToken', BOOL, [POINTER, 'uint32', declareOutput(POINTER)]);

export const GetTokenInformation = declareAdvapi32<
  [
    token: Pointer,
    informationClass: number,
    information: Buffer,
    byteCount: number,
    returnedByteCount: Output<number>,
  ],
  number
>('GetTokenInformation', BOOL, [POINTER, 'int32', POINTER, 'uint32', declareOutput('uint32')]);
