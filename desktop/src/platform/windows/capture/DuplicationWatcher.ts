import type { Rectangle } from '@nibwire/protocol';

import type { CapturedImage } from '../../types';
import { getVirtualScreen } from '../windowSystem/displays';
import { DesktopDuplication } from './DesktopDuplication';

/** Waiting in AcquireNextFrame instead would block the thread, and serve only one display. */
const FRAME_POLL_INTERVAL_MS = 2;

/** While access is lost, the whole desktop is reported as changed at this interval. */
const ACCESS_LOST_POLL_INTERVAL_MS = 50;
const REOPEN_INTERVAL_MS = 1_000;

/** Polls a desktop duplication for changes, and opens a new one after access is lost. */
export class DuplicationWatcher {
  private timer: NodeJS.Timeout | undefined;
  private nextOpenTimeMs = 0;

  constructor(private duplication: DesktopDuplication | null) {}

  watchChanges(onChange: (regions: Rectangle[]) => void): void {
    const delayMs = this.duplication ? FRAME_POLL_INTERVAL_MS : ACCESS_LOST_POLL_INTERVAL_MS;
    this.timer = setTimeout(() => {
      const regions = this.readChanges();
      // Scheduled first, so that `onChange` can cancel it with `close`.
      this.watchChanges(onChange);
      if (regions.length > 0) onChange(regions);
    }, delayMs);
  }

  /** Returns null when the duplication cannot supply `region`. */
  captureRegion(region: Rectangle): CapturedImage | null {
    return this.duplication?.captureRegion(region) ?? null;
  }

  close(): void {
    clearTimeout(this.timer);
    this.closeDuplication();
  }

  private readChanges(): Rectangle[] {
    try {
      if (this.duplication) return this.duplication.readChanges();
    } catch {
      this.closeDuplication();
    }
    if (performance.now() >= this.nextOpenTimeMs) {
      this.duplication = DesktopDuplication.open();
      this.nextOpenTimeMs = performance.now() + REOPEN_INTERVAL_MS;
    }
    return [getVirtualScreen()];
  }

  private closeDuplication(): void {
    this.duplication?.close();
    this.duplication = null;
  }
}
