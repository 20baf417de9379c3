import { constants } from 'node:zlib';

import { PNG } from 'pngjs';
import sharp, { type Sharp } from 'sharp';

import { getArea } from './rectangles';
import type { RgbImage } from './RgbImage';

/** A smaller image encodes in less time than a round trip to sharp's thread pool takes. */
const MIN_THREAD_POOL_AREA = 96 * 96;
/** Twice as fast as the default, 6, for 5% more bytes. */
const DEFLATE_LEVEL = 3;
/** Most ink fits in one chunk; the default allocates 32 KB for each image. */
const DEFLATE_CHUNK_BYTE_COUNT = 1_024;
const PNG_COLOR_TYPE_RGB = 2;
const PNG_FILTER_NONE = 0;

// No image is encoded twice, and each is too small to share between threads.
sharp.cache(false);
sharp.concurrency(1);

export async function encodePng(image: RgbImage): Promise<Uint8Array> {
  if (getArea(image) >= MIN_THREAD_POOL_AREA) {
    return createPipeline(image).png({ compressionLevel: DEFLATE_LEVEL }).toBuffer();
  }
  const { width, height, pixels } = image;
  return PNG.sync.write({ width, height, data: pixels } as PNG, {
    colorType: PNG_COLOR_TYPE_RGB,
    inputColorType: PNG_COLOR_TYPE_RGB,
    inputHasAlpha: false,
    filterType: PNG_FILTER_NONE,
    deflateChunkSize: DEFLATE_CHUNK_BYTE_COUNT,
    deflateLevel: DEFLATE_LEVEL,
    deflateStrategy: constants.Z_DEFAULT_STRATEGY,
  });
}

export function encodeJpeg(image: RgbImage, quality: number): Promise<Uint8Array> {
  return createPipeline(image).jpeg({ quality, optimiseCoding: false }).toBuffer();
}

function createPipeline({ width, height, pixels }: RgbImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}
