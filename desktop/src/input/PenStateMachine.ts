import { isInContact, RIGHT_CLICK_BUTTON, type PenSample, type Point } from '@nibwire/protocol';

import type { PenDevice, PenEvent } from '../platform/types';

/** Applications treat pressure 0 as no contact, and would draw nothing for the lightest tap. */
const MIN_CONTACT_PRESSURE = 0.01;

type PenPose = Omit<PenEvent, 'action' | 'pressure'>;

/** Converts any order of samples to the valid sequence that `PenEvent` describes. */
export class PenStateMachine {
  /** null while the pen is out of range. */
  private pose: PenPose | null = null;
  private pressedButton: 'tip' | 'right' | null = null;
  /** true from a contact during a right click until that contact ends. */
  private isInkSuppressed = false;

  constructor(private readonly device: PenDevice) {}

  get isPressed(): boolean {
    return this.pressedButton !== null;
  }

  injectSample(sample: PenSample, position: Point): void {
    if (!isInRange(sample)) {
      this.leaveRange();
      return;
    }
    const { tool, tiltX, tiltY, timestamp } = sample;
    const pose = { tool, position, tiltX, tiltY, timestamp };
    if (this.pose?.tool !== tool) {
      this.leaveRange();
      this.emitEvent('enter', pose);
    }
    if (this.pressedButton === 'tip' && (sample.phase === 'move' || sample.phase === 'up')) {
      this.continueStroke(sample, pose);
    } else if (sample.buttons & RIGHT_CLICK_BUTTON) {
      this.holdRightButton(sample, pose);
    } else {
      this.startStrokeOrHover(sample, pose);
    }
  }

  leaveRange(): void {
    if (!this.pose) return;
    this.releaseButton();
    this.emitEvent('leave', this.pose);
    this.pose = null;
    this.isInkSuppressed = false;
  }

  private continueStroke(sample: PenSample, pose: PenPose): void {
    if (sample.phase === 'move') {
      this.emitContact('move', pose, sample.pressure);
      return;
    }
    this.pose = pose;
    this.releaseButton();
  }

  private holdRightButton(sample: PenSample, pose: PenPose): void {
    this.isInkSuppressed = isInContact(sample);
    if (this.pressedButton === 'right') {
      this.emitEvent('rightMove', pose);
      return;
    }
    this.releaseButton();
    this.pressedButton = 'right';
    this.emitEvent('rightDown', pose);
  }

  private startStrokeOrHover(sample: PenSample, pose: PenPose): void {
    this.releaseButton();
    if (sample.phase !== 'move') this.isInkSuppressed = false;
    if (!isInContact(sample) || this.isInkSuppressed) {
      this.emitEvent('hover', pose);
      return;
    }
    this.pressedButton = 'tip';
    this.emitContact('down', pose, sample.pressure);
  }

  private releaseButton(): void {
    if (!this.pose || !this.pressedButton) return;
    const action = this.pressedButton === 'tip' ? 'up' : 'rightUp';
    this.pressedButton = null;
    this.emitEvent(action, this.pose);
  }

  private emitContact(action: 'down' | 'move', pose: PenPose, pressure: number): void {
    this.emitEvent(action, pose, Math.max(pressure, MIN_CONTACT_PRESSURE));
  }

  private emitEvent(action: PenEvent['action'], pose: PenPose, pressure = 0): void {
    this.pose = pose;
    // With the spread first, Node 20 creates hidden classes for every event, and its heap grows.
    this.device.injectPenEvent({ action, pressure, ...pose });
  }
}

export function isInRange({ phase }: PenSample): boolean {
  return phase !== 'leave' && phase !== 'cancel';
}
