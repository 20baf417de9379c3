import { createFakeMac } from '../../../../../dev/macos/createFakeMac';

let mac;

beforeEach(() => {
  mac = createFakeMac();
});

afterEach(() => mac.close());

function injectPen(action, values = {}) {
  const defaults = { tool: 'pen', position: { x: 100, y: 200 }, pressure: 0, tiltX: 0, tiltY: 0 };
  mac.platform.pen.injectPenEvent({ action, timestamp: 0, ...defaults, ...values });
}

function injectTap(values = {}) {
  injectPen('down', { pressure: 0.5, ...values });
  injectPen('up', values);
}

const getEventTypes = () => mac.postedEvents.map(({ type }) => type);
const getFlags = () => mac.postedEvents.map(({ flags }) => flags);
const getFieldValues = (field) => mac.postedEvents.map(({ fields }) => fields[field]);

const EVENT_NUMBER = 0;
const CLICK_STATE = 1;
const TABLET_BUTTONS = 18;

describe('proximity', () => {
  it('posts the device fields alone and in a mouse event when the pen enters range', () => {
    injectPen('enter');
    const position = { x: 100, y: 200 };
    const fields = { 31: 0x4e57, 33: 0x802, 36: 0x5c7, 37: 1, 38: 1 };
    expect(mac.postedEvents).toEqual([
      { type: 24, position, flags: 0, fields },
      { type: 5, button: 0, position, flags: 0, fields: { 7: 2, ...fields } },
    ]);
  });

  it('announces the eraser after the pen has left', () => {
    injectPen('leave');
    injectPen('enter', { tool: 'eraser' });
    expect(mac.postedEvents).toMatchObject([
      { type: 24, fields: { 37: 1, 38: 0 } },
      { type: 24, fields: { 37: 3, 38: 1 } },
      { type: 5, fields: { 37: 3, 38: 1 } },
    ]);
  });

  it('is repeated before a hover that follows more than 200 ms without events', () => {
    injectPen('enter');
    for (const timestamp of [200, 400, 601]) injectPen('hover', { timestamp });
    expect(getEventTypes()).toEqual([24, 5, 5, 5, 24, 5, 5]);
  });

  it('is repeated before a stroke that follows continuous hovering', () => {
    injectPen('enter');
    injectPen('hover', { timestamp: 150 });
    injectPen('down', { timestamp: 300 });
    expect(getEventTypes()).toEqual([24, 5, 5, 24, 5, 1]);
  });

  it('never interrupts a stroke that pauses', () => {
    injectPen('enter');
    injectPen('down');
    injectPen('move', { timestamp: 3_000 });
    injectPen('up', { timestamp: 6_000 });
    expect(getEventTypes()).toEqual([24, 5, 1, 6, 2]);
  });
});

describe('points', () => {
  it('posts a contact as a tablet point with pressure and tilt', () => {
    injectPen('down', { position: { x: -960.25, y: 540.5 }, pressure: 0.75, tiltX: 45, tiltY: 18 });
    expect(mac.postedEvents).toEqual([
      {
        type: 1,
        button: 0,
        position: { x: -960.25, y: 540.5 },
        flags: 0,
        fields: {
          0: 1,
          1: 1,
          2: 0.75,
          4: 0,
          5: 0,
          7: 1,
          18: 1,
          19: 0.75,
          20: 0.5,
          21: -0.2,
          24: 0x4e57,
        },
      },
    ]);
  });

  it('posts a whole stroke in order, after its proximity event', () => {
    for (const action of ['enter', 'hover', 'down', 'move', 'up', 'leave']) injectPen(action);
    expect(getEventTypes()).toEqual([24, 5, 5, 1, 6, 2, 24]);
  });

  it('sets the tip button only during the contact', () => {
    for (const action of ['hover', 'down', 'move', 'up']) injectPen(action);
    expect(getFieldValues(TABLET_BUTTONS)).toEqual([0, 1, 1, 0]);
  });

  it('posts a right click with the right button', () => {
    for (const action of ['rightDown', 'rightMove', 'rightUp']) injectPen(action);
    expect(mac.postedEvents).toMatchObject([
      { type: 3, button: 1, fields: { [TABLET_BUTTONS]: 2 } },
      { type: 7, button: 1, fields: { [TABLET_BUTTONS]: 2 } },
      { type: 4, button: 1, fields: { [TABLET_BUTTONS]: 0 } },
    ]);
  });

  it('reports the movement since the previous event', () => {
    injectPen('hover');
    injectPen('hover', { position: { x: 103, y: 195 } });
    expect(mac.postedEvents[1].fields).toMatchObject({ 4: 3, 5: -5 });
  });
});

describe('event number', () => {
  it('is shared by the events of one press', () => {
    for (const action of ['down', 'move', 'up', 'hover']) injectPen(action);
    expect(getFieldValues(EVENT_NUMBER)).toEqual([1, 1, 1, 0]);
  });

  it('increases with each press of either button', () => {
    for (const action of ['down', 'up', 'rightDown', 'rightUp', 'down']) injectPen(action);
    expect(getFieldValues(EVENT_NUMBER)).toEqual([1, 1, 2, 2, 3]);
  });

  it("follows the left, right and other presses of the Mac's own mouse", () => {
    injectTap();
    mac.physicalEventCounts = { 1: 300, 3: 20, 25: 1 };
    injectTap();
    expect(getFieldValues(EVENT_NUMBER)).toEqual([1, 1, 322, 322]);
  });
});

describe('click count', () => {
  it('is 1 and 2 for two taps 150 ms and 2 px apart', () => {
    injectTap();
    injectTap({ timestamp: 150, position: { x: 102, y: 200 } });
    expect(getFieldValues(CLICK_STATE)).toEqual([1, 1, 2, 2]);
  });

  it.each([
    ['501 ms later', { timestamp: 501 }],
    ['9 px away', { position: { x: 109, y: 200 } }],
  ])('restarts for a tap %s', (_description, values) => {
    injectTap();
    injectTap(values);
    expect(getFieldValues(CLICK_STATE).at(-1)).toBe(1);
  });

  it('restarts for the other button', () => {
    injectTap();
    injectPen('rightDown');
    expect(getFieldValues(CLICK_STATE)).toEqual([1, 1, 1]);
  });

  it('restarts after a stroke that returns to its start', () => {
    injectPen('down');
    injectPen('move', { position: { x: 150, y: 200 } });
    injectPen('up');
    injectTap();
    expect(getFieldValues(CLICK_STATE)).toEqual([1, 1, 1, 1, 1]);
  });
});

describe('modifier flags', () => {
  it('include Option while it is held during a tap', () => {
    mac.platform.keyboard.pressKey('Alt');
    injectTap();
    expect(getFlags()).toEqual([0x80020, 0x80020, 0x80020]);
  });

  it('are cleared once the key is released', () => {
    mac.platform.keyboard.pressKey('Alt');
    mac.platform.keyboard.releaseKey('Alt');
    injectTap();
    expect(getFlags()).toEqual([0x80020, 0, 0, 0]);
  });

  it.each([
    ['left', 0x38],
    ['right', 0x3c],
  ])("include the %s Shift key of the Mac's own keyboard", (_side, virtualKey) => {
    mac.physicalKeysDown = [virtualKey];
    injectTap();
    expect(getFlags()).toEqual([0x20002, 0x20002]);
  });
});
