import { expect, test } from '../support/fixtures';
import { saveScreenshot } from '../support/saveScreenshot';

test.beforeEach(async ({ app }) => {
  await app.open({ path: '/shortcuts' });
  await expect(app.getHeading('Shortcuts')).toBeVisible();
});

test('the shortcut list', async ({ app, page }) => {
  await saveScreenshot(page, 'shortcuts');

  await page.getByRole('radio', { name: 'Mac' }).click();
  await app.getButton('Pen button 1, Eraser').click();
  await saveScreenshot(page, 'shortcuts-pen-button');

  await app.getButton('Close').click();
  for (const label of ['Brush', 'Eraser', 'Smaller', 'Larger', 'Pan', 'Save']) {
    await app.getButton(new RegExp(`^${label},`)).click();
    await app.getButton('Delete shortcut').click();
  }
  await saveScreenshot(page, 'shortcuts-empty');
});

test('the shortcut form', async ({ app, page }) => {
  await app.getButton('Pan, Space, Hold').click();
  await saveScreenshot(page, 'shortcut-edit');

  await app.getButton('Back').click();
  await app.getButton('Add shortcut').click();
  await app.getButton('Save shortcut').click();
  await saveScreenshot(page, 'shortcut-errors');

  await page.getByRole('checkbox', { name: 'Ctrl' }).click();
  await page.getByRole('radio', { name: 'Keypad' }).click();
  await page.getByRole('checkbox', { name: 'Num 5' }).click();
  await page.getByLabel('Name').fill('Reset view');
  await saveScreenshot(page, 'shortcut-keypad');

  await app.getButton('Back').click();
  await saveScreenshot(page, 'shortcut-discard');
});
