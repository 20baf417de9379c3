import type { Point } from '@nibwire/protocol';

import type { PenEvent } from '../../types';
import { POSITION_RANGE, type DeviceDescriptor, type InputEvent } from './UinputDevice';

const MAX_PRESSURE = 10_000;

/** libinput ignores BTN_TOUCH, and starts a contact at 5% of the pressure range. */
const CONTACT_PRESSURE = 500;

/** 57 units per radian makes one unit a degree. */
const TILT_RANGE = { minimum: -90, maximum: 90, resolution: 57 };

export const PEN_DESCRIPTOR: DeviceDescriptor = {
  name: 'tablet',
  productId: 1,
  buttons: ['BTN_TOOL_PEN', 'BTN_TOOL_RUBBER', 'BTN_TOUCH', 'BTN_STYLUS', 'BTN_STYLUS2'],
  axes: [
    ['ABS_X', POSITION_RANGE],
    ['ABS_Y', POSITION_RANGE],
    ['ABS_PRESSURE', { minimum: 0, maximum: MAX_PRESSURE }],
    ['ABS_TILT_X', TILT_RANGE],
    ['ABS_TILT_Y', TILT_RANGE],
  ],
};

/** Returns the pen's whole state; the kernel forwards only the values that changed. */
export function createPenReport(event: PenEvent, axisPosition: Point): InputEvent[] {
  const { action, tool, pressure } = event;
  const isInContact = pressure > 0;
  const contactPressure = CONTACT_PRESSURE + pressure * (MAX_PRESSURE - CONTACT_PRESSURE);
  return [
    ['ABS_X', axisPosition.x],
    ['ABS_Y', axisPosition.y],
    ['ABS_PRESSURE', isInContact ? Math.round(contactPressure) : 0],
    ['ABS_TILT_X', Math.round(event.tiltX)],
    ['ABS_TILT_Y', Math.round(event.tiltY)],
    [tool === 'eraser' ? 'BTN_TOOL_RUBBER' : 'BTN_TOOL_PEN', Number(action !== 'leave')],
    ['BTN_TOUCH', Number(isInContact)],
    // X maps BTN_STYLUS to the middle button and BTN_STYLUS2 to the right button.
    ['BTN_STYLUS2', Number(action === 'rightDown' || action === 'rightMove')],
  ];
}
