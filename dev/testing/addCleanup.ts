import { afterEach } from '@jest/globals';

const cleanups: (() => unknown)[] = [];

afterEach(runCleanups);

/** Runs `cleanup` after the current Jest test, before the cleanups that were added earlier. */
export function addCleanup(cleanup: () => unknown): void {
  cleanups.push(cleanup);
}

export async function runCleanups(): Promise<void> {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
}
