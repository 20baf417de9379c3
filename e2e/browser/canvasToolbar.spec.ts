import { expect, test } from '../support/canvasFixtures';
import { listStrokeStarts, listReceivedKeys } from '../support/receivedInput';
import { createLine } from '../support/Stylus';
import { VIEWPORTS } from '../support/viewports';

test.beforeEach(({ canvas, computer }) => canvas.open(computer));

test('drags to another edge', async ({ canvas, fingers }) => {
  const handle = await canvas.locateToolbarButton('Fold toolbar');

  await fingers.drawStroke(createLine(handle, { x: 228, y: 760 }));

  await expect
    .poll(() => canvas.toolbar.boundingBox())
    .toMatchObject({ x: 200, y: 736, height: 56 });
});

test('moves to another edge without dragging', async ({ canvas }) => {
  await canvas.selectQuickSetting('radio', 'Right');
  await canvas.closeDialog();

  await expect.poll(() => canvas.toolbar.boundingBox()).toMatchObject({ x: 1204, width: 68 });
});

test('leaves the whole picture visible with Fit beside toolbar', async ({
  canvas,
  computer,
  stylus,
}) => {
  await canvas.selectQuickSetting('switch', 'Fit beside toolbar');
  await canvas.closeDialog();

  await stylus.drawStroke([{ x: 84, y: 400 }]);

  await expect.poll(() => listStrokeStarts(computer)).toEqual([{ x: 0, y: 540 }]);
});

test('switches the source', async ({ app, canvas, computer }) => {
  await canvas.getToolbarButton('Switch source').click();

  await app.pickSource('Studio lease.pdf');

  await expect.poll(() => computer.platform.windowSystem.raisedWindowIds).toEqual(['document']);
});

test.describe('on a phone', () => {
  test.use({ viewport: VIEWPORTS.phone });

  test('returns folded on the left edge after a restart', async ({ canvas, computer, fingers }) => {
    await canvas.getToolbarButton('Fold toolbar').tap();
    const handle = await canvas.locateToolbarButton('Unfold toolbar');
    await fingers.drawStroke(createLine(handle, { x: 20, y: 228 }));
    await expect.poll(() => canvas.toolbar.boundingBox()).toMatchObject({ x: 8, y: 200 });

    await canvas.reopen(computer);

    await expect
      .poll(() => canvas.toolbar.boundingBox())
      .toEqual({ x: 8, y: 200, width: 68, height: 152 });
  });

  test('scrolls its shortcuts without pressing one', async ({ canvas, computer, fingers }) => {
    const start = await canvas.locateToolbarButton('Larger');

    await fingers.drawStroke(createLine(start, { ...start, x: start.x - 150 }));

    await expect(canvas.getToolbarButton('Save')).toBeInViewport({ ratio: 0.95 });
    expect(listReceivedKeys(computer)).toEqual([]);
  });
});
