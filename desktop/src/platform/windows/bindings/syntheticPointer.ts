import type { Point } from '@nibwire/protocol';
import koffi from 'koffi';

import { declareLibrary } from './declareLibrary';
import { BOOL, POINT, POINTER, RECT, type Pointer } from './windef';

export const ERROR_NOT_READY = 21;
export const PT_TOUCH = 2;
export const PT_PEN = 3;
export const POINTER_FEEDBACK_DEFAULT = 1;
export const POINTER_FEEDBACK_NONE = 3;
export const POINTER_FLAG_INRANGE = 0x2;
export const POINTER_FLAG_INCONTACT = 0x4;
export const POINTER_FLAG_DOWN = 0x10000;
export const POINTER_FLAG_UPDATE = 0x20000;
export const POINTER_FLAG_UP = 0x40000;
export const PEN_FLAG_BARREL = 0x1;
export const PEN_FLAG_INVERTED = 0x2;
export const PEN_FLAG_ERASER = 0x4;
export const PEN_MASK_PRESSURE = 0x1;
export const PEN_MASK_TILT_X = 0x4;
export const PEN_MASK_TILT_Y = 0x8;

// The interfaces name the members that the companion sets; koffi fills the others with 0.
interface PointerInfo {
  pointerType: number;
  pointerId: number;
  pointerFlags: number;
  /** Relative to the top-left corner of the virtual screen. */
  ptPixelLocation: Point;
}
const POINTER_INFO = koffi.struct({
  pointerType: 'uint32',
  pointerId: 'uint32',
  frameId: 'uint32',
  pointerFlags: 'uint32',
  sourceDevice: POINTER,
  hwndTarget: POINTER,
  ptPixelLocation: POINT,
  ptHimetricLocation: POINT,
  ptPixelLocationRaw: POINT,
  ptHimetricLocationRaw: POINT,
  dwTime: 'uint32',
  historyCount: 'uint32',
  InputData: 'int32',
  dwKeyStates: 'uint32',
  PerformanceCount: 'uint64',
  ButtonChangeType: 'int32',
});

export interface PenValues {
  penFlags: number;
  penMask: number;
  /** 0 to 1024. */
  pressure: number;
  /** Degrees, -90 to 90. */
  tiltX: number;
  tiltY: number;
}
const POINTER_PEN_INFO = koffi.struct({
  pointerInfo: POINTER_INFO,
  penFlags: 'uint32',
  penMask: 'uint32',
  pressure: 'uint32',
  rotation: 'uint32',
  tiltX: 'int32',
  tiltY: 'int32',
});

const POINTER_TOUCH_INFO = koffi.struct({
  pointerInfo: POINTER_INFO,
  touchFlags: 'uint32',
  touchMask: 'uint32',
  rcContact: RECT,
  rcContactRaw: RECT,
  orientation: 'uint32',
  pressure: 'uint32',
});

export interface PointerTypeInfo {
  type: number;
  data:
    | { penInfo: PenValues & { pointerInfo: PointerInfo } }
    | { touchInfo: { pointerInfo: PointerInfo } };
}
const POINTER_TYPE_INFO = koffi.struct({
  type: 'uint32',
  data: koffi.union({ touchInfo: POINTER_TOUCH_INFO, penInfo: POINTER_PEN_INFO }),
});

export interface SyntheticPointerApi {
  CreateSyntheticPointerDevice: (
    type: number,
    maxCount: number,
    feedbackMode: number,
  ) => Pointer | null;
  InjectSyntheticPointerInput: (
    device: Pointer,
    pointers: PointerTypeInfo[],
    count: number,
  ) => number;
  DestroySyntheticPointerDevice: (device: Pointer) => void;
}

export function declareSyntheticPointerApi(libraryPath: string): SyntheticPointerApi {
  const declareFunction = declareLibrary(libraryPath);
  return {
    CreateSyntheticPointerDevice: declareFunction('CreateSyntheticPointerDevice', POINTER, [
      'uint32',
      'uint32',
      'int32',
    ]),
    InjectSyntheticPointerInput: declareFunction('InjectSyntheticPointerInput', BOOL, [
      POINTER,
      koffi.pointer(POINTER_TYPE_INFO),
      'uint32',
    ]),
    DestroySyntheticPointerDevice: declareFunction('DestroySyntheticPointerDevice', 'void', [
      POINTER,
    ]),
  };
}
