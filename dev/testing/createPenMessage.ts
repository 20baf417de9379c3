import type { PenMessage, PenSample } from '@nibwire/protocol';

import { createPenSample } from './createPenSample';

/** For the first source of a session. Samples default to a contact at its centre. */
export function createPenMessage(samples: Partial<PenSample>[]): PenMessage {
  return {
    target: 'source',
    sourceRevision: 1,
    samples: samples.map((sample) => createPenSample({ phase: 'move', pressure: 0.5, ...sample })),
  };
}
