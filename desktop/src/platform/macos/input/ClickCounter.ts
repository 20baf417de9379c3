import type { PenEvent } from '../../types';

/** The default of macOS. */
const DOUBLE_CLICK_INTERVAL_MS = 500;

/** In points. A pen tip lands less precisely than a resting mouse. */
const DOUBLE_CLICK_DISTANCE = 8;

/** macOS counts the clicks of hardware only; a posted event carries its own count. */
export class ClickCounter {
  /** null once it is too far away, in distance or time, to start a double click. */
  private previousPress: PenEvent | null = null;
  private clickCount = 0;

  /** Returns the click count for `event`, which must follow the previous call's event. */
  countClicks(event: PenEvent): number {
    if (!this.isNearPreviousPress(event)) this.previousPress = null;
    if (event.action === 'down' || event.action === 'rightDown') {
      this.clickCount = this.previousPress?.action === event.action ? this.clickCount + 1 : 1;
      this.previousPress = event;
    }
    return event.action === 'hover' ? 0 : this.clickCount;
  }

  private isNearPreviousPress({ position, timestamp }: PenEvent): boolean {
    if (!this.previousPress) return false;
    const { x, y } = this.previousPress.position;
    return (
      Math.abs(timestamp - this.previousPress.timestamp) <= DOUBLE_CLICK_INTERVAL_MS &&
      Math.hypot(position.x - x, position.y - y) <= DOUBLE_CLICK_DISTANCE
    );
  }
}
