import { clamp, type Point, type Size } from '@nibwire/protocol';
import koffi from 'koffi';

import type { Output } from './libraries';
import type { XConnection } from './XConnection';
import { XIChangeProperty, XIFreeDeviceInfo, XIQueryDevice } from './xExtensions';

/** The name of each of the companion's input devices starts with it. */
export const DEVICE_NAME_PREFIX = 'Nibwire';

export const MAX_AXIS_VALUE = 0xffff;

const XI_ALL_DEVICES = 0;
const PROP_MODE_REPLACE = 0;
const IDENTITY_MATRIX = Float32Array.of(1, 0, 0, 0, 1, 0, 0, 0, 1);

const XIDeviceInfo = koffi.struct({
  deviceid: 'int',
  name: 'str',
  use: 'int',
  attachment: 'int',
  enabled: 'int',
  num_classes: 'int',
  classes: 'void *',
});

interface DeviceInfo {
  deviceid: number;
  name: string;
}

/** Maps desktop coordinates to the absolute axes of a device that spans the whole desktop. */
export class DesktopMapping {
  private desktopSize: Size;

  constructor(private readonly connection: XConnection) {
    this.desktopSize = connection.getRootGeometry();
  }

  /** Call it when the pen enters range or a gesture begins. */
  refreshMapping(): void {
    // GNOME confines each new pen display or touchscreen to one monitor.
    for (const { deviceid, name } of this.listDevices()) {
      if (name.startsWith(DEVICE_NAME_PREFIX)) this.resetTransformation(deviceid);
    }
    this.desktopSize = this.connection.getRootGeometry();
  }

  mapToAxes({ x, y }: Point): Point {
    return {
      x: scaleToAxis(x / this.desktopSize.width),
      y: scaleToAxis(y / this.desktopSize.height),
    };
  }

  private listDevices(): DeviceInfo[] {
    const count: Output = [0];
    const pointer = XIQueryDevice(this.connection.display, XI_ALL_DEVICES, count);
    if (!pointer) return [];
    const devices = koffi.decode(pointer, XIDeviceInfo, count[0]) as DeviceInfo[];
    XIFreeDeviceInfo(pointer);
    return devices;
  }

  private resetTransformation(deviceId: number): void {
    XIChangeProperty(
      this.connection.display,
      deviceId,
      this.connection.getAtom('Coordinate Transformation Matrix'),
      this.connection.getAtom('FLOAT'),
      32,
      PROP_MODE_REPLACE,
      IDENTITY_MATRIX,
      IDENTITY_MATRIX.length,
    );
  }
}

/** Rounds up, because the server truncates: a whole coordinate stays on its own pixel. */
function scaleToAxis(fraction: number): number {
  return clamp(Math.ceil(fraction * (MAX_AXIS_VALUE + 1)), 0, MAX_AXIS_VALUE);
}
