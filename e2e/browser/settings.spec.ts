import { expect, test } from '../support/settingsFixtures';
import { VIEWPORTS } from '../support/viewports';

test.describe('on a phone', () => {
  test.use({ viewport: VIEWPORTS.phone });

  test('keeps every changed setting after a restart', async ({ app, page, settings }) => {
    await settings.open();
    await settings.tapSlider(1);
    for (const name of ['Firm', 'USB', 'Pink']) await settings.getControl('radio', name).click();
    for (const control of await page.getByRole('switch').all()) await control.click();
    await expect(settings.getControl('switch', 'Fit beside toolbar')).toBeChecked();

    await app.restart();
    await app.openTab('Settings');

    await expect(page.getByText('30%')).toBeVisible();
    const checkedLabels = await page
      .locator('[aria-checked=true]')
      .evaluateAll((controls) => controls.map((control) => control.ariaLabel));
    expect(checkedLabels).toEqual(['Firm', 'Palm rejection', 'USB', 'Pink', 'Fit beside toolbar']);
  });

  test('starts the Windows Ink tips with Krita', async ({ app, page, settings }) => {
    await settings.open();
    await app.getButton('Pressure on Windows').click();
    await expect(page.getByRole('heading').nth(1)).toHaveText('Krita');
  });

  test('applies a new accent colour at once', async ({ app, settings }) => {
    await settings.open();
    await settings.getControl('radio', 'Pink').click();
    await expect(app.getHeading('Appearance')).toHaveCSS('color', 'rgb(236, 72, 153)');
  });
});

test('shows the not-found screen for an unknown help topic', async ({ app }) => {
  await app.open({ path: '/help/unknown' });
  await expect(app.getHeading('Nothing here')).toBeVisible();
});

test('injects 0.435 for raw pressure 0.25 once Soft is chosen during a session', async ({
  app,
  canvas,
  computer,
  settings,
  stylus,
}) => {
  await settings.openOverCanvas(computer);
  await settings.getControl('radio', 'Soft').click();
  await app.getButton('Back').click();
  await canvas.waitForPicture();

  await stylus.pressTip({ x: 640, y: 400, pressure: 0.25 });

  await expect
    .poll(() => computer.platform.injected.penEvents.at(-1))
    .toMatchObject({ action: 'down', pressure: expect.closeTo(0.435, 3) });
});
