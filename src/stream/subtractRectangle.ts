import { intersectRectangles, type Rectangle } from '@nibwire/protocol';

/** Returns up to four disjoint rectangles that cover `minuend` except for `subtrahend`. */
export function subtractRectangle(minuend: Rectangle, subtrahend: Rectangle): Rectangle[] {
  const overlap = intersectRectangles(minuend, subtrahend);
  if (!overlap) return [minuend];
  const overlapRight = overlap.x + overlap.width;
  const overlapBottom = overlap.y + overlap.height;
  return [
    { ...minuend, height: overlap.y - minuend.y },
    { ...minuend, y: overlapBottom, height: minuend.y + minuend.height - overlapBottom },
    { ...overlap, x: minuend.x, width: overlap.x - minuend.x },
    { ...overlap, x: overlapRight, width: minuend.x + minuend.width - overlapRight },
  ].filter(({ width, height }) => width > 0 && height > 0);
}
