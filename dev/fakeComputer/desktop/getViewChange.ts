import type { Point } from '@nibwire/protocol';

import type { GestureEvent } from '../FakeInputDevices';
import { subtractPoints } from './geometry';
import type { ViewChange } from './types';

function measureContacts([first, second]: [Point, Point]): {
  midpoint: Point;
  distance: number;
  angleDegrees: number;
} {
  const { x, y } = subtractPoints(second, first);
  return {
    midpoint: { x: first.x + x / 2, y: first.y + y / 2 },
    distance: Math.max(1, Math.hypot(x, y)),
    angleDegrees: (Math.atan2(y, x) * 180) / Math.PI,
  };
}

/** Returns what `event` changes after `previousEvent`. */
export function getViewChange(event: GestureEvent, previousEvent?: GestureEvent): ViewChange {
  switch (event.kind) {
    case 'scroll':
      return { pivot: event.position, translation: event.delta };
    case 'magnify':
      return { pivot: event.position, scale: 1 + event.magnification };
    case 'rotate':
      return { pivot: event.position, clockwiseDegrees: event.clockwiseDegrees };
    case 'contacts': {
      const isContinued = event.phase !== 'begin' && previousEvent?.kind === 'contacts';
      const previous = measureContacts(isContinued ? previousEvent.contacts : event.contacts);
      const current = measureContacts(event.contacts);
      return {
        pivot: previous.midpoint,
        translation: subtractPoints(current.midpoint, previous.midpoint),
        scale: current.distance / previous.distance,
        clockwiseDegrees: current.angleDegrees - previous.angleDegrees,
      };
    }
  }
}
