import type { Rectangle, Size } from '@nibwire/protocol';

import { RgbImage } from './RgbImage';
import type { PixelGrid } from './types';

/**
 * Returns the part `bounds` of `input`, which can be fractional, as an image of `outputSize`. Each
 * pixel is the mean of four samples: several times faster than `scalePixels`, and enough for motion.
 */
export function samplePixels(
  { pixels, size }: PixelGrid,
  bounds: Rectangle,
  outputSize: Size,
): RgbImage {
  const columns = getSampleIndexes(bounds.x, bounds.width, 2 * outputSize.width);
  const rows = getSampleIndexes(bounds.y, bounds.height, 2 * outputSize.height);
  const getRow = (index: number): Int32Array => pixels.subarray((rows[index] ?? 0) * size.width);
  const image = new RgbImage(outputSize);
  const outputRow = new Int32Array(outputSize.width);
  for (let y = 0; y < outputSize.height; y++) {
    sampleRows(getRow(2 * y), getRow(2 * y + 1), columns, outputRow);
    image.appendRow(outputRow);
  }
  return image;
}

function getSampleIndexes(start: number, length: number, sampleCount: number): Int32Array {
  return new Int32Array(sampleCount).map(
    (_, index) => start + ((index + 0.5) * length) / sampleCount,
  );
}

function sampleRows(
  top: Int32Array,
  bottom: Int32Array,
  columns: Int32Array,
  output: Int32Array,
): void {
  for (let x = 0; x < output.length; x++) {
    const left = columns[2 * x] ?? 0;
    const right = columns[2 * x + 1] ?? 0;
    output[x] = averagePair(
      averagePair(top[left] ?? 0, top[right] ?? 0),
      averagePair(bottom[left] ?? 0, bottom[right] ?? 0),
    );
  }
}

/** Averages each channel: the bits that both have, plus half of those that only one has. */
function averagePair(first: number, second: number): number {
  return (first & second & 0xffffff) + (((first ^ second) & 0xfefefe) >> 1);
}
