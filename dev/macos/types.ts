import type { Point, Rectangle } from '@nibwire/protocol';

import type { NativeApi } from '../../desktop/src/platform/macos/native/createNativeApi';

export type FakeFunctions = Partial<NativeApi>;

export interface PostedEvent {
  type: number;
  flags?: number;
  position?: Point;
  button?: number;
  virtualKey?: number;
  text?: string;
  scroll?: { unit: number; vertical: number; horizontal: number };
  /** By CGEventField value. */
  fields?: Record<number, number>;
}

/** The character of each virtual key, by UCKeyTranslate's `modifierKeyState`. */
export type KeyboardLayout = Record<number, Record<number, string>>;

export interface FakeDisplay {
  id: number;
  bounds: Rectangle;
  pixelWidth: number;
  mirroredDisplayId?: number;
}

export interface FakeWindow {
  id: number;
  title?: string;
  applicationName?: string;
  bounds?: Rectangle;
  layer?: number;
  alpha?: number;
  /** Absent while it is on screen. `retained` is closed, but kept in memory by its application. */
  state?: 'minimized' | 'otherSpace' | 'retained';
}

/** With `grantedSinceStart` the permission works, but its check still returns the cached denial. */
type GrantState = 'granted' | 'grantedSinceStart' | 'denied';

/** What the fake frameworks report, and what they record. Tests read and assign it. */
export interface MacState {
  computerName: string | null;
  /** The first is the main display. */
  displays: FakeDisplay[];
  /** Front to back. */
  windows: FakeWindow[];
  activeLayout: KeyboardLayout;
  latinLayout: KeyboardLayout;
  physicalKeysDown: number[];
  /** By CGEventType value. */
  physicalEventCounts: Record<number, number>;
  /** The run loop runs one on each pass. */
  pendingNotifications: (() => void)[];
  screenRecording: GrantState;
  accessibility: GrantState;
  postedEvents: PostedEvent[];
  accessibilityCalls: string[];
  /** Permission prompts and opened URLs. */
  userPrompts: string[];
  captures: { region: Rectangle; listOption: number; imageOption: number }[];
  /** The bitmap context of each drawn image. */
  drawnBitmaps: object[];
  /** The type of each active power assertion, by id. */
  powerAssertions: Map<number, string>;
}
