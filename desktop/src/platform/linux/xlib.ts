// The first parameter of most functions is the `Display *` of a connection.

import { bindFunction, type Output, type Pointer } from './libraries';

export const LIBX11 = 'libX11.so.6';

/** The result of XGetWindowProperty and XkbGetState. Most other functions fail with 0. */
export const SUCCESS = 0;

export const XInitThreads = bindFunction<[]>(LIBX11, 'int XInitThreads()');
export const XSetErrorHandler = bindFunction<[Pointer]>(
  LIBX11,
  'void *XSetErrorHandler(void *handler)',
);
export const XOpenDisplay = bindFunction<[string], Pointer | null>(
  LIBX11,
  'void *XOpenDisplay(str name)',
);
export const XCloseDisplay = bindFunction<[Pointer]>(LIBX11, 'int XCloseDisplay(void *)');
export const XConnectionNumber = bindFunction<[Pointer], number>(
  LIBX11,
  'int XConnectionNumber(void *)',
);
export const XDefaultRootWindow = bindFunction<[Pointer], number>(
  LIBX11,
  'ulong XDefaultRootWindow(void *)',
);
export const XFlush = bindFunction<[Pointer]>(LIBX11, 'int XFlush(void *)');
export const XSync = bindFunction<[Pointer, number]>(LIBX11, 'int XSync(void *, int discard)');
export const XFree = bindFunction<[Pointer]>(LIBX11, 'int XFree(void *data)');
export const XPending = bindFunction<[Pointer], number>(LIBX11, 'int XPending(void *)');
export const XNextEvent = bindFunction<[Pointer, Buffer]>(
  LIBX11,
  'int XNextEvent(void *, void *event)',
);
export const XSendEvent = bindFunction<[Pointer, number, number, number, Buffer]>(
  LIBX11,
  'int XSendEvent(void *, ulong window, int propagate, long eventMask, void *event)',
);
export const XResetScreenSaver = bindFunction<[Pointer]>(LIBX11, 'int XResetScreenSaver(void *)');

export const XInternAtom = bindFunction<[Pointer, string, number], number>(
  LIBX11,
  'ulong XInternAtom(void *, str name, int onlyIfExists)',
);
export const XGetAtomName = bindFunction<[Pointer, number], Pointer>(
  LIBX11,
  'void *XGetAtomName(void *, ulong atom)',
);
export const XGetWindowProperty = bindFunction<
  [Pointer, number, number, number, number, number, number, ...Output[], Output<Pointer | null>],
  number
>(
  LIBX11,
  `int XGetWindowProperty(void *, ulong window, ulong property, long offset, long length,
    int shouldDelete, ulong requestedType, _Out_ ulong *type, _Out_ int *format,
    _Out_ ulong *itemCount, _Out_ ulong *remainingByteCount, _Out_ void **data)`,
);
export const XGetGeometry = bindFunction<[Pointer, number, ...Output[]], number>(
  LIBX11,
  `int XGetGeometry(void *, ulong window, _Out_ ulong *root, _Out_ int *x, _Out_ int *y,
    _Out_ uint *width, _Out_ uint *height, _Out_ uint *borderWidth, _Out_ uint *depth)`,
);
export const XTranslateCoordinates = bindFunction<
  [Pointer, number, number, number, number, ...Output[]],
  number
>(
  LIBX11,
  `int XTranslateCoordinates(void *, ulong source, ulong destination, int sourceX, int sourceY,
    _Out_ int *x, _Out_ int *y, _Out_ ulong *child)`,
);

export const XChangeKeyboardMapping = bindFunction<[Pointer, number, number, number[], number]>(
  LIBX11,
  'int XChangeKeyboardMapping(void *, int keycode, int keysymsPerKeycode, ulong *keysyms, int count)',
);
export const XkbGetState = bindFunction<[Pointer, number, Buffer], number>(
  LIBX11,
  'int XkbGetState(void *, uint device, void *state)',
);
export const XkbLockModifiers = bindFunction<[Pointer, number, number, number]>(
  LIBX11,
  'int XkbLockModifiers(void *, uint device, uint mask, uint values)',
);
export const XkbGetMap = bindFunction<[Pointer, number, number], Pointer | null>(
  LIBX11,
  'void *XkbGetMap(void *, uint components, uint device)',
);
export const XkbTranslateKeyCode = bindFunction<[Pointer, number, number, null, Buffer]>(
  LIBX11,
  'int XkbTranslateKeyCode(void *keymap, uchar keycode, uint state, void *modifiers, void *keysym)',
);
export const XkbFreeKeyboard = bindFunction<[Pointer, number, number]>(
  LIBX11,
  'void XkbFreeKeyboard(void *keymap, uint components, int freeAll)',
);
