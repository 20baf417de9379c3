import type { PenDevice, Permissions, TouchscreenDevice } from '../types';

/** X11 has no request that creates a pen or a touchscreen, so they come from an input driver. */
export interface PointerDevices {
  pen: PenDevice;
  gestures: TouchscreenDevice;
  permissions: Permissions;
  close(): void;
}
