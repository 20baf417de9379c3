import { expect, test } from '../support/fixtures';
import { saveScreenshot } from '../support/saveScreenshot';

test('unknown link', async ({ app, page }) => {
  await app.open({ path: '/unknown' });
  await expect(app.getHeading('Nothing here')).toBeVisible();
  await saveScreenshot(page, 'error-not-found');
});

test('render error', async ({ app, page }) => {
  await app.open({ path: '/shortcuts' });
  await expect(app.getHeading('Shortcuts')).toBeVisible();
  // The shortcut form calls it while it renders.
  await page.evaluate(() => delete String.prototype.normalize);
  await app.getButton('Add shortcut').click();
  await expect(app.getHeading('Something went wrong')).toBeVisible();
  await saveScreenshot(page, 'error-crash');
});

for (const [name, seedSql, heading] of [
  ['database-failed', 'invalid SQL', 'Can’t open your saved data'],
  ['database-newer', 'PRAGMA user_version = 99', 'Update Nibwire'],
]) {
  test(name, async ({ app, page }) => {
    await page.addInitScript((sql) => sessionStorage.setItem('seedSql', sql), seedSql);
    await app.open();
    await expect(app.getHeading(heading)).toBeVisible();
    await saveScreenshot(page, `error-${name}`);
  });
}
