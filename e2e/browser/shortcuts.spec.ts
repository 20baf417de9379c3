import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { VIEWPORTS } from '../support/viewports';

test.use({ viewport: VIEWPORTS.phone });

function getShortcutRows(page: Page) {
  return page.getByRole('button', { name: /, (Tap|Hold)$/ });
}

async function toggleKeys(page: Page, names: string[]) {
  for (const name of names) await page.getByRole('checkbox', { name, exact: true }).click();
}

test('opens on the operating system of the last computer', async ({ app, page, startComputer }) => {
  await app.pairWith(await startComputer({ os: 'mac' }));
  await app.restart();

  await app.openTab('Shortcuts');

  await expect(page.getByRole('radio', { name: 'Mac' })).toBeChecked();
});

test.describe('the list', () => {
  test.beforeEach(({ app }) => app.open({ path: '/shortcuts' }));

  test('reorders by dragging', async ({ app, page }) => {
    const { x, y } = await app.getButton('Reorder Brush').boundingBox();

    await page.mouse.move(x + 20, y + 20);
    await page.mouse.down();
    await expect(app.getButton('Reorder Brush')).toHaveAttribute('aria-selected', 'true');
    await page.mouse.move(x + 20, y + 145, { steps: 25 });
    await page.mouse.up();

    await expect(getShortcutRows(page).nth(2)).toContainText('Brush');
  });

  test('reorders with Move down', async ({ app, page }) => {
    await app.getButton('Brush, B, Tap').click();

    await app.getButton('Move down').click();
    await app.getButton('Save shortcut').click();

    await expect(getShortcutRows(page).nth(1)).toContainText('Brush');
  });

  test('restores a deleted shortcut with Undo', async ({ app, page }) => {
    await app.getButton('Brush, B, Tap').click();
    await app.getButton('Delete shortcut').click();
    await expect(getShortcutRows(page)).toHaveCount(5);

    await app.getButton('Undo').click();

    await expect(getShortcutRows(page).first()).toContainText('Brush');
  });

  test('clears a pen button whose shortcut is deleted', async ({ app, page }) => {
    await app.getButton('Pen button 1, Eraser').click();
    await page.getByRole('radio', { name: 'Pan' }).click();
    await app.getButton('Pan, Space, Hold').click();

    await app.getButton('Delete shortcut').click();

    await expect(app.getButton('Pen button 1, None')).toBeVisible();
  });
});

test.describe('a new shortcut', () => {
  test.beforeEach(async ({ app }) => {
    await app.open({ path: '/shortcuts' });
    await app.getButton('Add shortcut').click();
  });

  test('can use a numeric keypad key', async ({ app, page }) => {
    await page.getByLabel('Name').fill('Reset view');
    await page.getByRole('radio', { name: 'Keypad' }).click();
    await toggleKeys(page, ['Num 5', 'Ctrl']);

    await app.getButton('Save shortcut').click();

    await expect(app.getButton('Reset view, Ctrl + Num 5, Tap')).toBeVisible();
  });

  test('needs keys and a name', async ({ app, page }) => {
    await app.getButton('Save shortcut').click();

    await expect(page.getByRole('alert')).toHaveText(['Choose at least one key.', 'Enter a name.']);
  });

  test('cannot repeat a name in another letter case', async ({ page }) => {
    await page.getByLabel('Name').fill(' BRUSH ');

    await expect(page.getByRole('alert')).toHaveText('Another shortcut already has this name.');
  });

  test('cannot tap modifiers alone', async ({ app, page }) => {
    await page.getByLabel('Name').fill('Pick');
    await toggleKeys(page, ['Alt']);

    await app.getButton('Save shortcut').click();

    await expect(page.getByRole('alert')).toContainText('choose Hold');
  });

  test('keeps its text when Back is cancelled', async ({ app, page }) => {
    await page.getByLabel('Name').fill('Pick');
    await app.getButton('Back').click();

    await app.getButton('Cancel').click();

    await expect(page.getByLabel('Name')).toHaveValue('Pick');
  });

  test('is not saved after Discard', async ({ app, page }) => {
    await page.getByLabel('Name').fill('Pick');
    await app.getButton('Back').click();

    await app.getButton('Discard').click();

    await expect(getShortcutRows(page)).toHaveCount(6);
  });
});
