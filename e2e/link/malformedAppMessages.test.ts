import { createPenMessage } from '../../dev/testing/createPenMessage';
import { installFakeClock } from '../../dev/testing/installFakeClock';
import {
  connectRawDevice,
  openRawSocket,
  requestRawSession,
  startRawSession,
} from '../../dev/testing/rawLink/rawDevice';
import {
  SMALL_VIEWPORT,
  startPairedComputer,
  startTestSession,
} from '../../dev/testing/startTestSession';
import {
  createMalformedFrames,
  createMalformedMessages,
  deliverMessages,
  HANDSHAKE_EVENTS,
  SOURCE,
} from './support/malformedMessages';

jest.mock('@noble/curves/ed25519.js', () => jest.requireActual('./support/fakeKeyExchange'));
jest.setTimeout(180_000);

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

beforeEach(installFakeClock);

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
