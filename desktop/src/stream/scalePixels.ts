import type { Rectangle, Size } from '@nibwire/protocol';

import { RgbImage } from './RgbImage';
import type { PixelGrid } from './types';

/** For each output pixel along one axis: the input pixels that it covers, and their shares. */
interface AxisFilter {
  firstInputIndexes: Int32Array;
  /** `tapCount` weights for each output pixel, padded with zeros. */
  weights: Int32Array;
  tapCount: number;
}

type ChannelSums = Record<'redBlue' | 'green', Int32Array>;

/** The weights of one output pixel add up to this, so a channel's sum fits in 16 bits. */
const WEIGHT_TOTAL = 256;
// Red and blue are 16 bits apart, so one multiplication weights both.
const RED_BLUE_MASK = 0xff00ff;
const GREEN_MASK = 0x00ff00;

/**
 * Returns the part `bounds` of `input` reduced to `gridSize` by area averaging. A pixel's value
 * does not depend on `bounds`, so rectangles that are scaled separately join without a seam.
 */
export function scalePixels(input: PixelGrid, gridSize: Size, bounds: Rectangle): RgbImage {
  const { pixels, size } = input;
  const image = new RgbImage(bounds);
  if (gridSize.width === size.width && gridSize.height === size.height) {
    for (let y = bounds.y; y < bounds.y + bounds.height; y++) {
      image.appendRow(pixels, y * size.width + bounds.x);
    }
    return image;
  }

  const columns = createAxisFilter(size.width, gridSize.width, bounds.x, bounds.width);
  const rows = createAxisFilter(size.height, gridSize.height, bounds.y, bounds.height);
  const left = columns.firstInputIndexes.at(0) ?? 0;
  const right = Math.min((columns.firstInputIndexes.at(-1) ?? 0) + columns.tapCount, size.width);
  const sums = { redBlue: new Int32Array(right - left), green: new Int32Array(right - left) };
  const averagedRow = new Int32Array(right + columns.tapCount);
  const outputRow = new Int32Array(bounds.width);
  rows.firstInputIndexes.forEach((firstY, row) => {
    for (let tap = 0; tap < rows.tapCount; tap++) {
      const weight = rows.weights[row * rows.tapCount + tap];
      if (weight) addWeightedRow(sums, pixels.subarray((firstY + tap) * size.width + left), weight);
    }
    takeAverages(sums, averagedRow.subarray(left));
    averageColumns(averagedRow, columns, outputRow);
    image.appendRow(outputRow);
  });
  return image;
}

function addWeightedRow({ redBlue, green }: ChannelSums, input: Int32Array, weight: number): void {
  for (let x = 0; x < green.length; x++) {
    const pixel = input[x] ?? 0;
    redBlue[x] = (redBlue[x] ?? 0) + Math.imul(pixel & RED_BLUE_MASK, weight);
    green[x] = (green[x] ?? 0) + Math.imul(pixel & GREEN_MASK, weight);
  }
}

function takeAverages({ redBlue, green }: ChannelSums, output: Int32Array): void {
  for (let x = 0; x < green.length; x++) output[x] = packAverage(redBlue[x] ?? 0, green[x] ?? 0);
  redBlue.fill(0);
  green.fill(0);
}

function averageColumns(input: Int32Array, filter: AxisFilter, output: Int32Array): void {
  const { firstInputIndexes, weights, tapCount } = filter;
  for (let x = 0; x < output.length; x++) {
    const firstX = firstInputIndexes[x] ?? 0;
    let redBlue = 0;
    let green = 0;
    for (let tap = 0; tap < tapCount; tap++) {
      const pixel = input[firstX + tap] ?? 0;
      const weight = weights[x * tapCount + tap] ?? 0;
      redBlue = (redBlue + Math.imul(pixel & RED_BLUE_MASK, weight)) | 0;
      green = (green + Math.imul(pixel & GREEN_MASK, weight)) | 0;
    }
    output[x] = packAverage(redBlue, green);
  }
}

/** Divides each channel's sum by WEIGHT_TOTAL, rounding to nearest. */
function packAverage(redBlue: number, green: number): number {
  return (((redBlue + 0x800080) >>> 8) & RED_BLUE_MASK) | (((green + 0x8000) >>> 8) & GREEN_MASK);
}

function createAxisFilter(
  inputLength: number,
  gridLength: number,
  firstOutputIndex: number,
  outputCount: number,
): AxisFilter {
  const tapCount = Math.ceil(inputLength / gridLength) + 1;
  const firstInputIndexes = new Int32Array(outputCount);
  const weights = new Int32Array(outputCount * tapCount);
  for (let index = 0; index < outputCount; index++) {
    const start = ((firstOutputIndex + index) * inputLength) / gridLength;
    const end = ((firstOutputIndex + index + 1) * inputLength) / gridLength;
    firstInputIndexes[index] = Math.floor(start);
    let assignedWeight = 0;
    for (let tap = 0; tap < tapCount; tap++) {
      const coveredLength = Math.min(Math.floor(start) + tap + 1, end) - start;
      const coveredWeight = Math.round((coveredLength / (end - start)) * WEIGHT_TOTAL);
      weights[index * tapCount + tap] = coveredWeight - assignedWeight;
      assignedWeight = coveredWeight;
    }
  }
  return { firstInputIndexes, weights, tapCount };
}
