import { installFakeClock } from '../../dev/testing/installFakeClock';
import { RetrySchedule } from './RetrySchedule';

let attemptSeconds;
let timeoutSeconds;
let schedule;
beforeEach(() => {
  installFakeClock();
  attemptSeconds = [];
  timeoutSeconds = [];
  schedule = new RetrySchedule({
    onAttempt: () => attemptSeconds.push(performance.now() / 1_000),
    onTimeout: () => timeoutSeconds.push(performance.now() / 1_000),
  });
  schedule.start(30_000);
});

describe('RetrySchedule', () => {
  it('attempts at 0, 1, 2 and 4 s, then every 2 s until the timeout', () => {
    jest.runAllTimers();
    expect(attemptSeconds).toEqual([0, 1, 2, 4, 6, 8, 10, 12, 14, 16, 18, 20, 22, 24, 26, 28]);
  });

  it('begins the attempts again when it is restarted', () => {
    jest.advanceTimersByTime(2_500);
    schedule.start(30_000);
    jest.advanceTimersByTime(2_000);
    expect(attemptSeconds).toEqual([0, 1, 2, 2.5, 3.5, 4.5]);
  });

  it('keeps its deadline when it is restarted', () => {
    jest.advanceTimersByTime(20_000);
    schedule.start(30_000);
    jest.runAllTimers();
    expect(timeoutSeconds).toEqual([30]);
  });

  it('has a new deadline after it was stopped', () => {
    jest.advanceTimersByTime(20_000);
    schedule.stop();
    schedule.start(30_000);
    jest.runAllTimers();
    expect(timeoutSeconds).toEqual([50]);
  });
});
