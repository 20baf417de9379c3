import { clamp, type Rectangle } from '@nibwire/protocol';

import type { PenTracker } from './PenTracker';

const PEN_INTERVAL_MS = 2;
const ACTIVE_INTERVAL_MS = 12;
/** The source is polled at ACTIVE_INTERVAL_MS for this long after input or a change. */
const ACTIVITY_TIMEOUT_MS = 200;
/** Ink waits while the whole source is captured, so a stroke spaces those captures further apart. */
const STROKE_PAUSE_RATIO = 3;
/** An idle source is polled for about this fraction of the time, within the two intervals. */
const IDLE_DUTY_CYCLE = 0.05;
const MIN_IDLE_INTERVAL_MS = 50;
const MAX_IDLE_INTERVAL_MS = 500;

/** Stands in for change notifications: polls around the pen often, and everywhere less often. */
export class ChangePoller {
  private penTimer: NodeJS.Timeout | undefined;
  private sourceTimer: NodeJS.Timeout | undefined;
  private activeUntilMs = 0;
  private isSourceIdle = true;

  constructor(
    private readonly bounds: Rectangle,
    private readonly penTracker: PenTracker,
    private readonly invalidateRegion: (region: Rectangle) => void,
  ) {}

  /** Polls the region around the pen until the pen rests. */
  activatePenPolling(): void {
    this.penTimer ??= setTimeout(() => this.pollPenRegion(), PEN_INTERVAL_MS);
  }

  /** Polls the whole source at its highest rate for a short time. */
  activateSourcePolling(): void {
    this.activeUntilMs = performance.now() + ACTIVITY_TIMEOUT_MS;
    if (this.isSourceIdle) this.scheduleSourcePoll(0);
  }

  /** Schedules the next poll of the whole source, given how long the last one took. */
  scheduleSourcePoll(pollDurationMs: number): void {
    this.isSourceIdle = performance.now() > this.activeUntilMs;
    clearTimeout(this.sourceTimer);
    this.sourceTimer = setTimeout(() => this.pollSource(), this.getIntervalMs(pollDurationMs));
  }

  stop(): void {
    clearTimeout(this.penTimer);
    clearTimeout(this.sourceTimer);
  }

  private pollPenRegion(): void {
    const region = this.penTracker.getActiveRegion();
    this.penTimer = undefined;
    if (!region) return;
    this.invalidateRegion(region);
    this.activatePenPolling();
  }

  private pollSource(): void {
    this.scheduleSourcePoll(0);
    this.invalidateRegion(this.bounds);
  }

  private getIntervalMs(pollDurationMs: number): number {
    if (this.isSourceIdle) {
      return clamp(pollDurationMs / IDLE_DUTY_CYCLE, MIN_IDLE_INTERVAL_MS, MAX_IDLE_INTERVAL_MS);
    }
    const isStrokeOpen = performance.now() < this.penTracker.getStrokeEndMs();
    return Math.max(isStrokeOpen ? pollDurationMs * STROKE_PAUSE_RATIO : 0, ACTIVE_INTERVAL_MS);
  }
}
