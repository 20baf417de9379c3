import koffi from 'koffi';

import { declareLibrary } from './declareLibrary';
import { POINTER, type Pointer } from './windef';

const declareUser32 = declareLibrary('user32.dll');

export const INPUT_MOUSE = 0;
export const INPUT_KEYBOARD = 1;
export const KEYEVENTF_EXTENDEDKEY = 0x1;
export const KEYEVENTF_KEYUP = 0x2;
export const KEYEVENTF_UNICODE = 0x4;
export const MAPVK_VK_TO_VSC = 0;

export interface KeyboardInput {
  wVk: number;
  wScan: number;
  dwFlags: number;
}
const KEYBDINPUT = koffi.struct({
  wVk: 'uint16',
  wScan: 'uint16',
  dwFlags: 'uint32',
  time: 'uint32',
  dwExtraInfo: 'uintptr',
});

const MOUSEINPUT = koffi.struct({
  dx: 'int32',
  dy: 'int32',
  mouseData: 'uint32',
  dwFlags: 'uint32',
  time: 'uint32',
  dwExtraInfo: 'uintptr',
});

export interface Input {
  type: number;
  data?: { ki: KeyboardInput };
}
export const INPUT = koffi.struct({
  type: 'uint32',
  data: koffi.union({ mi: MOUSEINPUT, ki: KEYBDINPUT }),
});

export const GetKeyboardLayout = declareUser32<[threadId: number], Pointer | null>(
  'GetKeyboardLayout',
  POINTER,
  ['uint32'],
);

export const MapVirtualKeyExW = declareUser32<
  [code: number, mapType: number, layout: Pointer | null],
  number
>('MapVirtualKeyExW', 'uint32', ['uint32', 'uint32', POINTER]);

export const SendInput = declareUser32<
  [inputCount: number, inputs: Input[], bytesPerInput: number],
  number
>('SendInput', 'uint32', ['uint32', koffi.pointer(INPUT), 'int32']);

/** Returns the virtual key in the low byte and the shift state in the high byte, or -1. */
export const VkKeyScanExW = declareUser32<[codeUnit: number, layout: Pointer | null], number>(
  'VkKeyScanExW',
  'int16',
  ['uint16', POINTER],
);
