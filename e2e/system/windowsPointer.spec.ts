import { expect } from '@playwright/test';

import type { PenEvent } from '../../desktop/src/platform/types';
import { waitUntil } from '../../dev/testing/waitUntil';
import type { PlatformDriver } from '../../dev/wine/startPlatformDriver';
import { test } from './windowsFixtures';

async function injectPen(
  driver: PlatformDriver,
  actions: PenEvent['action'][],
  values: Partial<PenEvent> = {},
) {
  const defaults = { position: { x: 10, y: 20 }, pressure: 0, tiltX: 0, tiltY: 0, timestamp: 0 };
  for (const action of actions) {
    await driver.pen.injectPenEvent({ ...defaults, tool: 'pen', action, ...values });
  }
}

function injectTouch(driver: PlatformDriver, phase: 'begin' | 'update' | 'end') {
  return driver.touchscreen.injectContacts(phase, [
    { x: 100, y: 200 },
    { x: 300, y: 400 },
  ]);
}

/** The keep-alive can repeat any frame. */
function removeRepeats(values: string[]) {
  return values.filter((value, index) => value !== values[index - 1]);
}

function findPenFrame(driver: PlatformDriver, flags: string) {
  return driver.process.readEvents('pen').find((frame) => frame.flags === flags);
}

test('fills every field of a pen contact', async ({ driver }) => {
  await injectPen(driver, ['enter']);

  await injectPen(driver, ['down'], {
    position: { x: 100.4, y: 200.6 },
    pressure: 0.25,
    tiltX: 45,
    tiltY: -30,
  });

  expect(findPenFrame(driver, 'INRANGE INCONTACT DOWN')).toEqual({
    id: 0,
    x: 2020,
    y: 201,
    flags: 'INRANGE INCONTACT DOWN',
    penFlags: '',
    penMask: 'PRESSURE TILT_X TILT_Y',
    pressure: 256,
    tiltX: 45,
    tiltY: -30,
  });
});

test('sends the pointer flags of a stroke in order', async ({ driver }) => {
  await injectPen(driver, ['enter', 'down', 'move', 'up', 'hover', 'leave']);

  expect(removeRepeats(driver.process.readEvents('pen').map((frame) => frame.flags))).toEqual([
    'INRANGE UPDATE',
    'INRANGE INCONTACT DOWN',
    'INRANGE INCONTACT UPDATE',
    'INRANGE UP',
    'INRANGE UPDATE',
    'UPDATE',
  ]);
});

test('lifts the pen at its last contact position', async ({ driver }) => {
  await injectPen(driver, ['enter', 'down'], { position: { x: 10, y: 20 } });

  await injectPen(driver, ['up'], { position: { x: 15, y: 25 } });

  expect(findPenFrame(driver, 'INRANGE UP')).toMatchObject({ x: 1930, y: 20 });
});

test('inverts the eraser while it hovers, and erases only in contact', async ({ driver }) => {
  await injectPen(driver, ['enter', 'down', 'move', 'up'], { tool: 'eraser' });

  expect(removeRepeats(driver.process.readEvents('pen').map((frame) => frame.penFlags))).toEqual([
    'INVERTED',
    'INVERTED ERASER',
    'INVERTED',
  ]);
});

test('sends a right click as a contact with the barrel button', async ({ driver }) => {
  await injectPen(driver, ['enter', 'rightDown', 'rightMove', 'rightUp', 'hover']);

  const frames = driver.process.readEvents('pen').filter((frame) => frame.penFlags === 'BARREL');
  expect(removeRepeats(frames.map((frame) => frame.flags))).toEqual([
    'INRANGE INCONTACT DOWN',
    'INRANGE INCONTACT UPDATE',
    'INRANGE UP',
  ]);
});

test('stops the keep-alive when the pen leaves', async ({ driver }) => {
  await injectPen(driver, ['enter', 'leave']);

  // The touchscreen's keep-alive shows that several intervals have passed.
  await injectTouch(driver, 'begin');
  await waitUntil(() => driver.process.readEvents('touch').length >= 8);

  expect(driver.process.readEvents('pen').at(-1)?.flags).toBe('UPDATE');
});

test('sends a gesture as two touch contacts', async ({ driver }) => {
  await injectTouch(driver, 'begin');

  expect(driver.process.readEvents('touch').slice(0, 2)).toEqual([
    { id: 0, x: 2020, y: 200, flags: 'INRANGE INCONTACT DOWN' },
    { id: 1, x: 2220, y: 400, flags: 'INRANGE INCONTACT DOWN' },
  ]);
});

test('sends the pointer flags of a gesture in order', async ({ driver }) => {
  for (const phase of ['begin', 'update', 'end'] as const) await injectTouch(driver, phase);

  expect(removeRepeats(driver.process.readEvents('touch').map((frame) => frame.flags))).toEqual([
    'INRANGE INCONTACT DOWN',
    'INRANGE INCONTACT UPDATE',
    'UP',
  ]);
});

test('destroys both devices on close', async ({ driver }) => {
  await driver.platform.close();

  expect(driver.process.readEvents('destroy')).toEqual([{ type: 'pen' }, { type: 'touch' }]);
});

test('names the required Windows version when user32 has no synthetic pointer', async ({
  driver,
}) => {
  await expect(driver.startup.createPlatformWithUser32()).rejects.toThrow(
    'Nibwire needs Windows 10 version 1809 or later',
  );
});
