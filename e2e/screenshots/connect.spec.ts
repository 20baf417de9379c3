import { expect, test } from '../support/fixtures';
import { saveScreenshot } from '../support/saveScreenshot';

test('Connect before the first pairing', async ({ app, computer, page }) => {
  await app.open({ path: '/?scenario=offline' });
  await expect(page.getByRole('alert')).toBeVisible();
  await saveScreenshot(page, 'connect-empty-offline');

  await app.changeNetwork({ type: 'lan', ipAddress: '192.0.2.31' });
  await saveScreenshot(page, 'connect-empty');

  await app.submitAddress('192.0.2');
  await saveScreenshot(page, 'connect-address-error');

  await app.open({ ports: [computer.companion.port], path: '/?scenario=usb' });
  await expect(app.getComputerCard('USB')).toBeVisible();
  await saveScreenshot(page, 'connect-usb');
});

test('Connect with saved computers', async ({ app, computer, page, startComputer }) => {
  const laptop = await startComputer({
    name: 'Alexandra’s 16-inch MacBook Pro (design)',
    os: 'mac',
  });
  const nearby = await startComputer({ name: 'Library iMac', os: 'mac' });
  await app.pairWith(laptop);
  await laptop.close();
  await app.pairWith(computer);
  await page.clock.setFixedTime(Date.now() + 2 * 3_600_000);
  await app.open({ ports: [nearby.companion.port] });
  await expect(app.getComputerCard('Studio PC')).toContainText('Online');
  await saveScreenshot(page, 'connect-saved');

  await nearby.close();
  await expect(app.getComputerCard('Library iMac')).toBeHidden();
  await saveScreenshot(page, 'connect-searching');

  await computer.close();
  await app.changeNetwork({ type: 'none', ipAddress: null });
  await expect(page.getByRole('alert')).toBeVisible();
  await saveScreenshot(page, 'connect-offline');

  await app.openComputerMenu('Studio PC');
  await saveScreenshot(page, 'connect-menu');

  await app.getButton('Rename').click();
  await saveScreenshot(page, 'connect-rename');

  await app.getButton('Cancel').click();
  await app.openComputerMenu('Studio PC');
  await app.getButton('Forget').click();
  await saveScreenshot(page, 'connect-forget');
});
