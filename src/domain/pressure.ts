import { clamp } from '@nibwire/protocol';

import type { PressureCurve, Settings } from './settings';

const CURVE_EXPONENTS: Record<PressureCurve, number> = { soft: 0.6, linear: 1, firm: 1.6 };

export type PressureSettings = Pick<Settings, 'curve' | 'minPressure'>;

/** Sent, whatever the curve, for a finger and for a stylus without a pressure sensor. */
export const CONSTANT_PRESSURE = 0.5;

/** Returns the pressure to send for a pen in contact, from `minPressure` to 1. */
export function applyPressureCurve(rawPressure: number, settings: PressureSettings): number {
  const curvedPressure = clamp(rawPressure, 0, 1) ** CURVE_EXPONENTS[settings.curve];
  return Math.max(curvedPressure, settings.minPressure);
}
