// Positions and bounds are in desktop coordinates, the OS's own space for input: physical pixels
// on Windows and X11, points on macOS. A display's origin can be negative.

import type {
  HostOs,
  KeyCode,
  PenTool,
  Permission,
  Point,
  Rectangle,
  Size,
} from '@nibwire/protocol';

export interface Display {
  id: string;
  bounds: Rectangle;
  /** Physical pixels per desktop unit: 2 on a Retina display, otherwise 1. */
  pixelRatio: number;
  isPrimary: boolean;
}

export interface DesktopWindow {
  id: string;
  title: string;
  /** The name that users know, such as "Krita". It stays the same when the application restarts. */
  applicationName: string;
  /** The visible frame, without invisible borders or shadows. */
  bounds: Rectangle;
  isMinimized: boolean;
}

export interface ForegroundApplication {
  name: string;
  /** true when the OS discards the companion's input to this application. */
  isElevated: boolean;
}

export interface WindowSystem {
  listDisplays(): Display[];
  /** Top-level application windows, minimised ones included, front to back. */
  listWindows(): DesktopWindow[];
  /** Returns null when the window has closed. Cheaper than `listWindows`. */
  findWindow(windowId: string): DesktopWindow | null;
  /** Restores the window, brings it to the front and gives it the focus. */
  raiseWindow(windowId: string): void;
  getForegroundApplication(): ForegroundApplication | null;
}

/**
 * One step of a valid sequence: `enter`, then any of `hover`, `down move* up` and
 * `rightDown rightMove* rightUp`, then `leave`. `tool` is constant from `enter` to `leave`.
 */
export interface PenEvent {
  action:
    'enter' | 'hover' | 'down' | 'move' | 'up' | 'rightDown' | 'rightMove' | 'rightUp' | 'leave';
  tool: PenTool;
  /** Not rounded. */
  position: Point;
  /** Above 0 and at most 1 for `down` and `move`; otherwise 0. */
  pressure: number;
  /** Degrees, as in `PenSample`. */
  tiltX: number;
  tiltY: number;
  /** Milliseconds on the device's clock. */
  timestamp: number;
}

export interface PenDevice {
  injectPenEvent(event: PenEvent): void;
}

export type GesturePhase = 'begin' | 'update' | 'end';

/** Two touch contacts, from which the OS or the application recognises the gesture. */
export interface TouchscreenDevice {
  kind: 'touchscreen';
  /** `end` repeats the last positions. */
  injectContacts(phase: GesturePhase, contacts: [Point, Point]): void;
}

/** Each amount is the change since the previous call. Each kind has its own `begin` and `end`. */
export interface TrackpadDevice {
  kind: 'trackpad';
  /** `delta` is the movement of the fingers, which the content follows. */
  injectScroll(phase: GesturePhase, position: Point, delta: Point): void;
  /** `magnification` 0.1 is 10% larger. */
  injectMagnify(phase: GesturePhase, position: Point, magnification: number): void;
  injectRotate(phase: GesturePhase, position: Point, clockwiseDegrees: number): void;
}

export interface Keyboard {
  pressKey(code: KeyCode): void;
  /** Also called at start for modifiers that this process never pressed. */
  releaseKey(code: KeyCode): void;
  /** Types any Unicode text, whatever the layout. "\n" is Enter. */
  typeText(text: string): void;
}

export interface PermissionState {
  permission: Permission;
  isGranted: boolean;
}

export interface Permissions {
  /** The permissions that this OS requires, checked again on each call. */
  listPermissions(): PermissionState[];
  /** Shows the OS's prompt or settings page, where it has one. */
  requestPermission(permission: Permission): void;
}

export interface InputDevices {
  pen: PenDevice;
  gestures: TouchscreenDevice | TrackpadDevice;
  keyboard: Keyboard;
}

/** Everything that the companion's main thread calls in the OS. */
export interface Platform extends InputDevices {
  os: HostOs;
  /** The name that the user gave this computer. */
  computerName: string;
  windowSystem: WindowSystem;
  permissions: Permissions;
  /** Keeps the computer and its displays awake until the returned function is called. */
  preventIdleSleep(): () => void;
  close(): void;
}

/** A pixel of a `CapturedImage` has the bytes blue, green, red, unused. */
export const BYTES_PER_PIXEL = 4;

export interface CapturedImage extends Size {
  /** Valid until the next capture. */
  pixels: Buffer;
  bytesPerRow: number;
}

/** Created and called in the stream's worker thread. */
export interface ScreenCapturer {
  /**
   * Captures `region` (integers, inside the bounding rectangle of the displays) without the cursor.
   * The image is `pixelRatio` times the size of `region`. Throws when the capture fails.
   */
  captureRegion(region: Rectangle, pixelRatio: number): CapturedImage;
  /**
   * Reports regions that may have changed, until `close`. Absent when the OS has no change
   * notification, in which case the stream polls.
   */
  watchChanges?: (onChange: (regions: Rectangle[]) => void) => void;
  close(): void;
}
