import type { GestureMessage, KeyMessage, PenMessage, Point, Rectangle } from '@nibwire/protocol';

import type { InputDevices } from '../platform/types';
import type { PenActivity, SourceGeometry } from '../stream/types';
import { KeyInjector } from './KeyInjector';
import { mapToDesktop } from './mapToDesktop';
import { isInRange, PenStateMachine } from './PenStateMachine';
import { TouchscreenGesture } from './TouchscreenGesture';
import { TrackpadGesture } from './TrackpadGesture';
import type { ActiveGesture } from './types';

/** Injects one session's input. The pen and a gesture exclude each other: the newer one wins. */
export class InputInjector {
  private readonly pen: PenStateMachine;
  private readonly keys: KeyInjector;
  private gesture: ActiveGesture | null = null;
  private source: SourceGeometry | null = null;
  private isPaused = false;

  constructor(private readonly devices: InputDevices) {
    this.pen = new PenStateMachine(devices.pen);
    this.keys = new KeyInjector(devices.keyboard);
  }

  /** true during a stroke, a right click or a gesture. */
  get isInContact(): boolean {
    return this.pen.isPressed || this.gesture !== null;
  }

  /** null, for a minimised source, also pauses typing, which would reach another application. */
  setSource(source: SourceGeometry | null): void {
    if (source?.sourceRevision !== this.source?.sourceRevision) this.releasePointers();
    this.source = source;
    this.isPaused = source === null;
  }

  /** Returns the state after the last sample, or null when the message was not injected. */
  injectPen({ target, sourceRevision, samples }: PenMessage): PenActivity | null {
    if (target !== 'source' || sourceRevision !== this.source?.sourceRevision) return null;
    let activity: PenActivity | null = null;
    for (const sample of samples) {
      if (isInRange(sample)) this.endGesture();
      const position = mapToDesktop(sample, this.source.bounds);
      this.pen.injectSample(sample, position);
      activity = { position, isInContact: this.pen.isPressed, timestamp: sample.timestamp };
    }
    return activity;
  }

  injectGesture({ phase, sourceRevision, centroid, pan, pinch, rotate }: GestureMessage): void {
    if (sourceRevision !== this.source?.sourceRevision) return;
    const { bounds } = this.source;
    if (phase === 'begin') this.beginGesture(mapToDesktop(centroid, bounds), bounds);
    if (pan !== undefined || pinch !== undefined || rotate !== undefined) {
      const offset = pan && { x: pan.x * bounds.width, y: pan.y * bounds.height };
      this.gesture?.update({ offset, scale: pinch, clockwiseDegrees: rotate });
    }
    if (phase === 'end') this.endGesture();
  }

  /** Throws a RangeError when too many keys are held. */
  injectKey({ action, code }: KeyMessage): void {
    if (action === 'up') this.keys.releaseKey(code);
    else if (!this.isPaused) this.keys.pressKey(code);
  }

  injectText(text: string): void {
    if (!this.isPaused) this.keys.typeText(text);
  }

  releaseAll(): void {
    this.releasePointers();
    this.keys.releaseHeldKeys();
  }

  private releasePointers(): void {
    this.pen.leaveRange();
    this.endGesture();
  }

  private beginGesture(origin: Point, bounds: Rectangle): void {
    this.releasePointers();
    const device = this.devices.gestures;
    this.gesture =
      device.kind === 'touchscreen'
        ? new TouchscreenGesture(device, origin, bounds)
        : new TrackpadGesture(device, origin);
  }

  private endGesture(): void {
    this.gesture?.end();
    this.gesture = null;
  }
}
