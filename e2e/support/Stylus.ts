import type { Point } from '@nibwire/protocol';
import type { CDPSession } from '@playwright/test';

/** In page coordinates. `pressure` is 0–1 and defaults to 0.5; tilt is in degrees. */
export interface StylusPoint extends Point {
  pressure?: number;
  tiltX?: number;
  tiltY?: number;
}

/** Each button's name in the DevTools protocol and its bit in `PointerEvent.buttons`. */
const BUTTONS = {
  tip: { name: 'left', bit: 1 },
  1: { name: 'right', bit: 2 },
  2: { name: 'middle', bit: 4 },
} as const;
type Button = (typeof BUTTONS)[keyof typeof BUTTONS];

/** Drives a pen through Chromium's input pipeline. */
export class Stylus {
  private point: StylusPoint = { x: 0, y: 0 };
  private buttonBits = 0;

  constructor(private readonly session: CDPSession) {}

  /** Hovers, or extends the open stroke. */
  async moveTo(point: StylusPoint) {
    this.point = point;
    const isInContact = this.buttonBits & BUTTONS.tip.bit;
    await this.dispatchEvent('mouseMoved', isInContact ? BUTTONS.tip.name : 'none');
  }

  async pressTip(point: StylusPoint) {
    this.point = point;
    await this.setPressed(BUTTONS.tip, true);
  }

  async liftTip() {
    await this.setPressed(BUTTONS.tip, false);
  }

  async pressSideButton(button: 1 | 2) {
    await this.setPressed(BUTTONS[button], true);
  }

  async releaseSideButton(button: 1 | 2) {
    await this.setPressed(BUTTONS[button], false);
  }

  /** One point draws a dot. Chromium delivers a batch of points in one frame. */
  async drawStroke([firstPoint, ...otherPoints]: StylusPoint[], { batchSize = 1 } = {}) {
    await this.pressTip(firstPoint!);
    while (otherPoints.length > 0) {
      await Promise.all(otherPoints.splice(0, batchSize).map((point) => this.moveTo(point)));
    }
    await this.liftTip();
  }

  private async setPressed({ name, bit }: Button, isPressed: boolean) {
    this.buttonBits = isPressed ? this.buttonBits | bit : this.buttonBits & ~bit;
    await this.dispatchEvent(isPressed ? 'mousePressed' : 'mouseReleased', name);
  }

  private async dispatchEvent(
    type: 'mouseMoved' | 'mousePressed' | 'mouseReleased',
    button: Button['name'] | 'none',
  ) {
    const { x, y, pressure = 0.5, tiltX, tiltY } = this.point;
    await this.session.send('Input.dispatchMouseEvent', {
      type,
      pointerType: 'pen',
      x,
      y,
      tiltX,
      tiltY,
      button,
      buttons: this.buttonBits,
      clickCount: type === 'mouseMoved' ? 0 : 1,
      force: this.buttonBits & BUTTONS.tip.bit ? pressure : 0,
    });
  }
}

/** Returns `stepCount + 1` evenly spaced points, with the pressure interpolated too. */
export function createLine(start: StylusPoint, end: StylusPoint, stepCount = 8): StylusPoint[] {
  return Array.from({ length: stepCount + 1 }, (_, index) => {
    const interpolate = (from = 0.5, to = 0.5) => from + ((to - from) * index) / stepCount;
    return {
      ...start,
      x: interpolate(start.x, end.x),
      y: interpolate(start.y, end.y),
      pressure: interpolate(start.pressure, end.pressure),
    };
  });
}
