import { expect, test } from '../support/fixtures';
import { VIEWPORTS } from '../support/viewports';

test.use({ viewport: VIEWPORTS.phone });

test('marks the source that is streaming', async ({ app, computer, page }) => {
  await app.pairWith(computer);

  await expect(page.getByRole('radio', { checked: true })).toContainText('Display 1');
});

test('raises the chosen window on the computer', async ({ app, computer }) => {
  await app.streamFrom(computer, 'Studio lease.pdf');

  await expect.poll(() => computer.platform.windowSystem.raisedWindowIds).toEqual(['document']);
});

test('finds one of 200 windows by its title, in any letter case', async ({
  app,
  startComputer,
  page,
}) => {
  const computer = await startComputer({ hasPaintedDesktop: false });
  for (let index = 0; index < 200; index += 1) {
    computer.platform.windowSystem.addWindow({ id: `window-${index}`, title: `Эскиз ${index}` });
  }
  await app.pairWith(computer);

  await page.getByLabel('Search').fill(' эскиз 187');

  await expect(page.getByRole('radio')).toContainText(['Эскиз 187']);
});

test('says when the computer has no open windows', async ({ app, computer }) => {
  computer.platform.windowSystem.closeWindow('paint');
  computer.platform.windowSystem.closeWindow('document');

  await app.pairWith(computer);

  await expect(app.getHeading('No open windows')).toBeVisible();
});

test('leaves Canvas open when it is dismissed', async ({ app, computer, page }) => {
  await app.pairWith(computer);

  await page.keyboard.press('Escape');

  await expect(page).toHaveURL(/\/canvas$/);
});

test('lists a window that opens while it is shown', async ({ app, computer, page }) => {
  await app.pairWith(computer);
  await expect(page.getByRole('radio', { name: 'Display 1' })).toBeVisible();

  computer.platform.windowSystem.addWindow({ id: 'notes', title: 'Lecture notes' });

  await expect(page.getByRole('radio', { name: 'Lecture notes' })).toBeVisible();
});
