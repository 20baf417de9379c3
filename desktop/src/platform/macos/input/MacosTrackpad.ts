import type { Point } from '@nibwire/protocol';

import type { GesturePhase, TrackpadDevice } from '../../types';
import { type EventFields, EventType } from './eventConstants';
import type { MacosKeyboard } from './MacosKeyboard';
import { MouseButton, type QuartzEventSource } from './QuartzEventSource';

/** Values of both CGScrollPhase and CGGesturePhase. */
const PHASE_VALUES: Record<GesturePhase, number> = { begin: 1, update: 2, end: 4 };

const ROTATE_SUBTYPE = 5;
const MAGNIFY_SUBTYPE = 8;

export class MacosTrackpad implements TrackpadDevice {
  readonly kind = 'trackpad';
  /** Scroll events carry whole points; a slow pan would otherwise round to nothing. */
  private scrollRemainder: Point = { x: 0, y: 0 };

  constructor(
    private readonly eventSource: QuartzEventSource,
    private readonly keyboard: MacosKeyboard,
  ) {}

  injectScroll(phase: GesturePhase, position: Point, delta: Point): void {
    if (phase === 'begin') this.moveCursor(position);
    const x = this.scrollRemainder.x + delta.x;
    const y = this.scrollRemainder.y + delta.y;
    const roundedDelta = { x: Math.round(x), y: Math.round(y) };
    this.scrollRemainder = { x: x - roundedDelta.x, y: y - roundedDelta.y };
    this.eventSource.postScrollEvent(roundedDelta, {
      position,
      flags: this.keyboard.getPointerFlags(),
      fields: { scrollIsContinuous: 1, scrollPhase: PHASE_VALUES[phase] },
    });
  }

  injectMagnify(phase: GesturePhase, position: Point, magnification: number): void {
    this.postGesture(phase, position, {
      gestureSubtype: MAGNIFY_SUBTYPE,
      gestureMagnification: magnification,
    });
  }

  injectRotate(phase: GesturePhase, position: Point, clockwiseDegrees: number): void {
    // On macOS a positive rotation is counterclockwise.
    this.postGesture(phase, position, {
      gestureSubtype: ROTATE_SUBTYPE,
      gestureRotation: -clockwiseDegrees,
    });
  }

  private postGesture(phase: GesturePhase, position: Point, fields: EventFields): void {
    if (phase === 'begin') this.moveCursor(position);
    this.eventSource.postGenericEvent(EventType.gesture, {
      position,
      flags: this.keyboard.getPointerFlags(),
      fields: { ...fields, gesturePhase: PHASE_VALUES[phase] },
    });
  }

  /** macOS delivers a gesture to the window under the cursor. */
  private moveCursor(position: Point): void {
    const flags = this.keyboard.getPointerFlags();
    this.eventSource.postMouseEvent(EventType.mouseMoved, MouseButton.left, { position, flags });
  }
}
