import type { PenMessage, PenSample } from '@nibwire/protocol';

const DEFAULT_SAMPLE: PenSample = {
  phase: 'move',
  tool: 'pen',
  x: 0.5,
  y: 0.5,
  pressure: 0.5,
  tiltX: 0,
  tiltY: 0,
  buttons: 0,
  timestamp: 0,
};

/** For the first source of a session. Samples default to a contact at its centre. */
export function createPenMessage(samples: Partial<PenSample>[]): PenMessage {
  return {
    target: 'source',
    sourceRevision: 1,
    samples: samples.map((sample) => ({ ...DEFAULT_SAMPLE, ...sample })),
  };
}
