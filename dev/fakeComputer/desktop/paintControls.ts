import type { SKRSContext2D } from '@napi-rs/canvas';
import { type Point, type Rectangle, uniteRectangles } from '@nibwire/protocol';

import { PAINT_WINDOW } from '../layout';
import { drawIcon, drawText, fillCircle, fillRectangle } from './drawing';
import { TITLE_BAR_HEIGHT } from './drawWindow';
import { createSquare } from './geometry';
import type { WindowColors } from './types';

export interface BrushSettings {
  tool: 'brush' | 'eraser' | 'pan';
  color: string;
  /** The line width in pixels at full pressure. */
  size: number;
}

interface Control {
  center: Point;
  /** What a tap on the control selects. */
  selection: Partial<BrushSettings>;
}

export const BRUSH_SIZES = [4, 8, 16, 28, 44];
export const DEFAULT_BRUSH: BrushSettings = { tool: 'brush', color: '#18181b', size: 16 };
export const PAINT_COLORS: WindowColors = { background: '#26262e', foreground: '#e4e4e7' };

const BAR_THICKNESS = 64;

/** The area between the title bar, the tool bar on the left and the option bar at the bottom. */
export const VIEW_BOUNDS: Rectangle = {
  x: BAR_THICKNESS,
  y: TITLE_BAR_HEIGHT,
  width: PAINT_WINDOW.bounds.width - BAR_THICKNESS,
  height: PAINT_WINDOW.bounds.height - TITLE_BAR_HEIGHT - BAR_THICKNESS,
};

const CONTROL_RADIUS = 22;
const OPTION_BAR_Y = PAINT_WINDOW.bounds.height - BAR_THICKNESS / 2;
// prettier-ignore
const PALETTE = [
  DEFAULT_BRUSH.color, '#ffffff', '#f43f5e', '#fb923c', '#fde047', '#34d399', '#38bdf8', '#a78bfa',
];

const CONTROLS: Control[] = [
  ...(['brush', 'eraser', 'pan'] as const).map((tool, index) => ({
    center: { x: BAR_THICKNESS / 2, y: 80 + index * 52 },
    selection: { tool },
  })),
  ...PALETTE.map((color, index) => ({
    center: { x: 186 + index * 44, y: OPTION_BAR_Y },
    selection: { color },
  })),
  ...BRUSH_SIZES.map((size, index) => ({
    center: { x: 640 + index * 44, y: OPTION_BAR_Y },
    selection: { size },
  })),
];

/** Contains the view and every control. */
export const CONTENT_BOUNDS = CONTROLS.map(({ center }) =>
  createSquare(center, CONTROL_RADIUS),
).reduce(uniteRectangles, VIEW_BOUNDS);

export function findControl({ x, y }: Point): Control | undefined {
  return CONTROLS.find(({ center }) => Math.hypot(x - center.x, y - center.y) <= CONTROL_RADIUS);
}

function drawControl(context: SKRSContext2D, control: Control, brush: BrushSettings): void {
  const { center } = control;
  const { tool, color, size } = control.selection;
  if (tool === brush.tool || color === brush.color || size === brush.size) {
    fillRectangle(context, createSquare(center, CONTROL_RADIUS), tool ? '#7c5cf5' : '#50505e', 12);
  }
  if (tool) drawIcon(context, tool, { ...center, size: 24, color: '#ffffff' });
  if (size) fillCircle(context, center, 1.5 + size / 4, PAINT_COLORS.foreground);
  if (color) {
    fillCircle(context, center, 14.5, '#ffffff50');
    fillCircle(context, center, 13, color);
  }
}

export function drawPaintControls(
  context: SKRSContext2D,
  brush: BrushSettings,
  viewLabel: string,
): void {
  for (const control of CONTROLS) drawControl(context, control, brush);
  const style = { y: OPTION_BAR_Y, size: 15, color: '#a9a9b6' };
  drawText(context, 'Colour', { ...style, x: 102 });
  drawText(context, 'Size', { ...style, x: 576 });
  drawText(context, viewLabel, { ...style, x: 1082, align: 'right' });
}
