function xorKeys(secretKey: Uint8Array, publicKey: Uint8Array): Uint8Array {
  if (publicKey.length !== 32) throw new Error(`publicKey has ${publicKey.length} bytes, not 32`);
  return secretKey.map((byte, index) => byte ^ (publicKey[index] ?? 0));
}

/**
 * Replaces X25519 in tests that run thousands of handshakes, where it would take most of the time.
 * Both ends derive the same key, which is not secret. The rest of the handshake is real.
 */
export const x25519 = {
  GuBytes: new Uint8Array(32),
  scalarMult: xorKeys,
  getSharedSecret: xorKeys,
};
