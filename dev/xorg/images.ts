import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import type { Rectangle, Size } from '@nibwire/protocol';
import sharp from 'sharp';

import { waitUntil } from '../testing/waitUntil';
import type { XorgDesktop } from './XorgDesktop';

export type ColorPredicate = (red: number, green: number, blue: number) => boolean;

export interface RgbImage extends Size {
  pixels: Buffer;
}

/** The colour of every test document. No application's own interface has it. */
export const PAGE_COLOR = '#fffdf0';

const PAGE_TIMEOUT_MS = 120_000;
const STABLE_REPEAT_COUNT = 2;

export function createColorPredicate(hexColor: string): ColorPredicate {
  const value = parseInt(hexColor.slice(1), 16);
  return (red, green, blue) => ((red << 16) | (green << 8) | blue) === value;
}

export async function decodeImage(file: Buffer): Promise<RgbImage> {
  const { data, info } = await sharp(file)
    .removeAlpha()
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, pixels: data };
}

/** Uses ImageMagick, so the result does not depend on the companion's capturer. */
export async function captureDesktop(desktop: XorgDesktop): Promise<RgbImage> {
  const filePath = path.join(desktop.homeDirectory, 'screenshot.tiff');
  await desktop.runCommand('import', ['-window', 'root', '-depth', 8, filePath]);
  return decodeImage(await readFile(filePath));
}

/** Returns the bounding rectangle of the matching pixels in `region`, or null without any. */
export function findColorBounds(
  { width, height, pixels }: RgbImage,
  isMatch: ColorPredicate,
  region: Rectangle = { x: 0, y: 0, width, height },
): Rectangle | null {
  let [left, top, right, bottom] = [width, height, -1, -1];
  for (let y = Math.ceil(region.y); y < region.y + region.height; y++) {
    for (let x = Math.ceil(region.x); x < region.x + region.width; x++) {
      const offset = (y * width + x) * 3;
      if (
        !isMatch(
          pixels.readUInt8(offset),
          pixels.readUInt8(offset + 1),
          pixels.readUInt8(offset + 2),
        )
      )
        continue;
      left = Math.min(left, x);
      right = Math.max(right, x);
      top = Math.min(top, y);
      bottom = y;
    }
  }
  return right < 0 ? null : { x: left, y: top, width: right - left + 1, height: bottom - top + 1 };
}

/**
 * Returns the visible part of the open document, in desktop coordinates. `x` and `width` are those
 * of its top row, which excludes the layer thumbnail beside it in Krita.
 */
export async function findPageBounds(desktop: XorgDesktop): Promise<Rectangle | null> {
  const screenshot = await captureDesktop(desktop);
  const isPage = createColorPredicate(PAGE_COLOR);
  const bounds = findColorBounds(screenshot, isPage);
  const topRow = bounds && findColorBounds(screenshot, isPage, { ...bounds, height: 1 });
  return topRow && { ...topRow, height: bounds.height };
}

/** Waits until consecutive screenshots show the document at the same position. */
export function waitForPageBounds(desktop: XorgDesktop): Promise<Rectangle> {
  let previousBounds: Rectangle | null = null;
  let repeatCount = 0;
  return waitUntil(async () => {
    const bounds = await findPageBounds(desktop);
    repeatCount = isDeepStrictEqual(bounds, previousBounds) ? repeatCount + 1 : 0;
    previousBounds = bounds;
    return repeatCount >= STABLE_REPEAT_COUNT ? bounds : null;
  }, PAGE_TIMEOUT_MS);
}
