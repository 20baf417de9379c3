import type { SKRSContext2D } from '@napi-rs/canvas';
import type { HostOs } from '@nibwire/protocol';

import { FAKE_DISPLAY } from '../layout';
import {
  createVerticalGradient,
  drawIcon,
  drawText,
  fillCircle,
  fillPath,
  fillRectangle,
  type IconName,
} from './drawing';
import { createSquare } from './geometry';

const { width: WIDTH, height: HEIGHT } = FAKE_DISPLAY.bounds;
const LABEL_STYLE = { size: 15, color: '#ffffff' };

/** From the top of the screen to the bottom. */
const WALLPAPER_COLORS: Record<HostOs, string[]> = {
  windows: ['#172f96', '#1b4fd1', '#2b7df0', '#3fa9fc', '#6fd3ff'],
  mac: ['#34207e', '#7131b0', '#c63f9c', '#f7656f', '#ffa358'],
  linux: ['#0b3142', '#0f5560', '#16807a', '#3aa98b', '#8ed1a0'],
};

const LAUNCHER_ITEMS: { icon: IconName; colors: string[]; isRunning?: boolean }[] = [
  { icon: 'launcher', colors: ['#7c8aa5', '#475069'] },
  { icon: 'files', colors: ['#ffce4f', '#f5960b'] },
  { icon: 'browser', colors: ['#3ddbc0', '#0d93a8'] },
  { icon: 'mail', colors: ['#58b9ff', '#2563eb'] },
  { icon: 'brush', colors: ['#c084fc', '#6d3aed'], isRunning: true },
  { icon: 'document', colors: ['#ff8577', '#e11d48'], isRunning: true },
];

function drawWallpaper(context: SKRSContext2D, colors: string[]): void {
  colors.forEach((color, index) => {
    const top = index * 300 - 220;
    const wave = `M0 ${top + 160}c420-420 760 200 1240-80s520-200 680-140V${HEIGHT}H0Z`;
    fillPath(context, wave, createVerticalGradient(context, top, top + 1400, [color, '#120b3a']));
  });
}

function drawLauncher(context: SKRSContext2D, y: number, tileSize: number): void {
  LAUNCHER_ITEMS.forEach(({ icon, colors, isRunning }, index) => {
    const x = WIDTH / 2 + (index - (LAUNCHER_ITEMS.length - 1) / 2) * (tileSize + 16);
    const tile = createSquare({ x, y }, tileSize / 2);
    const fill = createVerticalGradient(context, tile.y, tile.y + tileSize, colors);
    fillRectangle(context, tile, fill, tileSize / 4);
    drawIcon(context, icon, { x, y, size: tileSize * 0.62, color: '#ffffff' });
    if (isRunning) fillCircle(context, { x, y: tile.y + tileSize + 6 }, 2.5, '#ffffff');
  });
}

function drawStatusArea(context: SKRSContext2D, y: number): void {
  drawIcon(context, 'wifi', { x: WIDTH - 172, y, size: 20, color: '#ffffff' });
  drawIcon(context, 'battery', { x: WIDTH - 134, y, size: 24, color: '#ffffff' });
  drawText(context, 'Tue 10:24', { ...LABEL_STYLE, x: WIDTH - 28, y, align: 'right' });
}

function drawTaskbar(context: SKRSContext2D): void {
  fillRectangle(context, { x: 0, y: HEIGHT - 60, width: WIDTH, height: 60 }, '#0d1430d9');
  drawLauncher(context, HEIGHT - 32, 36);
  drawStatusArea(context, HEIGHT - 30);
}

function drawMenuBarAndDock(context: SKRSContext2D, applicationName: string): void {
  fillRectangle(context, { x: 0, y: 0, width: WIDTH, height: 34 }, '#00000040');
  drawText(context, applicationName, { ...LABEL_STYLE, x: 28, y: 17, isBold: true });
  ['File', 'Edit', 'View', 'Help'].forEach((label, index) => {
    drawText(context, label, { ...LABEL_STYLE, x: 120 + index * 58, y: 17, align: 'center' });
  });
  drawStatusArea(context, 17);
  const dock = { x: WIDTH / 2 - 234, y: HEIGHT - 94, width: 468, height: 86 };
  fillRectangle(context, dock, '#ffffff47', 26);
  drawLauncher(context, HEIGHT - 52, 60);
}

/** Draws everything behind the windows. `applicationName` is the foreground application's. */
export function drawBackground(context: SKRSContext2D, os: HostOs, applicationName: string): void {
  drawWallpaper(context, WALLPAPER_COLORS[os]);
  if (os === 'mac') drawMenuBarAndDock(context, applicationName);
  else drawTaskbar(context);
}
