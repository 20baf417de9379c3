import fc from 'fast-check';

import type { RawPeer } from '../../../dev/testing/rawLink/RawPeer';

/** A WebSocket frame, unencrypted bytes under an event name, or an encrypted payload. */
type MalformedMessage =
  | { frame: string | Uint8Array }
  | { event: string; data: Uint8Array }
  | { event: string; payload: unknown };

const bytes = fc.uint8Array({ maxLength: 100 });
const unknownEvent = fc.constantFrom(
  '',
  'error',
  'disconnect',
  'refused',
  '__proto__',
  'constructor',
);

/** No payload or field of the protocol accepts one of these. */
const invalidValue = fc.oneof(
  fc.constantFrom(NaN, Infinity, -1e9, [[]]),
  fc.array(fc.double(), { minLength: 1 }),
);

/** Replaces `value`, or one value at any depth inside it. */
function corruptValue(value: unknown): fc.Arbitrary<unknown> {
  if (typeof value !== 'object' || value === null || value instanceof Uint8Array) {
    return invalidValue;
  }
  const corruptedCopies = Object.entries(value).map(([key, child]) =>
    corruptValue(child).map((corrupted) =>
      Object.assign(Array.isArray(value) ? [] : {}, value, { [key]: corrupted }),
    ),
  );
  return fc.oneof(invalidValue, ...corruptedCopies);
}

/** Frames that need no key: noise, and near misses at the Engine.IO, Socket.IO and event layers. */
export function createMalformedFrames(knownEvents: string[]): fc.Arbitrary<MalformedMessage> {
  const event = fc.oneof(fc.constantFrom(...knownEvents), unknownEvent);
  const packetPrefix = fc.constantFrom(
    '',
    '0',
    '4',
    '40',
    '40/other,',
    '42',
    '43',
    '44',
    '451-',
    'b',
  );
  const packet = fc.tuple(packetPrefix, fc.oneof(fc.json(), fc.string({ unit: 'grapheme' })));
  const frame = fc.oneof(
    bytes,
    packet.map(([prefix, body]) => prefix + body),
    fc.tuple(event, fc.jsonValue()).map((textEvent) => `42${JSON.stringify(textEvent)}`),
  );
  return fc.oneof(
    { weight: 3, arbitrary: fc.record({ frame }) },
    fc.record({ event, data: bytes }),
  );
}

/** Malformed frames, and correctly encrypted copies of `validPayloads` with one invalid value. */
export function createMalformedMessages(
  validPayloads: Record<string, unknown>,
): fc.Arbitrary<MalformedMessage> {
  const invalidPayloads = Object.entries(validPayloads).map(([event, payload]) =>
    fc.record({ event: fc.constant(event), payload: corruptValue(payload) }),
  );
  return fc.oneof(createMalformedFrames(Object.keys(validPayloads)), fc.oneof(...invalidPayloads));
}

/** Resolves when the other end has handled `message` and closed the connection. */
async function deliverMalformedMessage(peer: RawPeer, message: MalformedMessage): Promise<void> {
  if ('payload' in message) {
    peer.sendMessage(message.event, message.payload);
  } else {
    if ('frame' in message) peer.sendFrame(message.frame);
    else peer.sendEvent(message.event, message.data);
    // Socket.IO ignores some packets, such as an unexpected acknowledgement, but never this one.
    peer.sendFrame('end');
  }
  await peer.waitForClose();
}

export const HANDSHAKE_EVENTS = [
  'pair:request',
  'pair:response',
  'pair:reveal',
  'session:accept',
  'session:start',
];

export const SOURCE = { kind: 'screen', targetId: 'display-1', label: '1' };

/** Sends 2,500 messages, each on a new connection, and takes turns among `connectors`. */
export async function deliverMessages(arbitrary, connectors) {
  const messages = fc.sample(arbitrary, { seed: 41735, numRuns: 2_500 });
  for (const [index, message] of messages.entries()) {
    const openConnection = connectors[index % connectors.length];
    await deliverMalformedMessage(await openConnection(), message);
  }
}
