import { bytesToNumberBE, equalBytes } from '@noble/curves/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import { PROTOCOL_VERSION } from './constants';
import type { CryptoProvider } from './cryptoProvider';
import type { PairingAuth } from './messages/connection';
import {
  appPairingEvents,
  companionPairingEvents,
  PAIRING_NONCE_BYTE_COUNT,
} from './messages/pairing';
import { initiateHandshake, respondToHandshake } from './noise/handshake';
import { SecureChannel } from './SecureChannel';

const CODE_DIGIT_COUNT = 6;

type AppPairingChannel = SecureChannel<typeof appPairingEvents, typeof companionPairingEvents>;
type CompanionPairingChannel = SecureChannel<
  typeof companionPairingEvents,
  typeof appPairingEvents
>;

interface InitiatedPairing {
  auth: PairingAuth;
  /** The argument of `pair:request`. It commits to `nonce`. */
  request: Uint8Array;
  /** Revealed only after `pair:response`, so that neither end can choose the code. */
  nonce: Uint8Array;
  readResponse: (response: Uint8Array) => { channel: AppPairingChannel; code: string };
}

export interface AcceptedPairing {
  /** The argument of `pair:response`. */
  response: Uint8Array;
  channel: CompanionPairingChannel;
  /** Returns null when `nonce` is not the one that the request committed to. */
  deriveCode: (nonce: Uint8Array) => string | null;
}

/** The app's end of pairing: Noise NN with numeric comparison. */
export function initiatePairing(crypto: CryptoProvider, hostId: string): InitiatedPairing {
  const nonce = crypto.getRandomBytes(PAIRING_NONCE_BYTE_COUNT);
  const prologue = createPrologue(hostId);
  const handshake = initiateHandshake({ crypto, prologue, payload: sha256(nonce) });
  return {
    auth: { purpose: 'pairing', protocolVersion: PROTOCOL_VERSION, hostId },
    request: handshake.request,
    nonce,
    readResponse(response) {
      const result = handshake.readResponse(response);
      return {
        channel: new SecureChannel(result, companionPairingEvents),
        code: derivePairingCode(result.handshakeHash, nonce),
      };
    },
  };
}

/** The companion's end of pairing. Throws when `request` is invalid. */
export function acceptPairing(
  crypto: CryptoProvider,
  hostId: string,
  request: Uint8Array,
): AcceptedPairing {
  const prologue = createPrologue(hostId);
  const { response, result } = respondToHandshake({ crypto, prologue }, request);
  return {
    response,
    channel: new SecureChannel(result, appPairingEvents),
    deriveCode(nonce) {
      if (!equalBytes(sha256(nonce), result.remotePayload)) return null;
      return derivePairingCode(result.handshakeHash, nonce);
    },
  };
}

function createPrologue(hostId: string): Uint8Array {
  return utf8ToBytes(`nibwire/pairing/${PROTOCOL_VERSION}/${hostId}`);
}

function derivePairingCode(handshakeHash: Uint8Array, nonce: Uint8Array): string {
  const digest = bytesToNumberBE(sha256(concatBytes(handshakeHash, nonce)));
  return String(digest % BigInt(10 ** CODE_DIGIT_COUNT)).padStart(CODE_DIGIT_COUNT, '0');
}
