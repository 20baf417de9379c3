import { installFakeClock } from '../../../dev/testing/installFakeClock';
import { RateLimiter } from './RateLimiter';

beforeEach(installFakeClock);

function listAllowedTimesMs(timesMs) {
  const limiter = new RateLimiter(2, 1_000);
  return timesMs.filter((timeMs) => {
    jest.advanceTimersByTime(timeMs - performance.now());
    return limiter.tryAcquire();
  });
}

describe('RateLimiter with 2 events a second', () => {
  it('refuses the third event of a second', () => {
    expect(listAllowedTimesMs([0, 10, 999])).toEqual([0, 10]);
  });

  it('allows no burst across the end of a second', () => {
    expect(listAllowedTimesMs([900, 950, 1_050, 1_900])).toEqual([900, 950, 1_900]);
  });

  it('allows two events again after a pause', () => {
    expect(listAllowedTimesMs([0, 10, 5_000, 5_001, 5_002])).toEqual([0, 10, 5_000, 5_001]);
  });
});
