import { x25519 } from '@noble/curves/ed25519.js';
import { concatBytes } from '@noble/hashes/utils.js';

import type { CryptoProvider } from '../cryptoProvider';
import type { CipherState } from './CipherState';
import { SymmetricState } from './SymmetricState';

const KEY_BYTE_COUNT = 32;

export interface HandshakeOptions {
  crypto: CryptoProvider;
  prologue: Uint8Array;
  /** Selects the pattern NNpsk0; without it the pattern is NN. */
  preSharedKey?: Uint8Array;
  /** Sent in this end's handshake message. */
  payload?: Uint8Array;
}

export interface HandshakeResult {
  sendCipher: CipherState;
  receiveCipher: CipherState;
  handshakeHash: Uint8Array;
  remotePayload: Uint8Array;
}

interface PendingHandshake {
  request: Uint8Array;
  /** Throws when `response` is not authentic. */
  readResponse: (response: Uint8Array) => HandshakeResult;
}

/** Writes the first message, `-> [psk,] e`. */
export function initiateHandshake(options: HandshakeOptions): PendingHandshake {
  const { crypto, payload = new Uint8Array() } = options;
  const state = createState(options);
  const { secretKey, publicKey } = generateKeyPair(crypto);
  mixEphemeralKey(state, publicKey, options);

  return {
    request: concatBytes(publicKey, state.encryptAndHash(payload)),
    readResponse(response) {
      const remoteKey = response.subarray(0, KEY_BYTE_COUNT);
      mixEphemeralKey(state, remoteKey, options);
      state.mixKey(x25519.getSharedSecret(secretKey, remoteKey));
      const remotePayload = state.decryptAndHash(response.subarray(KEY_BYTE_COUNT));
      const { initiatorCipher: sendCipher, responderCipher: receiveCipher } = state.splitCiphers();
      return { sendCipher, receiveCipher, handshakeHash: state.handshakeHash, remotePayload };
    },
  };
}

/** Reads the first message and writes the second, `<- e, ee`. Throws when `request` is invalid. */
export function respondToHandshake(
  options: HandshakeOptions,
  request: Uint8Array,
): { response: Uint8Array; result: HandshakeResult } {
  const { crypto, payload = new Uint8Array() } = options;
  const state = createState(options);
  const remoteKey = request.subarray(0, KEY_BYTE_COUNT);
  mixEphemeralKey(state, remoteKey, options);
  const remotePayload = state.decryptAndHash(request.subarray(KEY_BYTE_COUNT));

  const { secretKey, publicKey } = generateKeyPair(crypto);
  mixEphemeralKey(state, publicKey, options);
  state.mixKey(x25519.getSharedSecret(secretKey, remoteKey));
  const response = concatBytes(publicKey, state.encryptAndHash(payload));
  const { initiatorCipher: receiveCipher, responderCipher: sendCipher } = state.splitCiphers();
  return {
    response,
    result: { sendCipher, receiveCipher, handshakeHash: state.handshakeHash, remotePayload },
  };
}

function generateKeyPair(crypto: CryptoProvider): { secretKey: Uint8Array; publicKey: Uint8Array } {
  const secretKey = crypto.getRandomBytes(KEY_BYTE_COUNT);
  // `getPublicKey` builds a table on its first call, which takes as long as 40 multiplications.
  return { secretKey, publicKey: x25519.scalarMult(secretKey, x25519.GuBytes) };
}

function createState({ crypto, prologue, preSharedKey }: HandshakeOptions): SymmetricState {
  const pattern = preSharedKey ? 'NNpsk0' : 'NN';
  const state = new SymmetricState(crypto, `Noise_${pattern}_25519_ChaChaPoly_SHA256`);
  state.mixHash(prologue);
  if (preSharedKey) state.mixKeyAndHash(preSharedKey);
  return state;
}

function mixEphemeralKey(
  state: SymmetricState,
  publicKey: Uint8Array,
  { preSharedKey }: HandshakeOptions,
): void {
  state.mixHash(publicKey);
  if (preSharedKey) state.mixKey(publicKey);
}
