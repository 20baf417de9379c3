import type { HostOs } from '@nibwire/protocol';

import type { Platform } from '../../desktop/src/platform/types';
import { FakeCapturer } from './FakeCapturer';
import { FakeInputDevices } from './FakeInputDevices';
import { FakePermissions } from './FakePermissions';
import { FakeWindowSystem } from './FakeWindowSystem';

export interface FakePlatformOptions {
  os?: HostOs;
  name?: string;
}

export interface FakePlatform extends Platform {
  windowSystem: FakeWindowSystem;
  permissions: FakePermissions;
  capturer: FakeCapturer;
  injected: FakeInputDevices;
  isIdleSleepPrevented: boolean;
  isClosed: boolean;
}

export function createFakePlatform({
  os = 'windows',
  name = 'Studio PC',
}: FakePlatformOptions = {}): FakePlatform {
  const injected = new FakeInputDevices();
  const platform: FakePlatform = {
    os,
    computerName: name,
    windowSystem: new FakeWindowSystem(),
    permissions: new FakePermissions(os),
    capturer: new FakeCapturer(),
    injected,
    pen: injected,
    keyboard: injected,
    gestures: os === 'mac' ? injected.trackpad : injected.touchscreen,
    isIdleSleepPrevented: false,
    isClosed: false,
    preventIdleSleep() {
      platform.isIdleSleepPrevented = true;
      return () => {
        platform.isIdleSleepPrevented = false;
      };
    },
    close() {
      platform.isClosed = true;
    },
  };
  return platform;
}
