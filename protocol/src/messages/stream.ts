import * as z from 'zod';

import { MAX_VIEWPORT_SIDE_PX } from '../constants';
import { fractionSchema, sourceRevisionSchema, timestampSchema } from './fields';

const sideSchema = z.int().min(1).max(MAX_VIEWPORT_SIDE_PX);
const offsetSchema = z.int().min(0).max(MAX_VIEWPORT_SIDE_PX);
const frameIdSchema = z.int().min(0);

/** A part of the source, in fractions of its size. */
const regionSchema = z.object({
  x: fractionSchema,
  y: fractionSchema,
  width: fractionSchema.positive(),
  height: fractionSchema.positive(),
});

export const viewportSchema = z.object({
  /** The size at which the device displays `region`, in its physical pixels. */
  width: sideSchema,
  height: sideSchema,
  region: regionSchema,
});
export type Viewport = z.infer<typeof viewportSchema>;

/** An encoded dirty rectangle. Its position and size are in pixels of the picture. */
const frameRectangleSchema = z.object({
  x: offsetSchema,
  y: offsetSchema,
  width: sideSchema,
  height: sideSchema,
  /** A JPEG can be smaller than its rectangle, and is stretched to fill it. */
  encoding: z.enum(['png', 'jpeg']),
  data: z.custom<Uint8Array>((value) => value instanceof Uint8Array),
});
export type FrameRectangle = z.infer<typeof frameRectangleSchema>;

export const frameMessageSchema = z.object({
  /** The messages of one `frameId` are displayed together, after the one with `isLast`. */
  frameId: frameIdSchema,
  isLast: z.boolean(),
  sourceRevision: sourceRevisionSchema,
  /** The pixel grid that `rectangles` update, and the part of the source that it covers. */
  picture: viewportSchema,
  /** Drawn in order. The first frame of each `picture` covers all of it. */
  rectangles: z.array(frameRectangleSchema),
  /** The last pen sample injected before the capture; null before the first one. */
  penTimestamp: timestampSchema.nullable(),
});
export type FrameMessage = z.infer<typeof frameMessageSchema>;

/** Sent once for each `frame` message, in order, after it is decoded. */
export const frameAckMessageSchema = z.object({ frameId: frameIdSchema });
