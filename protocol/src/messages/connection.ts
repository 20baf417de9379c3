import * as z from 'zod';

/** Socket.IO's `auth` value. Every protocol version has `hostId` and `protocolVersion`. */
export const connectionAuthSchema = z.discriminatedUnion('purpose', [
  z.object({ purpose: z.literal('pairing'), protocolVersion: z.int(), hostId: z.uuid() }),
  z.object({
    purpose: z.literal('session'),
    protocolVersion: z.int(),
    hostId: z.uuid(),
    deviceId: z.uuid(),
    /** The first handshake message. */
    proof: z.base64(),
  }),
]);
export type ConnectionAuth = z.infer<typeof connectionAuthSchema>;
export type PairingAuth = Extract<ConnectionAuth, { purpose: 'pairing' }>;
export type SessionAuth = Extract<ConnectionAuth, { purpose: 'session' }>;

/**
 * The payload of the plaintext `refused` event: why the companion closes a connection. It is not
 * authenticated, so it never deletes a saved key.
 */
export const refusalSchema = z.object({
  reason: z.enum([
    'versionMismatch',
    'wrongHost',
    'keyRefused',
    'busy',
    'tooManyPairingRequests',
    'tooManyConnections',
    'tooManyMessages',
    'tooManyHeldKeys',
    'handshakeTimeout',
    'invalidMessage',
  ]),
  /** For `invalidMessage`: the field that failed validation, such as `samples`. */
  field: z.string().optional(),
});
export type Refusal = z.infer<typeof refusalSchema>;
export type RefusalReason = Refusal['reason'];
