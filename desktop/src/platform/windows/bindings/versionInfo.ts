import { declareLibrary, declareOutput } from './declareLibrary';
import { BOOL, POINTER, type Output, type Pointer } from './windef';

const declareVersion = declareLibrary('version.dll');

export const GetFileVersionInfoSizeW = declareVersion<[path: string, unusedHandle: null], number>(
  'GetFileVersionInfoSizeW',
  'uint32',
  ['str16', POINTER],
);

export const GetFileVersionInfoW = declareVersion<
  [path: string, unusedHandle: number, byteCount: number, block: Buffer],
  number
>('GetFileVersionInfoW', BOOL, ['str16', 'uint32', 'uint32', POINTER]);

/** `value` points into `block`. */
export const VerQueryValueW = declareVersion<
  [block: Buffer, subBlock: string, value: Output<Pointer>, length: Output<number>],
  number
>('VerQueryValueW', BOOL, [POINTER, 'str16', declareOutput(POINTER), declareOutput('uint32')]);
