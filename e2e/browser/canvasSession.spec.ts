import { PAINT_WINDOW } from '../../dev/fakeComputer/layout';
import { expect, test } from '../support/canvasFixtures';
import { CANVAS_STATES, removePairedDevice } from '../support/canvasStates';
import { listStrokeStarts } from '../support/receivedInput';

const VIEW_CENTER = { x: 640, y: 400 };

for (const { heading, buttons, computerOptions, enter } of CANVAS_STATES) {
  test(`"${heading}" offers a way forward`, async ({ page, app, canvas, startComputer }) => {
    const computer = await startComputer({ hasPaintedDesktop: false, ...computerOptions });
    await app.streamFrom(computer, 'Mountain lake');

    await enter?.({ app, canvas, computer });

    await expect(app.getHeading(heading)).toBeVisible();
    await expect(page.getByRole('button')).toHaveText(buttons);
  });
}

test('shows the input delay and the link', async ({ page, canvas, computer }) => {
  await canvas.open(computer);

  await expect(page.getByRole('status')).toHaveAccessibleName(
    /^Input delay <?\d*[05] ms over Wi-Fi$/,
  );
});

test('resumes within 5 s of a network change, without pairing', async ({
  app,
  canvas,
  computer,
  openThroughProxy,
}) => {
  const proxy = await openThroughProxy(computer);

  proxy.stallNetwork();
  await app.changeNetwork({ type: 'lan', ipAddress: '192.0.2.77' });
  await expect(app.getHeading('Reconnecting…')).toBeVisible();
  proxy.resumeTraffic();

  await expect(canvas.picture).toBeVisible({ timeout: 5_000 });
});

test('Reconnect resumes a session that the computer ended', async ({ app, canvas, computer }) => {
  await canvas.open(computer);
  computer.companion.disconnectDevice();

  await app.getButton('Reconnect').click();

  await expect(canvas.picture).toBeVisible();
});

test('Pair again resumes after the device was removed', async ({ app, canvas, computer }) => {
  await canvas.open(computer);
  removePairedDevice(computer);

  await app.getButton('Pair again').click();
  await app.getButton('Codes match').click();

  await expect(canvas.picture).toBeVisible();
});

test.describe('a window source', () => {
  test.beforeEach(({ canvas, computer }) => canvas.open(computer, 'Mountain lake'));

  test('falls back to the whole screen with a toast when it closes', async ({
    page,
    canvas,
    computer,
    stylus,
  }) => {
    computer.platform.windowSystem.closeWindow('paint');

    await expect(page.getByRole('alert')).toHaveText(
      'The window closed. Showing the whole screen.',
    );
    await expect.poll(() => canvas.readPixel({ x: 1250, y: 400 })).not.toEqual([0, 0, 0]);
    await stylus.drawStroke([VIEW_CENTER]);
    await expect.poll(() => listStrokeStarts(computer)).toEqual([{ x: 960, y: 540 }]);
  });

  test('returns with Bring to front when it is minimized', async ({ app, canvas, computer }) => {
    computer.platform.windowSystem.minimizeWindow('paint');

    await app.getButton('Bring to front').click();

    await expect(canvas.picture).toBeVisible();
  });

  test('opens again after the app and the application restart', async ({
    app,
    canvas,
    computer,
    stylus,
  }) => {
    await app.restart();
    computer.platform.windowSystem.closeWindow('paint');
    computer.platform.windowSystem.addWindow({ ...PAINT_WINDOW, id: 'restarted-paint' });

    await app.getComputerCard('Studio PC').click();

    await canvas.waitForPicture();
    await stylus.drawStroke([VIEW_CENTER]);
    await expect.poll(() => listStrokeStarts(computer)).toEqual([{ x: 700, y: 520 }]);
  });
});

test.describe('leaving', () => {
  test('Back asks before it disconnects', async ({ page, app, canvas, computer }) => {
    await canvas.open(computer);

    await page.goBack();

    await expect(app.getHeading('Disconnect from Studio PC?')).toBeVisible();
    expect(computer.companion.getState().connectedDevice).not.toBeNull();
  });

  test('Disconnect ends the session and returns to Connect', async ({
    page,
    app,
    canvas,
    computer,
  }) => {
    await canvas.open(computer);

    await canvas.getToolbarButton('Disconnect').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Disconnect' }).click();

    await expect(app.getComputerCard('Studio PC')).toBeVisible();
    await expect.poll(() => computer.companion.getState().connectedDevice).toBeNull();
  });

  test('the picture is still there after a visit to Settings', async ({
    app,
    canvas,
    computer,
  }) => {
    await canvas.open(computer);

    await canvas.selectQuickSetting('button', 'All settings');
    await app.getButton('Back').click();

    await canvas.waitForPicture();
    await expect.poll(() => canvas.readPixel(VIEW_CENTER)).not.toEqual([0, 0, 0]);
  });

  test('Canvas without a session opens Connect', async ({ app }) => {
    await app.open({ path: '/canvas' });

    await expect(app.getHeading('No computers yet')).toBeVisible();
  });
});
