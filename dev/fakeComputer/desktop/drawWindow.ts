import type { SKRSContext2D } from '@napi-rs/canvas';
import { containsRectangle, type HostOs, type Rectangle } from '@nibwire/protocol';

import type { DesktopWindow } from '../../../desktop/src/platform/types';
import { drawClipped, drawIcon, drawText, fillCircle, fillRectangle } from './drawing';
import type { Application, WindowColors } from './types';

export const TITLE_BAR_HEIGHT = 44;

const CORNER_RADIUS = 10;
const EMPTY_WINDOW_COLORS: WindowColors = { background: '#fafafa', foreground: '#27272a' };

function drawTitleBar(
  context: SKRSContext2D,
  os: HostOs,
  { title, applicationName, bounds }: DesktopWindow,
  color: string,
): void {
  const y = TITLE_BAR_HEIGHT / 2;
  const style = { y, size: 15, color };
  if (os === 'mac') {
    ['#ff5f57', '#febc2e', '#28c840'].forEach((fill, index) => {
      fillCircle(context, { x: 24 + index * 23, y }, 7, fill);
    });
    drawText(context, title, { ...style, x: bounds.width / 2, align: 'center', isBold: true });
    return;
  }
  drawText(context, `${title} – ${applicationName}`, { ...style, x: 20 });
  (['close', 'maximize', 'minimize'] as const).forEach((icon, index) => {
    drawIcon(context, icon, { x: bounds.width - 28 - index * 50, y, size: 20, color });
  });
}

/** Stacks translucent outlines, which is much faster than `shadowBlur` at this size. */
function drawShadow(context: SKRSContext2D, { x, y, width, height }: Rectangle): void {
  context.strokeStyle = '#00000005';
  context.beginPath();
  context.roundRect(x + 6, y + 14, width - 12, height - 12, CORNER_RADIUS);
  for (let lineWidth = 10; lineWidth <= 80; lineWidth *= 1.2) {
    context.lineWidth = lineWidth;
    context.stroke();
  }
}

/** Returns true when `region` lies inside the window, clear of its rounded corners. */
export function coversRegion({ bounds }: DesktopWindow, region: Rectangle): boolean {
  const height = bounds.height - 2 * CORNER_RADIUS;
  return containsRectangle({ ...bounds, y: bounds.y + CORNER_RADIUS, height }, region);
}

/** `region` is the part of the desktop that is being redrawn. */
export function drawWindow(
  context: SKRSContext2D,
  os: HostOs,
  window: DesktopWindow,
  application: Application | undefined,
  region: Rectangle,
): void {
  const { bounds } = window;
  const colors = application?.colors ?? EMPTY_WINDOW_COLORS;
  if (!coversRegion(window, region)) drawShadow(context, bounds);
  drawClipped(context, { ...bounds, cornerRadius: CORNER_RADIUS }, () => {
    fillRectangle(context, bounds, colors.background);
    context.translate(bounds.x, bounds.y);
    drawTitleBar(context, os, window, colors.foreground);
    application?.drawContent(context, {
      ...region,
      x: region.x - bounds.x,
      y: region.y - bounds.y,
    });
  });
}
