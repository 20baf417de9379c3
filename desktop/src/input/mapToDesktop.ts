import type { Point, Rectangle } from '@nibwire/protocol';

/** Converts fractions of `bounds` to desktop coordinates. 1 maps to the last pixel inside it. */
export function mapToDesktop(fraction: Point, bounds: Rectangle): Point {
  return {
    x: bounds.x + Math.min(fraction.x * bounds.width, bounds.width - 1),
    y: bounds.y + Math.min(fraction.y * bounds.height, bounds.height - 1),
  };
}
