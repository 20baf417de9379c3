import type { Point, Rectangle } from '@nibwire/protocol';

export function createSquare({ x, y }: Point, halfSide: number): Rectangle {
  return { x: x - halfSide, y: y - halfSide, width: 2 * halfSide, height: 2 * halfSide };
}

export function subtractPoints(first: Point, second: Point): Point {
  return { x: first.x - second.x, y: first.y - second.y };
}

/** The edges count as inside. */
export function containsPoint({ x, y, width, height }: Rectangle, point: Point): boolean {
  return point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height;
}

export function containsRectangle(outer: Rectangle, inner: Rectangle): boolean {
  const bottomRight = { x: inner.x + inner.width, y: inner.y + inner.height };
  return containsPoint(outer, inner) && containsPoint(outer, bottomRight);
}
