import { expect } from '@playwright/test';

import { pairDevice } from '../../dev/testing/pairDevice';
import { drawWave, test } from '../support/controlPage';

const MARKUP_NAME = '<img src=x onerror=alert(1)>';

test.describe('pairing', () => {
  test('shows the code that the device shows', async ({ page, requestPairing }) => {
    const { code } = await requestPairing('Galaxy Tab');

    await expect(page.getByRole('img', { name: 'Pairing code' })).toHaveText(code);
  });

  test('waits for the device after Allow', async ({ page, requestPairing }) => {
    await requestPairing('Galaxy Tab');

    await page.getByRole('button', { name: 'Allow' }).click();

    await expect(page.getByRole('heading', { name: 'Now confirm on Galaxy Tab' })).toBeVisible();
  });

  test('lists the device when both ends have agreed', async ({ page, requestPairing }) => {
    (await requestPairing('Galaxy Tab')).confirm();

    await page.getByRole('button', { name: 'Allow' }).click();

    await expect(page.getByRole('region', { name: 'Paired devices' })).toContainText('Galaxy Tab');
  });

  test('tells the device about Deny', async ({ page, requestPairing }) => {
    const request = await requestPairing('Galaxy Tab');

    await page.getByRole('button', { name: 'Deny' }).click();

    await expect.poll(request.getState).toEqual({ step: 'failed', reason: 'denied' });
  });

  test('does not focus Allow, even when the previous request had the focus', async ({
    page,
    server,
    requestPairing,
  }) => {
    const allowButton = page.getByRole('button', { name: 'Allow', disabled: false });
    const firstRequest = await requestPairing('Galaxy Tab');
    await allowButton.focus();
    firstRequest.cancel();
    await expect.poll(() => server.getState().pendingPairing).toBeNull();

    await requestPairing('Unknown phone');

    await page.getByRole('heading', { name: 'Pair with Unknown phone?' }).waitFor();
    await expect(allowButton).not.toBeFocused();
  });

  test('does not apply a delayed Allow to a later request', async ({
    page,
    server,
    requestPairing,
  }) => {
    const firstRequest = await requestPairing('Galaxy Tab');
    await page.route('**/api/commands', async (route) => {
      firstRequest.cancel();
      await expect.poll(() => server.getState().pendingPairing).toBeNull();
      await requestPairing('Unknown phone');
      await route.continue();
    });
    const response = page.waitForResponse('**/api/commands');

    await page.getByRole('button', { name: 'Allow' }).click();

    await response;
    expect(server.getState().pendingPairing).toMatchObject({
      deviceName: 'Unknown phone',
      isAllowed: false,
    });
  });

  test('shows markup in a device name as text', async ({ page, requestPairing }) => {
    await requestPairing(MARKUP_NAME);

    await expect(page.getByRole('region', { name: 'Pairing request' })).toContainText(MARKUP_NAME);
  });
});

test.describe('devices', () => {
  test('ends the session on Disconnect', async ({ page, connectDevice }) => {
    const controller = await connectDevice('Pixel 9');

    await page.getByRole('button', { name: 'Disconnect' }).click();

    await expect.poll(() => controller.getSnapshot().endReason).toBe('disconnected');
  });

  test('removes a device after confirmation', async ({ page, server }) => {
    await pairDevice(server.companion, 'Pixel 9');
    await page.getByRole('button', { name: 'Remove Pixel 9' }).click();

    await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();

    await expect(page.getByText('No devices yet')).toBeVisible();
  });

  test('focuses Cancel when it asks about a removal', async ({ page, server }) => {
    await pairDevice(server.companion, 'Pixel 9');

    await page.getByRole('button', { name: 'Remove Pixel 9' }).click();

    await expect(page.getByRole('button', { name: 'Cancel' })).toBeFocused();
  });

  test('shows markup in a device name as text', async ({ page, connectDevice }) => {
    await connectDevice(MARKUP_NAME);

    await expect(page.getByRole('region', { name: 'Connected device' })).toContainText(MARKUP_NAME);
    await expect(page.getByRole('region', { name: 'Paired devices' })).toContainText(MARKUP_NAME);
  });

  test('reports a command that failed', async ({ page, connectDevice }) => {
    await connectDevice('Pixel 9');
    await page.route('**/api/commands', (route) => route.fulfill({ status: 500 }));

    await page.getByRole('button', { name: 'Disconnect' }).click();

    await expect(page.getByRole('alert')).toContainText('That did not work');
  });
});

test.describe('pen input', () => {
  const hasInk = (canvas) =>
    canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height).data.some(Boolean);

  test.beforeEach(async ({ connectDevice }) => drawWave(await connectDevice('Pixel 9')));

  test('shows the values of the last sample', async ({ page }) => {
    await expect(page.getByRole('definition')).toHaveText(['Touching', '0.19', '24°, -12°']);
  });

  test('draws the stroke', async ({ page }) => {
    await expect.poll(() => page.getByLabel('Latest strokes').evaluate(hasInk)).toBe(true);
  });

  test('removes the ink on Clear', async ({ page }) => {
    await page.getByRole('button', { name: 'Clear' }).click();

    await expect.poll(() => page.getByLabel('Latest strokes').evaluate(hasInk)).toBe(false);
  });
});

test.describe('this computer', () => {
  test('opens the settings of a missing permission', async ({ page, server }) => {
    const { permissions } = server.platform;
    permissions.setPermission('accessibility', false);

    await page.getByRole('button', { name: 'Open settings' }).click();

    await expect.poll(() => permissions.requestedPermissions).toEqual(['accessibility']);
  });

  test('notices a permission that was granted', async ({ page, server }) => {
    const row = page.getByRole('group', { name: 'Screen Recording' });
    server.platform.permissions.setPermission('screenRecording', false);
    await expect(row).toContainText('Privacy & Security > Screen Recording');

    server.platform.permissions.setPermission('screenRecording', true);

    await expect(row).toContainText('Allowed');
  });

  test('shows a new address with the port', async ({ page, server }) => {
    server.setDiscoveryState({ addresses: [{ interfaceName: 'en0', address: '198.51.100.7' }] });

    await expect(page.getByText(`198.51.100.7:${server.companion.port}`)).toBeVisible();
  });

  test('explains that no adb server runs', async ({ page, server }) => {
    server.setDiscoveryState({ usb: { status: 'noServer' } });

    await expect(page.getByText('adb is not running')).toBeVisible();
  });

  test('explains an unauthorised USB device', async ({ page, server }) => {
    server.setDiscoveryState({
      usb: { status: 'tracking', devices: [{ serial: 'A1', model: null, status: 'unauthorized' }] },
    });

    await expect(page.getByText('Unlock the device and allow USB debugging')).toBeVisible();
  });
});

test.describe('access', () => {
  test('removes the token from the address bar', async ({ page, server }) => {
    await expect(page).toHaveURL(`${server.access.origin}/`);
  });

  test('works after a reload', async ({ page }) => {
    await page.reload();

    await expect(page.getByRole('banner')).toContainText('Design MacBook');
  });

  for (const [name, fragment] of Object.entries({ missing: '', stale: '#earlier-token' })) {
    test(`explains a ${name} token`, async ({ context, server }) => {
      const newPage = await context.newPage();

      await newPage.goto(`${server.access.origin}/${fragment}`);

      await expect(newPage.getByRole('heading')).toHaveText('Open this page from Nibwire');
    });
  }

  test('forbids framing', async ({ request, server }) => {
    const response = await request.get(server.access.origin);

    expect(response.headers()['content-security-policy']).toContain("frame-ancestors 'none'");
  });

  test('loads without a console error or a policy violation', async ({ page }) => {
    const errors = [];
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));

    await page.reload({ waitUntil: 'networkidle' });

    expect(errors).toEqual([]);
  });

  test('shows the stopped page after Quit', async ({ page }) => {
    await page.getByRole('button', { name: 'Quit' }).click();

    await page.getByRole('dialog').getByRole('button', { name: 'Quit' }).click();

    await expect(page.getByRole('heading', { name: 'Nibwire has stopped' })).toBeVisible();
  });
});
