import { expect } from '@playwright/test';

import { captureDesktop, findColorBounds } from '../../../dev/xorg/images';
import { EventWindow } from './support/EventWindow';
import { test } from './support/platformFixtures';

test('two monitors are listed as displays side by side', async ({ desktop, platform }) => {
  await desktop.runCommand('xrandr', ['--addmode', 'DUMMY1', '1080p']);
  await desktop.runCommand('xrandr', '--output DUMMY1 --mode 1080p --right-of DUMMY0'.split(' '));
  expect(platform.windowSystem.listDisplays()).toMatchObject([
    { id: 'DUMMY0', bounds: { x: 0, y: 0, width: 1920, height: 1080 }, isPrimary: true },
    { id: 'DUMMY1', bounds: { x: 1920, y: 0, width: 1920, height: 1080 }, isPrimary: false },
  ]);
});

test('a window is listed with its title and application', async ({
  desktop,
  platform,
  eventWindow,
}) => {
  await desktop.runCommand('wmctrl', ['-i', '-r', eventWindow.id, '-N', '水彩 🎨']);
  await desktop.runCommand('xdotool', [
    'set_window',
    '--classname',
    'krita',
    '--class',
    'krita',
    eventWindow.id,
  ]);
  expect(platform.windowSystem.listWindows()).toMatchObject([
    { id: eventWindow.id, title: '水彩 🎨', applicationName: 'Krita', isMinimized: false },
  ]);
});

test('the bounds of a moved window are its frame on the screen', async ({
  desktop,
  platform,
  eventWindow,
}) => {
  await desktop.runCommand('xdotool', ['windowmove', '--sync', eventWindow.id, 700, 400]);
  const frameBounds = findColorBounds(await captureDesktop(desktop), (red) => red > 0);
  expect(platform.windowSystem.findWindow(eventWindow.id)?.bounds).toEqual(frameBounds);
});

test('the bounds of a window exclude its invisible border', async ({
  desktop,
  platform,
  eventWindow,
}) => {
  const property = '_GTK_FRAME_EXTENTS';
  await desktop.runCommand('xprop', [
    '-id',
    eventWindow.id,
    '-f',
    property,
    '32c',
    '-set',
    property,
    '7,7,7,7',
  ]);
  expect(platform.windowSystem.findWindow(eventWindow.id)?.bounds).toMatchObject({
    x: 107,
    y: 207,
  });
});

test('a raised window is listed first', async ({ desktop, platform, eventWindow }) => {
  await EventWindow.open(desktop, 'Newer');
  platform.windowSystem.raiseWindow(eventWindow.id);
  await expect
    .poll(() => platform.windowSystem.listWindows().map(({ title }) => title))
    .toEqual(['Events', 'Newer']);
});

test('a minimised window is restored when it is raised', async ({
  desktop,
  platform,
  eventWindow,
}) => {
  const isMinimized = () => platform.windowSystem.findWindow(eventWindow.id)?.isMinimized;
  await desktop.runCommand('xdotool', ['windowminimize', eventWindow.id]);
  await expect.poll(isMinimized).toBe(true);
  platform.windowSystem.raiseWindow(eventWindow.id);
  await expect.poll(isMinimized).toBe(false);
});

test('a window on another workspace counts as minimised', async ({
  desktop,
  platform,
  eventWindow,
}) => {
  await desktop.runCommand('wmctrl', ['-s', 1]);
  await expect.poll(() => platform.windowSystem.findWindow(eventWindow.id)?.isMinimized).toBe(true);
});

test('a closed window is not found', async ({ desktop, platform, eventWindow }) => {
  await desktop.stopProcess(eventWindow.process);
  await expect.poll(() => platform.windowSystem.findWindow(eventWindow.id)).toBeNull();
});

test('a window that no longer exists is omitted from the list', async ({ desktop, platform }) => {
  const property = '_NET_CLIENT_LIST_STACKING';
  await desktop.runCommand('xprop', ['-root', '-f', property, '32c', '-set', property, 123456]);
  expect(platform.windowSystem.listWindows()).toEqual([]);
});
