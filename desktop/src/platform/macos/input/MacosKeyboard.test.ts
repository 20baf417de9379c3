import { createFakeMac } from '../../../../../dev/macos/createFakeMac';

// Characters by modifier state (1 is Command, 2 Shift, 8 Option), then by virtual key.
const QWERTY = { 0: { 6: 'z', 11: 'b', 13: 'w', 16: 'y' } };
const QWERTZ = { 0: { 6: 'y', 16: 'z', 23: '5' }, 8: { 23: '[' } };
const AZERTY = { 0: { 6: 'w', 13: 'z', 18: '&', 83: '1' }, 2: { 18: '1' }, 10: { 23: '[' } };
const RUSSIAN = { 0: { 6: 'я', 11: 'и' }, 1: { 6: 'z', 11: 'b' } };
const DVORAK_QWERTY_COMMAND = { 0: { 6: ';', 44: 'z' }, 1: { 6: 'z', 44: '/' } };

let mac;

beforeEach(() => {
  mac = createFakeMac({ activeLayout: QWERTY, latinLayout: QWERTY });
});

afterEach(() => mac.close());

function tapKeys(...codes) {
  for (const code of codes) mac.platform.keyboard.pressKey(code);
  for (const code of codes.reverse()) mac.platform.keyboard.releaseKey(code);
}

const getVirtualKeys = () => mac.postedEvents.map(({ virtualKey }) => virtualKey);

describe('keys', () => {
  it('carry the flags of the modifiers that are held', () => {
    tapKeys('Meta', 'Shift', 'Z');
    expect(mac.postedEvents).toEqual([
      { type: 10, virtualKey: 55, flags: 0x100008 },
      { type: 10, virtualKey: 56, flags: 0x12000a },
      { type: 10, virtualKey: 6, flags: 0x12000a },
      { type: 11, virtualKey: 6, flags: 0x12000a },
      { type: 11, virtualKey: 56, flags: 0x100008 },
      { type: 11, virtualKey: 55, flags: 0 },
    ]);
  });

  it.each([
    ['Control', 59, 0x40001],
    ['Space', 49, 0],
    ['Backspace', 51, 0],
    ['Delete', 117, 0x800000],
    ['F5', 96, 0x800000],
    ['ArrowLeft', 123, 0xa00000],
    ['Numpad5', 87, 0x200000],
    ['NumpadEnter', 76, 0x200000],
  ])('%s is virtual key %i', (code, virtualKey, flags) => {
    mac.platform.keyboard.pressKey(code);
    expect(mac.postedEvents).toEqual([{ type: 10, virtualKey, flags }]);
  });

  it('releases a modifier that this process never pressed', () => {
    mac.platform.keyboard.releaseKey('Shift');
    expect(mac.postedEvents).toEqual([{ type: 11, virtualKey: 56, flags: 0 }]);
  });
});

describe('layouts', () => {
  it.each([
    ['QWERTZ', 16, QWERTZ],
    ['AZERTY', 13, AZERTY],
    ['Dvorak - QWERTY ⌘', 6, DVORAK_QWERTY_COMMAND],
  ])('Command+Z on %s is virtual key %i', (_name, virtualKey, layout) => {
    mac.activeLayout = layout;
    tapKeys('Meta', 'Z');
    expect(getVirtualKeys()).toEqual([55, virtualKey, virtualKey, 55]);
  });

  it("prefers a non-Latin layout's own Command keys to the Latin layout", () => {
    mac.activeLayout = RUSSIAN;
    mac.latinLayout = AZERTY;
    tapKeys('Meta', 'Z');
    expect(getVirtualKeys()).toEqual([55, 6, 6, 55]);
  });

  it('finds a letter in the Latin layout when the active layout lacks it', () => {
    mac.activeLayout = RUSSIAN;
    tapKeys('B');
    expect(getVirtualKeys()).toEqual([11, 11]);
  });

  it('finds the character of virtual key 0', () => {
    mac.activeLayout = { 0: { 0: 'a' } };
    tapKeys('A');
    expect(getVirtualKeys()).toEqual([0, 0]);
  });

  it.each([
    ['Option', '[', QWERTZ, 23, 0x80020],
    ['Shift', '1', AZERTY, 18, 0x20002],
    ['Shift and Option', '[', AZERTY, 23, 0xa0022],
  ])('adds %s where %s needs it', (_modifiers, code, layout, virtualKey, flags) => {
    mac.activeLayout = layout;
    mac.platform.keyboard.pressKey(code);
    expect(mac.postedEvents).toEqual([{ type: 10, virtualKey, flags }]);
  });

  it('follows a layout change that the run loop delivers', () => {
    mac.pendingNotifications = [() => {}, () => (mac.activeLayout = QWERTZ)];
    tapKeys('Z');
    expect(getVirtualKeys()).toEqual([16, 16]);
  });

  it('releases the key that it pressed after the layout has changed', () => {
    mac.platform.keyboard.pressKey('Z');
    mac.activeLayout = QWERTZ;
    mac.platform.keyboard.releaseKey('Z');
    expect(getVirtualKeys()).toEqual([6, 6]);
  });

  it('rejects a character that no layout has', () => {
    expect(() => mac.platform.keyboard.pressKey('`')).toThrow('no keyboard layout has a key');
  });
});

describe('text', () => {
  it('is typed one code point at a time, in any script', () => {
    mac.platform.keyboard.typeText('é日😀');
    expect(mac.postedEvents).toEqual([
      { type: 10, virtualKey: 0, flags: 0, text: 'é' },
      { type: 11, virtualKey: 0, flags: 0, text: 'é' },
      { type: 10, virtualKey: 0, flags: 0, text: '日' },
      { type: 11, virtualKey: 0, flags: 0, text: '日' },
      { type: 10, virtualKey: 0, flags: 0, text: '😀' },
      { type: 11, virtualKey: 0, flags: 0, text: '😀' },
    ]);
  });

  it('presses Return and Tab for a line feed and a tab', () => {
    mac.platform.keyboard.typeText('\n\t');
    expect(getVirtualKeys()).toEqual([36, 36, 48, 48]);
  });
});
