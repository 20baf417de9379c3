import koffi from 'koffi';

import type { Output, Pointer } from './libraries';
import { XIFreeDeviceInfo, XIQueryDevice } from './xExtensions';

const XI_ALL_DEVICES = 0;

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
  use: number;
}

export function listInputDevices(display: Pointer): DeviceInfo[] {
  const count: Output = [0];
  const pointer = XIQueryDevice(display, XI_ALL_DEVICES, count);
  if (!pointer) return [];
  const devices = koffi.decode(pointer, XIDeviceInfo, count[0]) as DeviceInfo[];
  XIFreeDeviceInfo(pointer);
  return devices;
}
