import {
  connectionAuthSchema,
  PROTOCOL_VERSION,
  type ConnectionAuth,
  type Refusal,
} from '@nibwire/protocol';
import * as z from 'zod';

const commonFieldsSchema = z.object({ protocolVersion: z.int(), hostId: z.string().optional() });

/** `wrongHost` comes first: another computer's version must not stop the app's retries. */
export function parseConnectionAuth(auth: unknown, hostId: string): ConnectionAuth | Refusal {
  const commonFields = commonFieldsSchema.safeParse(auth).data;
  if (commonFields?.hostId && commonFields.hostId !== hostId) return { reason: 'wrongHost' };
  if (commonFields && commonFields.protocolVersion !== PROTOCOL_VERSION) {
    return { reason: 'versionMismatch' };
  }
  return connectionAuthSchema.safeParse(auth).data ?? { reason: 'invalidMessage' };
}
