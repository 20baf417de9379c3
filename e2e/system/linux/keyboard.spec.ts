import type { KeyCode } from '@nibwire/protocol';
import { expect } from '@playwright/test';

import { releaseModifiers } from '../../../desktop/src/input/releaseModifiers';
import type { Platform } from '../../../desktop/src/platform/types';
import type { XorgDesktop } from '../../../dev/xorg/XorgDesktop';
import { EventWindow } from './support/EventWindow';
import { test } from './support/platformFixtures';

function tapKeys({ keyboard }: Platform, codes: KeyCode[]) {
  for (const code of codes) keyboard.pressKey(code);
  for (const code of codes.toReversed()) keyboard.releaseKey(code);
}

const SHORTCUT_CASES: [layout: string, codes: KeyCode[], expectedPress: string][] = [
  ['us', ['Control', 'Z'], 'Ctrl+z'],
  ['de', ['Control', 'Z'], 'Ctrl+z'],
  ['fr', ['Control', 'Z'], 'Ctrl+z'],
  ['ru', ['Control', 'Z'], 'Ctrl+z'],
  ['us', ['Control', 'Shift', 'Z'], 'Ctrl+Shift+Z'],
  ['de', ['['], 'AltGr+bracketleft'],
  ['fr', ['1'], 'Shift+1'],
  ['us', ['Numpad5'], 'KP_5'],
  ['us', ['ArrowLeft'], 'Left'],
];

for (const [layout, codes, expectedPress] of SHORTCUT_CASES) {
  test(`${codes.join('+')} arrives as ${expectedPress} in the ${layout} layout`, async ({
    desktop,
    platform,
    eventWindow,
  }) => {
    await desktop.runCommand('setxkbmap', [layout]);
    tapKeys(platform, codes);
    await expect.poll(() => eventWindow.listKeyPresses()).toEqual([expectedPress]);
  });
}

test('Caps Lock does not turn Undo into Redo', async ({ desktop, platform, eventWindow }) => {
  await desktop.runCommand('xdotool', ['key', 'Caps_Lock']);
  tapKeys(platform, ['Control', 'Z']);
  await expect.poll(() => eventWindow.listKeyPresses()).toEqual(['Caps_Lock', 'Ctrl+Z']);
});

test('a held Shift stays down after a key that needs Shift', async ({
  desktop,
  platform,
  eventWindow,
}) => {
  await desktop.runCommand('setxkbmap', ['fr']);
  platform.keyboard.pressKey('Shift');
  tapKeys(platform, ['1']);
  tapKeys(platform, ['F5']);
  await expect.poll(() => eventWindow.listKeyPresses()).toEqual(['Shift+1', 'Shift+F5']);
});

test('a modifier that an ended process left down is released', async ({
  desktop,
  platform,
  eventWindow,
}) => {
  await desktop.runCommand('xdotool', ['keydown', 'Control_L']);
  releaseModifiers(platform.keyboard);
  tapKeys(platform, ['B']);
  await expect.poll(() => eventWindow.listKeyPresses()).toEqual(['b']);
});

const TEXT_CASES = [
  ['fr', 'Layer 2: 09/01/2027 @Zoë'],
  ['us', 'Élan Привет 日本語 مرحبا 🎨'],
  ['us', 'Съешь же ещё этих мягких французских булок, да выпей чаю'],
];

for (const [layout, text] of TEXT_CASES) {
  test(`"${text}" is typed in the ${layout} layout`, async ({ desktop, platform, eventWindow }) => {
    await desktop.runCommand('setxkbmap', [layout]);
    platform.keyboard.typeText(text);
    await expect.poll(() => eventWindow.getTypedText()).toBe(text);
  });
}

test.describe('when only the XTest keyboard has the us layout', () => {
  // The `eventWindow` fixture sends a key, after which the core keyboard has the XTest keymap.
  async function openEventWindow(desktop: XorgDesktop, coreLayout: string) {
    const eventWindow = await EventWindow.open(desktop, 'Events');
    const deviceId = await desktop.runCommand('xinput', [
      'list',
      '--id-only',
      'Virtual core XTEST keyboard',
    ]);
    await desktop.runCommand('setxkbmap', ['-rules', 'evdev', coreLayout]);
    await desktop.runCommand('setxkbmap', ['-rules', 'evdev', '-device', deviceId, 'us']);
    return eventWindow;
  }

  test('text is typed', async ({ desktop, platform }) => {
    const eventWindow = await openEventWindow(desktop, 'de');
    platform.keyboard.typeText('lazy-1');
    await expect.poll(() => eventWindow.getTypedText()).toBe('lazy-1');
  });

  test('keycode 97, the slash of the br layout, is not rebound', async ({ desktop, platform }) => {
    const eventWindow = await openEventWindow(desktop, 'br');
    platform.keyboard.typeText('çãõé');
    await expect.poll(() => eventWindow.listKeycodes()).toHaveLength(4);
    expect(eventWindow.listKeycodes()).not.toContain(97);
  });
});

test('text keeps its letter case while Caps Lock is on', async ({
  desktop,
  platform,
  eventWindow,
}) => {
  await desktop.runCommand('xdotool', ['key', 'Caps_Lock']);
  platform.keyboard.typeText('Zoë');
  await expect.poll(() => eventWindow.getTypedText()).toBe('Zoë');
});
