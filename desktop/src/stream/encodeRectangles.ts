import type { FrameRectangle, Rectangle } from '@nibwire/protocol';

import type { CapturedPicture } from './CapturedPicture';
import { encodeJpeg, encodePng } from './encodeImage';
import { MAX_IMAGE_BYTE_COUNT } from './FrameSender';
import { splitInHalf } from './rectangles';

export type ImageFormat =
  { encoding: 'png' } | { encoding: 'jpeg'; scale: number; quality: number };

/** Encodes in parallel. A rectangle whose image does not fit in a message is split. */
export async function encodeRectangles(
  picture: CapturedPicture,
  rectangles: Rectangle[],
  format: ImageFormat,
): Promise<FrameRectangle[]> {
  const results = rectangles.map((bounds) => encodeRectangle(picture, bounds, format));
  return (await Promise.all(results)).flat();
}

async function encodeRectangle(
  picture: CapturedPicture,
  bounds: Rectangle,
  format: ImageFormat,
): Promise<FrameRectangle[]> {
  const data = await (format.encoding === 'png'
    ? encodePng(picture.readPixels(bounds))
    : encodeJpeg(picture.readApproximatePixels(bounds, format.scale), format.quality));
  if (data.length <= MAX_IMAGE_BYTE_COUNT) return [{ ...bounds, encoding: format.encoding, data }];
  return encodeRectangles(picture, splitInHalf(bounds), format);
}
