import type { Point, Rectangle, Size } from '@nibwire/protocol';

import { BYTES_PER_PIXEL, type CapturedImage } from '../platform/types';
import type { PixelGrid } from './types';

/** Changed rows with fewer unchanged rows between them form one rectangle. */
const MIN_ROW_GAP = 32;

/** In pixels of the captured image. `right` and `bottom` are exclusive. */
type Edges = Record<'left' | 'top' | 'right' | 'bottom', number>;

/** A copy of the captured pixels, against which each new capture is compared. */
export class ShadowFramebuffer implements PixelGrid {
  readonly pixels: Int32Array;
  private readonly bytes: Buffer;

  constructor(readonly size: Size) {
    this.pixels = new Int32Array(size.width * size.height);
    this.bytes = Buffer.from(this.pixels.buffer);
  }

  /** Copies `image` to `origin` and returns rectangles that contain every pixel that changed. */
  updatePixels(image: CapturedImage, origin: Point): Rectangle[] {
    const { bytes, size } = this;
    const getOffset = (row: number, column: number): number =>
      ((origin.y + row) * size.width + origin.x + column) * BYTES_PER_PIXEL;
    const getImageOffset = (row: number, column: number): number =>
      row * image.bytesPerRow + column * BYTES_PER_PIXEL;
    const isUnchanged = (row: number, left: number, right: number): boolean =>
      image.pixels.compare(
        bytes,
        getOffset(row, left),
        getOffset(row, right),
        getImageOffset(row, left),
        getImageOffset(row, right),
      ) === 0;

    return findChanges(image, isUnchanged).map(({ left, top, right, bottom }) => {
      for (let row = top; row < bottom; row++) {
        image.pixels.copy(
          bytes,
          getOffset(row, left),
          getImageOffset(row, left),
          getImageOffset(row, right),
        );
      }
      return { x: origin.x + left, y: origin.y + top, width: right - left, height: bottom - top };
    });
  }
}

/** Compares only ranges of pixels, which native code does many times faster than a loop. */
function findChanges(
  { width, height }: Size,
  isUnchanged: (row: number, left: number, right: number) => boolean,
): Edges[] {
  const changes: Edges[] = [];
  for (let row = 0; row < height; row++) {
    if (isUnchanged(row, 0, width)) continue;
    let change = changes.at(-1);
    if (!change || row - change.bottom >= MIN_ROW_GAP) {
      change = { left: width, top: row, right: 0, bottom: row };
      changes.push(change);
    }
    change.bottom = row + 1;
    change.left = findLongestLength(change.left, (length) => isUnchanged(row, 0, length));
    change.right =
      width -
      findLongestLength(width - change.right, (length) => isUnchanged(row, width - length, width));
  }
  return changes;
}

/** Returns the greatest length up to `maxLength` that is unchanged, by bisection. */
function findLongestLength(maxLength: number, isUnchanged: (length: number) => boolean): number {
  if (maxLength === 0 || isUnchanged(maxLength)) return maxLength;
  let unchangedLength = 0;
  let changedLength = maxLength;
  while (changedLength - unchangedLength > 1) {
    const length = Math.floor((unchangedLength + changedLength) / 2);
    if (isUnchanged(length)) unchangedLength = length;
    else changedLength = length;
  }
  return unchangedLength;
}
