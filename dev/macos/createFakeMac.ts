import { createMacosCapturer, createMacosPlatform } from '../../desktop/src/platform/macos';
import { createNativeApi } from '../../desktop/src/platform/macos/native/createNativeApi';
import type { Platform, ScreenCapturer } from '../../desktop/src/platform/types';
import { createFakeCoreFoundation } from './fakeCoreFoundation';
import { createFakeCaptureFunctions, createFakeDisplayFunctions } from './fakeDisplays';
import { createFakeEventFunctions, createFakeLayoutFunctions } from './fakeInput';
import { FakeLibrary } from './FakeLibrary';
import { createFakeSystemServices } from './fakeSystemServices';
import { createFakeAccessibilityFunctions, createFakeWindowFunctions } from './fakeWindows';
import { ObjectHeap } from './ObjectHeap';
import type { FakeFunctions, MacState } from './types';

interface FakeMac extends MacState {
  platform: Platform;
  capturer: ScreenCapturer;
  /** A test can replace a function before its first call. */
  functions: FakeFunctions;
  /** Throws when an object or an autorelease pool is still allocated after the platform closed. */
  close(): void;
}

function createMacState(): MacState {
  return {
    computerName: 'MacBook',
    displays: [],
    windows: [],
    activeLayout: {},
    latinLayout: {},
    physicalKeysDown: [],
    physicalEventCounts: {},
    pendingNotifications: [],
    screenRecording: 'granted',
    accessibility: 'granted',
    postedEvents: [],
    accessibilityCalls: [],
    userPrompts: [],
    captures: [],
    drawnBitmaps: [],
    powerAssertions: new Map(),
  };
}

/** Runs the real macOS platform against fake frameworks. */
export function createFakeMac(initialState: Partial<MacState> = {}): FakeMac {
  const state = { ...createMacState(), ...initialState };
  const heap = new ObjectHeap();
  const functions = {
    ...createFakeCoreFoundation(state, heap),
    ...createFakeEventFunctions(state, heap),
    ...createFakeLayoutFunctions(state, heap),
    ...createFakeDisplayFunctions(state, heap),
    ...createFakeCaptureFunctions(state, heap),
    ...createFakeWindowFunctions(state, heap),
    ...createFakeAccessibilityFunctions(state, heap),
    ...createFakeSystemServices(state, heap),
  };
  const library = new FakeLibrary(functions, heap);
  const api = createNativeApi(() => library);
  const platform = createMacosPlatform(api);

  function close(): void {
    platform.close();
    library.unload();
    const leaks = heap.listUnreleasedValues();
    if (leaks.length > 0) throw new Error(`objects were not released: ${JSON.stringify(leaks)}`);
  }

  return Object.assign(state, { platform, capturer: createMacosCapturer(api), functions, close });
}
