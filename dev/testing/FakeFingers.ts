import type { Point } from '@nibwire/protocol';

import { MotionAction, ToolType } from '@/input/motionEvent';
import type { RawPointerEvent } from '@/input/types';

import { createRawPointerEvent, type RawEventValues } from './rawPointerEvents';

/** Emits multi-touch events in the format of the Android pointer view. */
export class FakeFingers {
  private positions: Point[] = [];

  constructor(private readonly onEvent: (event: RawPointerEvent) => void) {}

  /** Emits one down event for each position. */
  addFingers(...positions: Point[]): void {
    for (const position of positions) {
      const actionIndex = this.positions.push(position) - 1;
      const action = actionIndex === 0 ? MotionAction.DOWN : MotionAction.POINTER_DOWN;
      this.emitAction(action, { actionIndex });
    }
  }

  /** Takes one position for each finger, in the order that they were added. */
  moveFingers(...positions: Point[]): void {
    this.positions = positions;
    this.emitAction(MotionAction.MOVE);
  }

  liftLastFinger(flags = 0): void {
    const actionIndex = this.positions.length - 1;
    const action = actionIndex === 0 ? MotionAction.UP : MotionAction.POINTER_UP;
    this.emitAction(action, { actionIndex, flags });
    this.positions.pop();
  }

  liftAllFingers(): void {
    while (this.positions.length > 0) this.liftLastFinger();
  }

  cancelFingers(): void {
    this.emitAction(MotionAction.CANCEL);
    this.discardFingers();
  }

  /** Removes the fingers without an event, as an activated gesture handler does. */
  discardFingers(): void {
    this.positions = [];
  }

  private emitAction(action: number, eventValues?: RawEventValues): void {
    const toolType = ToolType.FINGER;
    const pointers = this.positions.map((position, id) => ({ id, toolType, ...position }));
    this.onEvent(createRawPointerEvent(action, pointers, eventValues));
  }
}
