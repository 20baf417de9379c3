import type { KeyCode, KeyMessage, Point } from '@nibwire/protocol';
import { createNanoEvents } from 'nanoevents';

import type {
  GesturePhase,
  Keyboard,
  PenDevice,
  PenEvent,
  TouchscreenDevice,
  TrackpadDevice,
} from '../../desktop/src/platform/types';

export type GestureEvent = { phase: GesturePhase } & (
  | { kind: 'contacts'; contacts: [Point, Point] }
  | { kind: 'scroll'; position: Point; delta: Point }
  | { kind: 'magnify'; position: Point; magnification: number }
  | { kind: 'rotate'; position: Point; clockwiseDegrees: number }
);

interface InputEvents {
  pen: (event: PenEvent) => void;
  gesture: (event: GestureEvent) => void;
  key: (event: KeyMessage) => void;
  text: (text: string) => void;
}

/** Records and emits everything that the companion injects. */
export class FakeInputDevices implements PenDevice, Keyboard {
  readonly events = createNanoEvents<InputEvents>();
  readonly penEvents: PenEvent[] = [];
  readonly gestureEvents: GestureEvent[] = [];
  /** Excludes the release of a key that is not held, such as the modifiers at start. */
  readonly keyEvents: KeyMessage[] = [];
  readonly texts: string[] = [];
  /** In the order of their presses. */
  readonly heldKeys: KeyCode[] = [];

  readonly touchscreen: TouchscreenDevice = {
    kind: 'touchscreen',
    injectContacts: (phase, contacts) => this.recordGesture({ kind: 'contacts', phase, contacts }),
  };

  readonly trackpad: TrackpadDevice = {
    kind: 'trackpad',
    injectScroll: (phase, position, delta) =>
      this.recordGesture({ kind: 'scroll', phase, position, delta }),
    injectMagnify: (phase, position, magnification) =>
      this.recordGesture({ kind: 'magnify', phase, position, magnification }),
    injectRotate: (phase, position, clockwiseDegrees) =>
      this.recordGesture({ kind: 'rotate', phase, position, clockwiseDegrees }),
  };

  injectPenEvent(event: PenEvent): void {
    this.penEvents.push(event);
    this.events.emit('pen', event);
  }

  pressKey(code: KeyCode): void {
    if (!this.heldKeys.includes(code)) this.heldKeys.push(code);
    this.recordKey({ action: 'down', code });
  }

  releaseKey(code: KeyCode): void {
    if (!this.heldKeys.includes(code)) return;
    this.heldKeys.splice(this.heldKeys.indexOf(code), 1);
    this.recordKey({ action: 'up', code });
  }

  typeText(text: string): void {
    this.texts.push(text);
    this.events.emit('text', text);
  }

  private recordKey(event: KeyMessage): void {
    this.keyEvents.push(event);
    this.events.emit('key', event);
  }

  private recordGesture(event: GestureEvent): void {
    this.gestureEvents.push(event);
    this.events.emit('gesture', event);
  }
}
