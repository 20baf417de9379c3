import type { App } from '../support/App';
import { expect, test } from '../support/fixtures';
import { VIEWPORTS } from '../support/viewports';

test.use({ viewport: VIEWPORTS.phone });

test('shows the empty state with setup text on the first run', async ({ app, page }) => {
  await app.open();

  await expect(app.getHeading('No computers yet')).toBeVisible();
  await expect(page.getByText('Install the desktop companion')).toBeVisible();
});

test('shows a USB entry for a computer on the cable', async ({ app, computer }) => {
  await app.open({ ports: [computer.companion.port], path: '/?scenario=usb' });

  await expect(app.getButton('USB, Studio PC, by cable')).toBeVisible();
});

test('leads back to Connect from an unknown link', async ({ app }) => {
  await app.open({ path: '/unknown' });

  await app.getButton('Go to Connect').click();

  await expect(app.getHeading('No computers yet')).toBeVisible();
});

test.describe('a saved computer', () => {
  test.beforeEach(async ({ app, computer }) => {
    await app.pairWith(computer);
    await app.restart();
  });

  async function renameComputer(app: App, name: string) {
    await app.openComputerMenu('Studio PC');
    await app.getButton('Rename').click();
    await app.page.getByRole('textbox', { name: 'Name' }).fill(name);
    await app.getButton('Save').click();
  }

  test('connects after a restart without pairing', async ({ app, computer }) => {
    await expect.poll(() => computer.companion.getState().connectedDevice).toBeNull();

    await app.getComputerCard('Studio PC').click();

    await expect
      .poll(() => computer.companion.getState().connectedDevice?.name)
      .toBe('Browser preview');
  });

  test('goes offline when its companion stops', async ({ app, computer }) => {
    await expect(app.getComputerCard('Studio PC')).toContainText('Online');

    await computer.close();

    await expect(app.getComputerCard('Studio PC')).toContainText('Offline');
  });

  test('is offline when another computer has its address', async ({
    app,
    computer,
    startComputer,
  }) => {
    await computer.close();
    await startComputer({ name: 'Office PC', port: computer.companion.port });

    await app.restart();

    await expect(app.getComputerCard('Studio PC')).toContainText('Offline');
  });

  test('has the offline banner in place of Nearby without a network', async ({
    app,
    computer,
    page,
  }) => {
    await computer.close();

    await app.open({ path: '/?scenario=offline' });

    await expect(page.getByRole('alert')).toContainText('Nibwire needs a network');
    await expect(app.getHeading('Nearby')).toBeHidden();
  });

  test('has no offline banner while it is reachable over a hotspot', async ({ app, page }) => {
    await app.open({ path: '/?scenario=offline' });

    await expect(app.getComputerCard('Studio PC')).toContainText('Online');
    await expect(page.getByRole('alert')).toBeHidden();
  });

  test('takes a name in another script', async ({ app }) => {
    await renameComputer(app, '  工作室 🎨 ');

    await expect(app.getComputerCard('工作室 🎨')).toBeVisible();
  });

  test('refuses a name of 41 characters', async ({ app, page }) => {
    await renameComputer(app, 'x'.repeat(41));

    await expect(page.getByRole('alert')).toHaveText('Use 40 characters or fewer.');
  });

  test('is forgotten after a confirmation', async ({ app, page }) => {
    await app.openComputerMenu('Studio PC');
    await app.getButton('Forget').click();

    await page
      .getByRole('dialog', { name: 'Forget Studio PC?' })
      .getByRole('button', { name: 'Forget' })
      .click();

    await expect(app.getHeading('No computers yet')).toBeVisible();
  });
});

test.describe('Add by address', () => {
  test.beforeEach(({ app }) => app.open());

  test('pairs and streams without discovery', async ({ app, computer }) => {
    await app.submitAddress(` http://127.0.0.1:${computer.companion.port}/ `);
    await app.getButton('Codes match').click();
    await app.pickSource('Display 1');

    expect(computer.companion.getState().connectedDevice?.name).toBe('Browser preview');
  });

  test('names the fault in a malformed address', async ({ app, page }) => {
    await app.submitAddress('127.0.0.1:99999');

    await expect(page.getByRole('alert')).toContainText('must be from 1 to 65535');
  });

  test('says when no companion answers', async ({ app, page }) => {
    await app.submitAddress(app.origin);

    await expect(page.getByRole('alert')).toContainText('Nothing answered there');
  });
});

test('contacts no host but the preview and the chosen computer', async ({
  app,
  computer,
  page,
}) => {
  const hosts = new Set<string>();
  page.on('request', (request) => hosts.add(new URL(request.url()).host));
  page.on('websocket', (socket) => hosts.add(new URL(socket.url()).host));

  await app.streamFrom(computer);

  expect([...hosts]).toEqual([new URL(app.origin).host, `127.0.0.1:${computer.companion.port}`]);
});
