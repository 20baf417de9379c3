import { jest } from '@jest/globals';

import { addCleanup } from './addCleanup';

/** Fakes timers and clocks for the current Jest test. Real sockets keep working. */
export function installFakeClock(): void {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
  });
  addCleanup(() => jest.useRealTimers());
}
