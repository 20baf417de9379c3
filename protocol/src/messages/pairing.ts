import * as z from 'zod';

import { peerNameSchema } from '../hostInfo';
import { emptyPayloadSchema } from './fields';

export const PAIR_KEY_BYTE_COUNT = 32;
export const PAIRING_NONCE_BYTE_COUNT = 32;

function createBytesSchema(byteCount: number): z.ZodType<Uint8Array> {
  return z.custom<Uint8Array>((value) => value instanceof Uint8Array && value.length === byteCount);
}

/** Encrypted pairing events from the app, after `pair:request` and `pair:response`. */
export const appPairingEvents = {
  'pair:reveal': z.object({
    nonce: createBytesSchema(PAIRING_NONCE_BYTE_COUNT),
    deviceName: peerNameSchema,
  }),
  'pair:confirm': emptyPayloadSchema,
};

/** Encrypted pairing events from the companion. */
export const companionPairingEvents = {
  'pair:code': z.object({ code: z.string().regex(/^\d{6}$/), computerName: peerNameSchema }),
  'pair:ok': z.object({ deviceId: z.uuid(), pairKey: createBytesSchema(PAIR_KEY_BYTE_COUNT) }),
  'pair:denied': z.object({ reason: z.enum(['denied', 'timeout']) }),
};
