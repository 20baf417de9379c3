import { clamp, type Point, type Rectangle } from '@nibwire/protocol';

/** A finger that stays within this distance counts as stationary. */
const TOUCH_SLOP_DP = 10;

export function convertToDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

export function measureDistance(first: Point, second: Point): number {
  return Math.hypot(second.x - first.x, second.y - first.y);
}

export function exceedsTouchSlop(start: Point, current: Point): boolean {
  return measureDistance(start, current) > TOUCH_SLOP_DP;
}

/** Returns `point` as fractions of `bounds`, clamped to 0–1. */
export function normalizePoint(bounds: Rectangle, point: Point): Point {
  return {
    x: clamp((point.x - bounds.x) / bounds.width, 0, 1),
    y: clamp((point.y - bounds.y) / bounds.height, 0, 1),
  };
}
