import type { Point, Rectangle } from '@nibwire/protocol';

export function createSquare({ x, y }: Point, halfSide: number): Rectangle {
  return { x: x - halfSide, y: y - halfSide, width: 2 * halfSide, height: 2 * halfSide };
}

export function subtractPoints(first: Point, second: Point): Point {
  return { x: first.x - second.x, y: first.y - second.y };
}
