import { defineConfig } from '@playwright/test';
import which from 'which';

const SCREENSHOT_VIEWPORTS = {
  phone: { width: 360, height: 740 },
  landscape: { width: 844, height: 390 },
  tablet: { width: 1280, height: 800 },
};

export default defineConfig({
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  workers: '75%',
  reporter: 'list',
  use: {
    viewport: SCREENSHOT_VIEWPORTS.tablet,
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
    ...Object.entries(SCREENSHOT_VIEWPORTS).map(([name, viewport]) => ({
      name: `screenshots-${name}`,
      testDir: 'e2e/screenshots',
      fullyParallel: true,
      use: { viewport },
    })),
  ],
});
