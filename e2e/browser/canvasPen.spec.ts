import { expect, SMALL_VIEWPORT, test, VIEW_CENTER } from '../support/canvasFixtures';
import { watchRenders } from '../support/watchRenders';
import { listStrokeStarts, listReceivedSamples } from '../support/receivedInput';
import { createLine } from '../support/Stylus';

const SKY = { x: 200, y: 100 };
const SKY_STROKE = createLine({ x: 180, y: 100, pressure: 1 }, { x: 220, y: 100, pressure: 1 });
const BLANK_SCREEN_COLOR = [128, 128, 128];

test.use({ viewport: SMALL_VIEWPORT });

function isDarkInk(color: number[]) {
  return Math.max(...color) < 50;
}

test('sends the position, pressure and tilt of the stylus', async ({
  canvas,
  computer,
  stylus,
}) => {
  await canvas.open(computer);

  await stylus.pressTip({ x: 160, y: 110, pressure: 0.75, tiltX: 30, tiltY: -20 });

  await expect
    .poll(() => listReceivedSamples(computer).at(-1))
    .toMatchObject({
      phase: 'down',
      x: 0.25,
      y: 0.25,
      pressure: 0.75,
      tiltX: expect.closeTo(30),
      tiltY: expect.closeTo(-20),
    });
});

test('shows the ink that the computer draws', async ({ canvas, computer, stylus }) => {
  await canvas.open(computer);
  await expect.poll(() => canvas.readPixel(SKY).then(isDarkInk)).toBe(false);

  await stylus.drawStroke(SKY_STROKE);

  await expect.poll(() => canvas.readPixel(SKY).then(isDarkInk)).toBe(true);
});

test('maps the pen to the new layout after a rotation', async ({
  page,
  canvas,
  computer,
  stylus,
}) => {
  await canvas.open(computer);

  await page.setViewportSize({ width: 400, height: 640 });

  await expect.poll(() => canvas.toolbar.boundingBox()).toMatchObject({ y: 480 });
  await expect.poll(() => canvas.readPixel(SKY)).toEqual([0, 0, 0]);
  await stylus.drawStroke([{ x: 300, y: 320 }]);
  await expect.poll(() => listStrokeStarts(computer)).toEqual([{ x: 1440, y: 540 }]);
});

test('renders nothing but the delay chip during a 1,000-sample stroke', async ({
  page,
  canvas,
  computer,
  stylus,
}) => {
  await canvas.open(computer);
  // The first stylus contact shows a toast about palm rejection.
  await stylus.drawStroke([VIEW_CENTER]);
  await expect(page.getByRole('alert')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
  const countRenderedElements = await watchRenders(canvas.picture.locator('..'), '[role=status]');
  const points = createLine(
    { x: 100, y: 100, pressure: 1 },
    { x: 350, y: 100, pressure: 1 },
    1_000,
  );

  await stylus.drawStroke(points, { batchSize: 25 });
  await expect.poll(() => listReceivedSamples(computer).length).toBeGreaterThan(1_000);
  await expect.poll(() => canvas.readPixel({ x: 347, y: 100 }).then(isDarkInk)).toBe(true);

  expect(await countRenderedElements()).toBe(0);
  // Confirms that a render would have been counted.
  await canvas.getToolbarButton('Undo').tap();
  await expect.poll(countRenderedElements).toBeGreaterThan(0);
});

test.describe('on a computer that draws nothing', () => {
  test.beforeEach(async ({ canvas, startComputer }) => {
    await canvas.open(await startComputer({ hasPaintedDesktop: false }));
    await expect.poll(() => canvas.readPixel(SKY)).toEqual(BLANK_SCREEN_COLOR);
  });

  test('the stroke preview shows under the pen and then disappears', async ({ canvas, stylus }) => {
    await stylus.pressTip(SKY);

    await expect(async () => {
      await stylus.moveTo({ ...SKY, x: SKY.x - 10 });
      await stylus.moveTo({ ...SKY, x: SKY.x + 10 });
      expect(await canvas.readPixel(SKY)).not.toEqual(BLANK_SCREEN_COLOR);
    }).toPass({ intervals: [0] });
    await stylus.liftTip();

    await expect.poll(() => canvas.readPixel(SKY)).toEqual(BLANK_SCREEN_COLOR);
  });

  test('a ring surrounds the hovering pen', async ({ canvas, stylus }) => {
    await stylus.moveTo({ ...SKY, x: SKY.x - 5 });

    await expect.poll(() => canvas.readPixel(SKY)).not.toEqual(BLANK_SCREEN_COLOR);
  });
});
