import { expect, test } from '../support/canvasFixtures';
import { countRenders } from '../support/countRenders';
import { listStrokeStarts, listReceivedSamples } from '../support/receivedInput';
import { createLine } from '../support/Stylus';

const SKY = { x: 400, y: 200 };
const SKY_STROKE = createLine({ x: 360, y: 200, pressure: 1 }, { x: 440, y: 200, pressure: 1 });
const BLANK_SCREEN_COLOR = [128, 128, 128];

function isDarkInk(color: number[]) {
  return Math.max(...color) < 50;
}

test('sends the position, pressure and tilt of the stylus', async ({
  canvas,
  computer,
  stylus,
}) => {
  await canvas.open(computer);

  await stylus.pressTip({ x: 320, y: 580, pressure: 0.75, tiltX: 30, tiltY: -20 });

  await expect
    .poll(() => listReceivedSamples(computer).at(-1))
    .toMatchObject({
      phase: 'down',
      x: 0.25,
      y: 0.75,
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

  await page.setViewportSize({ width: 800, height: 1280 });

  await expect(canvas.getToolbarButton('Magnifier')).toBeVisible();
  await expect.poll(() => canvas.readPixel({ x: 600, y: 850 })).not.toEqual([0, 0, 0]);
  await stylus.drawStroke([{ x: 600, y: 640 }]);
  await expect.poll(() => listStrokeStarts(computer)).toEqual([{ x: 1440, y: 540 }]);
});

test('renders nothing but the delay chip during a 1,000-sample stroke', async ({
  page,
  canvas,
  computer,
  stylus,
}) => {
  const getRenderCount = await countRenders(page, { excludedSelector: '[role=status]' });
  await canvas.open(computer);
  // The first stylus contact shows a toast about palm rejection.
  await stylus.drawStroke([{ x: 600, y: 500 }]);
  await expect(page.getByRole('alert')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
  const initialRenderCount = await getRenderCount();
  const points = createLine(
    { x: 200, y: 200, pressure: 1 },
    { x: 700, y: 200, pressure: 1 },
    1_000,
  );

  await stylus.drawStroke(points, { batchSize: 25 });
  await expect.poll(() => listReceivedSamples(computer).length).toBeGreaterThan(1_000);
  await expect.poll(() => canvas.readPixel({ x: 695, y: 200 }).then(isDarkInk)).toBe(true);

  expect(initialRenderCount).toBeGreaterThan(0);
  expect(await getRenderCount()).toBe(initialRenderCount);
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
