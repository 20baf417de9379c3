import { getLoopbackAddress } from '../../dev/testing/getLoopbackAddress';
import { nodeCrypto } from '../../dev/testing/nodeCrypto';
import { startPairing } from '../../src/api/startPairing';
import { expect, test } from '../support/fixtures';
import { saveScreenshot } from '../support/saveScreenshot';
import { changeProtocolVersion } from '../support/sessionFaults';

test('Pairing and its failures', async ({ app, page, startComputer }) => {
  const computer = await startComputer({ shouldAllowPairing: false });
  const { companion } = computer;

  async function saveState(heading: string, name: string) {
    await expect(app.getHeading(heading)).toBeVisible();
    await saveScreenshot(page, `pairing-${name}`);
  }

  await page.clock.install();
  await app.startPairing(computer);
  await saveState('Pair with Studio PC', 'code');

  await app.getButton('Codes match').click();
  await saveState('Pair with Studio PC', 'waiting');

  companion.denyPairing(companion.getState().pendingPairing.pairingId);
  await saveState('Pairing denied', 'denied');

  await app.getButton('Retry').click();
  await expect(app.getButton('Codes match')).toBeVisible();
  await page.clock.fastForward(60_000);
  await saveState('Pairing timed out', 'timeout');

  startPairing({
    crypto: nodeCrypto,
    deviceName: 'Other tablet',
    hostId: companion.hostInfo.hostId,
    address: getLoopbackAddress(companion.port),
    onStateChange() {},
  });
  await expect.poll(() => companion.getState().pendingPairing?.deviceName).toBe('Other tablet');
  await app.getButton('Retry').click();
  await saveState('Computer is busy', 'busy');

  await page.route('**/info', () => {});
  await app.getButton('Retry').click();
  await saveState('Contacting Studio PC…', 'connecting');
  await saveState('Computer unreachable', 'unreachable');
});

test('Pairing with another protocol version', async ({ app, computer, page }) => {
  await changeProtocolVersion(page);
  await app.startPairing(computer);
  await expect(app.getHeading('Update the desktop companion')).toBeVisible();
  await saveScreenshot(page, 'pairing-version');
});
