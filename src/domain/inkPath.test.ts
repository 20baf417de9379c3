import { createInkSegment } from './inkPath';

it('widens from 1 dp at no pressure to 5 dp at full pressure', () => {
  const path = createInkSegment({ x: 10, y: 20, pressure: 0 }, { x: 30, y: 20, pressure: 1 });

  expect(path).toBe(
    'M30.00 17.50A2.50 2.50 0 0 1 30.00 22.50L10.00 20.50A0.50 0.50 0 0 1 10.00 19.50Z',
  );
});

it('is a circle when both points are the same', () => {
  const point = { x: 10, y: 20, pressure: 0.25 };

  expect(createInkSegment(point, point)).toBe(
    'M10.00 19.00A1.00 1.00 0 0 1 10.00 21.00L10.00 21.00A1.00 1.00 0 0 1 10.00 19.00Z',
  );
});
