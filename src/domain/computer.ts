import { hostOsSchema, sourceRefSchema } from '@nibwire/protocol';
import * as z from 'zod';

import { computerAddressSchema } from './address';

export const TOOLBAR_EDGES = ['left', 'right', 'top', 'bottom'] as const;

const toolbarPositionSchema = z.object({
  edge: z.enum(TOOLBAR_EDGES),
  /** 0 is the start of the edge and 1 its end. */
  offset: z.number().min(0).max(1),
  folded: z.boolean(),
});
export type ToolbarPosition = z.infer<typeof toolbarPositionSchema>;

export const computerSchema = z.object({
  id: z.string(),
  hostId: z.string(),
  /** The id that the companion gave this device. */
  deviceId: z.string(),
  name: z.string(),
  os: hostOsSchema,
  /** The name of the pair key's entry in secure storage. */
  pairKeyId: z.string(),
  /** The most recently used first. */
  addresses: z.array(computerAddressSchema),
  lastSource: sourceRefSchema.nullable(),
  /** ISO 8601. */
  lastUsedAt: z.string(),
  /** null until the user moves or folds the toolbar: its default depends on the screen. */
  toolbarPosition: toolbarPositionSchema.nullable(),
});
export type Computer = z.infer<typeof computerSchema>;

/** Returns a copy with the most recently used computer first. */
export function sortByLastUse(computers: Computer[]): Computer[] {
  return [...computers].sort((a, b) => Date.parse(b.lastUsedAt) - Date.parse(a.lastUsedAt));
}
