import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Point, Rectangle } from '@nibwire/protocol';

import { startXournal } from '../../../dev/xorg/startXournal';
import { mapToView } from '../../../src/domain/viewport';
import { createContractPdf, DATE_FIELD, SIGNATURE_FIELD } from './support/createContractPdf';
import { expect, test as base } from './support/applicationFixtures';
import { parseXournalDocument } from './support/parseXournalDocument';
import type { StreamedApplication } from './support/StreamedApplication';

/** In Xournal++'s toolbar, in desktop coordinates. */
const TEXT_TOOL = { x: 268, y: 110 };

const test = base.extend<{ xournal: StreamedApplication }>({
  async xournal({ desktop, streamApplication }, provide) {
    const pdfPath = path.join(desktop.homeDirectory, 'contract.pdf');
    await writeFile(pdfPath, createContractPdf());
    await provide(await streamApplication(await startXournal(desktop, pdfPath), 'screen'));
  },
});

test.use({ deviceViewport: { width: 844, height: 390 } });

/** Returns loops that fill most of `field`. */
function createSignature(field: Rectangle): Point[] {
  return Array.from({ length: 33 }, (_, index) =>
    mapToView(field, {
      x: 0.15 + index * 0.022 + 0.06 * Math.cos(index * 0.8),
      y: 0.5 - 0.35 * Math.sin(index * 0.8),
    }),
  );
}

function isInside(field: Rectangle, { x, y }: Point) {
  return x > field.x && x < field.x + field.width && y > field.y && y < field.y + field.height;
}

function locateSignatureField(xournal: StreamedApplication) {
  return xournal.waitForColor(SIGNATURE_FIELD.color);
}

test.describe('with the signature field magnified', () => {
  test.beforeEach(async ({ xournal, canvas, fingers }) => {
    await canvas.getToolbarButton('Magnifier').tap();
    const center = mapToView(await locateSignatureField(xournal), { x: 0.5, y: 0.5 });
    await fingers.performGesture({ center, span: 60, scale: 6 });
    await expect.poll(async () => (await locateSignatureField(xournal)).width).toBeGreaterThan(400);
  });

  test('a finger signs inside the field', async ({ xournal, fingers }) => {
    await fingers.drawStroke(createSignature(await locateSignatureField(xournal)));

    const { strokes } = await xournal.saveDocument(parseXournalDocument);
    expect(strokes).toHaveLength(1);
    expect(strokes[0].points.at(-1).x - strokes[0].points[0].x).toBeGreaterThan(100);
    expect(strokes[0].points.filter((point) => !isInside(SIGNATURE_FIELD, point))).toEqual([]);
  });

  test('a tap reaches another field after magnifying stops', async ({ xournal, app, fingers }) => {
    await app.getButton(/^Fit to screen/).tap();
    await app.getButton('Stop magnifying').tap();
    await expect(app.getButton('Stop magnifying')).toBeHidden();

    await fingers.tap(xournal.mapPageToView(DATE_FIELD.x + 20, DATE_FIELD.y + 20));

    const { strokes } = await xournal.saveDocument(parseXournalDocument);
    expect(strokes.map(({ points }) => isInside(DATE_FIELD, points[0]))).toEqual([true]);
  });
});

test('a date is typed into its field', async ({ xournal, app, canvas, fingers, page }) => {
  await fingers.tap(xournal.mapToView(TEXT_TOOL));
  await fingers.tap(xournal.mapPageToView(DATE_FIELD.x + 20, DATE_FIELD.y + 20));

  await canvas.getToolbarButton('Type text').tap();
  await page.getByRole('textbox', { name: 'Text' }).fill('9 août 2027');
  await app.getButton('Type').tap();
  await canvas.waitForPicture();

  const { texts } = await xournal.saveDocument(parseXournalDocument);
  expect(texts.filter((text) => isInside(DATE_FIELD, text))).toMatchObject([
    { text: '9 août 2027' },
  ]);
});
