import { singleFrameParser } from './singleFrameParser';

const KEY_FRAME = Uint8Array.of(3, 0x6b, 0x65, 0x79, 0xaa, 0xbb);
const KEY_PACKET = { type: 2, nsp: '/', data: ['key', Uint8Array.of(0xaa, 0xbb)] };

function decodeFrame(frame) {
  const packets = [];
  const decoder = new singleFrameParser.Decoder();
  decoder.on('decoded', (packet) => packets.push(packet));
  decoder.add(frame);
  return packets;
}

describe('singleFrameParser', () => {
  it('encodes a binary event as one frame', () => {
    expect(new singleFrameParser.Encoder().encode(KEY_PACKET)).toEqual([KEY_FRAME]);
  });

  it('encodes any other event as Socket.IO text', () => {
    const packet = { type: 2, nsp: '/', data: ['refused', { reason: 'busy' }] };
    expect(new singleFrameParser.Encoder().encode(packet)).toEqual([
      '2["refused",{"reason":"busy"}]',
    ]);
  });

  it('decodes the ArrayBuffer that React Native and browsers deliver', () => {
    expect(decodeFrame(KEY_FRAME.buffer)).toEqual([KEY_PACKET]);
  });

  it('rejects a packet that announces attachments', () => {
    expect(() => decodeFrame('51-["key",{"_placeholder":true,"num":0}]')).toThrow(
      'too many attachments',
    );
  });
});
