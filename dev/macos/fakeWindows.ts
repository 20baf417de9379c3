import type { Rectangle } from '@nibwire/protocol';

import type { Reference } from '../../desktop/src/platform/macos/native/types';
import type { ObjectHeap } from './ObjectHeap';
import type { FakeFunctions, FakeWindow, MacState } from './types';

/** Every fake window belongs to this process. */
const PROCESS_ID = 500;

const API_DISABLED_ERROR = -25211;

function describeWindow(window: FakeWindow, canReadTitle: boolean): object {
  return {
    kCGWindowNumber: window.id,
    kCGWindowName: canReadTitle ? (window.title ?? 'Untitled') : undefined,
    kCGWindowOwnerName: window.applicationName ?? 'Krita',
    kCGWindowOwnerPID: PROCESS_ID,
    kCGWindowBounds: window.bounds ?? { x: 0, y: 25, width: 800, height: 600 },
    kCGWindowLayer: window.layer ?? 0,
    kCGWindowAlpha: window.alpha ?? 1,
    kCGWindowIsOnscreen: window.state ? undefined : true,
  };
}

export function createFakeWindowFunctions(state: MacState, heap: ObjectHeap): FakeFunctions {
  const describeWindows = (windows: FakeWindow[]): Reference =>
    heap.createObject(
      windows.map((window) => describeWindow(window, state.screenRecording !== 'denied')),
    );
  const findWindows = (windowIds: Reference): FakeWindow[] =>
    state.windows.filter(({ id }) => heap.getValue<number[]>(windowIds).includes(id));

  return {
    // Only the on-screen list is ordered front to back.
    CGWindowListCopyWindowInfo: (isOnScreenOnly) =>
      describeWindows(
        isOnScreenOnly
          ? state.windows.filter((window) => !window.state)
          : [...state.windows].reverse(),
      ),
    CGWindowListCreateDescriptionFromArray: (windowIds) => describeWindows(findWindows(windowIds)),
    CGRectMakeWithDictionaryRepresentation(dictionary, output) {
      const { x, y, width, height } = heap.getValue<Rectangle>(dictionary);
      Object.assign(output, [x, y, width, height]);
      return true;
    },
    CGSMainConnectionID: () => 1,
    CGSCopySpacesForWindows(_connectionId, _mask, windowIds) {
      const hasSpace = findWindows(windowIds).some((window) => window.state !== 'retained');
      return heap.createObject(hasSpace ? [1] : []);
    },
  };
}

/** An element is its role and its process or window id. */
type Element = ['application' | 'window', number];

export function createFakeAccessibilityFunctions(state: MacState, heap: ObjectHeap): FakeFunctions {
  function recordCall(...references: Reference[]): number {
    const values = references.flatMap((reference) => heap.getValue<unknown>(reference));
    state.accessibilityCalls.push(values.join(' '));
    return 0;
  }

  return {
    AXUIElementCreateSystemWide: () => heap.createObject('system element'),
    AXUIElementCreateApplication: (processId) => heap.createObject(['application', processId]),
    AXUIElementSetMessagingTimeout: () => 0,
    AXUIElementCopyAttributeValue(_application, _attribute, output) {
      if (state.accessibility === 'denied') return API_DISABLED_ERROR;
      const windows = state.windows.filter(
        (window) => !window.state || window.state === 'minimized',
      );
      output[0] = heap.createObject(windows.map(({ id }) => ['window', id]));
      return 0;
    },
    _AXUIElementGetWindow(element, output) {
      output[0] = heap.getValue<Element>(element)[1];
      return 0;
    },
    AXUIElementSetAttributeValue: recordCall,
    AXUIElementPerformAction: recordCall,
  };
}
