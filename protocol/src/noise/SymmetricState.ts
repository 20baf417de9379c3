import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import type { CryptoProvider } from '../cryptoProvider';
import { CipherState } from './CipherState';

const HASH_BYTE_COUNT = 32;

/** The chaining key and handshake hash (Noise specification, section 5.2). */
export class SymmetricState {
  handshakeHash: Uint8Array;
  private chainingKey: Uint8Array;
  private cipher: CipherState | null = null;

  constructor(
    private readonly crypto: CryptoProvider,
    protocolName: string,
  ) {
    // Neither protocol name in use is shorter than the hash, so none needs padding.
    const name = utf8ToBytes(protocolName);
    this.handshakeHash = name.length === HASH_BYTE_COUNT ? name : sha256(name);
    this.chainingKey = this.handshakeHash;
  }

  mixHash(data: Uint8Array): void {
    this.handshakeHash = sha256(concatBytes(this.handshakeHash, data));
  }

  mixKey(keyMaterial: Uint8Array): void {
    const [chainingKey, cipherKey] = this.deriveKeys(keyMaterial);
    this.chainingKey = chainingKey;
    this.cipher = new CipherState(this.crypto, cipherKey);
  }

  mixKeyAndHash(keyMaterial: Uint8Array): void {
    const [chainingKey, hashInput, cipherKey] = this.deriveKeys(keyMaterial);
    this.chainingKey = chainingKey;
    this.mixHash(hashInput);
    this.cipher = new CipherState(this.crypto, cipherKey);
  }

  encryptAndHash(plaintext: Uint8Array): Uint8Array {
    const ciphertext = this.cipher?.encrypt(this.handshakeHash, plaintext) ?? plaintext;
    this.mixHash(ciphertext);
    return ciphertext;
  }

  decryptAndHash(ciphertext: Uint8Array): Uint8Array {
    const plaintext = this.cipher?.decrypt(this.handshakeHash, ciphertext) ?? ciphertext;
    this.mixHash(ciphertext);
    return plaintext;
  }

  splitCiphers(): { initiatorCipher: CipherState; responderCipher: CipherState } {
    const [initiatorKey, responderKey] = this.deriveKeys(new Uint8Array());
    return {
      initiatorCipher: new CipherState(this.crypto, initiatorKey),
      responderCipher: new CipherState(this.crypto, responderKey),
    };
  }

  private deriveKeys(keyMaterial: Uint8Array): [Uint8Array, Uint8Array, Uint8Array] {
    const output = hkdf(sha256, keyMaterial, this.chainingKey, undefined, 3 * HASH_BYTE_COUNT);
    return [
      output.slice(0, HASH_BYTE_COUNT),
      output.slice(HASH_BYTE_COUNT, 2 * HASH_BYTE_COUNT),
      output.slice(2 * HASH_BYTE_COUNT),
    ];
  }
}
