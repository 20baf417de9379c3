import koffi from 'koffi';

import { declareLibrary, declareOutput } from './declareLibrary';
import { BOOL, POINTER, type Output, type Pointer } from './windef';

const declareGdi32 = declareLibrary('gdi32.dll');
const declareUser32 = declareLibrary('user32.dll');

export const DIB_RGB_COLORS = 0;
export const SRCCOPY = 0xcc0020;

interface BitmapInfoHeader {
  biSize: number;
  biWidth: number;
  /** Negative for rows in top-down order. */
  biHeight: number;
  biPlanes: number;
  biBitCount: number;
}
export const BITMAPINFOHEADER = koffi.struct({
  biSize: 'uint32',
  biWidth: 'int32',
  biHeight: 'int32',
  biPlanes: 'uint16',
  biBitCount: 'uint16',
  biCompression: 'uint32',
  biSizeImage: 'uint32',
  biXPelsPerMeter: 'int32',
  biYPelsPerMeter: 'int32',
  biClrUsed: 'uint32',
  biClrImportant: 'uint32',
});

export const BitBlt = declareGdi32<
  [
    target: Pointer,
    x: number,
    y: number,
    width: number,
    height: number,
    source: Pointer,
    sourceX: number,
    sourceY: number,
    operation: number,
  ],
  number
>('BitBlt', BOOL, [
  POINTER,
  'int32',
  'int32',
  'int32',
  'int32',
  POINTER,
  'int32',
  'int32',
  'uint32',
]);

export const CreateCompatibleDC = declareGdi32<[deviceContext: null], Pointer | null>(
  'CreateCompatibleDC',
  POINTER,
  [POINTER],
);

export const CreateDIBSection = declareGdi32<
  [
    deviceContext: null,
    header: BitmapInfoHeader,
    usage: number,
    bits: Output<Pointer>,
    section: null,
    offset: number,
  ],
  Pointer | null
>('CreateDIBSection', POINTER, [
  POINTER,
  koffi.pointer(BITMAPINFOHEADER),
  'uint32',
  declareOutput(POINTER),
  POINTER,
  'uint32',
]);

export const DeleteDC = declareGdi32<[deviceContext: Pointer], number>('DeleteDC', BOOL, [POINTER]);

export const DeleteObject = declareGdi32<[object: Pointer], number>('DeleteObject', BOOL, [
  POINTER,
]);

export const GdiFlush = declareGdi32<[], number>('GdiFlush', BOOL, []);

export const SelectObject = declareGdi32<[deviceContext: Pointer, object: Pointer], Pointer | null>(
  'SelectObject',
  POINTER,
  [POINTER, POINTER],
);

export const GetDC = declareUser32<[window: null], Pointer | null>('GetDC', POINTER, [POINTER]);

export const ReleaseDC = declareUser32<[window: null, deviceContext: Pointer], number>(
  'ReleaseDC',
  'int32',
  [POINTER, POINTER],
);
