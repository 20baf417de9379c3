import { z } from 'zod';

/** Socket.IO's `auth` value. The companion checks `protocolVersion` before the other fields. */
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
 * Why the companion closes a connection: the `data` of `connect_error`, or the payload of a
 * plaintext `refused` event. It is not authenticated, so it never deletes a saved key.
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
});
export type RefusalReason = z.infer<typeof refusalSchema>['reason'];
