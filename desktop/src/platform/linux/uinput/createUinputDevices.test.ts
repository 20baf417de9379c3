import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import koffi from 'koffi';

import { ioctl } from '../libc';
import { createUinputDevices } from './createUinputDevices';
import {
  AXIS_CODES,
  BUTTON_CODES,
  EVENT_TYPES,
  IOCTL_REQUESTS,
  STRUCTURES,
} from './kernelInterface';

jest.mock('../libc');

const MAPPING = { refreshMapping() {}, mapToAxes: (position) => position };
const HOVER = {
  action: 'hover',
  tool: 'pen',
  position: { x: 100, y: 200 },
  pressure: 0,
  tiltX: 0,
  tiltY: 0,
};
const CONTACTS = [
  { x: 1, y: 2 },
  { x: 3, y: 4 },
];

let devicePath, devices;

beforeEach(() => {
  ioctl.mockReset().mockReturnValue(0);
  devicePath = path.join(mkdtempSync(path.join(tmpdir(), 'nibwire-uinput-')), 'uinput');
});

afterEach(() => {
  devices.close();
  rmSync(path.dirname(devicePath), { recursive: true });
});

function findName(constants, value) {
  return Object.keys(constants).find((name) => constants[name] === value);
}

function readEvents() {
  const bytes = readFileSync(devicePath);
  const events = koffi.decode(
    bytes,
    STRUCTURES.input_event,
    bytes.length / STRUCTURES.input_event.size,
  );
  return events.map(({ type, code, value }) => {
    if (type === EVENT_TYPES.EV_SYN) return 'SYN_REPORT';
    return `${findName(type === EVENT_TYPES.EV_KEY ? BUTTON_CODES : AXIS_CODES, code)} ${value}`;
  });
}

describe('without the device file', () => {
  beforeEach(() => {
    devices = createUinputDevices(MAPPING, devicePath);
  });

  it('reports the uinput permission as missing', () => {
    expect(devices.permissions.listPermissions()).toEqual([
      { permission: 'uinput', isGranted: false },
    ]);
  });

  it('drops pen events', () => {
    expect(() => devices.pen.injectPenEvent(HOVER)).not.toThrow();
  });

  it('notices when the permission is granted', () => {
    writeFileSync(devicePath, '');
    expect(devices.permissions.listPermissions()).toEqual([
      { permission: 'uinput', isGranted: true },
    ]);
  });
});

describe('with the device file', () => {
  beforeEach(() => {
    writeFileSync(devicePath, '');
    devices = createUinputDevices(MAPPING, devicePath);
  });

  it('declares the capabilities of each device before creating it', () => {
    const requests = ioctl.mock.calls.map(([, request]) => findName(IOCTL_REQUESTS, request));
    expect(requests.join(' ')).toMatch(
      /^(UI_SET_PROPBIT (UI_SET_EVBIT ){2}(UI_SET_KEYBIT )+(UI_ABS_SETUP )+UI_DEV_SETUP UI_DEV_CREATE ?){2}$/,
    );
  });

  it('names the devices', () => {
    const names = ioctl.mock.calls
      .filter(([, request]) => request === IOCTL_REQUESTS.UI_DEV_SETUP)
      .map(([, , , setup]) => koffi.decode(setup, STRUCTURES.uinput_setup).name);
    expect(names).toEqual(['Nibwire tablet', 'Nibwire touchscreen']);
  });

  it('reports a contact with its position, pressure and tilt', () => {
    devices.pen.injectPenEvent({ ...HOVER, action: 'down', pressure: 1, tiltX: 45, tiltY: -30 });
    expect(readEvents()).toEqual([
      'ABS_X 100',
      'ABS_Y 200',
      'ABS_PRESSURE 10000',
      'ABS_TILT_X 45',
      'ABS_TILT_Y -30',
      'BTN_TOOL_PEN 1',
      'BTN_TOUCH 1',
      'BTN_STYLUS2 0',
      'SYN_REPORT',
    ]);
  });

  it.each([
    [{ action: 'down', pressure: 0.01 }, 'ABS_PRESSURE 595'],
    [{ action: 'up' }, 'ABS_PRESSURE 0'],
    [{ action: 'enter', tool: 'eraser' }, 'BTN_TOOL_RUBBER 1'],
    [{ action: 'rightDown' }, 'BTN_STYLUS2 1'],
    [{ action: 'leave' }, 'BTN_TOOL_PEN 0'],
  ])('reports %j with %s', (fields, expectedEvent) => {
    devices.pen.injectPenEvent({ ...HOVER, ...fields });
    expect(readEvents()).toContain(expectedEvent);
  });

  it('reports each contact in its own slot', () => {
    devices.gestures.injectContacts('begin', CONTACTS);
    expect(readEvents().slice(0, 8)).toEqual([
      'ABS_MT_SLOT 0',
      'ABS_MT_TRACKING_ID 0',
      'ABS_MT_POSITION_X 1',
      'ABS_MT_POSITION_Y 2',
      'ABS_MT_SLOT 1',
      'ABS_MT_TRACKING_ID 1',
      'ABS_MT_POSITION_X 3',
      'ABS_MT_POSITION_Y 4',
    ]);
  });

  it('frees both slots at the end of a gesture', () => {
    devices.gestures.injectContacts('end', CONTACTS);
    expect(readEvents().filter((event) => event === 'ABS_MT_TRACKING_ID -1')).toHaveLength(2);
  });
});
