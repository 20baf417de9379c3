import type { SKRSContext2D } from '@napi-rs/canvas';
import type { KeyCode, Rectangle } from '@nibwire/protocol';

import type { PenEvent } from '../../../desktop/src/platform/types';
import { DOCUMENT_WINDOW } from '../layout';
import { drawClipped, drawText, fillRectangle } from './drawing';
import { TITLE_BAR_HEIGHT } from './drawWindow';
import { InkLayer } from './InkLayer';
import type { Application } from './types';

const PAGE_COLOR = '#ffffff';
const INK_COLOR = '#1e3a8a';
const HEADING_COLOR = '#18181b';
const BODY_COLOR = '#45454f';

const TEXT_X = 68;
const PAGE: Rectangle = { x: 24, y: 68, width: 532, height: 708 };
const SIGNATURE_FIELD: Rectangle = { x: TEXT_X, y: 624, width: 276, height: 80 };
const DATE_FIELD: Rectangle = { x: 364, y: 664, width: 148, height: 40 };

const CLAUSES = [
  [
    '1. The studio',
    'The landlord lets Studio 4, on the top floor of the Old Print Works,',
    'to the tenant for painting, drawing and teaching.',
  ],
  [
    '2. Term and rent',
    'The lease runs for twelve months from the date below. Rent is',
    'due on the first of each month, and includes light and heat.',
  ],
  [
    '3. Care of the space',
    'The tenant keeps the studio in good order. Paint on the floor is',
    'expected, and does not count as damage.',
  ],
  [
    '4. Ending the lease',
    'Either side may end the lease with two months’ written notice.',
    'The deposit is returned within fourteen days.',
  ],
] as const;

function drawAgreement(context: SKRSContext2D): void {
  const heading = { x: TEXT_X, size: 15, color: HEADING_COLOR, isBold: true };
  const body = { x: TEXT_X, size: 14, color: BODY_COLOR };
  drawText(context, 'OLD PRINT WORKS', { ...heading, y: 116, size: 12, color: '#e11d48' });
  drawText(context, 'Studio lease', { ...heading, y: 150, size: 32 });
  fillRectangle(context, { x: TEXT_X, y: 186, width: 444, height: 1 }, '#e4e4e7');
  CLAUSES.forEach(([title, ...lines], clauseIndex) => {
    const y = 220 + clauseIndex * 90;
    drawText(context, title, { ...heading, y });
    lines.forEach((line, index) => drawText(context, line, { ...body, y: y + 26 + index * 22 }));
  });
  const closing = 'By signing below, the tenant accepts these terms.';
  drawText(context, closing, { ...body, y: 594, color: HEADING_COLOR });
}

function drawField(context: SKRSContext2D, field: Rectangle, label: string): void {
  const bottom = field.y + field.height;
  fillRectangle(context, field, '#3b82f614');
  fillRectangle(context, { ...field, y: bottom, height: 1 }, HEADING_COLOR);
  drawText(context, label, { x: field.x, y: bottom + 20, size: 13, color: BODY_COLOR });
}

export class DocumentApplication implements Application {
  readonly colors = { background: '#f6f6f8', foreground: '#3f3f46' };
  readonly ink = new InkLayer();
  private readonly dateCharacters: string[] = [];

  drawContent(context: SKRSContext2D, region: Rectangle): void {
    fillRectangle(context, { ...DOCUMENT_WINDOW.bounds, x: 0, y: TITLE_BAR_HEIGHT }, '#e2e3e9');
    fillRectangle(context, PAGE, PAGE_COLOR, 4);
    // The ink is below the text, so that the eraser leaves the text intact.
    drawClipped(context, PAGE, () => this.ink.drawStrokes(context, region));
    drawAgreement(context);
    drawField(context, SIGNATURE_FIELD, 'Signature of tenant');
    drawField(context, DATE_FIELD, 'Date');
    drawClipped(context, DATE_FIELD, () => {
      const style = { x: DATE_FIELD.x + 8, y: DATE_FIELD.y + 22, size: 15, color: INK_COLOR };
      drawText(context, this.dateCharacters.join(''), style);
    });
  }

  handlePenEvent({ action, tool, position, pressure }: PenEvent): Rectangle {
    const isEraser = tool === 'eraser';
    if (action === 'down') this.ink.beginStroke(isEraser ? PAGE_COLOR : INK_COLOR);
    return this.ink.extendStroke(position, isEraser ? 20 : 0.6 + 3 * pressure);
  }

  handleKeyPress(code: KeyCode): Rectangle | null {
    if (code !== 'Backspace') return null;
    this.dateCharacters.pop();
    return DATE_FIELD;
  }

  handleText(text: string): Rectangle {
    this.dateCharacters.push(...text.replace(/\p{Control}/gu, ''));
    return DATE_FIELD;
  }
}
