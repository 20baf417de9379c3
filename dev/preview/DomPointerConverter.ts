import { MotionAction, MotionButton, ToolType } from '@/input/motionEvent';
import type { RawPointer, RawPointerEvent, RawPointerSample } from '@/input/types';

// Bits of PointerEvent.buttons.
const DomButton = { TIP: 1, BARREL: 2, SECOND_BARREL: 4, ERASER: 32 } as const;

/** Converts DOM pointer events to the format of the Android pointer view. */
export class DomPointerConverter {
  private readonly fingers = new Map<number, RawPointer>();
  /** The pens and mice that are in contact. */
  private readonly contactIds = new Set<number>();

  /** Returns null for a finger's move, which `flushFingerMoves` reports. */
  convertEvent(event: PointerEvent, viewBounds: DOMRect): RawPointerEvent | null {
    const pointer = readPointer(event, viewBounds);
    if (event.pointerType === 'touch') return this.convertFingerEvent(event.type, pointer);
    return {
      ...createEvent(this.updateContact(event), [pointer]),
      buttonState:
        (event.buttons & DomButton.BARREL ? MotionButton.STYLUS_PRIMARY : 0) |
        (event.buttons & DomButton.SECOND_BARREL ? MotionButton.STYLUS_SECONDARY : 0),
      hasTiltAxis: event.pointerType === 'pen',
    };
  }

  /** The DOM moves one finger at a time, which would read as a twist; Android moves all at once. */
  flushFingerMoves(): RawPointerEvent | null {
    const pointers = [...this.fingers.values()];
    for (const pointer of pointers) this.fingers.set(pointer.id, { ...pointer, history: [] });
    return pointers.length > 0 ? createEvent(MotionAction.MOVE, pointers) : null;
  }

  private convertFingerEvent(type: string, pointer: RawPointer): RawPointerEvent | null {
    if (type !== 'pointerdown' && !this.fingers.has(pointer.id)) return null;
    this.fingers.set(pointer.id, pointer);
    const pointers = [...this.fingers.values()];
    const actionIndex = pointers.indexOf(pointer);
    const isOnlyFinger = pointers.length === 1;

    switch (type) {
      case 'pointerdown': {
        const action = isOnlyFinger ? MotionAction.DOWN : MotionAction.POINTER_DOWN;
        return { ...createEvent(action, pointers), actionIndex };
      }
      case 'pointerup': {
        this.fingers.delete(pointer.id);
        const action = isOnlyFinger ? MotionAction.UP : MotionAction.POINTER_UP;
        return { ...createEvent(action, pointers), actionIndex };
      }
      case 'pointercancel':
        this.fingers.clear();
        return createEvent(MotionAction.CANCEL, pointers);
      default:
        return null;
    }
  }

  // A side button also causes pointerdown and pointerup, so only `buttons` tells contact.
  private updateContact({ type, pointerId, buttons }: PointerEvent): number {
    const wasInContact = this.contactIds.delete(pointerId);
    if (type === 'pointercancel') return MotionAction.CANCEL;
    // React derives onPointerLeave from the DOM's pointerout.
    if (type === 'pointerout') return MotionAction.HOVER_EXIT;
    if (!(buttons & (DomButton.TIP | DomButton.ERASER))) {
      return wasInContact ? MotionAction.UP : MotionAction.HOVER_MOVE;
    }
    this.contactIds.add(pointerId);
    return wasInContact ? MotionAction.MOVE : MotionAction.DOWN;
  }
}

function createEvent(action: number, pointers: RawPointer[]): RawPointerEvent {
  return {
    action,
    actionIndex: 0,
    buttonState: 0,
    flags: 0,
    hasPressureAxis: true,
    hasTiltAxis: false,
    pointers,
  };
}

function readPointer(event: PointerEvent, viewBounds: DOMRect): RawPointer {
  const history = event.getCoalescedEvents().slice(0, -1);
  return {
    id: event.pointerId,
    toolType: readToolType(event),
    history: history.map((coalescedEvent) => readSample(coalescedEvent, viewBounds)),
    current: readSample(event, viewBounds),
  };
}

function readToolType({ pointerType, buttons }: PointerEvent): number {
  if (pointerType === 'touch') return ToolType.FINGER;
  if (pointerType === 'mouse') return ToolType.MOUSE;
  return buttons & DomButton.ERASER ? ToolType.ERASER : ToolType.STYLUS;
}

function readSample(event: PointerEvent, viewBounds: DOMRect): RawPointerSample {
  const slopeX = Math.tan((event.tiltX * Math.PI) / 180);
  const slopeY = Math.tan((event.tiltY * Math.PI) / 180);
  return {
    x: event.clientX - viewBounds.x,
    y: event.clientY - viewBounds.y,
    pressure: event.pressure,
    tilt: Math.atan(Math.hypot(slopeX, slopeY)),
    orientation: Math.atan2(-slopeX, slopeY),
    timestamp: event.timeStamp,
  };
}
