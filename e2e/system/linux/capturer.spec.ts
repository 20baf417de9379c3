import { execFileSync } from 'node:child_process';

import type { Rectangle } from '@nibwire/protocol';
import { expect } from '@playwright/test';

import { test } from './support/platformFixtures';

const SCREEN = { x: 0, y: 0, width: 1920, height: 1080 };
const REPAINTED_REGION = { x: 100, y: 200, width: 30, height: 20 };
const REPAINT_ARGS = ['-white', '-geometry', '30x20+100+200'];

test('a region is captured as blue, green and red bytes', async ({ desktop, capturer }) => {
  await desktop.runCommand('xsetroot', ['-solid', '#102030']);
  const { pixels, ...layout } = capturer.captureRegion({ x: 5, y: 7, width: 3, height: 2 }, 1);
  expect(layout).toEqual({ width: 3, height: 2, bytesPerRow: 12 });
  expect([...pixels.subarray(20, 23)]).toEqual([0x30, 0x20, 0x10]);
});

test('a region outside the screen throws', ({ capturer }) => {
  expect(() => capturer.captureRegion({ ...SCREEN, x: 1 }, 1)).toThrow(
    'XShmGetImage failed for 1920x1080 at 1,0',
  );
});

test('the whole screen is captured after the resolution increases', async ({
  desktop,
  capturer,
}) => {
  capturer.captureRegion(SCREEN, 1);
  await desktop.runCommand('xrandr', ['--fb', '2560x1440']);
  const { pixels } = capturer.captureRegion({ ...SCREEN, width: 2560, height: 1440 }, 1);
  expect(pixels.length).toBe(14_745_600);
});

test('a change is reported with its region', async ({ desktop, capturer }) => {
  const regions: Rectangle[] = [];
  capturer.watchChanges?.((changedRegions) => regions.push(...changedRegions));
  await desktop.runCommand('xrefresh', REPAINT_ARGS);
  await expect.poll(() => regions).toContainEqual(REPAINTED_REGION);
});

test('a change whose event arrives during a capture is reported', async ({ capturer }) => {
  const regions: Rectangle[] = [];
  capturer.watchChanges?.((changedRegions) => regions.push(...changedRegions));
  execFileSync('xrefresh', REPAINT_ARGS);
  capturer.captureRegion(SCREEN, 1);
  await expect.poll(() => regions).toContainEqual(REPAINTED_REGION);
});
