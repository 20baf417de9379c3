import { hostname } from 'node:os';

import type { Platform, ScreenCapturer } from '../types';
import { MacosKeyboard } from './input/MacosKeyboard';
import { MacosPen } from './input/MacosPen';
import { MacosTrackpad } from './input/MacosTrackpad';
import { QuartzEventSource } from './input/QuartzEventSource';
import { MacosCapturer } from './MacosCapturer';
import { MacosPermissions } from './MacosPermissions';
import { readString } from './native/coreFoundation';
import { createNativeApi, type NativeApi } from './native/createNativeApi';
import { withReleasePool } from './native/releasePool';
import { preventIdleSleep } from './preventIdleSleep';
import { createWindowSystem } from './windowSystem/createWindowSystem';

function readComputerName(api: NativeApi): string {
  const name = withReleasePool(api, (pool) =>
    readString(api, pool.addOptional(api.SCDynamicStoreCopyComputerName(null, null))),
  );
  return name || hostname();
}

export function createMacosPlatform(api = createNativeApi()): Platform {
  const eventSource = new QuartzEventSource(api);
  const keyboard = new MacosKeyboard(api, eventSource);
  return {
    os: 'mac',
    computerName: readComputerName(api),
    windowSystem: createWindowSystem(api),
    pen: new MacosPen(eventSource, keyboard),
    gestures: new MacosTrackpad(eventSource, keyboard),
    keyboard,
    permissions: new MacosPermissions(api),
    preventIdleSleep: () => preventIdleSleep(api),
    close: () => eventSource.close(),
  };
}

export function createMacosCapturer(api = createNativeApi()): ScreenCapturer {
  return new MacosCapturer(api);
}
