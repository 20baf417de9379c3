import { utf8ToBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';

import { PROTOCOL_VERSION } from './constants';
import type { CryptoProvider } from './cryptoProvider';
import type { SessionAuth } from './messages/connection';
import { appSessionEvents, companionSessionEvents } from './messages/sessionEvents';
import { initiateHandshake, respondToHandshake, type HandshakeOptions } from './noise/handshake';
import { SecureChannel } from './SecureChannel';

export type AppSessionChannel = SecureChannel<
  typeof appSessionEvents,
  typeof companionSessionEvents
>;
type CompanionSessionChannel = SecureChannel<
  typeof companionSessionEvents,
  typeof appSessionEvents
>;

/** What a pairing leaves on both ends. */
export interface SessionCredentials {
  hostId: string;
  deviceId: string;
  pairKey: Uint8Array;
}

export interface InitiatedSession {
  auth: SessionAuth;
  /** Reads the argument of `session:accept`. Throws when the companion lacks the pair key. */
  readResponse: (response: Uint8Array) => AppSessionChannel;
}

/** The app's end of a session handshake: Noise NNpsk0. */
export function initiateSession(
  crypto: CryptoProvider,
  credentials: SessionCredentials,
): InitiatedSession {
  const { hostId, deviceId } = credentials;
  const handshake = initiateHandshake(createHandshakeOptions(crypto, credentials));
  const proof = base64.encode(handshake.request);
  return {
    auth: { purpose: 'session', protocolVersion: PROTOCOL_VERSION, hostId, deviceId, proof },
    readResponse: (response) =>
      new SecureChannel(handshake.readResponse(response), companionSessionEvents),
  };
}

/**
 * The companion's end of a session handshake. Returns null unless `proof` was made with the key.
 * A proof can be replayed: the device is authenticated only by its first encrypted message.
 */
export function acceptSession(
  crypto: CryptoProvider,
  credentials: SessionCredentials,
  proof: string,
): { response: Uint8Array; channel: CompanionSessionChannel } | null {
  const options = createHandshakeOptions(crypto, credentials);
  try {
    const { response, result } = respondToHandshake(options, base64.decode(proof));
    return { response, channel: new SecureChannel(result, appSessionEvents) };
  } catch {
    return null;
  }
}

function createHandshakeOptions(
  crypto: CryptoProvider,
  { hostId, deviceId, pairKey }: SessionCredentials,
): HandshakeOptions {
  const prologue = utf8ToBytes(`nibwire/session/${PROTOCOL_VERSION}/${hostId}/${deviceId}`);
  return { crypto, prologue, preSharedKey: pairKey };
}
