import { DOMMatrix, type SKRSContext2D } from '@napi-rs/canvas';
import {
  clamp,
  containsPoint,
  type KeyCode,
  type Point,
  type Rectangle,
  uniteRectangles,
} from '@nibwire/protocol';

import type { PenEvent } from '../../../desktop/src/platform/types';
import { ARTWORK_BOUNDS, drawArtwork } from './drawArtwork';
import { drawClipped, fillRectangle } from './drawing';
import { createSquare, subtractPoints } from './geometry';
import { InkLayer } from './InkLayer';
import {
  BRUSH_SIZES,
  type BrushSettings,
  CONTENT_BOUNDS,
  DEFAULT_BRUSH,
  drawPaintControls,
  findControl,
  PAINT_COLORS,
  VIEW_BOUNDS,
} from './paintControls';
import type { Application, ViewChange } from './types';

const PAPER_COLOR = '#fffdf8';
const MIN_ZOOM = 0.2;
const MAX_ZOOM = 16;

function transformPoint({ a, b, c, d, e, f }: DOMMatrix, { x, y }: Point): Point {
  return { x: a * x + c * y + e, y: b * x + d * y + f };
}

/** Returns the bounding rectangle of the transformed corners, with 1 px for antialiasing. */
function transformBounds(matrix: DOMMatrix, { x, y, width, height }: Rectangle): Rectangle {
  return [x, x + width]
    .flatMap((cornerX) => [y, y + height].map((cornerY) => ({ x: cornerX, y: cornerY })))
    .map((corner) => createSquare(transformPoint(matrix, corner), 1))
    .reduce(uniteRectangles);
}

export class PaintApplication implements Application {
  readonly colors = PAINT_COLORS;
  readonly ink = new InkLayer();
  private brush = DEFAULT_BRUSH;
  /** Maps artwork coordinates to window coordinates. */
  private view = new DOMMatrix().translate(
    VIEW_BOUNDS.x + (VIEW_BOUNDS.width - ARTWORK_BOUNDS.width) / 2,
    VIEW_BOUNDS.y + (VIEW_BOUNDS.height - ARTWORK_BOUNDS.height) / 2,
  );
  /** null when the current contact began outside VIEW_BOUNDS. */
  private contactTool: BrushSettings['tool'] | null = null;
  private previousPosition: Point = { x: 0, y: 0 };

  constructor(private readonly heldKeys: readonly KeyCode[]) {}

  drawContent(context: SKRSContext2D, region: Rectangle): void {
    const { a, b, c, d, e, f } = this.view;
    const rotationDegrees = Math.round((Math.atan2(b, a) * 180) / Math.PI);
    const viewLabel = `${Math.round(this.getZoom() * 100)}%  ·  ${rotationDegrees}°`;
    drawPaintControls(context, this.brush, viewLabel);
    fillRectangle(context, VIEW_BOUNDS, '#17171c');
    drawClipped(context, VIEW_BOUNDS, () => {
      context.transform(a, b, c, d, e, f);
      drawClipped(context, ARTWORK_BOUNDS, () => {
        drawArtwork(context);
        this.ink.drawStrokes(context, transformBounds(this.view.inverse(), region));
      });
    });
  }

  handlePenEvent(event: PenEvent): Rectangle | null {
    const { position, pressure } = event;
    if (event.action === 'down') {
      this.beginContact(event);
      const control = findControl(position);
      if (control) return this.updateBrush(control.selection);
    }
    if (this.contactTool === null) return null;
    if (this.contactTool === 'pan') return this.dragView(position);
    const artworkPosition = transformPoint(this.view.inverse(), position);
    const lineWidth = Math.max(1, this.brush.size * pressure);
    return transformBounds(this.view, this.ink.extendStroke(artworkPosition, lineWidth));
  }

  handleKeyPress(code: KeyCode): Rectangle | null {
    if (code === 'B') return this.updateBrush({ tool: 'brush' });
    if (code === 'E') return this.updateBrush({ tool: 'eraser' });
    if (code !== '[' && code !== ']') return null;
    const size = BRUSH_SIZES[BRUSH_SIZES.indexOf(this.brush.size) + (code === '[' ? -1 : 1)];
    return size ? this.updateBrush({ size }) : null;
  }

  handleViewChange({ pivot, translation, scale = 1, clockwiseDegrees = 0 }: ViewChange): Rectangle {
    const zoom = this.getZoom();
    this.view = new DOMMatrix()
      .translate(translation?.x, translation?.y)
      .translate(pivot.x, pivot.y)
      .rotate(clockwiseDegrees)
      .scale(clamp(zoom * scale, MIN_ZOOM, MAX_ZOOM) / zoom)
      .translate(-pivot.x, -pivot.y)
      .multiply(this.view);
    return CONTENT_BOUNDS;
  }

  private beginContact({ position, tool }: PenEvent): void {
    this.previousPosition = position;
    if (!containsPoint(VIEW_BOUNDS, position)) this.contactTool = null;
    else if (this.heldKeys.includes('Space')) this.contactTool = 'pan';
    else this.contactTool = tool === 'eraser' ? 'eraser' : this.brush.tool;

    if (this.contactTool === 'brush') this.ink.beginStroke(this.brush.color);
    if (this.contactTool === 'eraser') this.ink.beginStroke(PAPER_COLOR);
  }

  private dragView(position: Point): Rectangle {
    const pivot = this.previousPosition;
    this.previousPosition = position;
    return this.handleViewChange({ pivot, translation: subtractPoints(position, pivot) });
  }

  private updateBrush(selection: Partial<BrushSettings>): Rectangle {
    this.brush = { ...this.brush, ...selection };
    return CONTENT_BOUNDS;
  }

  private getZoom(): number {
    return Math.hypot(this.view.a, this.view.b);
  }
}
