import { closeSync, constants, openSync, writeSync } from 'node:fs';

import koffi, { type TypeObject } from 'koffi';

import { DEVICE_NAME_PREFIX, MAX_AXIS_VALUE } from '../DesktopMapping';
import { createSystemError, ioctl } from '../libc';
import {
  AXIS_CODES,
  BUTTON_CODES,
  DEVICE_CONSTANTS,
  EVENT_TYPES,
  IOCTL_REQUESTS,
  STRUCTURES,
} from './kernelInterface';

const { EV_ABS, EV_KEY, EV_SYN } = EVENT_TYPES;
const { BUS_VIRTUAL, INPUT_PROP_DIRECT, SYN_REPORT } = DEVICE_CONSTANTS;

type ButtonName = keyof typeof BUTTON_CODES;
type AxisName = keyof typeof AXIS_CODES;
export type InputEvent = [name: ButtonName | AxisName, value: number];

interface AxisRange {
  minimum: number;
  maximum: number;
  /** Units per millimetre, or per radian. */
  resolution?: number;
}

/** libinput ignores a tablet whose position axes have no resolution. */
export const POSITION_RANGE: AxisRange = { minimum: 0, maximum: MAX_AXIS_VALUE, resolution: 200 };

export interface DeviceDescriptor {
  name: string;
  productId: number;
  buttons: ButtonName[];
  axes: [AxisName, AxisRange][];
}

/** A virtual input device of the kernel. It exists until `close` or the end of the process. */
export class UinputDevice {
  private readonly fd: number;

  constructor(devicePath: string, descriptor: DeviceDescriptor) {
    this.fd = openSync(devicePath, constants.O_WRONLY);
    try {
      this.createDevice(descriptor);
    } catch (error) {
      this.close();
      throw error;
    }
  }

  /** Readers receive `events` as one state change. */
  writeReport(events: InputEvent[]): void {
    const records = events.map(([name, value]) =>
      isButtonName(name)
        ? { type: EV_KEY, code: BUTTON_CODES[name], value }
        : { type: EV_ABS, code: AXIS_CODES[name], value },
    );
    records.push({ type: EV_SYN, code: SYN_REPORT, value: 0 });
    writeSync(this.fd, encodeStructures(STRUCTURES.input_event, records));
  }

  close(): void {
    closeSync(this.fd);
  }

  private createDevice({ name, productId, buttons, axes }: DeviceDescriptor): void {
    this.sendRequest('UI_SET_PROPBIT', INPUT_PROP_DIRECT);
    this.sendRequest('UI_SET_EVBIT', EV_KEY);
    this.sendRequest('UI_SET_EVBIT', EV_ABS);
    for (const button of buttons) this.sendRequest('UI_SET_KEYBIT', BUTTON_CODES[button]);
    for (const [axis, absinfo] of axes) {
      const axisSetup = { code: AXIS_CODES[axis], absinfo };
      this.sendRequest('UI_ABS_SETUP', encodeStructures(STRUCTURES.uinput_abs_setup, [axisSetup]));
    }
    const id = { bustype: BUS_VIRTUAL, product: productId };
    const setup = { id, name: `${DEVICE_NAME_PREFIX} ${name}` };
    this.sendRequest('UI_DEV_SETUP', encodeStructures(STRUCTURES.uinput_setup, [setup]));
    this.sendRequest('UI_DEV_CREATE', 0);
  }

  private sendRequest(request: keyof typeof IOCTL_REQUESTS, argument: Buffer | number): void {
    const argumentType = typeof argument === 'number' ? 'ulong' : 'void *';
    const result = ioctl(this.fd, IOCTL_REQUESTS[request], argumentType, argument);
    if (result < 0) throw createSystemError(request);
  }
}

function isButtonName(name: string): name is ButtonName {
  return name in BUTTON_CODES;
}

/** Omitted members are 0. */
function encodeStructures(type: TypeObject, values: object[]): Buffer {
  const bytes = Buffer.alloc(type.size * values.length);
  values.forEach((value, index) => koffi.encode(bytes, index * type.size, type, value));
  return bytes;
}
