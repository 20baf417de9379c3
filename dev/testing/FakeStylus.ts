import { MotionAction } from '@/input/motionEvent';
import type { RawPointerEvent } from '@/input/types';

import {
  createRawPointerEvent,
  type RawEventValues,
  type RawPointerValues,
} from './rawPointerEvents';

/** Emits a stylus's events in the format of the Android pointer view. */
export class FakeStylus {
  /** Reported with every following event. */
  buttonState = 0;

  constructor(
    private readonly onEvent: (event: RawPointerEvent) => void,
    private readonly axes: Pick<RawEventValues, 'hasPressureAxis' | 'hasTiltAxis'> = {},
  ) {}

  emitAction(action: number, values: RawPointerValues = {}): void {
    const { axes, buttonState } = this;
    this.onEvent(createRawPointerEvent(action, [values], { ...axes, buttonState }));
  }

  emitHover(values?: RawPointerValues): void {
    this.emitAction(MotionAction.HOVER_MOVE, values);
  }

  emitHoverExit(values?: RawPointerValues): void {
    this.emitAction(MotionAction.HOVER_EXIT, values);
  }

  emitDown(values?: RawPointerValues): void {
    this.emitAction(MotionAction.DOWN, values);
  }

  emitMove(values?: RawPointerValues): void {
    this.emitAction(MotionAction.MOVE, values);
  }

  emitUp(values?: RawPointerValues): void {
    this.emitAction(MotionAction.UP, values);
  }

  /** Down, one move and up. */
  emitStroke(values?: RawPointerValues): void {
    this.emitDown(values);
    this.emitMove(values);
    this.emitUp(values);
  }
}
