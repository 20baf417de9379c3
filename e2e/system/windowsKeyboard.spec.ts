import type { KeyCode } from '@nibwire/protocol';
import { expect } from '@playwright/test';

import type { TestWindow } from '../../dev/wine/TestWindow';
import type { PlatformDriver } from '../../dev/wine/startPlatformDriver';
import { test as windowsTest } from './windowsFixtures';

const test = windowsTest.extend<{ window: TestWindow }>({
  window: async ({ openWindow }, provide) => provide(await openWindow()),
});

async function tapKeys(driver: PlatformDriver, codes: KeyCode[]) {
  for (const code of codes) {
    await driver.keyboard.pressKey(code);
    await driver.keyboard.releaseKey(code);
  }
}

test('sends each named key with its scan code', async ({ driver, window }) => {
  // prettier-ignore
  const expectedScanCodes = {
    Control: 0x1d, Alt: 0x38, Shift: 0x2a, Meta: 0xe05b,
    Space: 0x39, Tab: 0x0f, Enter: 0x1c, Escape: 0x01, Backspace: 0x0e, Delete: 0xe053,
    ArrowLeft: 0xe04b, ArrowUp: 0xe048, ArrowDown: 0xe050, ArrowRight: 0xe04d,
    Insert: 0xe052, Home: 0xe047, End: 0xe04f, PageUp: 0xe049, PageDown: 0xe051,
    F1: 0x3b, F2: 0x3c, F3: 0x3d, F4: 0x3e, F5: 0x3f, F6: 0x40,
    F7: 0x41, F8: 0x42, F9: 0x43, F10: 0x44, F11: 0x57, F12: 0x58,
    Numpad0: 0x52, Numpad1: 0x4f, Numpad2: 0x50, Numpad3: 0x51, Numpad4: 0x4b,
    Numpad5: 0x4c, Numpad6: 0x4d, Numpad7: 0x47, Numpad8: 0x48, Numpad9: 0x49,
    NumpadAdd: 0x4e, NumpadSubtract: 0x4a, NumpadMultiply: 0x37, NumpadDivide: 0xe035,
    NumpadDecimal: 0x53, NumpadEnter: 0xe01c,
  };

  await tapKeys(driver, Object.keys(expectedScanCodes) as KeyCode[]);

  await expect.poll(() => window.readScanCodes()).toEqual(Object.values(expectedScanCodes));
});

test('sends each named key with its virtual key', async ({ driver, window }) => {
  // prettier-ignore
  const expectedNames = {
    Control: 'CONTROL', Alt: 'MENU', Shift: 'SHIFT', Meta: 'LWIN', Space: 'SPACE', Tab: 'TAB',
    Enter: 'RETURN', Escape: 'ESCAPE', Backspace: 'BACK', Delete: 'DELETE', ArrowLeft: 'LEFT',
    ArrowUp: 'UP', ArrowDown: 'DOWN', ArrowRight: 'RIGHT', Insert: 'INSERT', Home: 'HOME',
    End: 'END', PageUp: 'PRIOR', PageDown: 'NEXT', F1: 'F1', F2: 'F2', F3: 'F3', F4: 'F4', F5: 'F5',
    F6: 'F6', F7: 'F7', F8: 'F8', F9: 'F9', F10: 'F10', F11: 'F11', F12: 'F12', Numpad0: 'NUMPAD0',
    Numpad1: 'NUMPAD1', Numpad2: 'NUMPAD2', Numpad3: 'NUMPAD3', Numpad4: 'NUMPAD4',
    Numpad5: 'NUMPAD5', Numpad6: 'NUMPAD6', Numpad7: 'NUMPAD7', Numpad8: 'NUMPAD8',
    Numpad9: 'NUMPAD9', NumpadAdd: 'ADD', NumpadSubtract: 'SUBTRACT', NumpadMultiply: 'MULTIPLY',
    NumpadDivide: 'DIVIDE', NumpadDecimal: 'DECIMAL', NumpadEnter: 'RETURN',
  };

  await tapKeys(driver, Object.keys(expectedNames) as KeyCode[]);

  await expect
    .poll(() => window.readKeys())
    .toEqual(Object.values(expectedNames).flatMap((name) => [`${name} down`, `${name} up`]));
});

test('types text in any script', async ({ driver, window }) => {
  await driver.keyboard.typeText('Zoë 日本 слой 🎨');

  await expect.poll(() => window.readText()).toBe('Zoë 日本 слой 🎨');
});

test('types a line break as the Enter key', async ({ driver, window }) => {
  await driver.keyboard.typeText('\n');

  await expect.poll(() => window.readKeys()).toEqual(['RETURN down', 'RETURN up']);
});

for (const [keyboardLayout, expectedScanCode] of [
  ['us', 0x2c],
  ['de', 0x15],
  ['fr', 0x11],
] as const) {
  test.describe(`layout ${keyboardLayout}`, () => {
    test.use({ keyboardLayout });

    test('finds the key of the letter Z', async ({ driver, window }) => {
      await tapKeys(driver, ['Z']);

      await expect.poll(() => window.readText()).toBe('z');
      expect(window.readScanCodes()).toEqual([expectedScanCode]);
    });
  });
}

test.describe('German layout', () => {
  test.use({ keyboardLayout: 'de' });

  test('adds Shift for "="', async ({ driver, window }) => {
    await tapKeys(driver, ['=']);

    await expect.poll(() => window.readText()).toBe('=');
  });

  test('adds AltGr for "["', async ({ driver, window }) => {
    await tapKeys(driver, ['[']);

    await expect
      .poll(() => window.readKeys())
      .toEqual(['CONTROL down', 'MENU down', '8 down', 'MENU up', 'CONTROL up', '8 up']);
  });

  test('keeps a held Ctrl down when "[" needs it too', async ({ driver, window }) => {
    await driver.keyboard.pressKey('Control');

    await tapKeys(driver, ['[']);

    await expect
      .poll(() => window.readKeys())
      .toEqual(['CONTROL down', 'MENU down', '8 down', 'MENU up', '8 up']);
  });
});

test.describe('Russian layout', () => {
  test.use({ keyboardLayout: 'ru' });

  test('sends the US virtual keys for characters that the layout lacks', async ({
    driver,
    window,
  }) => {
    await tapKeys(driver, ['Z', '[']);

    await expect
      .poll(() => window.readKeys())
      .toEqual(['Z down', 'Z up', 'OEM_4 down', 'OEM_4 up']);
  });
});
