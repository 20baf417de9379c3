import { ChangePoller } from './ChangePoller';
import { PenTracker } from './PenTracker';

const BOUNDS = { x: 0, y: 0, width: 1920, height: 1080 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Returns a poller that has become idle. */
function startPoller() {
  const polls = { source: [], pen: [] };
  const penTracker = new PenTracker();
  const poller = new ChangePoller(BOUNDS, penTracker, (region) => {
    polls[region === BOUNDS ? 'source' : 'pen'].push(region);
  });
  poller.activateSourcePolling();
  jest.advanceTimersByTime(1_000);
  polls.source.length = 0;

  function movePen() {
    penTracker.recordActivity({ position: { x: 500, y: 300 }, isInContact: true, timestamp: 1 });
    poller.activatePenPolling();
  }
  return { poller, polls, movePen };
}

it('polls an idle source 20 times a second', () => {
  const { polls } = startPoller();

  jest.advanceTimersByTime(1_000);

  expect(polls.source).toHaveLength(20);
});

it('polls the source every 12 ms after input', () => {
  const { poller, polls } = startPoller();

  poller.activateSourcePolling();
  jest.advanceTimersByTime(120);

  expect(polls.source).toHaveLength(10);
});

it('polls around the pen within 2 ms of a sample', () => {
  const { polls, movePen } = startPoller();

  movePen();
  jest.advanceTimersByTime(2);

  expect(polls.pen[0]).toEqual({ x: 404, y: 204, width: 192, height: 192 });
});

it('pauses for 90 ms after a 30 ms capture of the source during a stroke', () => {
  const { poller, polls, movePen } = startPoller();
  movePen();
  poller.activateSourcePolling();

  poller.scheduleSourcePoll(30);
  jest.advanceTimersByTime(90);

  expect(polls.source).toHaveLength(1);
});

it('stops polling around a pen that rests', () => {
  const { polls, movePen } = startPoller();
  movePen();
  jest.advanceTimersByTime(300);
  polls.pen.length = 0;

  jest.advanceTimersByTime(1_000);

  expect(polls.pen).toEqual([]);
});

it('leaves no timer when it is stopped', () => {
  const { poller, movePen } = startPoller();
  movePen();

  poller.stop();

  expect(jest.getTimerCount()).toBe(0);
});
