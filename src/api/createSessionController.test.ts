import { waitForEndReason, waitForSessionState } from '../../dev/testing/connectClient';
import { createPenMessage } from '../../dev/testing/createPenMessage';
import { installFakeClock } from '../../dev/testing/installFakeClock';
import { startRawCompanion } from '../../dev/testing/rawLink/startRawCompanion';
import { SMALL_VIEWPORT, startTestClient } from '../../dev/testing/startTestSession';
import { waitUntil } from '../../dev/testing/waitUntil';

const KRITA = { kind: 'app', targetId: 'Krita', label: 'Krita' };
const SCREEN = { kind: 'screen', targetId: 'display-1', label: '1' };

let companion;
let controller;
let target;
beforeEach(async () => {
  installFakeClock();
  companion = await startRawCompanion();
  ({ controller, target } = startTestClient({ ...companion, source: KRITA }));
});

async function startStreaming() {
  const peer = await companion.acceptStream();
  await waitForSessionState(controller, 'streaming');
  return peer;
}

const waitForEvent = (event) => new Promise((resolve) => controller.events.on(event, resolve));

function createFrame(frameId) {
  return {
    frameId,
    isLast: true,
    sourceRevision: 1,
    picture: SMALL_VIEWPORT,
    rectangles: [],
    penTimestamp: null,
  };
}

describe('connecting', () => {
  it('sends the version, both ids and a proof', async () => {
    expect((await companion.acceptAuth()).auth).toEqual({
      purpose: 'session',
      protocolVersion: 1,
      hostId: '11111111-1111-4111-8111-111111111111',
      deviceId: '22222222-2222-4222-8222-222222222222',
      proof: expect.stringMatching(/^[\w+/]{64}$/),
    });
  });

  it('selects and raises the saved source', async () => {
    const peer = await companion.acceptProof();
    expect(await peer.receiveMessage('source:set')).toEqual({ source: KRITA, shouldRaise: true });
  });

  it.each(['versionMismatch', 'keyRefused'])('ends on the refusal %s', async (reason) => {
    const { peer } = await companion.acceptAuth();
    peer.sendFrame(`42["refused",{"reason":"${reason}"}]`);
    expect(await waitForEndReason(controller)).toBe(reason);
  });

  it('does not retry after a refusal', async () => {
    const { peer } = await companion.acceptAuth();
    peer.sendFrame('42["refused",{"reason":"keyRefused"}]');
    await waitForEndReason(controller);
    const getAddresses = jest.spyOn(target, 'getAddresses');
    jest.advanceTimersByTime(30_000);
    expect(getAddresses).not.toHaveBeenCalled();
  });

  it('sends nothing to a companion that does not have the key', async () => {
    const { peer } = await companion.acceptAuth();
    peer.sendEvent('session:accept', new Uint8Array(48).fill(7));
    await peer.waitForClose();
    expect(peer.frames.filter(Buffer.isBuffer)).toEqual([]);
  });

  it('ends as unreachable after 6 s', async () => {
    jest.advanceTimersByTime(6_000);
    expect(controller.getSnapshot()).toMatchObject({ state: 'ended', endReason: 'unreachable' });
  });
});

describe('sending', () => {
  it('splits a batch of 300 samples', async () => {
    const peer = await startStreaming();
    controller.sendPenSamples(createPenMessage(Array(300).fill({})));
    const batches = [await peer.receiveMessage('pen'), await peer.receiveMessage('pen')];
    expect(batches.map((batch) => batch.samples.length)).toEqual([256, 44]);
  });

  it('splits long text between code points', async () => {
    const peer = await startStreaming();
    controller.typeText(`a${'🎨'.repeat(501)}`);
    const messages = [await peer.receiveMessage('text'), await peer.receiveMessage('text')];
    expect(messages).toEqual([{ text: `a${'🎨'.repeat(499)}` }, { text: '🎨🎨' }]);
  });

  it('reports that text was not sent without a connection', () => {
    expect(controller.typeText('9 January')).toBe(false);
  });

  it('drops input that was made before the connection', async () => {
    controller.sendPenSamples(createPenMessage([{ timestamp: 1 }]));
    const peer = await startStreaming();
    controller.sendPenSamples(createPenMessage([{ timestamp: 2 }]));
    expect((await peer.receiveMessage('pen')).samples).toMatchObject([{ timestamp: 2 }]);
  });

  it('notifies no listener of a pen sample or a tapped key', async () => {
    await startStreaming();
    const onChange = jest.fn();
    controller.events.on('change', onChange);
    controller.sendPenSamples(createPenMessage([{}]));
    controller.tapKeys(['Control', 'Z']);
    expect(onChange).not.toHaveBeenCalled();
  });

  it('tells the companion when the user disconnects', async () => {
    const peer = await startStreaming();
    controller.disconnect();
    expect(await peer.receiveMessage('session:end')).toEqual({ reason: 'disconnected' });
  });
});

describe('receiving', () => {
  it('shows half the round trip as the delay', async () => {
    const peer = await companion.acceptProof();
    const ping = await peer.receiveMessage('ping');
    jest.advanceTimersByTime(52);
    peer.sendMessage('pong', ping);
    expect((await waitForSessionState(controller, 'streaming')).delayMs).toBe(25);
  });

  it('reports a closed source', async () => {
    const peer = await startStreaming();
    peer.sendMessage('source:closed', { source: KRITA });
    expect(await waitForEvent('sourceClosed')).toEqual(KRITA);
  });

  it.each([
    ['the computer cannot list them', (peer) => peer.sendMessage('sources', null)],
    ['the connection closes', (peer) => peer.close()],
  ])('rejects the request for sources when %s', async (_cause, causeFailure) => {
    const peer = await startStreaming();
    const sources = controller.listSources();
    causeFailure(peer);
    await expect(sources).rejects.toThrow('sources:get failed');
  });

  it.each(['disconnected', 'replaced', 'removed'])('ends on session:end %s', async (reason) => {
    const peer = await startStreaming();
    peer.sendMessage('session:end', { reason });
    expect(await waitForEndReason(controller)).toBe(reason);
  });
});

describe('frames', () => {
  it('acknowledges a frame when there is no sink', async () => {
    const peer = await startStreaming();
    peer.sendMessage('frame', createFrame(7));
    expect(await peer.receiveMessage('frame:ack')).toEqual({ frameId: 7 });
  });

  it('acknowledges a frame only after it is decoded', async () => {
    const peer = await startStreaming();
    let finishDecoding;
    controller.setFrameSink({
      handleFrameMessage: () => new Promise((resolve) => (finishDecoding = resolve)),
    });
    peer.sendMessage('frame', createFrame(7));
    await waitUntil(() => finishDecoding);
    controller.typeText('before the acknowledgement');
    finishDecoding();
    const events = [await peer.receiveEvent(), await peer.receiveEvent()];
    expect(events).toMatchObject([{ event: 'text' }, { event: 'frame:ack' }]);
  });

  it('reconnects when a frame cannot be decoded', async () => {
    const peer = await startStreaming();
    controller.setFrameSink({ handleFrameMessage: () => Promise.reject(new Error('invalid PNG')) });
    peer.sendMessage('frame', createFrame(7));
    expect((await waitForEvent('change')).state).toBe('reconnecting');
  });
});

describe('reconnecting', () => {
  it('says that the session is a reconnection', async () => {
    (await startStreaming()).close();
    const peer = await companion.acceptProof();
    expect(await peer.receiveMessage('session:start')).toEqual({
      isReconnection: true,
      lastSourceRevision: 0,
    });
  });

  it('restores the active source without raising it', async () => {
    const lostPeer = await startStreaming();
    lostPeer.sendMessage('source:changed', {
      source: SCREEN,
      sourceRevision: 2,
      width: 800,
      height: 600,
    });
    await waitForEvent('change');
    lostPeer.close();
    const peer = await companion.acceptProof();
    expect(await peer.receiveMessage('source:set')).toEqual({ source: SCREEN, shouldRaise: false });
  });

  it('restores the viewport', async () => {
    controller.setViewport(SMALL_VIEWPORT);
    (await startStreaming()).close();
    const peer = await companion.acceptProof();
    expect(await peer.receiveMessage('viewport:set')).toEqual(SMALL_VIEWPORT);
  });

  it('interrupts an open stroke', async () => {
    const onInterrupted = jest.fn();
    controller.events.on('inputInterrupted', onInterrupted);
    (await startStreaming()).close();
    await waitForSessionState(controller, 'reconnecting');
    expect(onInterrupted).toHaveBeenCalledTimes(1);
  });
});
