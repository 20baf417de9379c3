import { test as base } from '@playwright/test';

import { createLinuxCapturer, createLinuxPlatform } from '../../../../desktop/src/platform/linux';
import type { Platform, ScreenCapturer } from '../../../../desktop/src/platform/types';
import { createInputTestDevices } from '../../../../dev/xorg/createInputTestDevices';
import { XorgDesktop } from '../../../../dev/xorg/XorgDesktop';
import { EventWindow } from './EventWindow';

interface PlatformFixtures {
  /** This process has its environment for the duration of the test. */
  desktop: XorgDesktop;
  platform: Platform;
  capturer: ScreenCapturer;
  eventWindow: EventWindow;
}

export const test = base.extend<PlatformFixtures>({
  async desktop({}, provide) {
    const desktop = await XorgDesktop.start();
    const originalEnvironment = process.env;
    process.env = { ...originalEnvironment, ...desktop.environment };
    await provide(desktop);
    process.env = originalEnvironment;
    await desktop.stop();
  },

  async platform({ desktop: _desktop }, provide) {
    const platform = createLinuxPlatform(createInputTestDevices);
    await provide(platform);
    platform.close();
  },

  async capturer({ desktop: _desktop }, provide) {
    const capturer = createLinuxCapturer();
    await provide(capturer);
    capturer.close();
  },

  async eventWindow({ desktop }, provide) {
    const eventWindow = await EventWindow.open(desktop, 'Events');
    await eventWindow.loadKeymap();
    await provide(eventWindow);
  },
});
