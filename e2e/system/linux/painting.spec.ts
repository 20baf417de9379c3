import { execFileSync } from 'node:child_process';

import type { Point } from '@nibwire/protocol';

import {
  decodeImage,
  findColorBounds,
  findPageBounds,
  type RgbImage,
} from '../../../dev/xorg/images';
import { startKrita } from '../../../dev/xorg/startKrita';
import { createLine } from '../../support/Stylus';
import { expect, test as base } from './support/applicationFixtures';
import type { StreamedApplication } from './support/StreamedApplication';

/** From the top-left corner of Krita's window. */
const EDIT_MENU = { x: 58, y: 30 };
const EDIT_MENU_UNDO = { x: 120, y: 56 };

const ROW_COUNT = 4;

interface PaintingFixtures {
  /** Only its window is streamed. */
  krita: StreamedApplication;
  /** Paints a horizontal line in one of the painting's ROW_COUNT rows. */
  paintLine: (rowIndex: number, pressure: number) => Promise<void>;
}

const test = base.extend<PaintingFixtures>({
  async krita({ desktop, streamApplication }, provide) {
    await provide(await streamApplication(await startKrita(desktop), 'window'));
  },

  async paintLine({ krita, stylus }, provide) {
    await provide((rowIndex, pressure) => {
      const y = (krita.application.pageBounds.height * (rowIndex + 0.5)) / ROW_COUNT;
      return stylus.drawStroke(
        createLine(krita.mapPageToView(250, y, pressure), krita.mapPageToView(650, y, pressure)),
      );
    });
  },
});

function decodePainting(file: Buffer) {
  return decodeImage(execFileSync('convert', ['bmp:-', 'png24:-'], { input: file, stdio: 'pipe' }));
}

const isPaint = (red: number) => red < 240;
const isMenuBackground = (red: number) => red < 100;

/** Returns the thickness in pixels of the line in each row; 0 for an empty row. */
function measureLines(painting: RgbImage) {
  const height = painting.height / ROW_COUNT;
  return Array.from({ length: ROW_COUNT }, (_, rowIndex) => {
    const column = { x: painting.width / 2, y: rowIndex * height, width: 1, height };
    return findColorBounds(painting, isPaint, column)?.height ?? 0;
  });
}

test('more pressure paints a thicker line', async ({ krita, paintLine }) => {
  await paintLine(0, 0.2);
  await paintLine(1, 1);

  const [light, heavy] = measureLines(await krita.saveDocument(decodePainting));
  expect(light).toBeGreaterThan(0);
  expect(heavy / light).toBeGreaterThan(3);
});

test('Larger increases the brush size', async ({ krita, paintLine, canvas }) => {
  await paintLine(0, 1);

  for (let tapCount = 0; tapCount < 3; tapCount++) await canvas.getToolbarButton('Larger').tap();
  await paintLine(1, 1);

  const [original, enlarged] = measureLines(await krita.saveDocument(decodePainting));
  expect(original).toBeGreaterThan(0);
  expect(enlarged / original).toBeGreaterThan(1.1);
});

test('the pen operates a menu of the window', async ({ krita, paintLine, canvas, stylus }) => {
  const tapInWindow = ({ x, y }: Point) =>
    stylus.drawStroke([
      krita.mapToView({ x: krita.sourceBounds.x + x, y: krita.sourceBounds.y + y }),
    ]);
  await paintLine(0, 1);
  await paintLine(1, 1);
  await canvas.getToolbarButton('Fold toolbar').tap();
  await canvas.locateToolbarButton('Unfold toolbar');

  await tapInWindow(EDIT_MENU);
  const coveredRegion = { ...krita.mapPageToView(20, 20), width: 50, height: 50 };
  await expect.poll(() => krita.findInPicture(isMenuBackground, coveredRegion)).not.toBeNull();
  await tapInWindow(EDIT_MENU_UNDO);

  await canvas.getToolbarButton('Unfold toolbar').tap();
  const thicknesses = measureLines(await krita.saveDocument(decodePainting));
  expect(thicknesses.map((thickness) => thickness > 0)).toEqual([true, false, false, false]);
});

test('the pen moves the painting while Pan is held', async ({
  krita,
  desktop,
  canvas,
  stylus,
  fingers,
}) => {
  await fingers.press(await canvas.locateToolbarButton('Pan'));
  await stylus.drawStroke(createLine(krita.mapPageToView(400, 200), krita.mapPageToView(400, 350)));
  await fingers.lift();

  await expect
    .poll(async () => (await findPageBounds(desktop)).y - krita.application.pageBounds.y)
    .toBeCloseTo(150, -1);
});

test('Undo removes strokes and Redo restores one', async ({ krita, paintLine, canvas }) => {
  await paintLine(0, 1);
  await paintLine(1, 1);
  for (const name of ['Undo', 'Undo', 'Redo']) await canvas.getToolbarButton(name).tap();
  const thicknesses = measureLines(await krita.saveDocument(decodePainting));
  expect(thicknesses.map((thickness) => thickness > 0)).toEqual([true, false, false, false]);
});

test.describe('after a pinch', () => {
  let center;

  test.beforeEach(async ({ krita, fingers }) => {
    center = krita.mapPageToView(440, 290);
    // Krita ignores a step that changes the distance between the fingers by over 20%.
    await fingers.performGesture({ center, span: 300, scale: 0.5, stepCount: 24 });
  });

  test('the painting is smaller', async ({ krita, desktop }) => {
    await expect
      .poll(
        async () => (await findPageBounds(desktop)).height / krita.application.pageBounds.height,
      )
      .toBeLessThan(0.8);
  });

  test('a clockwise twist makes the top-left corner the highest point', async ({
    krita,
    desktop,
    fingers,
  }) => {
    await fingers.performGesture({ center, twistDegrees: 50, stepCount: 16 });

    await expect(async () => {
      const { x, width } = await findPageBounds(desktop);
      expect(krita.mapToView({ x: x + width, y: 0 }).x).toBeLessThan(center.x);
    }).toPass({ timeout: 15_000 });
  });
});

test('closing the streamed window falls back to the whole screen', async ({
  krita,
  desktop,
  page,
  canvas,
}) => {
  await desktop.runCommand('wmctrl', ['-i', '-c', krita.application.windowId]);
  await expect(page.getByText('The window closed. Showing the whole screen.')).toBeVisible();
  await canvas.getToolbarButton('Switch source').tap();
  await expect(page.getByRole('radio', { name: 'Display 1' })).toBeChecked();
});
