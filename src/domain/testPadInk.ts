import { isInContact, type PenSample } from '@nibwire/protocol';

const MAX_SEGMENT_SAMPLE_COUNT = 64;
const MAX_SEGMENT_COUNT = 200;

/** A part of a stroke. Strokes are split so that a new sample redraws only a few others. */
export interface InkSegment {
  id: number;
  strokeId: number;
  samples: PenSample[];
}

/** Unchanged segments keep their identity. Beyond `MAX_SEGMENT_COUNT` the oldest is dropped. */
export function addInkSample(segments: InkSegment[], sample: PenSample): InkSegment[] {
  if (!isInContact(sample)) return segments;

  const last = segments.at(-1);
  const continuesStroke = last !== undefined && sample.phase === 'move';
  if (continuesStroke && last.samples.length < MAX_SEGMENT_SAMPLE_COUNT) {
    return [...segments.slice(0, -1), { ...last, samples: [...last.samples, sample] }];
  }

  const id = (last?.id ?? 0) + 1;
  const segment = continuesStroke
    ? { id, strokeId: last.strokeId, samples: [...last.samples.slice(-1), sample] }
    : { id, strokeId: id, samples: [sample] };
  return [...segments, segment].slice(-MAX_SEGMENT_COUNT);
}
