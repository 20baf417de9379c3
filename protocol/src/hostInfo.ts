import * as z from 'zod';

import { MAX_NAME_LENGTH } from './constants';
import { truncateText } from './truncateText';

export const hostOsSchema = z.enum(['windows', 'mac', 'linux']);
export type HostOs = z.infer<typeof hostOsSchema>;

/** A computer or device name as its operating system reports it, cut to MAX_NAME_LENGTH. */
export const peerNameSchema = z
  .string()
  .trim()
  .min(1)
  .transform((name) => truncateText(name, MAX_NAME_LENGTH));

/** The body of `GET /info` and the fields of the mDNS TXT record. Not authenticated. */
export const hostInfoSchema = z.object({
  hostId: z.uuid(),
  name: peerNameSchema,
  os: hostOsSchema,
  /** A TXT record carries it as a string. */
  protocolVersion: z.coerce.number().int(),
});
export type HostInfo = z.infer<typeof hostInfoSchema>;
