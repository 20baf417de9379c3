import type { FakeComputer } from '../../dev/fakeComputer/startFakeComputer';
import { expect, test } from '../support/fixtures';
import { changeProtocolVersion } from '../support/sessionFaults';
import { VIEWPORTS } from '../support/viewports';

test.use({ viewport: VIEWPORTS.phone });

test.describe('with the code on screen', () => {
  let companion: FakeComputer['companion'];

  test.beforeEach(async ({ app, page, startComputer }) => {
    const computer = await startComputer({ shouldAllowPairing: false });
    companion = computer.companion;
    await page.clock.install();
    await app.startPairing(computer);
    await expect(app.getHeading('Pair with Studio PC')).toBeVisible();
  });

  test('shows the same six digits as the computer', async ({ page }) => {
    await expect(page.getByLabel('Pairing code')).toHaveText(
      companion.getState().pendingPairing.code,
    );
  });

  test('waits for Allow on the computer', async ({ app }) => {
    await app.getButton('Codes match').click();

    await expect(app.getButton('Waiting for the computer…')).toBeVisible();
  });

  test('opens Source Pick once both ends confirm', async ({ app }) => {
    await app.getButton('Codes match').click();

    companion.allowPairing(companion.getState().pendingPairing.pairingId);

    await expect(app.getHeading('What do you want to show?')).toBeVisible();
  });

  test('reports Deny on the computer', async ({ app }) => {
    companion.denyPairing(companion.getState().pendingPairing.pairingId);

    await expect(app.getHeading('Pairing denied')).toBeVisible();
  });

  test('times out after 60 s', async ({ app, page }) => {
    await page.clock.fastForward(60_000);

    await expect(app.getHeading('Pairing timed out')).toBeVisible();
  });

  test('shows a code again after Retry', async ({ app, page }) => {
    await page.clock.fastForward(60_000);

    await app.getButton('Retry').click();

    await expect(page.getByLabel('Pairing code')).toHaveText(/^\d{6}$/);
  });

  test('withdraws the request on Cancel', async ({ app }) => {
    await app.getButton('Cancel').click();

    await expect.poll(() => companion.getState().pendingPairing).toBeNull();
  });
});

test('asks to update a companion with another protocol version', async ({
  app,
  computer,
  page,
}) => {
  await changeProtocolVersion(page);

  await app.startPairing(computer);

  await expect(app.getHeading('Update the desktop companion')).toBeVisible();
});
