import { uniteRectangles, type Point, type Rectangle, type Size } from '@nibwire/protocol';

/** Handling one more rectangle costs about as much as this many more pixels. */
const RECTANGLE_COST_PX = 2_048;
const MAX_RECTANGLE_COUNT = 16;

export function getArea({ width, height }: Size): number {
  return width * height;
}

export function getTotalArea(rectangles: Size[]): number {
  return rectangles.reduce((total, rectangle) => total + getArea(rectangle), 0);
}

/** Returns the smallest rectangle of whole pixels that contains both corners. */
export function roundOutward(topLeft: Point, bottomRight: Point): Rectangle {
  const x = Math.floor(topLeft.x);
  const y = Math.floor(topLeft.y);
  return { x, y, width: Math.ceil(bottomRight.x) - x, height: Math.ceil(bottomRight.y) - y };
}

/** Covers `rectangles` with at most MAX_RECTANGLE_COUNT, uniting those that are close together. */
export function mergeRectangles(rectangles: Rectangle[]): Rectangle[] {
  return rectangles.reduce(addRectangle, []);
}

function addRectangle(rectangles: Rectangle[], added: Rectangle): Rectangle[] {
  const excessAreas = rectangles.map(
    (rectangle) => getArea(uniteRectangles(rectangle, added)) - getArea(rectangle) - getArea(added),
  );
  const minExcessArea = Math.min(...excessAreas);
  const nearest = rectangles[excessAreas.indexOf(minExcessArea)];
  const shouldUnite =
    minExcessArea <= RECTANGLE_COST_PX || rectangles.length >= MAX_RECTANGLE_COUNT;
  if (!nearest || !shouldUnite) return [...rectangles, added];
  const others = rectangles.filter((rectangle) => rectangle !== nearest);
  return addRectangle(others, uniteRectangles(nearest, added));
}

/** Cuts `bounds` into bands of `bandHeight` rows; the last one can be shorter. */
export function splitIntoBands(bounds: Rectangle, bandHeight: number): Rectangle[] {
  return Array.from({ length: Math.ceil(bounds.height / bandHeight) }, (_, bandIndex) => ({
    ...bounds,
    y: bounds.y + bandIndex * bandHeight,
    height: Math.min(bandHeight, bounds.height - bandIndex * bandHeight),
  }));
}

/** Cuts `bounds` across its longer side. */
export function splitInHalf(bounds: Rectangle): Rectangle[] {
  if (bounds.height >= bounds.width) return splitIntoBands(bounds, Math.ceil(bounds.height / 2));
  const width = Math.ceil(bounds.width / 2);
  return [
    { ...bounds, width },
    { ...bounds, x: bounds.x + width, width: bounds.width - width },
  ];
}
