import type { Rectangle } from '@nibwire/protocol';

import type { PenActivity } from './types';

/** In desktop units. Ink trails a fast pen by less than this. */
const REGION_HALF_SIDE = 96;
/** An application reacts to a pen sample within this time. */
const REACTION_TIMEOUT_MS = 250;
/** A pen that rests on the surface for this long no longer postpones refinement. */
const CONTACT_TIMEOUT_MS = 1_000;

/** Knows where and when the pen is likely to change the screen. */
export class PenTracker {
  private activity: PenActivity | null = null;
  private activeAtMs = -Infinity;

  recordActivity(activity: PenActivity): void {
    this.activity = activity;
    this.activeAtMs = performance.now();
  }

  getTimestamp(): number | null {
    return this.activity?.timestamp ?? null;
  }

  /** In desktop coordinates. Returns null when the pen has not moved lately. */
  getActiveRegion(): Rectangle | null {
    if (!this.activity || performance.now() > this.activeAtMs + REACTION_TIMEOUT_MS) return null;
    return {
      x: Math.round(this.activity.position.x) - REGION_HALF_SIDE,
      y: Math.round(this.activity.position.y) - REGION_HALF_SIDE,
      width: 2 * REGION_HALF_SIDE,
      height: 2 * REGION_HALF_SIDE,
    };
  }

  /** Returns the time until which a stroke counts as open, on the clock of `performance.now`. */
  getStrokeEndMs(): number {
    return this.activeAtMs + (this.activity?.isInContact ? CONTACT_TIMEOUT_MS : 0);
  }
}
