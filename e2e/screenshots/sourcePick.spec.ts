import { expect, test } from '../support/fixtures';
import { saveScreenshot } from '../support/saveScreenshot';

test('Source Pick', async ({ app, computer, page }) => {
  await app.pairWith(computer);
  await expect(page.getByRole('radio', { checked: true })).toBeVisible();
  await saveScreenshot(page, 'sources');
});

test('Source Pick with 200 windows', async ({ app, startComputer, page }) => {
  const computer = await startComputer({ hasPaintedDesktop: false });
  for (let index = 0; index < 200; index += 1) {
    const title = `Chapter ${index}: ${'a very long window title, '.repeat(8)}`;
    computer.platform.windowSystem.addWindow({ id: `window-${index}`, title });
  }
  await app.pairWith(computer);
  await page.getByLabel('Search').fill('chapter');
  await saveScreenshot(page, 'sources-many');

  await page.getByLabel('Search').fill('invoice');
  await saveScreenshot(page, 'sources-no-matches');
});

test('Source Pick without a list', async ({ app, computer, page }) => {
  let isSessionSilent = true;
  await page.routeWebSocket(/socket\.io/, (socket) => {
    const isSession = computer.companion.getState().pairedDevices.length > 0;
    socket.connectToServer().onMessage((message) => {
      if (!(isSession && isSessionSilent)) socket.send(message);
    });
  });
  computer.platform.windowSystem.closeWindow('paint');
  computer.platform.windowSystem.closeWindow('document');
  await app.pairWith(computer);
  await saveScreenshot(page, 'sources-loading');

  isSessionSilent = false;
  await app.changeNetwork({ type: 'lan', ipAddress: '192.0.2.32' });
  await expect(app.getHeading('No open windows')).toBeVisible();
  await saveScreenshot(page, 'sources-empty');

  isSessionSilent = true;
  await expect(app.getHeading('Couldn’t get the list')).toBeVisible();
  await saveScreenshot(page, 'sources-failed');
});
