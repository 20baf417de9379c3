import { isInContact, type PenSample } from '@nibwire/protocol';

import { createInkSegment } from './inkPath';

interface Segment {
  path: string;
  /** The timestamp of the sample at its end. */
  penTimestamp: number;
  expiresAtMs: number;
}

/** The ink that the pen has drawn and no frame has shown yet. */
export class StrokePreview {
  private segments: Segment[] = [];
  /** null while no stroke leaves ink. */
  private previousSample: PenSample | null = null;
  private expiryTimer: ReturnType<typeof setTimeout> | undefined;

  /** `onChange` receives SVG path data to fill, which is empty without ink. */
  constructor(private readonly onChange: (path: string) => void) {}

  /** `samples` are in view coordinates. Their ink disappears after `lifetimeMs` at the latest. */
  addSamples(samples: readonly PenSample[], lifetimeMs: number): void {
    const expiresAtMs = performance.now() + lifetimeMs;
    const segments = [...this.segments];
    for (const sample of samples) {
      const isInk = leavesInk(sample);
      if (isInk) {
        const path = createInkSegment(this.previousSample ?? sample, sample);
        segments.push({ path, penTimestamp: sample.timestamp, expiresAtMs });
      }
      this.previousSample = isInk ? sample : null;
    }
    this.replaceSegments(segments);
  }

  /** Removes the ink up to and including the sample with `penTimestamp`. */
  confirmSamples(penTimestamp: number): void {
    this.replaceSegments(this.segments.filter((segment) => segment.penTimestamp > penTimestamp));
  }

  clear(): void {
    clearTimeout(this.expiryTimer);
    this.expiryTimer = undefined;
    this.previousSample = null;
    this.replaceSegments([]);
  }

  private replaceSegments(segments: Segment[]): void {
    const hasChanged = segments.length !== this.segments.length;
    this.segments = segments;
    if (hasChanged) this.onChange(segments.map(({ path }) => path).join(''));

    const [oldest] = segments;
    if (!oldest || this.expiryTimer !== undefined) return;
    const delayMs = oldest.expiresAtMs - performance.now();
    this.expiryTimer = setTimeout(() => this.removeExpiredSegments(), delayMs);
  }

  private removeExpiredSegments(): void {
    const nowMs = performance.now();
    this.expiryTimer = undefined;
    this.replaceSegments(this.segments.filter(({ expiresAtMs }) => expiresAtMs > nowMs));
  }
}

function leavesInk(sample: PenSample): boolean {
  return isInContact(sample) && sample.tool === 'pen' && sample.buttons === 0;
}
