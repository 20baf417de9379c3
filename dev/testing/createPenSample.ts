import type { PenSample } from '@nibwire/protocol';

/** Returns a sample that hovers over the centre of the source, with `fields` replaced. */
export function createPenSample(fields: Partial<PenSample> = {}): PenSample {
  return {
    phase: 'hover',
    tool: 'pen',
    x: 0.5,
    y: 0.5,
    pressure: 0,
    tiltX: 0,
    tiltY: 0,
    buttons: 0,
    timestamp: 0,
    ...fields,
  };
}
