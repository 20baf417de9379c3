import type { Point } from '@nibwire/protocol';

import type { TrackpadDevice } from '../platform/types';
import type { ActiveGesture, GestureTotals } from './types';

const ZERO_OFFSET: Point = { x: 0, y: 0 };

/** Converts totals to increments. `begin` and `end` carry no amount, as on a real trackpad. */
export class TrackpadGesture implements ActiveGesture {
  private readonly injectedTotals: GestureTotals = {};

  constructor(
    private readonly device: TrackpadDevice,
    private readonly position: Point,
  ) {}

  update({ offset, scale, clockwiseDegrees }: GestureTotals): void {
    if (offset !== undefined) this.scrollTo(offset);
    if (scale !== undefined) this.magnifyTo(scale);
    if (clockwiseDegrees !== undefined) this.rotateTo(clockwiseDegrees);
  }

  end(): void {
    const { offset, scale, clockwiseDegrees } = this.injectedTotals;
    if (offset !== undefined) this.device.injectScroll('end', this.position, ZERO_OFFSET);
    if (scale !== undefined) this.device.injectMagnify('end', this.position, 0);
    if (clockwiseDegrees !== undefined) this.device.injectRotate('end', this.position, 0);
  }

  private scrollTo(offset: Point): void {
    const previous = this.injectedTotals.offset;
    if (previous === undefined) this.device.injectScroll('begin', this.position, ZERO_OFFSET);
    const { x, y } = previous ?? ZERO_OFFSET;
    this.device.injectScroll('update', this.position, { x: offset.x - x, y: offset.y - y });
    this.injectedTotals.offset = offset;
  }

  private magnifyTo(scale: number): void {
    const previous = this.injectedTotals.scale;
    if (previous === undefined) this.device.injectMagnify('begin', this.position, 0);
    this.device.injectMagnify('update', this.position, scale / (previous ?? 1) - 1);
    this.injectedTotals.scale = scale;
  }

  private rotateTo(clockwiseDegrees: number): void {
    const previous = this.injectedTotals.clockwiseDegrees;
    if (previous === undefined) this.device.injectRotate('begin', this.position, 0);
    this.device.injectRotate('update', this.position, clockwiseDegrees - (previous ?? 0));
    this.injectedTotals.clockwiseDegrees = clockwiseDegrees;
  }
}
