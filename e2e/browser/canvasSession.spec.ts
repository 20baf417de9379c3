import { PAINT_WINDOW } from '../../dev/fakeComputer/layout';
import { expect, SMALL_VIEWPORT, test, VIEW_CENTER } from '../support/canvasFixtures';
import { listStrokeStarts } from '../support/receivedInput';
import {
  changeProtocolVersion,
  removePairedDevices,
  replaceSession,
  stallCapture,
} from '../support/sessionFaults';

test.use({ viewport: SMALL_VIEWPORT });

test('waits for the first frame', async ({ app, startComputer }) => {
  await app.streamFrom(await startComputer({ shouldSendFrames: false }));

  await expect(app.getHeading('Waiting for the picture…')).toBeVisible();
});

test('leads back to Connect when the computer is unreachable', async ({
  app,
  canvas,
  computer,
}) => {
  await app.pairWith(computer);
  await computer.companion.close();
  await canvas.reopen(computer);
  await expect(app.getHeading('Computer unreachable')).toBeVisible();

  await app.getButton('Back to computers').click();

  await expect(app.getComputerCard('Studio PC')).toBeVisible();
});

test('asks for an update when the protocol version differs', async ({
  page,
  app,
  canvas,
  computer,
}) => {
  await app.pairWith(computer);
  await changeProtocolVersion(page);

  await canvas.reopen(computer);

  await expect(app.getHeading('Update the desktop companion')).toBeVisible();
});

test('shows a stalled capture until it works again', async ({ app, canvas, computer }) => {
  await canvas.open(computer);

  stallCapture(computer);
  await expect(app.getHeading('The picture is paused')).toBeVisible();
  computer.platform.capturer.setCaptureError(null);

  await expect(canvas.picture).toBeVisible();
});

test('names a missing permission until it is granted', async ({ app, canvas, startComputer }) => {
  const computer = await startComputer({ os: 'mac' });
  await canvas.open(computer);

  computer.platform.permissions.setPermission('accessibility', false);
  await expect(app.getHeading('Allow Accessibility')).toBeVisible();
  computer.platform.permissions.setPermission('accessibility', true);

  await expect(canvas.picture).toBeVisible();
});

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

test('Reconnect takes the computer back from another device', async ({ app, canvas, computer }) => {
  await canvas.open(computer);
  await replaceSession(computer);
  await expect(app.getHeading('Another device took over')).toBeVisible();

  await app.getButton('Reconnect').click();

  await expect(canvas.picture).toBeVisible();
});

test('Pair again resumes after the key was refused', async ({ app, canvas, computer }) => {
  await canvas.open(computer);
  removePairedDevices(computer);
  await canvas.reopen(computer);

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
    await expect.poll(() => canvas.readPixel({ x: 630, y: 200 })).not.toEqual([0, 0, 0]);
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
