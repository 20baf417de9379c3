import { FLAG_CANCELED, MotionAction, ToolType } from './motionEvent';
import type { RawPointer, RawPointerEvent } from './types';

type PointerPhase = 'hover' | 'hoverExit' | 'button' | 'down' | 'move' | 'up' | 'cancel';

/** What one `MotionEvent` means for one of its pointers. */
export interface PointerUpdate extends RawPointer {
  phase: PointerPhase;
}

const CONTACT_PHASES: Partial<Record<number, PointerPhase>> = {
  [MotionAction.DOWN]: 'down',
  [MotionAction.POINTER_DOWN]: 'down',
  [MotionAction.SAMSUNG_DOWN]: 'down',
  [MotionAction.MOVE]: 'move',
  [MotionAction.SAMSUNG_MOVE]: 'move',
  [MotionAction.UP]: 'up',
  [MotionAction.POINTER_UP]: 'up',
  [MotionAction.SAMSUNG_UP]: 'up',
  [MotionAction.CANCEL]: 'cancel',
  [MotionAction.SAMSUNG_CANCEL]: 'cancel',
};

// Only a stylus hovers: an idle mouse pointer never leaves, so it would block fingers forever.
const STYLUS_PHASES: Partial<Record<number, PointerPhase>> = {
  ...CONTACT_PHASES,
  [MotionAction.HOVER_ENTER]: 'hover',
  [MotionAction.HOVER_MOVE]: 'hover',
  [MotionAction.HOVER_EXIT]: 'hoverExit',
  [MotionAction.BUTTON_PRESS]: 'button',
  [MotionAction.BUTTON_RELEASE]: 'button',
};

export function isStylus({ toolType }: RawPointer): boolean {
  return toolType === ToolType.STYLUS || toolType === ToolType.ERASER;
}

/** An unknown tool counts as a finger. */
export function isFinger(pointer: RawPointer): boolean {
  return !isStylus(pointer) && pointer.toolType !== ToolType.MOUSE;
}

/** `fingers` are the updates of one event, which lists every finger on the view. */
export function isOnlyFinger(fingers: PointerUpdate[], phase: PointerPhase): boolean {
  return fingers.length === 1 && fingers[0]?.phase === phase;
}

export function listPointerUpdates(event: RawPointerEvent): PointerUpdate[] {
  return event.pointers.flatMap((pointer, index) => {
    const actionPhase = (isStylus(pointer) ? STYLUS_PHASES : CONTACT_PHASES)[event.action];
    if (!actionPhase) return [];
    const { id, toolType, current, history } = pointer;
    return { id, toolType, current, history, phase: getPointerPhase(event, actionPhase, index) };
  });
}

function getPointerPhase(
  event: RawPointerEvent,
  actionPhase: PointerPhase,
  pointerIndex: number,
): PointerPhase {
  if (actionPhase !== 'down' && actionPhase !== 'up') return actionPhase;
  if (pointerIndex !== event.actionIndex) return 'move';
  return event.flags & FLAG_CANCELED ? 'cancel' : actionPhase;
}
