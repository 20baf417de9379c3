import { expect, test } from '../support/canvasFixtures';
import { listReceivedKeys } from '../support/receivedInput';
import { VIEWPORTS } from '../support/viewports';

test.use({ viewport: VIEWPORTS.landscape });

test.beforeEach(async ({ canvas, computer }) => {
  await canvas.open(computer);
  await canvas.getToolbarButton('Type text').tap();
});

test('types text in any script on the computer', async ({ page, app, computer }) => {
  await page.getByRole('textbox', { name: 'Text' }).fill('2027年1月9日 Слой 🎨');

  await app.getButton('Type').click();

  await expect.poll(() => computer.platform.injected.texts.join('')).toBe('2027年1月9日 Слой 🎨');
});

test('presses Enter after the text on request', async ({ page, app, computer }) => {
  await page.getByRole('textbox', { name: 'Text' }).fill('Sky');
  await page.getByRole('switch', { name: 'Then press Enter' }).click();

  await app.getButton('Type').click();

  await expect.poll(() => listReceivedKeys(computer)).toEqual(['down Enter', 'up Enter']);
});

test('asks for text when the field is empty', async ({ page, app }) => {
  await app.getButton('Type').click();

  await expect(page.getByRole('alert')).toHaveText('Enter the text to type.');
});

test('keeps the text when the dialog is closed', async ({ page, canvas }) => {
  await page.getByRole('textbox', { name: 'Text' }).fill('9 January');
  await canvas.closeDialog();

  await canvas.getToolbarButton('Type text').tap();

  await expect(page.getByRole('textbox', { name: 'Text' })).toHaveValue('9 January');
});

test('keeps the text when there is no connection', async ({ page, app, computer }) => {
  await page.getByRole('textbox', { name: 'Text' }).fill('9 January');
  computer.companion.disconnectDevice();
  await expect(page.getByText('Disconnected by the computer')).toBeAttached();

  await app.getButton('Type').click();

  await expect(page.getByRole('alert')).toHaveText('Not connected right now. Your text is kept.');
  await expect(page.getByRole('textbox', { name: 'Text' })).toHaveValue('9 January');
});
