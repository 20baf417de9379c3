import type { SKRSContext2D } from '@napi-rs/canvas';
import type { Rectangle } from '@nibwire/protocol';

import {
  createVerticalGradient,
  drawClipped,
  fillCircle,
  fillPath,
  fillRectangle,
} from './drawing';

export const ARTWORK_BOUNDS: Rectangle = { x: 0, y: 0, width: 980, height: 700 };

const { width: WIDTH, height: HEIGHT } = ARTWORK_BOUNDS;
const HORIZON_Y = 480;
const SUN = { x: 610, y: 262 };
const SKY = { ...ARTWORK_BOUNDS, height: HORIZON_Y };
const LAKE = { x: 0, y: HORIZON_Y, width: WIDTH, height: HEIGHT - HORIZON_Y };

/** Returns a repeatable pseudorandom number in 0–1. */
function getNoise(seed: number): number {
  return Math.abs(Math.sin(seed * 91.7) * 4_375.85) % 1;
}

function joinPathData(count: number, createPathData: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => createPathData(index)).join('');
}

/** Sums triangle waves of rising frequency and falling amplitude. */
function createRidgePath(baseY: number, amplitude: number, phase: number): string {
  const outline = joinPathData(WIDTH / 7 + 1, (index) => {
    const elevation = [1, 2.3, 5.1, 11.7].reduce(
      (sum, frequency) => sum + Math.asin(Math.sin((index / 13 + phase) * frequency)) / frequency,
      0,
    );
    return `L${index * 7} ${(baseY - elevation * amplitude).toFixed(1)}`;
  });
  return `M0 ${HORIZON_Y}${outline}V${HORIZON_Y}Z`;
}

function createPinePath(x: number, baseY: number, height: number, tierCount: number): string {
  const tierHeight = height / (tierCount + 1);
  return joinPathData(tierCount, (index) => {
    const halfWidth = (index + 1.6) * tierHeight * 0.21;
    const [halfX, fullY] = [halfWidth * 0.3, tierHeight * 2];
    return (
      `M${x} ${baseY - height + index * tierHeight}q${halfX} ${fullY * 0.7} ${halfWidth} ${fullY}` +
      `h${-2 * halfWidth}q${halfWidth - halfX} ${-fullY * 0.3} ${halfWidth} ${-fullY}Z`
    );
  });
}

/** Back to front. */
const RIDGES = [
  { pathData: createRidgePath(292, 42, 5.7), colors: ['#c58bb0', '#ffc9a8'] },
  { pathData: createRidgePath(362, 30, 0.9), colors: ['#7d64a5', '#eda3a3'] },
  { pathData: createRidgePath(428, 19, 3.6), colors: ['#1d2664', '#8a6aa0'] },
];

const FAR_PINES_PATH = joinPathData(56, (index) =>
  createPinePath(WIDTH - index * 6, HORIZON_Y, (62 - index) * (0.5 + getNoise(index) / 2), 2),
);

const NEAR_PINES_PATH = joinPathData(8, (index) =>
  createPinePath(
    16 + index * 35,
    632 + index * 7,
    (330 - index * 32) * (0.7 + getNoise(index + 3) * 0.4),
    10,
  ),
);

const SHORE_PATH = 'M0 604q130 0 250 54t210 42H0Z';
const BOAT_PATH = 'M716 580h66l-11 11h-46ZM750 576v-76q24 38 28 76ZM746 576v-60l-25 60Z';
const BIRDS_PATH = ['372 150', '412 128', '428 166']
  .map((start) => `M${start}q8-6 14 3 6-9 14-5-9 0-14 9-5-8-14-7Z`)
  .join('');

function drawSkyAndMountains(context: SKRSContext2D): void {
  const skyColors = ['#a9b4ea', '#f6bfc6', '#ffdcae', '#fff0c9'];
  fillRectangle(context, SKY, createVerticalGradient(context, 0, 400, skyColors));
  for (const radius of [170, 128, 92]) fillCircle(context, SUN, radius, '#fff6dc30');
  fillCircle(context, SUN, 62, '#fffaea');
  for (const { pathData, colors } of RIDGES) {
    fillPath(context, pathData, createVerticalGradient(context, 220, HORIZON_Y, colors));
  }
  fillPath(context, FAR_PINES_PATH, '#3b3670');
}

function drawLake(context: SKRSContext2D): void {
  drawClipped(context, LAKE, () => {
    // Mirrors the scene at the horizon, foreshortened so that the sun's reflection is visible.
    context.transform(1, 0, 0, -0.6, 0, HORIZON_Y * 1.6);
    drawSkyAndMountains(context);
  });
  const tint = createVerticalGradient(context, HORIZON_Y, HEIGHT, ['#ffe3cf70', '#6f7fc7a0']);
  fillRectangle(context, LAKE, tint);
  for (let index = 0; index < 26; index++) {
    const width = 24 + getNoise(index) * 110;
    const x = SUN.x - width / 2 + (getNoise(index + 40) - 0.5) * (90 + index * 16);
    fillRectangle(context, { x, y: HORIZON_Y + 8 + index * 8, width, height: 2 }, '#fff6e080', 1);
  }
}

export function drawArtwork(context: SKRSContext2D): void {
  drawSkyAndMountains(context);
  drawLake(context);
  fillPath(context, BIRDS_PATH + BOAT_PATH, '#3b3670');
  fillPath(context, NEAR_PINES_PATH, '#1f1f4a');
  fillPath(context, SHORE_PATH, '#1f1f4a');
}
