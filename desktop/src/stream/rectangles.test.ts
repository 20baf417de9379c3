import { mergeRectangles, splitIntoBands } from './rectangles';

const createSquare = (x, y) => ({ x, y, width: 10, height: 10 });

it('unites rectangles that are close together', () => {
  expect(mergeRectangles([createSquare(0, 0), createSquare(20, 0)])).toEqual([
    { x: 0, y: 0, width: 30, height: 10 },
  ]);
});

it('keeps distant rectangles apart', () => {
  expect(mergeRectangles([createSquare(0, 0), createSquare(500, 500)])).toHaveLength(2);
});

it('covers 100 distant rectangles with 16', () => {
  const squares = Array.from({ length: 100 }, (_, index) => createSquare(index * 99, index * 99));

  expect(mergeRectangles(squares)).toHaveLength(16);
});

it('makes the last band shorter', () => {
  expect(splitIntoBands(createSquare(0, 5), 6)).toMatchObject([
    { y: 5, height: 6 },
    { y: 11, height: 4 },
  ]);
});
