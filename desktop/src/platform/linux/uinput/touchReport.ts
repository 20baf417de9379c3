import type { Point } from '@nibwire/protocol';

import type { GesturePhase } from '../../types';
import { POSITION_RANGE, type DeviceDescriptor, type InputEvent } from './UinputDevice';

const NO_CONTACT_TRACKING_ID = -1;

export const TOUCH_DESCRIPTOR: DeviceDescriptor = {
  name: 'touchscreen',
  productId: 2,
  buttons: ['BTN_TOUCH'],
  axes: [
    ['ABS_X', POSITION_RANGE],
    ['ABS_Y', POSITION_RANGE],
    ['ABS_MT_SLOT', { minimum: 0, maximum: 1 }],
    ['ABS_MT_TRACKING_ID', { minimum: 0, maximum: 0xffff }],
    ['ABS_MT_POSITION_X', POSITION_RANGE],
    ['ABS_MT_POSITION_Y', POSITION_RANGE],
  ],
};

/** Follows the kernel's multi-touch protocol B, with one slot for each contact. */
export function createTouchReport(
  phase: GesturePhase,
  axisPositions: [Point, Point],
): InputEvent[] {
  const isInContact = phase !== 'end';
  return [
    ...axisPositions.flatMap(({ x, y }, slot): InputEvent[] => [
      ['ABS_MT_SLOT', slot],
      ['ABS_MT_TRACKING_ID', isInContact ? slot : NO_CONTACT_TRACKING_ID],
      ['ABS_MT_POSITION_X', x],
      ['ABS_MT_POSITION_Y', y],
    ]),
    ['ABS_X', axisPositions[0].x],
    ['ABS_Y', axisPositions[0].y],
    ['BTN_TOUCH', Number(isInContact)],
  ];
}
