import { clamp, type Point, type Rectangle } from '@nibwire/protocol';

import type { TouchscreenDevice } from '../platform/types';
import type { ActiveGesture, GestureTotals } from './types';

// In desktop units. Krita ignores each contact's first 16 px, which in a smaller circle is much of
// the gesture; in a larger one a contact would start outside the application's canvas.
const START_RADIUS = 120;

/** In a small source the contacts start closer, so that they can still spread by this factor. */
const MIN_SCALE_RANGE = 3;

/** Moves two contacts on opposite sides of a circle that never leaves `bounds`. */
export class TouchscreenGesture implements ActiveGesture {
  private contacts: [Point, Point];

  constructor(
    private readonly device: TouchscreenDevice,
    private readonly origin: Point,
    private readonly bounds: Rectangle,
  ) {
    this.contacts = this.computeContacts({});
    device.injectContacts('begin', this.contacts);
  }

  update(totals: GestureTotals): void {
    this.contacts = this.computeContacts(totals);
    this.device.injectContacts('update', this.contacts);
  }

  end(): void {
    this.device.injectContacts('end', this.contacts);
  }

  private computeContacts(totals: GestureTotals): [Point, Point] {
    const { offset = { x: 0, y: 0 }, scale = 1, clockwiseDegrees = 0 } = totals;
    const { x: left, y: top, width, height } = this.bounds;
    const maxRadius = (Math.min(width, height) - 1) / 2;
    const startRadius = Math.min(START_RADIUS, maxRadius / MIN_SCALE_RANGE);
    const radius = Math.min(startRadius * scale, maxRadius);
    const radians = (clockwiseDegrees * Math.PI) / 180;
    const deltaX = radius * Math.cos(radians);
    const deltaY = radius * Math.sin(radians);
    // Clamping each contact instead of their midpoint would turn a pan at the edge into a zoom.
    const x = clampMidpoint(this.origin.x + offset.x, Math.abs(deltaX), left, width);
    const y = clampMidpoint(this.origin.y + offset.y, Math.abs(deltaY), top, height);
    return [
      { x: x - deltaX, y: y - deltaY },
      { x: x + deltaX, y: y + deltaY },
    ];
  }
}

function clampMidpoint(value: number, margin: number, start: number, length: number): number {
  return clamp(value, start + margin, start + length - 1 - margin);
}
