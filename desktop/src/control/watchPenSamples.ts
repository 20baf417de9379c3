import type { PenSample } from '@nibwire/protocol';

import type { Companion } from '../types';

// The page needs no more than 30 updates a second, and this thread also injects the pen.
const BATCH_INTERVAL_MS = 33;

/** Reports the pen samples of the session in batches, until the returned function is called. */
export function watchPenSamples(
  companion: Companion,
  onBatch: (samples: PenSample[]) => void,
): () => void {
  const pendingSamples: PenSample[] = [];
  return companion.events.on('input', (message) => {
    if (message.event !== 'pen') return;
    if (pendingSamples.length === 0) {
      setTimeout(() => onBatch(pendingSamples.splice(0)), BATCH_INTERVAL_MS);
    }
    pendingSamples.push(...message.payload.samples);
  });
}
