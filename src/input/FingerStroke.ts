import { CONSTANT_PRESSURE } from '@/domain/pressure';

import type { PenReading, PenSampler } from './PenSampler';
import { NO_TILT } from './tilt';
import type { PointerCapabilities, RawPointerSample } from './types';

const SECOND_FINGER_TIMEOUT_MS = 80;
const CAPABILITIES: PointerCapabilities = { kind: 'finger', hasPressure: false, hasTilt: false };

/** The stroke of one finger. It is buffered at first, so that a gesture leaves no ink. */
export class FingerStroke {
  /** null once the stroke has started. */
  private buffer: { down: PenReading; moves: PenReading[] } | null;
  private readonly timer: ReturnType<typeof setTimeout>;

  constructor(
    private readonly sampler: PenSampler,
    firstSample: RawPointerSample,
  ) {
    this.buffer = { down: createReading(firstSample), moves: [] };
    this.timer = setTimeout(() => this.flushBuffer(), SECOND_FINGER_TIMEOUT_MS);
  }

  addSamples(samples: RawPointerSample[]): void {
    const readings = samples.map(createReading);
    if (this.buffer) this.buffer.moves.push(...readings);
    else this.sampler.extendStroke(readings);
  }

  finish(lastSample: RawPointerSample): void {
    this.flushBuffer();
    this.sampler.endStroke(createReading(lastSample));
    this.sampler.leaveRange();
  }

  /** Discards a stroke that is still buffered, and ends one that has started. */
  interrupt(): void {
    if (!this.buffer) this.sampler.endStroke();
    this.cancel();
  }

  cancel(): void {
    clearTimeout(this.timer);
    if (!this.buffer) this.sampler.leaveRange();
  }

  private flushBuffer(): void {
    if (!this.buffer) return;
    const { down, moves } = this.buffer;
    this.buffer = null;
    clearTimeout(this.timer);
    this.sampler.startStroke(down, CAPABILITIES);
    this.sampler.extendStroke(moves);
  }
}

function createReading({ x, y, timestamp }: RawPointerSample): PenReading {
  return { tool: 'pen', x, y, pressure: CONSTANT_PRESSURE, ...NO_TILT, buttons: 0, timestamp };
}
