import { calculateDelayMs } from './delay';

describe('calculateDelayMs', () => {
  it('is null before the first round trip', () => {
    expect(calculateDelayMs([])).toBeNull();
  });

  it('halves the median, so one slow ping has no effect', () => {
    expect(calculateDelayMs([20, 900, 20])).toBe(10);
  });

  it('averages the two middle values of an even count', () => {
    expect(calculateDelayMs([100, 20, 60, 8])).toBe(20);
  });

  it.each([
    [4, 0],
    [24, 10],
    [26, 15],
  ])('rounds a round trip of %d ms to a delay of %d ms', (roundTripMs, expectedMs) => {
    expect(calculateDelayMs([roundTripMs])).toBe(expectedMs);
  });

  it('uses only the last 20 round trips', () => {
    expect(calculateDelayMs([...Array(30).fill(400), ...Array(11).fill(20)])).toBe(10);
  });
});
