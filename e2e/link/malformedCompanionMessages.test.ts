import { waitForSessionState } from '../../dev/testing/connectClient';
import { installFakeClock } from '../../dev/testing/installFakeClock';
import { startRawCompanion } from '../../dev/testing/rawLink/startRawCompanion';
import { SMALL_VIEWPORT, startTestClient } from '../../dev/testing/startTestSession';
import {
  createMalformedFrames,
  createMalformedMessages,
  deliverMessages,
  HANDSHAKE_EVENTS,
  SOURCE,
} from './support/malformedMessages';

jest.mock('@noble/curves/ed25519.js', () => jest.requireActual('./support/fakeKeyExchange'));
jest.setTimeout(180_000);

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
