import type { Point } from '@nibwire/protocol';

import type { ViewGesture } from './types';
import { convertToDegrees, exceedsTouchSlop, measureDistance } from './viewGeometry';

const ROTATION_THRESHOLD_DEGREES = 8;
const MAX_SCALE_CHANGE_FOR_ROTATION = 0.1;
// Keeps the scale finite when both fingers report the same position.
const MIN_SPAN_DP = 1;

export type FingerPair = readonly [Point, Point];

/** Measures the pinch, pan and twist of two fingers. It reports nothing until they move. */
export class TwoFingerGesture {
  /** Not wrapped, so it can exceed 180°. */
  private twistDegrees = 0;
  /** The twist at which rotation started; null before that. */
  private rotationOriginDegrees: number | null = null;
  private lastUpdate: ViewGesture | null = null;

  constructor(
    private readonly start: FingerPair,
    private readonly onGesture: (gesture: ViewGesture) => void,
  ) {}

  moveFingers(fingers: FingerPair): void {
    const scale = measureSpan(fingers) / measureSpan(this.start);
    const rotationDegrees = this.updateRotation(fingers, scale);
    const centroid = computeMidpoint(this.start);

    if (!this.lastUpdate) {
      const hasMoved =
        exceedsTouchSlop(this.start[0], fingers[0]) || exceedsTouchSlop(this.start[1], fingers[1]);
      if (!hasMoved && rotationDegrees === null) return;
      const translation = { x: 0, y: 0 };
      this.onGesture({ phase: 'begin', centroid, translation, scale: 1, rotationDegrees: null });
    }

    const midpoint = computeMidpoint(fingers);
    const translation = { x: midpoint.x - centroid.x, y: midpoint.y - centroid.y };
    this.lastUpdate = { phase: 'update', centroid, translation, scale, rotationDegrees };
    this.onGesture(this.lastUpdate);
  }

  finish(): void {
    if (this.lastUpdate) this.onGesture({ ...this.lastUpdate, phase: 'end' });
  }

  private updateRotation(fingers: FingerPair, scale: number): number | null {
    const changeDegrees = measureAngle(fingers) - measureAngle(this.start) - this.twistDegrees;
    this.twistDegrees += wrapDegrees(changeDegrees);

    if (this.rotationOriginDegrees === null) {
      const isTwisted = Math.abs(this.twistDegrees) > ROTATION_THRESHOLD_DEGREES;
      if (!isTwisted || Math.abs(scale - 1) >= MAX_SCALE_CHANGE_FOR_ROTATION) return null;
      this.rotationOriginDegrees = Math.sign(this.twistDegrees) * ROTATION_THRESHOLD_DEGREES;
    }
    return this.twistDegrees - this.rotationOriginDegrees;
  }
}

function computeMidpoint([first, second]: FingerPair): Point {
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

function measureSpan([first, second]: FingerPair): number {
  return Math.max(measureDistance(first, second), MIN_SPAN_DP);
}

function measureAngle([first, second]: FingerPair): number {
  return convertToDegrees(Math.atan2(second.y - first.y, second.x - first.x));
}

/** Returns the equivalent angle from −180° to 180°. */
function wrapDegrees(degrees: number): number {
  return degrees - 360 * Math.round(degrees / 360);
}
