import { startXournal } from '../../../dev/xorg/startXournal';
import { createLine } from '../../support/Stylus';
import { expect, test as base } from './support/applicationFixtures';
import { parseXournalDocument } from './support/parseXournalDocument';
import type { StreamedApplication } from './support/StreamedApplication';

interface HandwritingFixtures {
  xournal: StreamedApplication;
  /** `line` is the x and y of its start, then of its end, on the page. */
  drawLine: (line: number[]) => Promise<void>;
}

const test = base.extend<HandwritingFixtures>({
  async xournal({ desktop, streamApplication }, provide) {
    await provide(await streamApplication(await startXournal(desktop), 'screen'));
  },

  async drawLine({ xournal, stylus }, provide) {
    await provide(([startX, startY, endX, endY]) => {
      const start = xournal.mapPageToView(startX, startY);
      const end = xournal.mapPageToView(endX, endY);
      const isDot = startX === endX && startY === endY;
      return stylus.drawStroke(isDot ? [start] : createLine(start, end, 4));
    });
  },
});

/** Xournal++'s blue, which the app's own stroke preview does not match. */
const isInk = (red: number, green: number, blue: number) => blue > green + 50 && red >= green;

/** Saves the document, and returns each stroke in the format of `drawLine`. */
async function saveLines(xournal: StreamedApplication) {
  const { strokes } = await xournal.saveDocument(parseXournalDocument);
  return strokes.map(({ points }) =>
    [points[0], points.at(-1)].flatMap(({ x, y }) => [x, y].map(Math.round)),
  );
}

test.describe('a stroke with rising pressure', () => {
  let start, end;

  test.beforeEach(async ({ xournal, stylus }) => {
    [start, end] = [xournal.mapPageToView(100, 300, 0.1), xournal.mapPageToView(500, 380, 1)];
    await stylus.drawStroke(createLine(start, end, 20));
  });

  test('is saved at its position', async ({ xournal }) => {
    const { strokes } = await xournal.saveDocument(parseXournalDocument);

    expect(strokes).toHaveLength(1);
    const [{ points }] = strokes;
    expect(Math.hypot(points[0].x - 100, points[0].y - 300)).toBeLessThan(2);
    expect(Math.hypot(points.at(-1).x - 500, points.at(-1).y - 380)).toBeLessThan(2);
  });

  test('increases in width', async ({ xournal }) => {
    const { strokes } = await xournal.saveDocument(parseXournalDocument);

    const [{ widths }] = strokes;
    expect(widths.at(-1) / widths[0]).toBeGreaterThan(3);
  });

  test('is shown in the app', async ({ xournal }) => {
    const strokeRegion = { ...start, width: end.x - start.x, height: end.y - start.y };

    await expect
      .poll(async () => (await xournal.findInPicture(isInk, strokeRegion))?.width ?? 0)
      .toBeGreaterThan(50);
  });
});

/** "x − 1.1 = i", one line for each stroke. */
// prettier-ignore
const EQUATION = [
  [100, 200, 124, 230], [124, 200, 100, 230],
  [145, 215, 157, 215],
  [185, 190, 185, 230], [200, 230, 200, 230], [215, 190, 215, 230],
  [245, 210, 265, 210], [245, 220, 265, 220],
  [295, 205, 295, 230], [295, 194, 295, 194],
];

test('an equation is written with a palm on the screen', async ({
  xournal,
  drawLine,
  stylus,
  fingers,
}) => {
  await stylus.moveTo(xournal.mapPageToView(100, 200));
  await fingers.press(xournal.mapPageToView(380, 480));

  for (const [index, line] of EQUATION.entries()) {
    await drawLine(line);
    await fingers.moveTo(xournal.mapPageToView(390 + index * 10, 480));
  }
  await fingers.lift();

  expect(await saveLines(xournal)).toEqual(EQUATION);
});

test.describe('after an erasure with the side button', () => {
  const FIRST_LINE = [300, 190, 300, 230];
  const ERASED_LINE = [345, 215, 353, 215];
  const NEXT_LINE = [400, 190, 400, 230];

  test.beforeEach(async ({ drawLine, stylus }) => {
    await drawLine(FIRST_LINE);
    await drawLine(ERASED_LINE);
    await stylus.pressSideButton(1);
    await drawLine(ERASED_LINE);
    await stylus.releaseSideButton(1);
  });

  test('the pen writes again', async ({ xournal, drawLine }) => {
    await drawLine(NEXT_LINE);

    expect(await saveLines(xournal)).toEqual([FIRST_LINE, NEXT_LINE]);
  });

  test('Undo and Redo treat the erasure as one step', async ({ xournal, drawLine, canvas }) => {
    await drawLine(NEXT_LINE);

    for (const name of ['Undo', 'Undo', 'Redo']) await canvas.getToolbarButton(name).tap();

    expect(await saveLines(xournal)).toEqual([FIRST_LINE]);
  });
});
