import type { Rectangle } from '@nibwire/protocol';
import koffi from 'koffi';

import type { Display } from '../types';
import type { Output, Pointer } from './libraries';
import type { XConnection } from './XConnection';
import { XRRFreeMonitors, XRRGetMonitors } from './xExtensions';
import { XFree, XGetAtomName } from './xlib';

const XRRMonitorInfo = koffi.struct({
  name: 'ulong',
  primary: 'int',
  automatic: 'int',
  noutput: 'int',
  bounds: koffi.struct({ x: 'int', y: 'int', width: 'int', height: 'int' }),
  mwidth: 'int',
  mheight: 'int',
  outputs: 'void *',
});

interface MonitorInfo {
  name: number;
  primary: number;
  bounds: Rectangle;
}

export function listDisplays({ display, rootWindow }: XConnection): Display[] {
  const count: Output = [0];
  const pointer = XRRGetMonitors(display, rootWindow, 1, count);
  if (!pointer) return [];
  const monitors = koffi.decode(pointer, XRRMonitorInfo, count[0]) as MonitorInfo[];
  XRRFreeMonitors(pointer);
  return monitors.map(({ name, primary, bounds }) => ({
    id: getAtomName(display, name),
    bounds,
    pixelRatio: 1,
    isPrimary: primary !== 0,
  }));
}

function getAtomName(display: Pointer, atom: number): string {
  const pointer = XGetAtomName(display, atom);
  const name = koffi.decode.string(pointer);
  XFree(pointer);
  return name;
}
