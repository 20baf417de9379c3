import type { CipherParameters, CryptoProvider } from '../cryptoProvider';

const NONCE_BYTE_COUNT = 12;

/** A key and its message counter (Noise specification, section 5.1). */
export class CipherState {
  private messageCount = 0;
  /** 32 zero bits, then the counter as a little-endian 64-bit integer. Each message rewrites it. */
  private readonly nonce = new Uint8Array(NONCE_BYTE_COUNT);
  private readonly nonceView = new DataView(this.nonce.buffer);

  constructor(
    private readonly crypto: CryptoProvider,
    private readonly key: Uint8Array,
  ) {}

  encrypt(associatedData: Uint8Array, plaintext: Uint8Array): Uint8Array {
    return this.crypto.encrypt(this.takeNextParameters(associatedData), plaintext);
  }

  decrypt(associatedData: Uint8Array, ciphertext: Uint8Array): Uint8Array {
    return this.crypto.decrypt(this.takeNextParameters(associatedData), ciphertext);
  }

  private takeNextParameters(associatedData: Uint8Array): CipherParameters {
    this.nonceView.setUint32(4, this.messageCount % 2 ** 32, true);
    this.nonceView.setUint32(8, Math.floor(this.messageCount / 2 ** 32), true);
    this.messageCount += 1;
    return { key: this.key, nonce: this.nonce, associatedData };
  }
}
