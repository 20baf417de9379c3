import { concatBytes } from '@noble/hashes/utils.js';
import { Decoder, Encoder, PacketType, type Packet } from 'socket.io-parser';

import { encodeEventName } from './encodeEventName';

class SingleFrameEncoder extends Encoder {
  override encode(packet: Packet): unknown[] {
    const [event, data] = packet.type === PacketType.EVENT ? (packet.data as unknown[]) : [];
    if (typeof event !== 'string' || !(data instanceof Uint8Array)) return super.encode(packet);
    const name = encodeEventName(event);
    return [concatBytes(Uint8Array.of(name.length), name, data)];
  }
}

class SingleFrameDecoder extends Decoder {
  constructor() {
    super({ maxAttachments: 0 });
  }

  /** A binary frame is a Buffer in Node and an ArrayBuffer elsewhere. */
  override add(frame: string | Uint8Array | ArrayBuffer): void {
    if (typeof frame === 'string') {
      super.add(frame);
      return;
    }
    const bytes = frame instanceof Uint8Array ? frame : new Uint8Array(frame);
    const dataOffset = 1 + (bytes[0] ?? 0);
    const event = String.fromCharCode(...bytes.subarray(1, dataOffset));
    const data = [event, bytes.subarray(dataOffset)];
    this.emitReserved('decoded', { type: PacketType.EVENT, nsp: '/', data });
  }
}

/**
 * Socket.IO's `parser` option. The default parser sends a binary event as two WebSocket frames;
 * this one sends one: the name's length, the name, the data. Other packets are unchanged.
 */
export const singleFrameParser = { Encoder: SingleFrameEncoder, Decoder: SingleFrameDecoder };
