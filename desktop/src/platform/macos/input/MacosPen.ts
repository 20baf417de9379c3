import type { PenTool } from '@nibwire/protocol';

import type { PenDevice, PenEvent } from '../../types';
import { ClickCounter } from './ClickCounter';
import { EventType } from './eventConstants';
import type { MacosKeyboard } from './MacosKeyboard';
import { MouseButton, type QuartzEventSource } from './QuartzEventSource';

/** Any non-zero value: applications match each point to its proximity event by it. */
const DEVICE_ID = 0x4e57;

/** Device id, x, y, buttons, both tilt axes and pressure. Adobe's applications require it. */
const CAPABILITY_MASK = 0x5c7;

/** Wacom's code for a general stylus. */
const VENDOR_POINTER_TYPE = 0x802;

const POINTER_TYPES: Record<PenTool, number> = { pen: 1, eraser: 3 };
const MAX_TILT_DEGREES = 90;
const PROXIMITY_EXPIRY_MS = 200;

type PointAction = Exclude<PenEvent['action'], 'enter' | 'leave'>;

/** `tabletButtons` is the mask of the buttons that are down after the event. */
const POINT_EVENTS: Record<PointAction, { type: number; button: number; tabletButtons: number }> = {
  hover: { type: EventType.mouseMoved, button: MouseButton.left, tabletButtons: 0 },
  down: { type: EventType.leftMouseDown, button: MouseButton.left, tabletButtons: 1 },
  move: { type: EventType.leftMouseDragged, button: MouseButton.left, tabletButtons: 1 },
  up: { type: EventType.leftMouseUp, button: MouseButton.left, tabletButtons: 0 },
  rightDown: { type: EventType.rightMouseDown, button: MouseButton.right, tabletButtons: 2 },
  rightMove: { type: EventType.rightMouseDragged, button: MouseButton.right, tabletButtons: 2 },
  rightUp: { type: EventType.rightMouseUp, button: MouseButton.right, tabletButtons: 0 },
};

const TABLET_POINT_SUBTYPE = 1;
const TABLET_PROXIMITY_SUBTYPE = 2;

export class MacosPen implements PenDevice {
  private readonly clickCounter = new ClickCounter();
  private previousEvent: PenEvent | null = null;
  private proximityTimestamp = 0;
  private eventNumber = 0;

  constructor(
    private readonly eventSource: QuartzEventSource,
    private readonly keyboard: MacosKeyboard,
  ) {}

  injectPenEvent(event: PenEvent): void {
    const previousEvent = this.previousEvent ?? event;
    this.previousEvent = event;
    if (event.action === 'enter' || event.action === 'leave') {
      this.postProximity(event);
      return;
    }
    if (this.isProximityExpired(event, previousEvent)) this.postProximity(event);
    if (event.action === 'down' || event.action === 'rightDown') this.advanceEventNumber();
    this.postPoint(event.action, event, previousEvent);
  }

  /**
   * macOS 27 activates and drags a window only when the events of one press share a number, which
   * must be just above the last number that the system used.
   */
  private advanceEventNumber(): void {
    this.eventNumber = Math.max(this.eventNumber, this.eventSource.getSystemPressCount()) + 1;
  }

  /** Only the active application receives a proximity event, and it may have changed since. */
  private isProximityExpired({ action, timestamp }: PenEvent, previousEvent: PenEvent): boolean {
    if (action === 'down') return timestamp - this.proximityTimestamp > PROXIMITY_EXPIRY_MS;
    return action === 'hover' && timestamp - previousEvent.timestamp > PROXIMITY_EXPIRY_MS;
  }

  private postProximity({ action, tool, position, timestamp }: PenEvent): void {
    this.proximityTimestamp = timestamp;
    const flags = this.keyboard.getPointerFlags();
    const fields = {
      proximityEnter: action === 'leave' ? 0 : 1,
      proximityPointerType: POINTER_TYPES[tool],
      proximityDeviceId: DEVICE_ID,
      proximityCapabilityMask: CAPABILITY_MASK,
      proximityVendorPointerType: VENDOR_POINTER_TYPE,
    };
    this.eventSource.postGenericEvent(EventType.tabletProximity, { position, flags, fields });
    if (action === 'leave') return;
    // Tablet drivers repeat the fields in a mouse event, for applications that read only those.
    this.eventSource.postMouseEvent(EventType.mouseMoved, MouseButton.left, {
      position,
      flags,
      fields: { mouseSubtype: TABLET_PROXIMITY_SUBTYPE, ...fields },
    });
  }

  private postPoint(action: PointAction, event: PenEvent, previousEvent: PenEvent): void {
    const { type, button, tabletButtons } = POINT_EVENTS[action];
    const { position, pressure } = event;
    this.eventSource.postMouseEvent(type, button, {
      position,
      flags: this.keyboard.getPointerFlags(),
      fields: {
        mouseSubtype: TABLET_POINT_SUBTYPE,
        mouseEventNumber: action === 'hover' ? 0 : this.eventNumber,
        mouseClickState: this.clickCounter.countClicks(event),
        mouseDeltaX: Math.round(position.x) - Math.round(previousEvent.position.x),
        mouseDeltaY: Math.round(position.y) - Math.round(previousEvent.position.y),
        mousePressure: pressure,
        tabletDeviceId: DEVICE_ID,
        tabletButtons,
        tabletPressure: pressure,
        tabletTiltX: event.tiltX / MAX_TILT_DEGREES,
        // On macOS it is positive when the pen leans away from the user.
        tabletTiltY: -event.tiltY / MAX_TILT_DEGREES,
      },
    });
  }
}
