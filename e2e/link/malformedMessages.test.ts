import fc from 'fast-check';

import { waitForSessionState } from '../../dev/testing/connectClient';
import { createPenMessage } from '../../dev/testing/createPenMessage';
import { installFakeClock } from '../../dev/testing/installFakeClock';
import {
  connectRawDevice,
  openRawSocket,
  requestRawSession,
  startRawSession,
} from '../../dev/testing/rawLink/rawDevice';
import { startRawCompanion } from '../../dev/testing/rawLink/startRawCompanion';
import {
  SMALL_VIEWPORT,
  startPairedComputer,
  startTestClient,
  startTestSession,
} from '../../dev/testing/startTestSession';
import {
  createMalformedFrames,
  createMalformedMessages,
  deliverMalformedMessage,
} from './support/malformedMessages';

jest.mock('@noble/curves/ed25519.js', () => jest.requireActual('./support/fakeKeyExchange'));
jest.setTimeout(180_000);

const HANDSHAKE_EVENTS = [
  'pair:request',
  'pair:response',
  'pair:reveal',
  'session:accept',
  'session:start',
];
const SOURCE = { kind: 'screen', targetId: 'display-1', label: '1' };
const APP_PAYLOADS = {
  pen: createPenMessage([{ phase: 'down' }]),
  gesture: {
    phase: 'begin',
    sourceRevision: 1,
    centroid: { x: 0, y: 0 },
    pinch: 2,
    pan: { x: 0, y: 0 },
  },
  key: { action: 'down', code: 'A' },
  text: { text: 'a' },
  'source:set': { source: SOURCE, shouldRaise: true },
  'viewport:set': SMALL_VIEWPORT,
  'frame:ack': { frameId: 0 },
  ping: { timestamp: 0 },
};
const COMPANION_PAYLOADS = {
  frame: {
    frameId: 0,
    isLast: true,
    sourceRevision: 1,
    picture: SMALL_VIEWPORT,
    rectangles: [{ x: 0, y: 0, width: 1, height: 1, encoding: 'png', data: new Uint8Array(1) }],
    penTimestamp: null,
  },
  sources: { displays: [], applications: [], windows: [{ source: SOURCE }] },
  'source:changed': { source: SOURCE, sourceRevision: 1, width: 1, height: 1 },
  'source:closed': { source: SOURCE },
  'session:end': { reason: 'removed' },
  pong: { timestamp: 0 },
};

beforeEach(installFakeClock);

/** Sends 2,500 messages, each on a new connection, and takes turns among `connectors`. */
async function deliverMessages(arbitrary, connectors) {
  const messages = fc.sample(arbitrary, { seed: 41735, numRuns: 2_500 });
  for (const [index, message] of messages.entries()) {
    const openConnection = connectors[index % connectors.length];
    await deliverMalformedMessage(await openConnection(), message);
  }
}

describe('the companion', () => {
  it("injects only the paired device's input during 2,500 malformed messages before authentication", async () => {
    const session = await startTestSession();
    const { port, hostId } = session;
    await deliverMessages(
      createMalformedFrames([...HANDSHAKE_EVENTS, ...Object.keys(APP_PAYLOADS)]),
      [
        () => openRawSocket(port),
        () => connectRawDevice(port, { purpose: 'pairing', protocolVersion: 1, hostId }),
        () => requestRawSession(session),
      ],
    );
    session.controller.typeText('valid');
    await session.waitForDelivery();
    expect(session.inputMessages).toEqual([{ event: 'text', payload: { text: 'valid' } }]);
  });

  it('injects none of 2,500 malformed messages after authentication', async () => {
    const computer = await startPairedComputer();
    await deliverMessages(createMalformedMessages(APP_PAYLOADS), [() => startRawSession(computer)]);
    expect(computer.platform.injected).toMatchObject({
      penEvents: [],
      gestureEvents: [],
      keyEvents: [],
      texts: [],
    });
  });
});

describe('the app', () => {
  it('keeps connecting during 2,500 malformed messages before authentication', async () => {
    const companion = await startRawCompanion();
    const { controller, target } = startTestClient(companion);
    const onChange = jest.fn();
    controller.events.on('change', onChange);
    await companion.acceptSocket();
    const connectors = [companion.acceptSocket, companion.acceptAuth].map((accept) => async () => {
      controller.connect(target);
      return (await accept()).peer;
    });
    await deliverMessages(
      createMalformedFrames([...HANDSHAKE_EVENTS, ...Object.keys(COMPANION_PAYLOADS)]),
      connectors,
    );
    expect(onChange).not.toHaveBeenCalled();
  });

  it('applies none of 2,500 malformed messages after authentication', async () => {
    const companion = await startRawCompanion();
    const { controller } = startTestClient(companion);
    const frames = [];
    controller.setFrameSink({ handleFrameMessage: async (frame) => void frames.push(frame) });
    await deliverMessages(createMalformedMessages(COMPANION_PAYLOADS), [
      async () => {
        const peer = await companion.acceptStream();
        await waitForSessionState(controller, 'streaming');
        return peer;
      },
    ]);
    expect({ ...controller.getSnapshot(), frames }).toMatchObject({
      endReason: null,
      source: null,
      frames: [],
    });
  });
});
