import { defineConfig } from '@playwright/test';
import which from 'which';

import { VIEWPORTS } from './e2e/support/viewports';

export default defineConfig({
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  workers: '100%',
  reporter: 'list',
  use: {
    viewport: VIEWPORTS.tablet,
    hasTouch: true,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      // Skia needs WebGL, also on a machine without a GPU.
      args: ['--enable-unsafe-swiftshader'],
    },
  },
  projects: [
    { name: 'browser', testDir: 'e2e/browser', fullyParallel: true },
    { name: 'system', testDir: 'e2e/system', timeout: 240_000 },
    ...Object.entries(VIEWPORTS).map(([name, viewport]) => ({
      name: `screenshots-${name}`,
      testDir: 'e2e/screenshots',
      fullyParallel: true,
      use: { viewport },
    })),
  ],
});
