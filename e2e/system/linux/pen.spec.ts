import { expect } from '@playwright/test';

import type { Platform } from '../../../desktop/src/platform/types';
import { test } from './support/platformFixtures';

function injectPenDown({ pen }: Platform) {
  const pose = {
    tool: 'pen',
    position: { x: 301, y: 407 },
    tiltX: 0,
    tiltY: 0,
    timestamp: 0,
  } as const;
  pen.injectPenEvent({ ...pose, action: 'enter', pressure: 0 });
  pen.injectPenEvent({ ...pose, action: 'down', pressure: 0.5 });
}

test('the pen lands on the requested pixel', async ({ platform, eventWindow }) => {
  injectPenDown(platform);
  await expect.poll(() => eventWindow.listButtonPresses()).toEqual(['button 1 at 301,407']);
});

test('the pen follows a change of resolution', async ({ desktop, platform, eventWindow }) => {
  await desktop.runCommand('xrandr', ['--fb', '2560x1440']);
  injectPenDown(platform);
  await expect.poll(() => eventWindow.listButtonPresses()).toEqual(['button 1 at 301,407']);
});

test('the pen spans the desktop after being confined to one half', async ({
  desktop,
  platform,
  eventWindow,
}) => {
  const matrix = [0.5, 0, 0.5, 0, 1, 0, 0, 0, 1];
  await desktop.runCommand('xinput', [
    'set-prop',
    'Nibwire stylus',
    'Coordinate Transformation Matrix',
    ...matrix,
  ]);
  injectPenDown(platform);
  await expect.poll(() => eventWindow.listButtonPresses()).toEqual(['button 1 at 301,407']);
});
