import { createFakeMac } from '../../../../../dev/macos/createFakeMac';

let mac;

beforeEach(() => {
  mac = createFakeMac();
});

afterEach(() => mac.close());

const position = { x: 300, y: 400 };
const cursorMove = { type: 5, button: 0, position, flags: 0 };

it('moves the cursor, then posts a continuous scroll with its phases', () => {
  mac.platform.gestures.injectScroll('begin', position, { x: 0, y: 0 });
  mac.platform.gestures.injectScroll('update', position, { x: 12, y: -30 });
  mac.platform.gestures.injectScroll('end', position, { x: 0, y: 0 });
  const event = { type: 22, position, flags: 0 };
  expect(mac.postedEvents).toEqual([
    cursorMove,
    { ...event, scroll: { unit: 0, vertical: 0, horizontal: 0 }, fields: { 88: 1, 99: 1 } },
    { ...event, scroll: { unit: 0, vertical: -30, horizontal: 12 }, fields: { 88: 1, 99: 2 } },
    { ...event, scroll: { unit: 0, vertical: 0, horizontal: 0 }, fields: { 88: 1, 99: 4 } },
  ]);
});

it('accumulates scroll deltas of less than a point', () => {
  for (let index = 0; index < 5; index++) {
    mac.platform.gestures.injectScroll('update', position, { x: 0, y: 0.4 });
  }
  expect(mac.postedEvents.map(({ scroll }) => scroll.vertical)).toEqual([0, 1, 0, 1, 0]);
});

it('moves the cursor, then posts a magnification with its phases', () => {
  mac.platform.gestures.injectMagnify('begin', position, 0);
  mac.platform.gestures.injectMagnify('update', position, 0.1);
  mac.platform.gestures.injectMagnify('end', position, 0);
  expect(mac.postedEvents).toEqual([
    cursorMove,
    { type: 29, position, flags: 0, fields: { 110: 8, 113: 0, 132: 1 } },
    { type: 29, position, flags: 0, fields: { 110: 8, 113: 0.1, 132: 2 } },
    { type: 29, position, flags: 0, fields: { 110: 8, 113: 0, 132: 4 } },
  ]);
});

it('posts a clockwise rotation as negative degrees', () => {
  mac.platform.gestures.injectRotate('update', position, 4.5);
  expect(mac.postedEvents).toEqual([
    { type: 29, position, flags: 0, fields: { 110: 5, 114: -4.5, 132: 2 } },
  ]);
});

it('adds the held modifiers to a scroll', () => {
  mac.platform.keyboard.pressKey('Meta');
  mac.platform.gestures.injectScroll('update', position, { x: 0, y: 1 });
  expect(mac.postedEvents.at(-1).flags).toBe(0x100008);
});
