// The first parameter of most functions is the `Display *` of a connection.

import { bindFunction, type Output, type Pointer } from './libraries';

const LIBXDAMAGE = 'libXdamage.so.1';
const LIBXEXT = 'libXext.so.6';
const LIBXI = 'libXi.so.6';
const LIBXRANDR = 'libXrandr.so.2';
const LIBXTST = 'libXtst.so.6';

export const EXTENSION_LIBRARIES = [LIBXDAMAGE, LIBXEXT, LIBXI, LIBXRANDR, LIBXTST];

export const XDamageQueryExtension = bindFunction<[Pointer, Output, Output], number>(
  LIBXDAMAGE,
  'int XDamageQueryExtension(void *, _Out_ int *eventBase, _Out_ int *errorBase)',
);
export const XDamageCreate = bindFunction<[Pointer, number, number]>(
  LIBXDAMAGE,
  'ulong XDamageCreate(void *, ulong drawable, int level)',
);

export const XShmAttach = bindFunction<[Pointer, Pointer], number>(
  LIBXEXT,
  'int XShmAttach(void *, void *segmentInfo)',
);
export const XShmDetach = bindFunction<[Pointer, Pointer]>(
  LIBXEXT,
  'int XShmDetach(void *, void *segmentInfo)',
);
export const XShmCreateImage = bindFunction<
  [Pointer, null, number, number, Pointer, Pointer, number, number],
  Pointer
>(
  LIBXEXT,
  `void *XShmCreateImage(void *, void *visual, uint depth, int format, void *data,
    void *segmentInfo, uint width, uint height)`,
);
export const XShmGetImage = bindFunction<
  [Pointer, number, Pointer, number, number, number],
  number
>(LIBXEXT, 'int XShmGetImage(void *, ulong drawable, void *image, int x, int y, ulong planeMask)');

export const XIQueryDevice = bindFunction<[Pointer, number, Output], Pointer | null>(
  LIBXI,
  'void *XIQueryDevice(void *, int deviceId, _Out_ int *count)',
);
export const XIFreeDeviceInfo = bindFunction<[Pointer]>(
  LIBXI,
  'void XIFreeDeviceInfo(void *devices)',
);
export const XIChangeProperty = bindFunction<
  [Pointer, number, number, number, number, number, Float32Array, number]
>(
  LIBXI,
  `void XIChangeProperty(void *, int deviceId, ulong property, ulong type, int format, int mode,
    void *data, int itemCount)`,
);

export const XRRGetMonitors = bindFunction<[Pointer, number, number, Output], Pointer | null>(
  LIBXRANDR,
  'void *XRRGetMonitors(void *, ulong window, int onlyActive, _Out_ int *count)',
);
export const XRRFreeMonitors = bindFunction<[Pointer]>(
  LIBXRANDR,
  'void XRRFreeMonitors(void *monitors)',
);

export const XTestFakeKeyEvent = bindFunction<[Pointer, number, number, number]>(
  LIBXTST,
  'int XTestFakeKeyEvent(void *, uint keycode, int isPress, ulong delayMs)',
);
