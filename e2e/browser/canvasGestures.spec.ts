import { expect, SMALL_VIEWPORT, test, VIEW_CENTER } from '../support/canvasFixtures';
import {
  listStrokeStarts,
  listReceivedGestures,
  listReceivedKeys,
  listReceivedSamples,
} from '../support/receivedInput';

const FINGERS = [240, 320, 400].map((x) => ({ x, y: 200 }));

test.use({ viewport: SMALL_VIEWPORT });

test.beforeEach(({ canvas, computer }) => canvas.open(computer));

test('sends a pinch and a pan together, and no ink', async ({ computer, fingers }) => {
  await fingers.performGesture({ center: VIEW_CENTER, scale: 2, translation: { x: 64, y: 0 } });

  await expect
    .poll(() => listReceivedGestures(computer).at(-1))
    .toMatchObject({ phase: 'end', pinch: 2, pan: { x: 0.1, y: 0 } });
  expect(listReceivedSamples(computer)).toEqual([]);
});

test('sends no rotation for a 5° twist', async ({ computer, fingers }) => {
  await fingers.performGesture({ center: VIEW_CENTER, span: 400, twistDegrees: 5 });

  await expect.poll(() => listReceivedGestures(computer).at(-1)?.phase).toBe('end');
  expect(listReceivedGestures(computer).filter((gesture) => 'rotate' in gesture)).toEqual([]);
});

test('sends the rotation beyond 8° for a 12° twist', async ({ computer, fingers }) => {
  await fingers.performGesture({ center: VIEW_CENTER, span: 400, twistDegrees: 12 });

  await expect
    .poll(() => listReceivedGestures(computer).at(-1))
    .toMatchObject({ phase: 'end', rotate: expect.closeTo(4) });
});

test('undoes on a two-finger tap', async ({ computer, fingers }) => {
  await fingers.tap(...FINGERS.slice(0, 2));

  await expect
    .poll(() => listReceivedKeys(computer))
    .toEqual(['down Control', 'down Z', 'up Z', 'up Control']);
});

test('redoes on a three-finger tap', async ({ computer, fingers }) => {
  await fingers.tap(...FINGERS);

  await expect
    .poll(() => listReceivedKeys(computer))
    .toEqual(['down Control', 'down Y', 'up Y', 'up Control']);
});

test.describe('the magnifier, at 4× around (1440, 540) of the source', () => {
  const ZOOM_CENTER = { x: 600, y: 225 };

  test.use({ viewport: { width: 800, height: 450 } });

  test.beforeEach(async ({ app, canvas, fingers }) => {
    await canvas.getToolbarButton('Magnifier').tap();
    await fingers.performGesture({ center: ZOOM_CENTER, span: 60, scale: 4 });
    await expect(app.getButton(/^Fit to screen/)).toContainText('4.0× · Fit');
  });

  test('maps the pen through the zoom and sends no gesture', async ({ computer, stylus }) => {
    await stylus.drawStroke([{ x: 500, y: 125 }]);

    await expect.poll(() => listStrokeStarts(computer)).toEqual([{ x: 1380, y: 480 }]);
    expect(listReceivedGestures(computer)).toEqual([]);
  });

  test('shows single pixels that the fitted picture blends', async ({ canvas, computer }) => {
    const { capturer } = computer.platform;
    capturer.setRenderer(({ y, width, height }) => {
      const bytesPerRow = width * 4;
      const rows = Array.from({ length: height }, (_, row) =>
        Buffer.alloc(bytesPerRow, (y + row) % 2 ? 255 : 0),
      );
      return { width, height, bytesPerRow, pixels: Buffer.concat(rows) };
    });

    capturer.reportChange({ x: 0, y: 0, width: 1920, height: 1080 });

    await expect(async () => {
      const levels: number[] = [];
      for (const y of [100, 101, 102, 103]) levels.push(...(await canvas.readPixel({ x: 780, y })));
      expect(Math.max(...levels) - Math.min(...levels)).toBeGreaterThan(128);
    }).toPass();
  });

  test('returns to the whole source with Fit', async ({ app, computer, stylus }) => {
    await app.getButton(/^Fit to screen/).tap();

    await stylus.drawStroke([{ x: 500, y: 125 }]);

    await expect.poll(() => listStrokeStarts(computer)).toEqual([{ x: 1200, y: 300 }]);
  });

  test('gives two fingers back to the computer when it is turned off', async ({
    canvas,
    computer,
    fingers,
  }) => {
    await canvas.getToolbarButton('Magnifier').tap();

    await fingers.performGesture({ center: ZOOM_CENTER, scale: 2 });

    await expect.poll(() => listReceivedGestures(computer).at(-1)?.pinch).toBe(2);
  });
});
