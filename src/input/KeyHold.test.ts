import { HeldKeys } from '@/api/HeldKeys';

import { KeyHold } from './KeyHold';

let actions: string[];
let hold: KeyHold;

beforeEach(() => {
  jest.useFakeTimers();
  actions = [];
  hold = new KeyHold(new HeldKeys(({ action }) => actions.push(action)), ['Space']);
});

afterEach(() => jest.useRealTimers());

it('needs one release after two presses', () => {
  hold.press();
  hold.press();

  hold.release();

  expect(actions).toEqual(['down', 'up', 'down', 'up']);
});

it('sends key-down when the delay of a press has passed', () => {
  hold.pressAfter(100);

  jest.advanceTimersByTime(100);

  expect(actions).toEqual(['down']);
});

it('taps the keys when a delayed press is released early', () => {
  hold.pressAfter(100);

  hold.release();
  jest.runAllTimers();

  expect(actions).toEqual(['down', 'up']);
});

it('sends nothing when a delayed press is aborted', () => {
  hold.pressAfter(100);

  hold.abort();
  jest.runAllTimers();

  expect(actions).toEqual([]);
});

it('leaves detached keys down', () => {
  hold.press();

  hold.detach();
  hold.release();

  expect(actions).toEqual(['down']);
});
