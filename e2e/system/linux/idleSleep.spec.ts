import { expect } from '@playwright/test';

import { test } from './support/platformFixtures';

const WINDOW_PIXEL = { x: 300, y: 400, width: 1, height: 1 };

test('preventIdleSleep counts as user activity and ends the screen saver', async ({
  desktop,
  platform,
  capturer,
  eventWindow: _eventWindow,
}) => {
  const isWindowVisible = () => capturer.captureRegion(WINDOW_PIXEL, 1).pixels[0] === 255;
  await desktop.runCommand('xset', ['s', 'noblank', 's', 'activate']);
  await expect.poll(isWindowVisible).toBe(false);
  const allowIdleSleep = platform.preventIdleSleep();
  allowIdleSleep();
  await expect.poll(isWindowVisible).toBe(true);
});
