import * as z from 'zod';

export const emptyPayloadSchema = z.object({});

/** 0–1. As a coordinate, a fraction of the source's width or height from its top-left corner. */
export const fractionSchema = z.number().min(0).max(1);

/** Increases when the source changes or is resized. Input for an older revision is dropped. */
export const sourceRevisionSchema = z.int().min(0);

/** Milliseconds on the device's monotonic clock. */
export const timestampSchema = z.number().min(0);
