import { clamp, type Point, type Size } from '@nibwire/protocol';

import { listInputDevices } from './listInputDevices';
import type { XConnection } from './XConnection';
import { XIChangeProperty } from './xExtensions';

/** The name of each of the companion's input devices starts with it. */
export const DEVICE_NAME_PREFIX = 'Nibwire';

export const MAX_AXIS_VALUE = 0xffff;

const PROP_MODE_REPLACE = 0;
const IDENTITY_MATRIX = Float32Array.of(1, 0, 0, 0, 1, 0, 0, 0, 1);

/** Maps desktop coordinates to the absolute axes of a device that spans the whole desktop. */
export class DesktopMapping {
  private desktopSize: Size;

  constructor(private readonly connection: XConnection) {
    this.desktopSize = connection.getRootGeometry();
  }

  /** Call it when the pen enters range or a gesture begins. */
  refreshMapping(): void {
    // GNOME confines each new pen display or touchscreen to one monitor.
    for (const { deviceid, name } of listInputDevices(this.connection.display)) {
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
