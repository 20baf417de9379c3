import { test as base, expect } from '@playwright/test';

import {
  startFakeComputer,
  type FakeComputer,
  type FakeComputerOptions,
} from '../../dev/fakeComputer/startFakeComputer';
import { servePreview } from '../../dev/testing/servePreview';
import { App } from './App';

interface TestFixtures {
  /** Fails the test when the page throws an uncaught error. */
  app: App;
  /** Starts a fake computer that accepts the preview and closes with the test. */
  startComputer: (options?: FakeComputerOptions) => Promise<FakeComputer>;
  /** "Studio PC", on Windows. */
  computer: FakeComputer;
}

export const test = base.extend<TestFixtures, { previewOrigin: string }>({
  previewOrigin: [
    async ({}, provide) => {
      const server = await servePreview();
      await provide(server.origin);
      server.close();
    },
    { scope: 'worker' },
  ],

  async app({ page, previewOrigin }, provide) {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await provide(new App(page, previewOrigin));
    expect(pageErrors).toEqual([]);
  },

  async startComputer({ previewOrigin }, provide) {
    const computers: FakeComputer[] = [];
    await provide(async (options) => {
      const computer = await startFakeComputer({
        name: 'Studio PC',
        os: 'windows',
        additionalOrigins: [previewOrigin],
        ...options,
      });
      computers.push(computer);
      return computer;
    });
    await Promise.all(computers.map((computer) => computer.close()));
  },

  async computer({ startComputer }, provide) {
    await provide(await startComputer());
  },
});

export { expect };
