import type { PenDevice, PenEvent } from '../../types';
import {
  PEN_FLAG_BARREL,
  PEN_FLAG_ERASER,
  PEN_FLAG_INVERTED,
  PEN_MASK_PRESSURE,
  PEN_MASK_TILT_X,
  PEN_MASK_TILT_Y,
  POINTER_FEEDBACK_DEFAULT,
  POINTER_FLAG_INRANGE,
  POINTER_FLAG_UP,
  POINTER_FLAG_UPDATE,
  PT_PEN,
  type SyntheticPointerApi,
} from '../bindings/syntheticPointer';
import {
  DOWN_FLAGS,
  HOVER_FLAGS,
  MOVE_FLAGS,
  SyntheticPointerDevice,
  type PointerFrame,
} from './SyntheticPointerDevice';

type PenAction = PenEvent['action'];

const MAX_PRESSURE = 1024;
const UP_FLAGS = POINTER_FLAG_INRANGE | POINTER_FLAG_UP;

/** In Windows Ink a right click is a tip contact with the barrel button pressed. */
const POINTER_FLAGS: Record<PenAction, number> = {
  enter: HOVER_FLAGS,
  hover: HOVER_FLAGS,
  down: DOWN_FLAGS,
  move: MOVE_FLAGS,
  up: UP_FLAGS,
  rightDown: DOWN_FLAGS,
  rightMove: MOVE_FLAGS,
  rightUp: UP_FLAGS,
  leave: POINTER_FLAG_UPDATE,
};

/** The action that describes a motionless pen after each action. */
const KEEP_ALIVE_ACTIONS: Record<PenAction, PenAction | null> = {
  enter: 'hover',
  hover: 'hover',
  down: 'move',
  move: 'move',
  up: 'hover',
  rightDown: 'rightMove',
  rightMove: 'rightMove',
  rightUp: 'hover',
  leave: null,
};

export class WindowsPen implements PenDevice {
  private readonly device: SyntheticPointerDevice;
  private position = { x: 0, y: 0 };

  constructor(api: SyntheticPointerApi) {
    this.device = new SyntheticPointerDevice(api, {
      pointerType: PT_PEN,
      pointerCount: 1,
      feedbackMode: POINTER_FEEDBACK_DEFAULT,
    });
  }

  injectPenEvent(event: PenEvent): void {
    // Windows cancels a contact that is lifted anywhere but at its last position.
    if (POINTER_FLAGS[event.action] !== UP_FLAGS) this.position = event.position;
    const keepAliveAction = KEEP_ALIVE_ACTIONS[event.action];
    this.device.injectFrame(
      this.createFrame(event),
      keepAliveAction && this.createFrame({ ...event, action: keepAliveAction }),
    );
  }

  close(): void {
    this.device.close();
  }

  private createFrame(event: PenEvent): PointerFrame {
    return {
      pointerFlags: POINTER_FLAGS[event.action],
      positions: [this.position],
      pen: {
        penFlags: getPenFlags(event),
        penMask: PEN_MASK_PRESSURE | PEN_MASK_TILT_X | PEN_MASK_TILT_Y,
        pressure: Math.ceil(event.pressure * MAX_PRESSURE),
        tiltX: Math.round(event.tiltX),
        tiltY: Math.round(event.tiltY),
      },
    };
  }
}

function getPenFlags({ action, tool }: PenEvent): number {
  // With the eraser flags, the contact of a right click would erase.
  if (action === 'rightDown' || action === 'rightMove' || action === 'rightUp') {
    return PEN_FLAG_BARREL;
  }
  if (tool === 'pen') return 0;
  return action === 'down' || action === 'move'
    ? PEN_FLAG_INVERTED | PEN_FLAG_ERASER
    : PEN_FLAG_INVERTED;
}
