import { PDFDocument } from '@napi-rs/canvas';

import { PAGE_COLOR } from '../../../../dev/xorg/images';
import { PAGE_SIZE } from '../../../../dev/xorg/startXournal';

/** In points from the page's top-left corner. */
export const SIGNATURE_FIELD = {
  label: 'Signature',
  color: '#d2f0dc',
  x: 70,
  y: 520,
  width: 200,
  height: 44,
};
export const DATE_FIELD = { ...SIGNATURE_FIELD, label: 'Date', color: '#fadcdc', x: 325 };

export function createContractPdf(): Buffer {
  const document = new PDFDocument();
  const context = document.beginPage(PAGE_SIZE.width, PAGE_SIZE.height);
  context.fillStyle = PAGE_COLOR;
  context.fillRect(0, 0, PAGE_SIZE.width, PAGE_SIZE.height);
  for (const { label, color, x, y, width, height } of [SIGNATURE_FIELD, DATE_FIELD]) {
    context.fillStyle = color;
    context.fillRect(x, y, width, height);
    context.fillStyle = 'black';
    context.fillRect(x, y + height, width, 1);
    context.fillText(label, x, y + height + 14);
  }
  document.endPage();
  return document.close();
}
