import { clamp, type FrameRectangle, type Rectangle } from '@nibwire/protocol';

import type { CapturedPicture } from './CapturedPicture';
import { encodeRectangles, splitOversizedRectangles, type ImageFormat } from './encodeRectangles';
import { getMessageByteCount } from './FrameSender';
import { getTotalArea, splitIntoBands } from './rectangles';

const PNG_FORMAT: ImageFormat = { encoding: 'png' };
/** A change up to this area is always lossless; above MAX_LOSSLESS_AREA_PX it never is. */
const ALWAYS_LOSSLESS_AREA_PX = 64 * 64;
const MAX_LOSSLESS_AREA_PX = 384 * 384;
/** Lowers the PNG estimate each time it rules PNG out, so that simpler content is noticed. */
const PNG_ESTIMATE_DECAY = 0.95;
/** Bands are encoded in parallel. */
const BAND_HEIGHT_PX = 224;

// A reduction divides a JPEG's bytes: first by lowering the quality, then by lowering the scale.
const MAX_QUALITY = 85;
const MIN_QUALITY = 40;
const QUALITY_REDUCTION = 2.2;
const MAX_REDUCTION = 400;
/** Simple content would fit the budget at full size, but not encode 30 times a second. */
const MAX_JPEG_PIXEL_COUNT = 960 * 540;
/** A frame above this multiple of its budget is encoded again. */
const MAX_BUDGET_RATIO = 2;

/** Encodes a small change as PNG, and a large one as JPEG of a size that the link sustains. */
export class ChangeEncoder {
  // Measured on the previous change. The JPEG figure is for a reduction of 1.
  private pngBytesPerPixel = 0;
  private jpegBytesPerPixel = 0.15;

  constructor(private readonly picture: CapturedPicture) {}

  async encodeChange(rectangles: Rectangle[], byteBudget: number): Promise<FrameRectangle[]> {
    const area = getTotalArea(rectangles);
    const isAlwaysLossless = area <= ALWAYS_LOSSLESS_AREA_PX;
    if (
      isAlwaysLossless ||
      area <= Math.min(byteBudget / this.pngBytesPerPixel, MAX_LOSSLESS_AREA_PX)
    ) {
      const encoded = await encodeRectangles(this.picture, rectangles, PNG_FORMAT);
      const byteCount = getMessageByteCount(encoded);
      if (!isAlwaysLossless) this.pngBytesPerPixel = byteCount / area;
      if (isAlwaysLossless || byteCount <= byteBudget) {
        return splitOversizedRectangles(this.picture, encoded, PNG_FORMAT);
      }
    }
    this.pngBytesPerPixel *= PNG_ESTIMATE_DECAY;
    const bands = rectangles.flatMap((bounds) => splitIntoBands(bounds, BAND_HEIGHT_PX));
    return this.encodeLossy(bands, byteBudget);
  }

  private async encodeLossy(bands: Rectangle[], byteBudget: number): Promise<FrameRectangle[]> {
    const area = getTotalArea(bands);
    const minAreaReduction = Math.max(area / MAX_JPEG_PIXEL_COUNT, 1);
    const budgetRatio = (this.jpegBytesPerPixel * area) / byteBudget;
    const reduction = clamp(budgetRatio, minAreaReduction, MAX_REDUCTION);
    const format = getJpegFormat(reduction, minAreaReduction);
    const encoded = await encodeRectangles(this.picture, bands, format);
    const byteCount = getMessageByteCount(encoded);
    this.jpegBytesPerPixel = (byteCount * reduction) / area;
    const isTooLarge = byteCount > byteBudget * MAX_BUDGET_RATIO && reduction < MAX_REDUCTION;
    return isTooLarge
      ? this.encodeLossy(bands, byteBudget)
      : splitOversizedRectangles(this.picture, encoded, format);
  }
}

function getJpegFormat(reduction: number, minAreaReduction: number): ImageFormat {
  const areaReduction = Math.max(reduction / QUALITY_REDUCTION, minAreaReduction);
  const qualityLoss = (reduction / areaReduction - 1) / (QUALITY_REDUCTION - 1);
  return {
    encoding: 'jpeg',
    quality: Math.round(MAX_QUALITY - (MAX_QUALITY - MIN_QUALITY) * qualityLoss),
    scale: Math.sqrt(1 / areaReduction),
  };
}
