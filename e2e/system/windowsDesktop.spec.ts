import { expect } from '@playwright/test';

import type { PlatformDriver } from '../../dev/wine/startPlatformDriver';
import { test } from './windowsFixtures';

test.use({ fakeLibraries: ['dwmapi'] });

async function listTitles(driver: PlatformDriver) {
  return (await driver.windowSystem.listWindows()).map((window) => window.title);
}

test('lists scaled displays in physical pixels, also left of the primary one', async ({
  driver,
}) => {
  expect(await driver.windowSystem.listDisplays()).toMatchObject([
    { bounds: { x: 0, y: 0, width: 1920, height: 1080 }, isPrimary: true, id: '\\\\.\\DISPLAY1' },
    { bounds: { x: -1920, y: 0, width: 1920, height: 1080 }, isPrimary: false },
    { bounds: { x: 1920, y: 0, width: 1920, height: 1080 }, isPrimary: false },
  ]);
});

test('describes a window by its title, application name and visible frame', async ({
  driver,
  openWindow,
}) => {
  const { id } = await openWindow({
    title: 'Эскиз 🎨',
    bounds: { x: 200, y: 100, width: 400, height: 300 },
  });

  expect(await driver.windowSystem.listWindows()).toEqual([
    {
      id,
      title: 'Эскиз 🎨',
      applicationName: 'Test Paint',
      bounds: { x: 207, y: 100, width: 386, height: 293 },
      isMinimized: false,
    },
  ]);
});

test('names an application without a version resource after its file', async ({
  driver,
  openWindow,
}) => {
  await openWindow({ program: 'unversioned_window.exe' });

  expect(await driver.windowSystem.listWindows()).toMatchObject([
    { applicationName: 'unversioned_window' },
  ]);
});

test('omits hidden, cloaked, tool and untitled windows', async ({ driver, openWindow }) => {
  for (const kind of ['hidden', 'cloaked', 'tool', 'normal'] as const)
    await openWindow({ kind, title: kind });
  await openWindow({ title: '' });

  expect(await listTitles(driver)).toEqual(['normal']);
});

test('lists a raised window first', async ({ driver, openWindow }) => {
  const { id } = await openWindow({ title: 'First' });
  await openWindow({ title: 'Second' });

  await driver.windowSystem.raiseWindow(id);

  await expect.poll(() => listTitles(driver)).toEqual(['First', 'Second']);
});

test('lists a minimised window', async ({ driver, openWindow }) => {
  await openWindow({ kind: 'minimized' });

  expect(await driver.windowSystem.listWindows()).toMatchObject([{ isMinimized: true }]);
});

test('restores a minimised window when it is raised', async ({ driver, openWindow }) => {
  const { id } = await openWindow({ kind: 'minimized' });

  await driver.windowSystem.raiseWindow(id);

  await expect.poll(() => driver.windowSystem.findWindow(id)).toMatchObject({ isMinimized: false });
});

test('treats a window on another virtual desktop as minimised', async ({ driver, openWindow }) => {
  const { id } = await openWindow({ kind: 'otherDesktop' });

  expect(await driver.windowSystem.findWindow(id)).toMatchObject({ isMinimized: true });
});

test('lists a window on another virtual desktop as minimised', async ({ driver, openWindow }) => {
  await openWindow({ kind: 'otherDesktop' });

  expect(await driver.windowSystem.listWindows()).toMatchObject([{ isMinimized: true }]);
});

test('omits the window that a closed UWP application leaves', async ({ driver, openWindow }) => {
  await openWindow({ kind: 'closedUwp' });

  expect(await listTitles(driver)).toEqual([]);
});

test('does not find a closed window', async ({ driver, openWindow }) => {
  const window = await openWindow();

  await window.close();

  await expect.poll(() => driver.windowSystem.findWindow(window.id)).toBeNull();
});

test('reports an elevated foreground application', async ({ driver, openWindow }) => {
  await openWindow({ isElevated: true });

  await expect
    .poll(() => driver.windowSystem.getForegroundApplication())
    .toEqual({ name: 'Test Paint', isElevated: true });
});

test('keeps the system and the display awake while a request remains', async ({ driver }) => {
  await driver.power.addWakeRequest();
  await driver.power.addWakeRequest();

  await driver.power.releaseOldestWakeRequest();

  expect(await driver.power.getExecutionState()).toBe(0x80000003);
});

test('allows idle sleep after the last request is released', async ({ driver }) => {
  await driver.power.addWakeRequest();

  await driver.power.releaseOldestWakeRequest();

  expect(await driver.power.getExecutionState()).toBe(0x80000000);
});
