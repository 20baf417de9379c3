import crypto from 'node:crypto';

import { createNodeCryptoProvider, type CryptoProvider } from '@nibwire/protocol';

export const nodeCrypto = createNodeCryptoProvider(crypto);

/** Every random byte is `byte`, which makes a handshake reproducible. */
export function createFixedCrypto(byte: number): CryptoProvider {
  return { ...nodeCrypto, getRandomBytes: (byteCount) => new Uint8Array(byteCount).fill(byte) };
}
