import { createFakePlatform } from '../createFakePlatform';
import { PaintedDesktop } from './PaintedDesktop';

const INK_COLOR = '18181b';
const PAPER_COLOR = 'fffdf8';
const DATE_FIELD = { x: 1654, y: 784, width: 148, height: 40 };

let platform;

function createDesktop(os) {
  platform = createFakePlatform({ os });
  new PaintedDesktop(platform).attachToPlatform();
}

function injectPen(action, x, y, values = {}) {
  const defaults = { tool: 'pen', pressure: 1, tiltX: 0, tiltY: 0, timestamp: 0 };
  platform.pen.injectPenEvent({ action, position: { x, y }, ...defaults, ...values });
}

function drawDot(x, y, values) {
  injectPen('down', x, y, values);
  injectPen('up', x, y, values);
}

function tapKeys(...codes) {
  for (const code of codes) platform.keyboard.pressKey(code);
  for (const code of codes) platform.keyboard.releaseKey(code);
}

function getColor(x, y) {
  const [blue, green, red] = platform.capturer.captureRegion(
    { x, y, width: 1, height: 1 },
    1,
  ).pixels;
  return Buffer.from([red, green, blue]).toString('hex');
}

beforeEach(() => createDesktop('windows'));

it('draws a wider dot under more pressure', () => {
  drawDot(700, 200, { pressure: 0.25 });
  drawDot(800, 200, { pressure: 1 });
  expect(getColor(705, 200)).not.toBe(INK_COLOR);
  expect(getColor(805, 200)).toBe(INK_COLOR);
});

it('reports only the region around new ink', () => {
  const onChange = jest.fn();
  platform.capturer.watchChanges(onChange);
  drawDot(700, 200);
  expect(onChange.mock.calls).toEqual([[[{ x: 690, y: 190, width: 20, height: 20 }]]]);
});

it('shows ink that is drawn after a capture', () => {
  getColor(700, 200);
  drawDot(700, 200);
  expect(getColor(700, 200)).toBe(INK_COLOR);
});

it.each([
  ['windows', 'Control'],
  ['mac', 'Meta'],
])('undoes on %s with %s+Z', (os, modifier) => {
  createDesktop(os);
  drawDot(700, 200);
  tapKeys(modifier, 'Z');
  expect(getColor(700, 200)).not.toBe(INK_COLOR);
});

it.each(['Control+Y', 'Control+Shift+Z'])('redoes with %s', (shortcut) => {
  drawDot(700, 200);
  tapKeys('Control', 'Z');
  tapKeys(...shortcut.split('+'));
  expect(getColor(700, 200)).toBe(INK_COLOR);
});

it('erases with the eraser end', () => {
  drawDot(700, 200, { tool: 'eraser' });
  expect(getColor(700, 200)).toBe(PAPER_COLOR);
});

it('selects the eraser with E', () => {
  tapKeys('E');
  drawDot(700, 200);

  expect(getColor(700, 200)).toBe(PAPER_COLOR);
});

it('selects the brush again with B', () => {
  tapKeys('E');
  tapKeys('B');
  drawDot(700, 200);

  expect(getColor(700, 200)).toBe(INK_COLOR);
});

it('enlarges the brush with ]', () => {
  tapKeys(']');
  drawDot(700, 200);
  expect(getColor(711, 200)).toBe(INK_COLOR);
});

it('paints in the colour of a tapped swatch', () => {
  drawDot(414, 928);
  drawDot(700, 200);
  expect(getColor(700, 200)).toBe('f43f5e');
});

it('pans with the pen while Space is held', () => {
  drawDot(700, 200);
  platform.keyboard.pressKey('Space');
  injectPen('down', 500, 500);
  injectPen('move', 560, 540);
  expect(getColor(760, 240)).toBe(INK_COLOR);
});

it('pans, zooms and rotates with two touch contacts', () => {
  drawDot(700, 400);
  platform.gestures.injectContacts('begin', [
    { x: 650, y: 500 },
    { x: 750, y: 500 },
  ]);
  platform.gestures.injectContacts('update', [
    { x: 730, y: 400 },
    { x: 730, y: 600 },
  ]);
  expect(getColor(930, 500)).toBe(INK_COLOR);
});

it('pans, zooms and rotates with trackpad gestures', () => {
  createDesktop('mac');
  drawDot(700, 400);
  platform.gestures.injectMagnify('begin', { x: 700, y: 500 }, 1);
  platform.gestures.injectRotate('begin', { x: 700, y: 500 }, 90);
  platform.gestures.injectScroll('begin', { x: 700, y: 500 }, { x: 30, y: 0 });
  expect(getColor(930, 500)).toBe(INK_COLOR);
});

it('signs the document in blue ink', () => {
  drawDot(1500.5, 870.5);
  expect(getColor(1500, 870)).toBe('1e3a8a');
});

it('shows typed text in the date field', () => {
  platform.windowSystem.raiseWindow('document');
  const emptyPixels = Buffer.from(platform.capturer.captureRegion(DATE_FIELD, 1).pixels);
  platform.keyboard.typeText('9 January');
  expect(platform.capturer.captureRegion(DATE_FIELD, 1).pixels.equals(emptyPixels)).toBe(false);
});
