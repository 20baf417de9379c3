import { clamp, type FrameRectangle, type Rectangle } from '@nibwire/protocol';

import type { CapturedPicture } from './CapturedPicture';
import { encodeRectangles, type ImageFormat } from './encodeRectangles';
import { getMessageByteCount } from './FrameSender';
import { getTotalArea, splitIntoBands } from './rectangles';

/** A change up to this area is always lossless; above MAX_LOSSLESS_AREA it never is. */
const ALWAYS_LOSSLESS_AREA = 64 * 64;
const MAX_LOSSLESS_AREA = 384 * 384;
/** Bands are encoded in parallel. */
const BAND_HEIGHT_PX = 272;

/** Each compression level produces about this fraction of the bytes of the one before it. */
const LEVEL_BYTE_RATIO = 0.75;
/** The first levels lower the quality; the others keep the last quality and lower the scale. */
const LEVEL_QUALITIES = [85, 70, 50];
const REDUCED_QUALITY = 50;
const LEVEL_SCALE_RATIO = 0.84;
const MAX_LEVEL = 18;
/** A frame above this multiple of its budget is encoded again. */
const MAX_BUDGET_RATIO = 2;

/** Encodes a small change as PNG, and a large one as JPEG of a size that the link sustains. */
export class ChangeEncoder {
  private level = LEVEL_QUALITIES.length;

  constructor(private readonly picture: CapturedPicture) {}

  async encodeChange(rectangles: Rectangle[], byteBudget: number): Promise<FrameRectangle[]> {
    const area = getTotalArea(rectangles);
    if (area <= MAX_LOSSLESS_AREA) {
      const encoded = await encodeRectangles(this.picture, rectangles, { encoding: 'png' });
      if (area <= ALWAYS_LOSSLESS_AREA || getMessageByteCount(encoded) <= byteBudget)
        return encoded;
    }
    const bands = rectangles.flatMap((bounds) => splitIntoBands(bounds, BAND_HEIGHT_PX));
    return this.encodeLossy(bands, byteBudget);
  }

  private async encodeLossy(bands: Rectangle[], byteBudget: number): Promise<FrameRectangle[]> {
    const usedLevel = this.level;
    const encoded = await encodeRectangles(this.picture, bands, getLevelFormat(usedLevel));
    const budgetRatio = getMessageByteCount(encoded) / byteBudget;
    const levelStep = Math.ceil(Math.log(budgetRatio) / -Math.log(LEVEL_BYTE_RATIO));
    this.level = clamp(usedLevel + Math.max(levelStep, -1), 0, MAX_LEVEL);
    const isTooLarge = budgetRatio > MAX_BUDGET_RATIO && usedLevel < MAX_LEVEL;
    return isTooLarge ? this.encodeLossy(bands, byteBudget) : encoded;
  }
}

function getLevelFormat(level: number): ImageFormat {
  const reductionCount = Math.max(level - LEVEL_QUALITIES.length + 1, 0);
  return {
    encoding: 'jpeg',
    quality: LEVEL_QUALITIES[level] ?? REDUCED_QUALITY,
    scale: LEVEL_SCALE_RATIO ** reductionCount,
  };
}
