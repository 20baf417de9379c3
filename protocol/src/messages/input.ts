import * as z from 'zod';

import { MAX_SAMPLE_COUNT, MAX_TEXT_LENGTH } from '../constants';
import { keyCodeSchema } from '../keyCodes';
import { fractionSchema, sourceRevisionSchema, timestampSchema } from './fields';

/** Bit of `PenSample.buttons`: a pen button that is mapped to right click is pressed. */
export const RIGHT_CLICK_BUTTON = 1;

const tiltDegreesSchema = z.number().min(-90).max(90);

const penSampleSchema = z.object({
  /** `down` and `move` are in contact. `cancel` lifts the pen and takes it out of range. */
  phase: z.enum(['hover', 'down', 'move', 'up', 'cancel', 'leave']),
  tool: z.enum(['pen', 'eraser']),
  x: fractionSchema,
  y: fractionSchema,
  /** After the pressure curve; 0 when not in contact. */
  pressure: fractionSchema,
  /** Degrees, positive when the top of the pen leans right; 0 when unknown. */
  tiltX: tiltDegreesSchema,
  /** Degrees, positive when the top of the pen leans toward the user; 0 when unknown. */
  tiltY: tiltDegreesSchema,
  buttons: z.int().min(0).max(RIGHT_CLICK_BUTTON),
  timestamp: timestampSchema,
});
export type PenSample = z.infer<typeof penSampleSchema>;
export type PenPhase = PenSample['phase'];
export type PenTool = PenSample['tool'];

export function isInContact({ phase }: Pick<PenSample, 'phase'>): boolean {
  return phase === 'down' || phase === 'move';
}

export const penMessageSchema = z.object({
  /** The companion logs `testPad` samples and does not inject them. */
  target: z.enum(['source', 'testPad']),
  /** The revision of the frame that the device displayed. */
  sourceRevision: sourceRevisionSchema,
  samples: z.array(penSampleSchema).min(1).max(MAX_SAMPLE_COUNT),
});
export type PenMessage = z.infer<typeof penMessageSchema>;

const panOffsetSchema = z.number().min(-100).max(100);

/** `pinch`, `pan` and `rotate` are totals since `begin`; each is absent while it is inactive. */
export const gestureMessageSchema = z.object({
  phase: z.enum(['begin', 'update', 'end']),
  sourceRevision: sourceRevisionSchema,
  /** The midpoint of the two fingers at `begin`. */
  centroid: z.object({ x: fractionSchema, y: fractionSchema }),
  /** Scale factor; 1 is unchanged. */
  pinch: z.number().min(0.01).max(100).optional(),
  /** Fractions of the source's width and height. */
  pan: z.object({ x: panOffsetSchema, y: panOffsetSchema }).optional(),
  /** Degrees, positive clockwise. */
  rotate: z.number().optional(),
});
export type GestureMessage = z.infer<typeof gestureMessageSchema>;

export const keyMessageSchema = z.object({ action: z.enum(['down', 'up']), code: keyCodeSchema });
export type KeyMessage = z.infer<typeof keyMessageSchema>;

export const textMessageSchema = z.object({ text: z.string().min(1).max(MAX_TEXT_LENGTH) });
