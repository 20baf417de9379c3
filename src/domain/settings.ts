import * as z from 'zod';

import { PREFERRED_LINKS } from './address';

export const PRESSURE_CURVES = ['soft', 'linear', 'firm'] as const;
export type PressureCurve = (typeof PRESSURE_CURVES)[number];

export const ACCENT_NAMES = ['sky', 'teal', 'green', 'orange', 'red', 'pink'] as const;
export type AccentName = (typeof ACCENT_NAMES)[number];

export const MIN_PRESSURE_LIMIT = 0.3;

/** A field that was never saved takes its default. */
export const settingsSchema = z.object({
  curve: z.enum(PRESSURE_CURVES).default('linear'),
  minPressure: z.number().min(0).max(MIN_PRESSURE_LIMIT).default(0),
  tiltEnabled: z.boolean().default(true),
  palmRejection: z.boolean().default(false),
  /** true once the user, or the first stylus contact, has set `palmRejection`. */
  isPalmRejectionSet: z.boolean().default(false),
  strokePreview: z.boolean().default(true),

  pinch: z.boolean().default(true),
  pan: z.boolean().default(true),
  rotate: z.boolean().default(true),
  /** A two-finger tap undoes and a three-finger tap redoes. */
  tapGestures: z.boolean().default(true),

  preferredLink: z.enum(PREFERRED_LINKS).default('auto'),

  accent: z.enum(ACCENT_NAMES).default('sky'),
  haptics: z.boolean().default(true),
  fitBesideToolbar: z.boolean().default(false),

  /** The applications whose Windows Ink tip Canvas has shown. */
  shownInkTips: z.array(z.string()).default([]),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
