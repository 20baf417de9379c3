import type { FrameRectangle, Rectangle } from '@nibwire/protocol';

import type { CapturedPicture } from './CapturedPicture';
import { encodeJpeg, encodePng } from './encodeImage';
import { MAX_IMAGE_BYTE_COUNT } from './FrameSender';
import { splitInHalf } from './rectangles';

export type ImageFormat =
  { encoding: 'png' } | { encoding: 'jpeg'; scale: number; quality: number };

/** Encodes in parallel. */
export function encodeRectangles(
  picture: CapturedPicture,
  rectangles: Rectangle[],
  format: ImageFormat,
): Promise<FrameRectangle[]> {
  const results = rectangles.map(async (bounds) => {
    const data = await (format.encoding === 'png'
      ? encodePng(picture.readPixels(bounds))
      : encodeJpeg(picture.readApproximatePixels(bounds, format.scale), format.quality));
    // In Node 20, `{ ...bounds, data }` creates new hidden classes on every call.
    const { x, y, width, height } = bounds;
    return { x, y, width, height, encoding: format.encoding, data };
  });
  return Promise.all(results);
}

/** Encodes each rectangle that does not fit in a message again, in smaller parts. */
export async function splitOversizedRectangles(
  picture: CapturedPicture,
  rectangles: FrameRectangle[],
  format: ImageFormat,
): Promise<FrameRectangle[]> {
  const oversized = rectangles.filter(({ data }) => data.length > MAX_IMAGE_BYTE_COUNT);
  if (oversized.length === 0) return rectangles;
  const others = rectangles.filter((rectangle) => !oversized.includes(rectangle));
  const halves = await encodeRectangles(picture, oversized.flatMap(splitInHalf), format);
  return splitOversizedRectangles(picture, [...others, ...halves], format);
}
