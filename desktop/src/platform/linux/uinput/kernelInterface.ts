// Names and values of linux/uinput.h, linux/input.h and linux/input-event-codes.h.

import koffi from 'koffi';

export const IOCTL_REQUESTS = {
  UI_DEV_CREATE: 0x5501,
  UI_DEV_SETUP: 0x405c5503,
  UI_ABS_SETUP: 0x401c5504,
  UI_SET_EVBIT: 0x40045564,
  UI_SET_KEYBIT: 0x40045565,
  UI_SET_PROPBIT: 0x4004556e,
};

export const EVENT_TYPES = { EV_SYN: 0, EV_KEY: 1, EV_ABS: 3 };

export const DEVICE_CONSTANTS = { SYN_REPORT: 0, INPUT_PROP_DIRECT: 1, BUS_VIRTUAL: 6 };

export const BUTTON_CODES = {
  BTN_TOOL_PEN: 0x140,
  BTN_TOOL_RUBBER: 0x141,
  BTN_TOUCH: 0x14a,
  BTN_STYLUS: 0x14b,
  BTN_STYLUS2: 0x14c,
};

export const AXIS_CODES = {
  ABS_X: 0x00,
  ABS_Y: 0x01,
  ABS_PRESSURE: 0x18,
  ABS_TILT_X: 0x1a,
  ABS_TILT_Y: 0x1b,
  ABS_MT_SLOT: 0x2f,
  ABS_MT_POSITION_X: 0x35,
  ABS_MT_POSITION_Y: 0x36,
  ABS_MT_TRACKING_ID: 0x39,
};

export const STRUCTURES = {
  input_event: koffi.struct({
    time: koffi.struct({ tv_sec: 'int64', tv_usec: 'int64' }),
    type: 'uint16',
    code: 'uint16',
    value: 'int32',
  }),
  uinput_setup: koffi.struct({
    id: koffi.struct({ bustype: 'uint16', vendor: 'uint16', product: 'uint16', version: 'uint16' }),
    name: koffi.array('char', 80),
    ff_effects_max: 'uint32',
  }),
  uinput_abs_setup: koffi.struct({
    code: 'uint16',
    absinfo: koffi.struct({
      value: 'int32',
      minimum: 'int32',
      maximum: 'int32',
      fuzz: 'int32',
      flat: 'int32',
      resolution: 'int32',
    }),
  }),
};
