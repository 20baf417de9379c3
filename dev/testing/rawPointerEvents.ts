import { ToolType } from '@/input/motionEvent';
import type { RawPointer, RawPointerEvent, RawPointerSample } from '@/input/types';

export interface RawPointerValues extends Partial<RawPointerSample> {
  id?: number;
  toolType?: number;
  history?: Partial<RawPointerSample>[];
}

export type RawEventValues = Partial<Omit<RawPointerEvent, 'action' | 'pointers'>>;

/** Defaults to an upright stylus at (500, 250) with pressure 0.7, at `Date.now()`. */
export function createRawPointerEvent(
  action: number,
  pointers: RawPointerValues[],
  eventValues: RawEventValues = {},
): RawPointerEvent {
  return {
    action,
    actionIndex: 0,
    buttonState: 0,
    flags: 0,
    hasPressureAxis: true,
    hasTiltAxis: true,
    pointers: pointers.map(createPointer),
    ...eventValues,
  };
}

function createPointer({
  id = 0,
  toolType = ToolType.STYLUS,
  history = [],
  ...current
}: RawPointerValues): RawPointer {
  return { id, toolType, history: history.map(createSample), current: createSample(current) };
}

function createSample(values: Partial<RawPointerSample>): RawPointerSample {
  const timestamp = Date.now();
  return { x: 500, y: 250, pressure: 0.7, tilt: 0, orientation: 0, timestamp, ...values };
}
