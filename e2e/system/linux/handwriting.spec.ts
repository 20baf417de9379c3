import { startXournal } from '../../../dev/xorg/startXournal';
import { createLine } from '../../support/Stylus';
import { expect, test as base } from './support/applicationFixtures';
import { parseXournalDocument } from './support/parseXournalDocument';
import type { StreamedApplication } from './support/StreamedApplication';

const test = base.extend<{ xournal: StreamedApplication }>({
  async xournal({ desktop, streamApplication }, provide) {
    await provide(await streamApplication(await startXournal(desktop), 'screen'));
  },
});

/** Xournal++'s blue, which the app's own stroke preview does not match. */
const isInk = (red: number, green: number, blue: number) => blue > green + 50 && red >= green;

test('a stroke with rising pressure is saved at its position and shown in the app', async ({
  xournal,
  stylus,
}) => {
  const [start, end] = [xournal.mapPageToView(100, 300, 0.1), xournal.mapPageToView(500, 380, 1)];
  await stylus.drawStroke(createLine(start, end, 20));

  const { strokes } = await xournal.saveDocument(parseXournalDocument);
  expect(strokes).toHaveLength(1);
  const [{ points, widths }] = strokes;
  expect(Math.hypot(points[0].x - 100, points[0].y - 300)).toBeLessThan(2);
  expect(Math.hypot(points.at(-1).x - 500, points.at(-1).y - 380)).toBeLessThan(2);
  expect(widths.at(-1) / widths[0]).toBeGreaterThan(3);
  const strokeRegion = { ...start, width: end.x - start.x, height: end.y - start.y };
  await expect
    .poll(async () => (await xournal.findInPicture(isInk, strokeRegion))?.width ?? 0)
    .toBeGreaterThan(50);
});

/** "x − 1.1 = i", one line for each stroke: its start and its end on the page. */
// prettier-ignore
const EQUATION = [
  [100, 200, 124, 230], [124, 200, 100, 230],
  [145, 215, 157, 215],
  [185, 190, 185, 230], [200, 230, 200, 230], [215, 190, 215, 230],
  [245, 210, 265, 210], [245, 220, 265, 220],
  [295, 205, 295, 230], [295, 194, 295, 194],
];
const EXTRA_MINUS_SIGN = [345, 215, 353, 215];

test('an equation is written and corrected with a palm on the screen', async ({
  xournal,
  canvas,
  stylus,
  fingers,
}) => {
  const drawLine = ([startX, startY, endX, endY]: number[]) => {
    const [start, end] = [xournal.mapPageToView(startX, startY), xournal.mapPageToView(endX, endY)];
    const isDot = startX === endX && startY === endY;
    return stylus.drawStroke(isDot ? [start] : createLine(start, end, 4));
  };

  await test.step('write', async () => {
    await stylus.moveTo(xournal.mapPageToView(100, 200));
    await fingers.press(xournal.mapPageToView(380, 480));
    for (const [index, line] of [...EQUATION, EXTRA_MINUS_SIGN].entries()) {
      await drawLine(line);
      await fingers.moveTo(xournal.mapPageToView(390 + index * 10, 480));
    }
  });

  await test.step('erase the last minus sign with the side button, then write on', async () => {
    await stylus.pressSideButton(1);
    await drawLine(EXTRA_MINUS_SIGN);
    await stylus.releaseSideButton(1);
    await drawLine([400, 190, 400, 230]);
    await fingers.lift();
  });

  await test.step('undo the last stroke and the erasure, then redo the erasure', async () => {
    for (const name of ['Undo', 'Undo', 'Redo']) await canvas.getToolbarButton(name).tap();
  });

  const { strokes } = await xournal.saveDocument(parseXournalDocument);
  const savedLines = strokes.map(({ points }) =>
    [points[0], points.at(-1)].flatMap(({ x, y }) => [x, y].map(Math.round)),
  );
  expect(savedLines).toEqual(EQUATION);
});
