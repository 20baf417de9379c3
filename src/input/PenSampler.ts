import { containsPoint, type PenPhase, type PenSample, type Rectangle } from '@nibwire/protocol';

import type { InputContext, PointerCapabilities } from './types';
import { normalizePoint } from './viewGeometry';

/** The values of a pen sample, with `x` and `y` still in view coordinates. */
export type PenReading = Omit<PenSample, 'phase'>;

/**
 * Maps the readings of the stylus and of a drawing finger to the source, and emits them as one
 * valid sequence of pen samples.
 */
export class PenSampler {
  /** null while the pen is out of range. */
  private lastSample: PenSample | null = null;
  /** The source bounds at the start of the open stroke; null without one. */
  private strokeBounds: Rectangle | null = null;

  constructor(private readonly context: InputContext) {}

  moveHover(reading: PenReading): void {
    this.endStroke();
    const bounds = this.findBoundsAt(reading);
    if (bounds) this.emitSamples([{ ...createSample('hover', reading, bounds), pressure: 0 }]);
    else this.leaveRange();
  }

  /** A stroke that starts in the letterbox is ignored up to its end. */
  startStroke(reading: PenReading, capabilities: PointerCapabilities): void {
    this.endStroke();
    this.strokeBounds = this.findBoundsAt(reading);
    if (!this.strokeBounds) return;
    const sample = createSample('down', reading, this.strokeBounds);
    this.context.emitter.emit('strokeStart', capabilities);
    this.emitSamples([sample]);
  }

  extendStroke(readings: PenReading[]): void {
    const bounds = this.strokeBounds;
    if (bounds) this.emitSamples(readings.map((reading) => createSample('move', reading, bounds)));
  }

  /** Without `reading`, the stroke ends at its last sample. */
  endStroke(reading?: PenReading): void {
    if (!this.strokeBounds || !this.lastSample) return;
    const sample = reading ? createSample('up', reading, this.strokeBounds) : this.lastSample;
    this.strokeBounds = null;
    this.emitSamples([{ ...sample, phase: 'up', pressure: 0 }]);
  }

  /** Cancels the open stroke, if any. */
  leaveRange(): void {
    if (!this.lastSample) return;
    const phase = this.strokeBounds ? 'cancel' : 'leave';
    const sample: PenSample = { ...this.lastSample, phase, pressure: 0, buttons: 0 };
    this.strokeBounds = null;
    this.lastSample = null;
    this.context.emitter.emit('pen', [sample]);
  }

  private findBoundsAt(reading: PenReading): Rectangle | null {
    const bounds = this.context.getSourceBounds();
    return bounds && containsPoint(bounds, reading) ? bounds : null;
  }

  private emitSamples(samples: PenSample[]): void {
    const lastSample = samples.at(-1);
    if (!lastSample) return;
    this.lastSample = lastSample;
    this.context.emitter.emit('pen', samples);
  }
}

function createSample(phase: PenPhase, reading: PenReading, bounds: Rectangle): PenSample {
  // This runs for every sample, and an interpreter copies named fields faster than a spread.
  const { tool, pressure, tiltX, tiltY, buttons, timestamp } = reading;
  const { x, y } = normalizePoint(bounds, reading);
  return { phase, tool, x, y, pressure, tiltX, tiltY, buttons, timestamp };
}
