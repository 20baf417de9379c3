import type { Point } from '@nibwire/protocol';
import type { CDPSession } from '@playwright/test';

interface TwoFingerGesture {
  center: Point;
  /** The distance between the fingers at the start. */
  span?: number;
  scale?: number;
  translation?: Point;
  twistDegrees?: number;
  stepCount?: number;
}

/** Drives a touchscreen through Chromium's input pipeline. Points are in page coordinates. */
export class Fingers {
  constructor(private readonly session: CDPSession) {}

  /** Puts one finger on each point. To add a finger, repeat the points of those already down. */
  async press(...points: Point[]) {
    await this.dispatchEvent('touchStart', points);
  }

  async moveTo(...points: Point[]) {
    await this.dispatchEvent('touchMove', points);
  }

  async lift() {
    await this.dispatchEvent('touchEnd', []);
  }

  /** What Android does to every finger when the stylus comes into range. */
  async cancel() {
    await this.dispatchEvent('touchCancel', []);
  }

  /** Its timestamps make it 50 ms long, however slow the machine is. */
  async tap(...points: Point[]) {
    const nowSeconds = Date.now() / 1000;
    await Promise.all([
      this.dispatchEvent('touchStart', points, nowSeconds),
      this.dispatchEvent('touchEnd', [], nowSeconds + 0.05),
    ]);
  }

  /** Drags one finger along `points`. */
  async drawStroke([firstPoint, ...otherPoints]: Point[]) {
    await this.press(firstPoint!);
    for (const point of otherPoints) await this.moveTo(point);
    await this.lift();
  }

  async performGesture({ stepCount = 6, ...gesture }: TwoFingerGesture) {
    await this.press(...getFingerPositions(gesture, 0));
    for (let step = 1; step <= stepCount; step++) {
      await this.moveTo(...getFingerPositions(gesture, step / stepCount));
    }
    await this.lift();
  }

  private async dispatchEvent(
    type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel',
    points: Point[],
    timestamp?: number,
  ) {
    const touchPoints = points.map(({ x, y }, id) => ({ id, x, y }));
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
  }
}

function getFingerPositions(gesture: TwoFingerGesture, progress: number): Point[] {
  const { center, span = 120, scale = 1, translation = { x: 0, y: 0 }, twistDegrees = 0 } = gesture;
  const radius = (span / 2) * (1 + (scale - 1) * progress);
  const angle = (twistDegrees * progress * Math.PI) / 180;
  return [-radius, radius].map((offset) => ({
    x: center.x + translation.x * progress + offset * Math.cos(angle),
    y: center.y + translation.y * progress + offset * Math.sin(angle),
  }));
}
