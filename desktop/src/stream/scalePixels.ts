import type { Rectangle, Size } from '@nibwire/protocol';

import type { ShadowFramebuffer } from './ShadowFramebuffer';

export interface RgbImage extends Size {
  /** 3 bytes per pixel, without row padding. */
  pixels: Buffer;
}

/** For each output pixel along one axis: the input pixels that it covers, and their shares. */
interface AxisFilter {
  firstInputIndexes: Int32Array;
  /** The weights of output pixel i are at `weightOffsets[i]` up to `weightOffsets[i + 1]`. */
  weightOffsets: Int32Array;
  weights: Int32Array;
}

/** The weights of one output pixel add up to this, so a channel's sum fits in 16 bits. */
const WEIGHT_TOTAL = 256;
// Red and blue are 16 bits apart, so one multiplication weights both.
const RED_BLUE_MASK = 0xff00ff;
const GREEN_MASK = 0x00ff00;
const RED_BLUE_ROUNDING = 0x800080;
const GREEN_ROUNDING = 0x008000;

/**
 * Returns the part `bounds` of `input` reduced to `gridSize` by area averaging. A pixel's value
 * does not depend on `bounds`, so rectangles that are scaled separately join without a seam.
 */
export function scalePixels(input: ShadowFramebuffer, gridSize: Size, bounds: Rectangle): RgbImage {
  const { width, height } = bounds;
  const pixels = Buffer.allocUnsafe(width * height * 3);
  if (gridSize.width === input.size.width && gridSize.height === input.size.height) {
    copyPixels(input, bounds, pixels);
  } else {
    const columns = createAxisFilter(input.size.width, gridSize.width, bounds.x, width);
    const rows = createAxisFilter(input.size.height, gridSize.height, bounds.y, height);
    averagePixels(input, columns, rows, pixels);
  }
  return { width, height, pixels };
}

function copyPixels({ pixels, size }: ShadowFramebuffer, bounds: Rectangle, output: Buffer): void {
  let outputIndex = 0;
  for (let y = bounds.y; y < bounds.y + bounds.height; y++) {
    const start = y * size.width + bounds.x;
    const end = start + bounds.width;
    for (let index = start; index < end; index++)
      writeRgb(output, outputIndex++, pixels[index] ?? 0);
  }
}

function averagePixels(
  { pixels, size }: ShadowFramebuffer,
  columns: AxisFilter,
  rows: AxisFilter,
  output: Buffer,
): void {
  const width = columns.firstInputIndexes.length;
  const left = columns.firstInputIndexes[0] ?? 0;
  const right = Math.min(left + columns.weights.length, size.width);
  const averagedRow = new Int32Array(size.width);
  let outputIndex = 0;
  for (let row = 0; row < rows.firstInputIndexes.length; row++) {
    for (let x = left; x < right; x++)
      averagedRow[x] = applyFilter(rows, row, pixels, x, size.width);
    for (let column = 0; column < width; column++) {
      writeRgb(output, outputIndex++, applyFilter(columns, column, averagedRow, 0, 1));
    }
  }
}

/** Returns one output pixel. Input pixel i of the axis is `pixels[offset + i * stride]`. */
function applyFilter(
  { firstInputIndexes, weightOffsets, weights }: AxisFilter,
  outputIndex: number,
  pixels: Int32Array,
  offset: number,
  stride: number,
): number {
  let redBlue = RED_BLUE_ROUNDING;
  let green = GREEN_ROUNDING;
  let pixelIndex = offset + (firstInputIndexes[outputIndex] ?? 0) * stride;
  const weightEnd = weightOffsets[outputIndex + 1] ?? 0;
  for (let index = weightOffsets[outputIndex] ?? 0; index < weightEnd; index++) {
    const pixel = pixels[pixelIndex] ?? 0;
    const weight = weights[index] ?? 0;
    redBlue = (redBlue + Math.imul(pixel & RED_BLUE_MASK, weight)) | 0;
    green = (green + Math.imul(pixel & GREEN_MASK, weight)) | 0;
    pixelIndex += stride;
  }
  return ((redBlue >>> 8) & RED_BLUE_MASK) | ((green >>> 8) & GREEN_MASK);
}

function createAxisFilter(
  inputLength: number,
  gridLength: number,
  firstOutputIndex: number,
  outputCount: number,
): AxisFilter {
  const firstInputIndexes = new Int32Array(outputCount);
  const weightOffsets = new Int32Array(outputCount + 1);
  const weights: number[] = [];
  for (let index = 0; index < outputCount; index++) {
    const start = ((firstOutputIndex + index) * inputLength) / gridLength;
    const end = ((firstOutputIndex + index + 1) * inputLength) / gridLength;
    let assignedWeight = 0;
    for (let inputIndex = Math.floor(start); inputIndex < end; inputIndex++) {
      const coveredFraction = (Math.min(inputIndex + 1, end) - start) / (end - start);
      const weight = Math.round(coveredFraction * WEIGHT_TOTAL) - assignedWeight;
      weights.push(weight);
      assignedWeight += weight;
    }
    firstInputIndexes[index] = Math.floor(start);
    weightOffsets[index + 1] = weights.length;
  }
  return { firstInputIndexes, weightOffsets, weights: Int32Array.from(weights) };
}

function writeRgb(output: Buffer, pixelIndex: number, pixel: number): void {
  output[pixelIndex * 3] = pixel >> 16;
  output[pixelIndex * 3 + 1] = pixel >> 8;
  output[pixelIndex * 3 + 2] = pixel;
}
