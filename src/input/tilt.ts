import { clamp, type PenSample } from '@nibwire/protocol';

import type { RawPointerSample } from './types';
import { convertToDegrees } from './viewGeometry';

type Tilt = Pick<PenSample, 'tiltX' | 'tiltY'>;

export const NO_TILT: Tilt = { tiltX: 0, tiltY: 0 };

/** Converts Android's polar tilt and orientation to one angle per axis. */
export function computeTilt(sample: RawPointerSample): Tilt {
  // As a 32-bit float, π/2 rounds up, which would make the cosine negative.
  const tilt = clamp(sample.tilt, 0, Math.PI / 2);
  const horizontal = Math.sin(tilt);
  const vertical = Math.cos(tilt);
  return {
    tiltX: convertToDegrees(Math.atan2(-Math.sin(sample.orientation) * horizontal, vertical)),
    tiltY: convertToDegrees(Math.atan2(Math.cos(sample.orientation) * horizontal, vertical)),
  };
}
