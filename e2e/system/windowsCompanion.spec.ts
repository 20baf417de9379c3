import type { PenSample, SourceRef } from '@nibwire/protocol';
import { expect } from '@playwright/test';

import { sendControlCommand } from '../../desktop/src/control/controlClient';
import { createViewport } from '../../dev/stream/createViewport';
import { createPenMessage } from '../../dev/testing/createPenMessage';
import { waitUntil } from '../../dev/testing/waitUntil';
import { WINDOW_COLOR, WINDOW_COLOR_AFTER_KEY } from '../../dev/wine/TestWindow';
import { WineSession } from '../../dev/wine/WineSession';
import { test as windowsTest } from './windowsFixtures';

const WINDOW_BOUNDS = { x: 200, y: 100, width: 400, height: 300 };

const test = windowsTest.extend<{ session: WineSession }>({
  session: async ({ desktop }, provide) => {
    const session = await WineSession.start(desktop);
    await provide(session);
    await session.stop();
  },
});

async function selectSource(
  { controller }: WineSession,
  kind: SourceRef['kind'],
  targetId: string,
) {
  controller.setSource({ kind, targetId, label: '' });
  await waitUntil(() => controller.getSnapshot().source?.source.targetId === targetId);
}

function sendSamples({ controller }: WineSession, samples: Partial<PenSample>[]) {
  const sourceRevision = controller.getSnapshot().source?.sourceRevision ?? 0;
  controller.sendPenSamples({ ...createPenMessage(samples), sourceRevision });
}

/** Taps at fractions of the source, and resolves with the desktop position that Windows got. */
async function tapSource(session: WineSession, x: number, y: number) {
  const readTaps = () => session.readPenFrames().filter((frame) => frame.flags === 'INRANGE UP');
  const tapCount = readTaps().length;
  sendSamples(session, [
    { phase: 'down', x, y },
    { phase: 'up', x, y },
  ]);
  const tap = await waitUntil(() => readTaps()[tapCount]);
  // The virtual screen starts at the left display.
  return { x: tap.x - 1920, y: tap.y };
}

test('streams the screen in physical pixels', async ({ session, openWindow }) => {
  await openWindow({ bounds: WINDOW_BOUNDS });

  session.controller.setViewport(createViewport({ width: 1920, height: 1080 }));

  await expect
    .poll(() => session.readPixels({ x: 599, y: 399, width: 2, height: 2 }))
    .toEqual([WINDOW_COLOR, 0x000000, 0x000000, 0x000000]);
});

test('streams the change that a key causes', async ({ session, openWindow }) => {
  await openWindow({ bounds: WINDOW_BOUNDS });
  const readColor = () => session.readPixels({ x: 400, y: 250, width: 1, height: 1 })[0];
  session.controller.setViewport(createViewport({ width: 1920, height: 1080 }));
  await expect.poll(readColor).toBe(WINDOW_COLOR);

  session.controller.tapKeys(['B']);

  await expect.poll(readColor).toBe(WINDOW_COLOR_AFTER_KEY);
});

test('delivers Undo to the foreground window', async ({ session, openWindow }) => {
  const window = await openWindow();

  session.controller.tapKeys(['Control', 'Z']);

  await expect
    .poll(() => window.readKeys())
    .toEqual(['CONTROL down', 'Z down', 'Z up', 'CONTROL up']);
});

test('injects pressures 0.5 and 1 as 512 and 1024', async ({ session }) => {
  sendSamples(session, [
    { phase: 'down', pressure: 0.5 },
    { phase: 'move', pressure: 1 },
  ]);

  await expect
    .poll(() => [...new Set(session.readPenFrames().map((frame) => frame.pressure))])
    .toEqual([0, 512, 1024]);
});

test('keeps a motionless pen in contact for 3 s', async ({ session }) => {
  sendSamples(session, [{ phase: 'down', pressure: 0.5 }]);

  // Frames 0 and 1 are the hover and the contact; one more follows every 50 ms.
  const frame = await waitUntil(() => session.readPenFrames()[61], 30_000);

  expect(frame).toMatchObject({ flags: 'INRANGE INCONTACT UPDATE', pressure: 512 });
});

for (const [side, displayId, expectedPosition] of [
  ['left', '\\\\.\\DISPLAY2', { x: -960, y: 540 }],
  ['right', '\\\\.\\DISPLAY3', { x: 2880, y: 540 }],
] as const) {
  test(`maps the pen to the centre of the ${side} display`, async ({ session }) => {
    await selectSource(session, 'screen', displayId);

    expect(await tapSource(session, 0.5, 0.5)).toEqual(expectedPosition);
  });
}

test("maps the picture's corners to a window's visible frame", async ({ session, openWindow }) => {
  const window = await openWindow({ bounds: WINDOW_BOUNDS });

  await selectSource(session, 'window', window.id);

  expect(await tapSource(session, 0, 0)).toEqual({ x: 207, y: 100 });
  expect(await tapSource(session, 1, 1)).toEqual({ x: 592, y: 392 });
});

test('follows the visible frame of a window that moves', async ({ session, openWindow }) => {
  const window = await openWindow({ bounds: WINDOW_BOUNDS });
  await selectSource(session, 'window', window.id);

  // The test window moves by 100 px on F2.
  session.controller.tapKeys(['F2']);

  await expect.poll(() => tapSource(session, 0, 0)).toEqual({ x: 307, y: 200 });
});

test('withdraws the notice for an elevated window when the focus moves', async ({
  session,
  openWindow,
}) => {
  const getStatus = () => session.controller.getSnapshot().status;
  await openWindow({ program: 'unversioned_window.exe', isElevated: true });
  await waitUntil(() => getStatus()?.isForegroundElevated);

  await openWindow();

  await expect
    .poll(getStatus)
    .toMatchObject({ foregroundApplication: 'Test Paint', isForegroundElevated: false });
});

test('exits with code 0 on Quit while it streams', async ({ session }) => {
  session.controller.setViewport(createViewport({ width: 1920, height: 1080 }));
  await expect.poll(() => session.readPixels({ x: 0, y: 0, width: 1, height: 1 })).toHaveLength(1);

  await sendControlCommand(session.companion.access, { type: 'quit' });

  expect(await session.companion.waitForExit()).toBe(0);
});
