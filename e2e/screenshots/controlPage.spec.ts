import { pairDevice } from '../../dev/testing/pairDevice';
import { drawWave, test } from '../support/controlPage';
import { saveScreenshot } from '../support/saveScreenshot';

const LONG_NAME = 'Wolfeschlegelsteinhausenbergerdorff-Tab9';

// Each test leaves the page in one state, which its title names.
test.afterEach(async ({ page, viewport }, { title }) => {
  await page.evaluate(() => document.fonts.ready);
  const height = await page.evaluate(() => document.documentElement.scrollHeight);
  await page.setViewportSize({ width: viewport.width, height });
  await saveScreenshot(page, `control-${title}`);
});

async function openHelpTopics(page) {
  for (const summary of await page.locator('summary').all()) await summary.click();
}

test('first-use', async ({ page }) => {
  await page.getByText('No devices yet').waitFor();
});

test('pairing-request', async ({ page, server, requestPairing }) => {
  await pairDevice(server.companion, 'Pixel 9');
  await requestPairing('Galaxy Tab');
  await page.getByRole('button', { name: 'Allow', disabled: false }).waitFor();
});

test('pairing-allowed', async ({ page, requestPairing }) => {
  await requestPairing('Galaxy Tab');
  await page.getByRole('button', { name: 'Allow' }).click();
  await page.getByText('Waiting for the device').waitFor();
});

test('connected', async ({ page, server, connectDevice }) => {
  server.setDiscoveryState({
    usb: { status: 'tracking', devices: [{ serial: 'A1', model: 'SM X710', status: 'forwarded' }] },
  });
  await pairDevice(server.companion, 'Pixel 9');
  drawWave(await connectDevice('Galaxy Tab'));
  await page.getByText('Touching').waitFor();
});

test('long-names', async ({ page, server, connectDevice, requestPairing }) => {
  server.setDiscoveryState({
    addresses: [
      { interfaceName: 'vEthernet (Default Switch)', address: '198.51.100.107' },
      { interfaceName: 'Ethernet 2', address: '2001:db8:85a3:8d3:1319:8a2e:370:7348' },
    ],
    usb: { status: 'disabled' },
  });
  await connectDevice(LONG_NAME);
  await requestPairing(LONG_NAME);
  await page.getByRole('button', { name: 'Allow', disabled: false }).waitFor();
});

test('usb-devices', async ({ page, server }) => {
  server.setDiscoveryState({
    addresses: [],
    usb: {
      status: 'tracking',
      devices: [
        { serial: 'A1', model: null, status: 'unauthorized' },
        { serial: 'B2', model: 'Pixel 9', status: 'forwarding' },
        { serial: 'C3', model: 'Pixel Tablet', status: 'failed' },
      ],
    },
  });
  await page.getByText('No network').waitFor();
});

test('remove-dialog', async ({ page, server }) => {
  await pairDevice(server.companion, 'Pixel 9');
  await page.getByRole('button', { name: 'Remove Pixel 9' }).click();
});

test('quit-dialog', async ({ page }) => {
  await page.getByRole('button', { name: 'Quit' }).click();
});

test('command-failed', async ({ page, connectDevice }) => {
  await connectDevice('Galaxy Tab');
  await page.route('**/api/commands', (route) => route.fulfill({ status: 500 }));
  await page.getByRole('button', { name: 'Disconnect' }).click();
  await page.getByRole('alert').waitFor();
});

test('connecting', async ({ page }) => {
  await page.routeWebSocket(/socket\.io/, () => {});
  await page.reload();
  await page.getByText('Connecting to Nibwire').waitFor();
});

test('stopped', async ({ page, server }) => {
  await server.close();
  await page.getByText('Nibwire has stopped').waitFor();
});

test('missing-token', async ({ page }) => {
  await page.evaluate(() => sessionStorage.clear());
  await page.reload();
  await page.getByText('Open this page from Nibwire').waitFor();
});

test('help-mac', async ({ page, server }) => {
  server.platform.permissions.setPermission('accessibility', false);
  await page.getByText('Needs permission').waitFor();
  await openHelpTopics(page);
});

test.describe(() => {
  test.use({ computerOptions: { name: 'Studio PC', os: 'windows' } });

  test('help-windows', async ({ page, server }) => {
    server.setDiscoveryState({ usb: { status: 'noServer' } });
    await openHelpTopics(page);
  });
});

test.describe(() => {
  test.use({ computerOptions: { name: 'workstation', os: 'linux' } });

  test('help-linux', async ({ page, server }) => {
    server.platform.permissions.setPermission('uinput', false);
    await page.getByText('Needs permission').waitFor();
    await openHelpTopics(page);
  });
});
