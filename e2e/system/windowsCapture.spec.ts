import { expect } from '@playwright/test';

import { waitUntil } from '../../dev/testing/waitUntil';
import type { PlatformDriver } from '../../dev/wine/startPlatformDriver';
import { WINDOW_COLOR } from '../../dev/wine/TestWindow';
import { test } from './windowsFixtures';

const BLACK = 0x000000;
const TEAL = 0x11aa99;
const VIRTUAL_SCREEN = { x: -1920, y: 0, width: 5760, height: 1080 };

/** Returns the colours at (x - 1, y - 1) and (x, y), from a region that starts above and left. */
function captureCorner(driver: PlatformDriver, x: number, y: number, width = 40) {
  const region = { x: x - 10, y: y - 10, width, height: 20 };
  return driver.capture.captureColors(region, [
    { x: 9, y: 9 },
    { x: 10, y: 10 },
  ]);
}

function waitForChanges(driver: PlatformDriver) {
  return waitUntil(async () => {
    const changes = await driver.capture.takeChanges();
    return changes.length > 0 ? changes : null;
  });
}

/** Resolves with the changes of the first frames. */
async function startDuplication(driver: PlatformDriver) {
  await driver.capture.openCapturer();
  return waitForChanges(driver);
}

test.describe('GDI', () => {
  test('reports no changes where duplication is unavailable', async ({ driver }) => {
    expect(await driver.capture.openCapturer()).toEqual({ reportsChanges: false });
  });

  test('captures a window left of the primary display', async ({ driver, openWindow }) => {
    await openWindow({ bounds: { x: -900, y: 100, width: 400, height: 300 } });

    await driver.capture.openCapturer();

    await expect.poll(() => captureCorner(driver, -900, 100)).toEqual([BLACK, WINDOW_COLOR]);
  });

  test('captures regions that grow and shrink', async ({ driver, openWindow }) => {
    await openWindow({ bounds: { x: 200, y: 100, width: 400, height: 300 } });

    await driver.capture.openCapturer();

    for (const width of [40, 1500, 13]) {
      await expect
        .poll(() => captureCorner(driver, 200, 100, width))
        .toEqual([BLACK, WINDOW_COLOR]);
    }
  });
});

test.describe('Desktop Duplication', () => {
  test.use({ fakeLibraries: ['dxgi'] });

  test.beforeEach(async ({ driver }) => {
    await driver.fakeDisplays.addDisplay(0, 0, 0, 1920, 1080, 0);
    await driver.fakeDisplays.addDisplay(1, -1920, 0, 1920, 1080, 0);
  });

  test('reports the displays of every adapter as changed at the start', async ({ driver }) => {
    expect(await startDuplication(driver)).toEqual([
      { x: 0, y: 0, width: 1920, height: 1080 },
      { x: -1920, y: 0, width: 1920, height: 1080 },
    ]);
  });

  test('reports a dirty rectangle in desktop coordinates', async ({ driver }) => {
    await startDuplication(driver);

    await driver.fakeDisplays.fillRect(1, 100, 200, 30, 40, TEAL);

    expect(await waitForChanges(driver)).toEqual([{ x: -1820, y: 200, width: 30, height: 40 }]);
  });

  test('captures the pixels of a dirty rectangle', async ({ driver }) => {
    await startDuplication(driver);

    await driver.fakeDisplays.fillRect(1, 100, 200, 30, 40, TEAL);
    await waitForChanges(driver);

    expect(await captureCorner(driver, -1820, 200)).toEqual([BLACK, TEAL]);
  });

  test('captures the destination of a move rectangle', async ({ driver }) => {
    await driver.fakeDisplays.fillRect(0, 100, 200, 30, 40, TEAL);
    await startDuplication(driver);

    await driver.fakeDisplays.moveRect(0, 100, 200, 500, 600, 30, 40);
    await waitForChanges(driver);

    expect(await captureCorner(driver, 500, 600)).toEqual([BLACK, TEAL]);
  });

  test('reports nothing when only the cursor moves', async ({ driver }) => {
    await startDuplication(driver);

    await driver.fakeDisplays.moveCursor(0);
    await waitUntil(async () => !(await driver.fakeDisplays.hasPendingFrame(0)));

    expect(await driver.capture.takeChanges()).toEqual([]);
  });

  for (const [degrees, width, height, expectedChange] of [
    [90, 1080, 1920, { x: 2760, y: 100, width: 40, height: 30 }],
    [180, 1920, 1080, { x: 3710, y: 840, width: 30, height: 40 }],
    [270, 1080, 1920, { x: 2120, y: 1790, width: 40, height: 30 }],
  ] as const) {
    test(`maps a dirty rectangle of a display rotated by ${degrees}°`, async ({ driver }) => {
      await driver.fakeDisplays.addDisplay(0, 1920, 0, width, height, degrees);
      await startDuplication(driver);

      await driver.fakeDisplays.fillRect(2, 100, 200, 30, 40, TEAL);

      expect(await waitForChanges(driver)).toEqual([expectedChange]);
    });
  }

  test('captures a rotated display with GDI', async ({ driver, openWindow }) => {
    await driver.fakeDisplays.addDisplay(0, 1920, 0, 1920, 1080, 180);
    await openWindow({ bounds: { x: 2000, y: 100, width: 400, height: 300 } });

    await startDuplication(driver);

    await expect.poll(() => captureCorner(driver, 2000, 100)).toEqual([BLACK, WINDOW_COLOR]);
  });

  test('captures a region across two displays with GDI', async ({ driver, openWindow }) => {
    await openWindow({ bounds: { x: -500, y: 100, width: 400, height: 300 } });

    await startDuplication(driver);

    await expect.poll(() => captureCorner(driver, -500, 100, 800)).toEqual([BLACK, WINDOW_COLOR]);
  });

  test('reports the whole desktop as changed while access is lost', async ({ driver }) => {
    await startDuplication(driver);

    await driver.fakeDisplays.enterSecureDesktop();

    expect(await waitForChanges(driver)).toContainEqual(VIRTUAL_SCREEN);
  });

  test('duplicates again when access returns', async ({ driver }) => {
    await startDuplication(driver);
    await driver.fakeDisplays.enterSecureDesktop();
    await waitForChanges(driver);
    await driver.fakeDisplays.fillRect(0, 100, 200, 30, 40, TEAL);

    await driver.fakeDisplays.leaveSecureDesktop();

    await expect.poll(() => captureCorner(driver, 100, 200)).toEqual([BLACK, TEAL]);
  });

  test('duplicates a display that is added later', async ({ driver }) => {
    await startDuplication(driver);

    await driver.fakeDisplays.addDisplay(0, 1920, 0, 1920, 1080, 0);
    await driver.fakeDisplays.fillRect(2, 100, 200, 30, 40, TEAL);

    await expect.poll(() => captureCorner(driver, 2020, 200)).toEqual([BLACK, TEAL]);
  });

  test('releases every COM object on close', async ({ driver }) => {
    await startDuplication(driver);

    await driver.capture.closeCapturer();

    expect(await driver.fakeDisplays.getLiveObjectCount()).toBe(0);
  });

  test('releases every COM object when duplication is refused', async ({ driver }) => {
    await driver.fakeDisplays.enterSecureDesktop();

    await driver.capture.openCapturer();

    expect(await driver.fakeDisplays.getLiveObjectCount()).toBe(0);
  });
});
