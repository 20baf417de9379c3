import { StartupError } from '../StartupError';
import { createLinuxCapturer, createLinuxPlatform } from './linux';
import { createMacosCapturer, createMacosPlatform } from './macos';
import type { Platform, ScreenCapturer } from './types';
import { createWindowsCapturer, createWindowsPlatform } from './windows';

interface PlatformFactories {
  createPlatform(): Platform;
  createCapturer(): ScreenCapturer;
}

const FACTORIES: Partial<Record<NodeJS.Platform, PlatformFactories>> = {
  darwin: { createPlatform: createMacosPlatform, createCapturer: createMacosCapturer },
  linux: { createPlatform: createLinuxPlatform, createCapturer: createLinuxCapturer },
  win32: { createPlatform: createWindowsPlatform, createCapturer: createWindowsCapturer },
};

export function createPlatform(): Platform {
  return selectFactories().createPlatform();
}

export function createScreenCapturer(): ScreenCapturer {
  return selectFactories().createCapturer();
}

function selectFactories(): PlatformFactories {
  const factories = FACTORIES[process.platform];
  if (factories) return factories;
  throw new StartupError(`Nibwire runs on Windows, macOS and Linux, not on ${process.platform}.`);
}
