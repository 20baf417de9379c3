import type {
  Keyboard,
  PenDevice,
  Platform,
  TouchscreenDevice,
  WindowSystem,
} from '../../../desktop/src/platform/types';
import { createWindowsPlatform } from '../../../desktop/src/platform/windows';
import { SetThreadExecutionState } from '../../../desktop/src/platform/windows/bindings/power';
import { createWinePlatform } from '../createWinePlatform';
import { CaptureProbe } from './CaptureProbe';
import { fakeDisplays } from './fakeDisplays';

/** The objects whose methods a test calls in the Windows process. */
export interface DriverTargets {
  platform: Pick<Platform, 'close'>;
  pen: PenDevice;
  touchscreen: Omit<TouchscreenDevice, 'kind'>;
  keyboard: Keyboard;
  windowSystem: WindowSystem;
  capture: Pick<CaptureProbe, keyof CaptureProbe>;
  fakeDisplays: typeof fakeDisplays;
  power: {
    addWakeRequest(): void;
    releaseOldestWakeRequest(): void;
    getExecutionState(): number;
  };
  startup: { createPlatformWithUser32(): void };
}

export function createTargets(): DriverTargets {
  const platform = createWinePlatform();
  const { pen, gestures, keyboard, windowSystem } = platform;
  if (gestures.kind !== 'touchscreen') throw new Error(`unexpected gestures.kind ${gestures.kind}`);
  const wakeRequestReleases: (() => void)[] = [];
  return {
    platform,
    pen,
    touchscreen: gestures,
    keyboard,
    windowSystem,
    capture: new CaptureProbe(),
    fakeDisplays,
    power: {
      addWakeRequest: () => wakeRequestReleases.push(platform.preventIdleSleep()),
      releaseOldestWakeRequest: () => wakeRequestReleases.shift()?.(),
      // Without ES_CONTINUOUS the call changes no state.
      getExecutionState: () => SetThreadExecutionState(0),
    },
    startup: { createPlatformWithUser32: () => createWindowsPlatform().close() },
  };
}
