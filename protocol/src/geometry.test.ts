import { containsRectangle, intersectRectangles, uniteRectangles } from './geometry';

const SQUARE = { x: -10, y: -10, width: 20, height: 20 };
const STRIP = { x: 5, y: 0, width: 30, height: 4 };

it('counts a rectangle as inside itself', () => {
  expect(containsRectangle(SQUARE, SQUARE)).toBe(true);
});

it('does not count a rectangle that crosses an edge as inside', () => {
  expect(containsRectangle(SQUARE, STRIP)).toBe(false);
});

it('intersects overlapping rectangles', () => {
  expect(intersectRectangles(SQUARE, STRIP)).toEqual({ x: 5, y: 0, width: 5, height: 4 });
});

it('finds no intersection of rectangles that only share an edge', () => {
  expect(intersectRectangles(SQUARE, { ...STRIP, x: 10 })).toBeNull();
});

it('unites rectangles into their bounding rectangle', () => {
  expect(uniteRectangles(SQUARE, STRIP)).toEqual({ x: -10, y: -10, width: 45, height: 20 });
});
