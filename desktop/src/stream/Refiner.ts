import { clamp, type FrameRectangle, type Size } from '@nibwire/protocol';

import type { CapturedPicture } from './CapturedPicture';
import { encodePng } from './encodeImage';
import { MAX_IMAGE_BYTE_COUNT } from './FrameSender';
import { LossyCells } from './LossyCells';
import { getArea } from './rectangles';

/** Motion has stopped after this long without a JPEG. */
const MOTION_TIMEOUT_MS = 45;
/** While motion continues elsewhere, such as a video, a part is refined after this long. */
const STATIC_PART_TIMEOUT_MS = 600;
/** Bounds the time for which one refinement can delay a change. */
const MAX_AREA_PX = 384 * 384;
const MIN_AREA_PX = 32 * 32;
/** One blank part must not make the detailed ones beside it too large. */
const MAX_AREA_GROWTH = 1.5;
/** Aims below the budget, since a rectangle that exceeds it is encoded again. */
const BUDGET_FRACTION = 0.7;

/** Replaces what was sent as JPEG with PNG once it is static, one frame at a time. */
export class Refiner {
  private readonly lossyCells: LossyCells;
  private oldestLossyAtMs = Infinity;
  private newestLossyAtMs = -Infinity;
  private nextArea = MAX_AREA_PX / 4;

  constructor(
    private readonly picture: CapturedPicture,
    size: Size,
  ) {
    this.lossyCells = new LossyCells(size);
  }

  recordSentRectangles(rectangles: FrameRectangle[], nowMs: number): void {
    for (const rectangle of rectangles) {
      if (rectangle.encoding === 'png') continue;
      this.lossyCells.addRectangle(rectangle, nowMs);
      this.newestLossyAtMs = nowMs;
    }
    if (this.newestLossyAtMs === nowMs) this.oldestLossyAtMs = this.lossyCells.getOldestSentAtMs();
  }

  isInMotion(nowMs: number): boolean {
    return nowMs < this.newestLossyAtMs + MOTION_TIMEOUT_MS;
  }

  /** Returns Infinity when the whole picture is lossless. */
  getDueAtMs(): number {
    if (this.oldestLossyAtMs === Infinity) return Infinity;
    return Math.min(
      this.newestLossyAtMs + MOTION_TIMEOUT_MS,
      this.oldestLossyAtMs + STATIC_PART_TIMEOUT_MS,
    );
  }

  /** Encodes parts in parallel. Returns nothing when no part is due. */
  async encodeNextParts(byteBudget: number, nowMs: number): Promise<FrameRectangle[]> {
    const cutoffMs = this.isInMotion(nowMs) ? nowMs - STATIC_PART_TIMEOUT_MS : this.newestLossyAtMs;
    const partByteBudget = Math.min(byteBudget, MAX_IMAGE_BYTE_COUNT);
    const partCount = Math.floor(byteBudget / partByteBudget);
    const parts = await Promise.all(
      Array.from({ length: partCount }, () => this.encodePart(partByteBudget, cutoffMs)),
    );
    this.oldestLossyAtMs = this.lossyCells.getOldestSentAtMs();
    return parts.filter((part) => part !== null);
  }

  /** Returns null when no part is due, or when the part exceeded the budget and stays due. */
  private async encodePart(byteBudget: number, cutoffMs: number): Promise<FrameRectangle | null> {
    const bounds = this.lossyCells.takeRectangle(cutoffMs, this.nextArea);
    if (!bounds) return null;

    const data = await encodePng(this.picture.readPixels(bounds));
    const budgetRatio = data.length / byteBudget;
    this.nextArea = clamp(
      (getArea(bounds) * BUDGET_FRACTION) / budgetRatio,
      MIN_AREA_PX,
      Math.min(this.nextArea * MAX_AREA_GROWTH, MAX_AREA_PX),
    );
    if (budgetRatio <= 1) return { encoding: 'png', data, ...bounds };
    this.lossyCells.addRectangle(bounds, cutoffMs);
    return null;
  }
}
