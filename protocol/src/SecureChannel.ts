import { Decoder, Encoder } from '@msgpack/msgpack';
import type * as z from 'zod';

import { encodeEventName } from './encodeEventName';
import type { HandshakeResult } from './noise/handshake';

/** The payload schema of each event in one direction. */
export type EventSchemas = Record<string, z.ZodType>;

export type EventName<Schemas extends EventSchemas> = keyof Schemas & string;

/** A union of `{ event, payload }` that narrows on `event`. */
export type ChannelMessage<Schemas extends EventSchemas> = {
  [Event in EventName<Schemas>]: { event: Event; payload: z.output<Schemas[Event]> };
}[EventName<Schemas>];

/**
 * Encrypts and decrypts the events of one connection. Nonces are sequential: send every encrypted
 * message, in order, and close the connection when `decryptMessage` throws.
 */
export class SecureChannel<Outbound extends EventSchemas, Inbound extends EventSchemas> {
  private readonly encoder = new Encoder({ ignoreUndefined: true });
  private readonly decoder = new Decoder();

  constructor(
    private readonly handshake: HandshakeResult,
    private readonly inboundSchemas: Inbound,
  ) {}

  encryptMessage<Event extends EventName<Outbound>>(
    event: Event,
    payload: z.output<Outbound[Event]>,
  ): Uint8Array {
    const plaintext = this.encoder.encodeSharedRef(payload);
    return this.handshake.sendCipher.encrypt(encodeEventName(event), plaintext);
  }

  decryptMessage(event: string, ciphertext: Uint8Array): ChannelMessage<Inbound> {
    const schema = Object.hasOwn(this.inboundSchemas, event) ? this.inboundSchemas[event] : null;
    if (!schema) throw new Error(`event ${JSON.stringify(event)} has no schema`);
    const plaintext = this.handshake.receiveCipher.decrypt(encodeEventName(event), ciphertext);
    const payload = schema.parse(this.decoder.decode(plaintext));
    return { event, payload } as ChannelMessage<Inbound>;
  }
}
