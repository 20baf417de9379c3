import { GlobalFonts, Path2D, type SKRSContext2D } from '@napi-rs/canvas';
import type { Point, Rectangle } from '@nibwire/protocol';

import { createSquare } from './geometry';

const REGULAR_FONT = 'Inter_400Regular';
const BOLD_FONT = 'Inter_600SemiBold';

GlobalFonts.registerFromPath(
  require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  REGULAR_FONT,
);
GlobalFonts.registerFromPath(
  require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
  BOLD_FONT,
);

const ICON_GRID_SIZE = 24;

/** SVG path data of outlines on a grid of ICON_GRID_SIZE. */
const ICON_PATHS = {
  brush: 'M10 13 19 3.5q2-.5 1.5 1.5L12 15ZM9 15q-4 0-4 3t-2 2.5q8 1.5 7.5-4Z',
  eraser: 'M20 20H8l-4.5-4.5L14 5l6.5 6.5L12 20M8.5 10.5 15 17',
  pan: 'M12 3v18M3 12h18M9 6l3-3 3 3M9 18l3 3 3-3M6 9l-3 3 3 3M18 9l3 3-3 3',
  document: 'M6 3h8l4 4v14H6ZM9.5 12h5M9.5 16h5',
  files: 'M3 5h6l2 3h10v11H3Z',
  mail: 'M3 6h18v13H3ZM3 7l9 7 9-7',
  browser: 'M3 12a9 9 0 1 0 18 0 9 9 0 1 0-18 0h18M12 3q-8 9 0 18 8-9 0-18',
  launcher: 'M5 5h5v5H5ZM14 5h5v5h-5ZM5 14h5v5H5ZM14 14h5v5h-5Z',
  wifi: 'M3 9.5q9-8 18 0M7 14q5-4.5 10 0M11.5 18.5h1',
  battery: 'M2 7.5h17v9H2ZM22 11v2M5 10.5v3h8v-3ZM5 12h8',
  minimize: 'M6 12h12',
  maximize: 'M6 6h12v12H6Z',
  close: 'M6 6l12 12M18 6 6 18',
};

export type IconName = keyof typeof ICON_PATHS;
type Fill = SKRSContext2D['fillStyle'];

interface TextStyle extends Point {
  size: number;
  color: string;
  isBold?: boolean;
  align?: 'left' | 'center' | 'right';
}

export function fillRectangle(
  context: SKRSContext2D,
  { x, y, width, height }: Rectangle,
  fill: Fill,
  cornerRadius = 0,
): void {
  context.fillStyle = fill;
  context.beginPath();
  context.roundRect(x, y, width, height, cornerRadius);
  context.fill();
}

export function fillCircle(
  context: SKRSContext2D,
  center: Point,
  radius: number,
  fill: Fill,
): void {
  fillRectangle(context, createSquare(center, radius), fill, radius);
}

export function fillPath(context: SKRSContext2D, pathData: string, fill: Fill): void {
  context.fillStyle = fill;
  context.fill(new Path2D(pathData));
}

/** `y` is the vertical centre of the text. */
export function drawText(context: SKRSContext2D, text: string, style: TextStyle): void {
  context.font = `${style.size}px ${style.isBold ? BOLD_FONT : REGULAR_FONT}`;
  context.fillStyle = style.color;
  context.textAlign = style.align ?? 'left';
  context.textBaseline = 'middle';
  context.fillText(text, style.x, style.y);
}

/** `x` and `y` are the centre of the icon. */
export function drawIcon(
  context: SKRSContext2D,
  name: IconName,
  { x, y, size, color }: Point & { size: number; color: string },
): void {
  context.save();
  context.translate(x - size / 2, y - size / 2);
  context.scale(size / ICON_GRID_SIZE, size / ICON_GRID_SIZE);
  context.strokeStyle = color;
  context.lineWidth = 1.7;
  context.lineCap = 'round';
  context.lineJoin = 'round';
  context.stroke(new Path2D(ICON_PATHS[name]));
  context.restore();
}

/** Calls `draw` with `bounds` as the clip, then restores the state of `context`. */
export function drawClipped(
  context: SKRSContext2D,
  bounds: Rectangle & { cornerRadius?: number },
  draw: () => void,
): void {
  context.save();
  context.beginPath();
  context.roundRect(bounds.x, bounds.y, bounds.width, bounds.height, bounds.cornerRadius ?? 0);
  context.clip();
  draw();
  context.restore();
}

/** Spaces `colors` evenly from `top` to `bottom`. */
export function createVerticalGradient(
  context: SKRSContext2D,
  top: number,
  bottom: number,
  colors: string[],
): Fill {
  const gradient = context.createLinearGradient(0, top, 0, bottom);
  colors.forEach((color, index) => gradient.addColorStop(index / (colors.length - 1), color));
  return gradient;
}
