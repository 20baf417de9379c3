import type { Point } from '@nibwire/protocol';

/** Totals since the start of a gesture; each is undefined while it is inactive. */
export interface GestureTotals {
  /** In desktop units. */
  offset?: Point;
  scale?: number;
  clockwiseDegrees?: number;
}

/** A gesture in progress on the computer. */
export interface ActiveGesture {
  update(totals: GestureTotals): void;
  end(): void;
}
