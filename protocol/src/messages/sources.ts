import * as z from 'zod';

import { sourceRevisionSchema } from './fields';

/** The companion truncates longer window titles and application names, in code points. */
export const MAX_SOURCE_LABEL_LENGTH = 200;

const labelSchema = z.string().max(2 * MAX_SOURCE_LABEL_LENGTH);
const pixelCountSchema = z.int().positive();

export const sourceRefSchema = z.object({
  kind: z.enum(['screen', 'app', 'window']),
  targetId: z.string().max(1_024),
  /** A display's number ("1"), an application's name or a window's title. */
  label: labelSchema,
  /** For a window: with `label`, finds the window again when `targetId` is stale. */
  applicationName: labelSchema.optional(),
});
export type SourceRef = z.infer<typeof sourceRefSchema>;

export const sourceListSchema = z.object({
  displays: z.array(
    z.object({
      source: sourceRefSchema,
      width: pixelCountSchema,
      height: pixelCountSchema,
      isPrimary: z.boolean(),
    }),
  ),
  applications: z.array(z.object({ source: sourceRefSchema, windowCount: z.int().positive() })),
  windows: z.array(z.object({ source: sourceRefSchema })),
});
export type SourceList = z.infer<typeof sourceListSchema>;

export const setSourceMessageSchema = z.object({
  /** null selects the primary display. */
  source: sourceRefSchema.nullable(),
  /** false when a reconnection restores the source, so that the focus stays where it is. */
  shouldRaise: z.boolean(),
});
export type SetSourceMessage = z.infer<typeof setSourceMessageSchema>;

/** The streamed source. `width` and `height` are in the computer's physical pixels. */
export const activeSourceSchema = z.object({
  source: sourceRefSchema,
  sourceRevision: sourceRevisionSchema,
  width: pixelCountSchema,
  height: pixelCountSchema,
});
export type ActiveSource = z.infer<typeof activeSourceSchema>;

/** `source` closed or was not found. A `source:changed` for the whole screen follows. */
export const sourceClosedMessageSchema = z.object({ source: sourceRefSchema });
