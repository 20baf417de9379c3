import { listReceivedSamples } from '../support/receivedInput';
import { expect, test } from '../support/settingsFixtures';
import { createLine } from '../support/Stylus';

// Page coordinates inside the test pad, which the Pen section shows on a tablet.
const START = { x: 900, y: 450 };
const END = { x: 1100, y: 450 };

test.describe('during a session', () => {
  test.beforeEach(async ({ computer, page, settings }) => {
    await settings.openOverCanvas(computer);
    await page.getByText('Studio PC is receiving these values').waitFor();
    await settings.testPad.hover();
  });

  test('sends pressure that rises from light to firm', async ({ computer, stylus }) => {
    await stylus.drawStroke(createLine({ ...START, pressure: 0.1 }, { ...END, pressure: 0.9 }, 2));

    await expect
      .poll(() => listReceivedSamples(computer).slice(0, 3))
      .toMatchObject([0.1, 0.5, 0.9].map((pressure) => ({ pressure: expect.closeTo(pressure) })));
  });

  test('injects nothing on the computer', async ({ computer, stylus }) => {
    await stylus.drawStroke([START, END]);

    await expect.poll(() => listReceivedSamples(computer).at(-1)?.phase).toBe('leave');
    expect(computer.platform.injected.penEvents).toEqual([]);
  });
});

test.describe('without a session', () => {
  test.beforeEach(async ({ settings }) => {
    await settings.open();
    await settings.testPad.hover();
  });

  test('shows the pressure after and before the curve', async ({ settings, stylus }) => {
    await settings.getControl('radio', 'Soft').click();
    await stylus.pressTip({ ...START, pressure: 0.25 });
    await expect(settings.getReadout('Pressure')).toHaveText(/0\.44.*Raw 0\.25 · Soft/);
  });

  test('shows the tilt of a hovering pen', async ({ settings, stylus }) => {
    await stylus.moveTo({ ...START, tiltX: 32, tiltY: -14 });
    await expect(settings.getReadout('Tilt')).toHaveText(/X \+32°.*Y -14°/);
  });

  test('shows pressure and tilt as not supported for a finger', async ({ fingers, page }) => {
    await fingers.drawStroke([START, END]);
    await expect(page.getByText('Not supported by this device')).toHaveCount(2);
  });

  test('draws the stroke in the accent colour', async ({ canvas, stylus }) => {
    await stylus.drawStroke([START, END]);
    await expect.poll(() => canvas.readPixel({ x: 1000, y: 450 })).toEqual([14, 165, 233]);
  });

  test('shows the hint again after Clear', async ({ app, page, stylus }) => {
    await stylus.drawStroke([START, END]);
    await app.getButton('Clear').click();
    await expect(page.getByText('Draw here')).toBeVisible();
  });

  test('turns palm rejection on at the first stylus contact', async ({
    page,
    settings,
    stylus,
  }) => {
    await stylus.drawStroke([START]);
    await expect(page.getByRole('alert')).toHaveText('Stylus found. Palm rejection is now on.');
    await expect(settings.getControl('switch', 'Palm rejection')).toBeChecked();
  });

  test('leaves palm rejection off when the user turned it off', async ({
    app,
    settings,
    stylus,
  }) => {
    const palmRejection = settings.getControl('switch', 'Palm rejection');
    await palmRejection.check();
    await palmRejection.uncheck();

    await stylus.drawStroke([START]);

    await app.getButton('Clear').waitFor();
    await expect(palmRejection).not.toBeChecked();
  });

  test('offers to turn palm rejection off when a finger keeps trying to draw', async ({
    app,
    fingers,
    settings,
  }) => {
    const palmRejection = settings.getControl('switch', 'Palm rejection');
    await palmRejection.check();
    await fingers.drawStroke([START, END]);
    await fingers.drawStroke([START, END]);

    await app.getButton('Turn off').click();

    await expect(palmRejection).not.toBeChecked();
  });
});
