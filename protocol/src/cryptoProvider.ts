/** The primitives that each runtime supplies from its fastest implementation. */
export interface CryptoProvider {
  getRandomBytes: (byteCount: number) => Uint8Array;
  /** ChaCha20-Poly1305. Returns the ciphertext followed by the 16-byte tag. */
  encrypt: (parameters: CipherParameters, plaintext: Uint8Array) => Uint8Array;
  /** Throws when the tag does not match. */
  decrypt: (parameters: CipherParameters, ciphertext: Uint8Array) => Uint8Array;
}

export interface CipherParameters {
  key: Uint8Array;
  nonce: Uint8Array;
  associatedData: Uint8Array;
}
