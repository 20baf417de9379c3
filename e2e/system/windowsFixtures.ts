import { test as baseTest } from '@playwright/test';

import { startPlatformDriver, type PlatformDriver } from '../../dev/wine/startPlatformDriver';
import { TestWindow, type TestWindowOptions } from '../../dev/wine/TestWindow';
import { WineDesktop, type FakeLibrary } from '../../dev/wine/WineDesktop';

const SETUP_TIMEOUT_MS = 300_000;

interface TestFixtures {
  /** An XKB layout name. */
  keyboardLayout: string;
  fakeLibraries: FakeLibrary[];
  /** The shared desktop, with `keyboardLayout` applied. */
  desktop: WineDesktop;
  driver: PlatformDriver;
  openWindow: (options?: TestWindowOptions) => Promise<TestWindow>;
}

export const test = baseTest.extend<TestFixtures, { sharedDesktop: WineDesktop }>({
  keyboardLayout: ['us', { option: true }],
  fakeLibraries: [[], { option: true }],

  sharedDesktop: [
    async ({}, provide) => {
      const desktop = await WineDesktop.start();
      await provide(desktop);
      await desktop.stop();
    },
    { scope: 'worker', timeout: SETUP_TIMEOUT_MS },
  ],

  desktop: async ({ sharedDesktop, keyboardLayout }, provide) => {
    await sharedDesktop.setKeyboardLayout(keyboardLayout);
    await provide(sharedDesktop);
  },

  driver: async ({ desktop, fakeLibraries }, provide) => {
    const driver = await startPlatformDriver(desktop, fakeLibraries);
    await provide(driver);
    await driver.process.stop();
  },

  openWindow: async ({ desktop }, provide) => {
    const windows: TestWindow[] = [];
    await provide(async (options) => {
      const window = await TestWindow.open(desktop, options);
      windows.push(window);
      return window;
    });
    for (const window of windows) await window.close();
  },
});
