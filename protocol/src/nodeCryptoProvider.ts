import { concatBytes } from '@noble/hashes/utils.js';

import type { CryptoProvider } from './cryptoProvider';

const ALGORITHM = 'chacha20-poly1305';
const TAG_BYTE_COUNT = 16;
const CIPHER_OPTIONS = { authTagLength: TAG_BYTE_COUNT };

interface NodeCipher {
  setAAD(associatedData: Uint8Array, options: { plaintextLength: number }): unknown;
  update(data: Uint8Array): Uint8Array;
  final(): Uint8Array;
}

type CipherArguments = [
  algorithm: typeof ALGORITHM,
  key: Uint8Array,
  nonce: Uint8Array,
  options: typeof CIPHER_OPTIONS,
];

/** The part of `node:crypto` that react-native-quick-crypto also implements. */
interface NodeCryptoApi {
  randomBytes(byteCount: number): Uint8Array;
  createCipheriv(...args: CipherArguments): NodeCipher & { getAuthTag(): Uint8Array };
  createDecipheriv(...args: CipherArguments): NodeCipher & { setAuthTag(tag: Uint8Array): unknown };
}

/** Results are plain Uint8Arrays: `Buffer.slice` does not copy, and worklets reject Buffers. */
export function createNodeCryptoProvider(crypto: NodeCryptoApi): CryptoProvider {
  return {
    getRandomBytes: (byteCount) => new Uint8Array(crypto.randomBytes(byteCount)),

    encrypt({ key, nonce, associatedData }, plaintext) {
      const cipher = crypto.createCipheriv(ALGORITHM, key, nonce, CIPHER_OPTIONS);
      cipher.setAAD(associatedData, { plaintextLength: plaintext.length });
      return concatBytes(cipher.update(plaintext), cipher.final(), cipher.getAuthTag());
    },

    decrypt({ key, nonce, associatedData }, ciphertext) {
      const body = ciphertext.subarray(0, -TAG_BYTE_COUNT);
      const decipher = crypto.createDecipheriv(ALGORITHM, key, nonce, CIPHER_OPTIONS);
      decipher.setAAD(associatedData, { plaintextLength: body.length });
      decipher.setAuthTag(ciphertext.subarray(-TAG_BYTE_COUNT));
      return concatBytes(decipher.update(body), decipher.final());
    },
  };
}
