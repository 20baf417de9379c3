import { initiateSession } from '@nibwire/protocol';

import { waitForSessionState } from '../../dev/testing/connectClient';
import { installFakeClock } from '../../dev/testing/installFakeClock';
import { nodeCrypto } from '../../dev/testing/nodeCrypto';
import { pairDevice } from '../../dev/testing/pairDevice';
import {
  connectRawDevice,
  requestRawPairing,
  requestRawSession,
  startRawSession,
} from '../../dev/testing/rawLink/rawDevice';
import { startRawCompanion } from '../../dev/testing/rawLink/startRawCompanion';
import { startTestPairing } from '../../dev/testing/startTestPairing';
import {
  SMALL_VIEWPORT,
  startPairedComputer,
  startTestClient,
} from '../../dev/testing/startTestSession';
import { waitUntil } from '../../dev/testing/waitUntil';
import { startFrameRecorder } from './support/startFrameRecorder';

const SESSION_MESSAGES = [
  ['session:start', { isReconnection: false, lastSourceRevision: 0 }],
  ['source:set', { source: null, shouldRaise: false }],
  ['viewport:set', SMALL_VIEWPORT],
  ['key', { action: 'down', code: 'Delete' }],
];

let computer;
beforeEach(async () => {
  installFakeClock();
  computer = await startPairedComputer();
});

async function waitForOutcome(peer) {
  return {
    reason: (await peer.waitForRefusal()).reason,
    hasFrame: peer.frames.some((frame) => frame.includes('\x05frame')),
    keyEvents: computer.platform.injected.keyEvents,
  };
}

/** Runs a session to its first frame and returns what the device sent. */
async function recordSession() {
  const { auth, readResponse } = initiateSession(nodeCrypto, computer.credentials);
  const peer = await connectRawDevice(computer.port, auth);
  peer.channel = readResponse((await peer.receiveEvent()).data);
  const events = SESSION_MESSAGES.map(([event, payload]) => [
    event,
    peer.encryptMessage(event, payload),
  ]);
  for (const [event, data] of events) peer.sendEvent(event, data);
  await peer.receiveMessage('frame');
  // `pop` removes this session's key event, so that a test sees only later ones.
  await waitUntil(() => computer.platform.injected.keyEvents.pop());
  return { auth, events };
}

describe('no frame is sent and nothing is injected', () => {
  it('for a device that was not allowed on the computer', async () => {
    const { peer, nonce } = await requestRawPairing(computer);
    peer.sendMessage('pair:reveal', { nonce, deviceName: 'Unknown phone' });
    peer.sendMessage('pair:confirm', {});
    for (const [event, payload] of SESSION_MESSAGES) peer.sendMessage(event, payload);
    expect(await waitForOutcome(peer)).toEqual({
      reason: 'invalidMessage',
      hasFrame: false,
      keyEvents: [],
    });
  });

  it('for a wrong key', async () => {
    const { auth } = initiateSession(nodeCrypto, {
      ...computer.credentials,
      pairKey: new Uint8Array(32),
    });
    const peer = await connectRawDevice(computer.port, auth);
    expect(await waitForOutcome(peer)).toEqual({
      reason: 'keyRefused',
      hasFrame: false,
      keyEvents: [],
    });
  });

  it('for a replayed proof and its messages', async () => {
    const { auth, events } = await recordSession();
    const peer = await connectRawDevice(computer.port, auth);
    for (const [event, data] of events) peer.sendEvent(event, data);
    expect(await waitForOutcome(peer)).toEqual({
      reason: 'invalidMessage',
      hasFrame: false,
      keyEvents: [],
    });
  });

  it('for a modified message and the valid ones after it', async () => {
    const peer = await startRawSession(computer);
    const ciphertext = peer.encryptMessage('key', { action: 'down', code: 'B' });
    // The last byte before the tag: "B" becomes "C", which is also a valid key.
    ciphertext[ciphertext.length - 17] ^= 1;
    peer.sendEvent('key', ciphertext);
    for (const [event, payload] of SESSION_MESSAGES.slice(1)) peer.sendMessage(event, payload);
    expect(await waitForOutcome(peer)).toEqual({
      reason: 'invalidMessage',
      hasFrame: false,
      keyEvents: [],
    });
  });

  it('before session:start', async () => {
    const peer = await requestRawSession(computer);
    for (const [event, payload] of SESSION_MESSAGES.slice(1)) peer.sendMessage(event, payload);
    expect(await waitForOutcome(peer)).toEqual({
      reason: 'invalidMessage',
      hasFrame: false,
      keyEvents: [],
    });
  });
});

describe('a replayed proof', () => {
  it('does not end the running session', async () => {
    const { auth } = await recordSession();
    const peer = await connectRawDevice(computer.port, auth);
    await peer.receiveEvent();
    expect(computer.platform.injected.heldKeys).toEqual(['Delete']);
  });
});

describe('a proxy that runs its own pairing handshake with each end', () => {
  it('makes the two ends show different codes', async () => {
    const proxy = await startRawCompanion();
    const pairing = startTestPairing({ port: proxy.port, hostId: computer.hostId });
    const appSide = await proxy.acceptReveal(computer.hostId);
    const computerSide = await requestRawPairing(computer);
    appSide.peer.sendMessage('pair:code', { code: appSide.code, computerName: 'Studio PC' });
    computerSide.peer.sendMessage('pair:reveal', {
      nonce: computerSide.nonce,
      deviceName: 'Test tablet',
    });

    const shownInApp = await pairing.waitForStep('comparing');
    const shownOnComputer = await waitUntil(() => computer.companion.getState().pendingPairing);
    expect(shownInApp.code).not.toBe(shownOnComputer.code);
  });
});

describe('after a pairing and a session', () => {
  let recorder;
  let secrets;
  beforeEach(async () => {
    recorder = await startFrameRecorder(computer.port);
    const credentials = await pairDevice({ ...computer.companion, port: recorder.port });
    const { controller } = startTestClient({ credentials, port: recorder.port });
    let image;
    controller.setFrameSink({
      handleFrameMessage: async (frame) => void (image = frame.rectangles[0].data),
    });
    controller.setViewport(SMALL_VIEWPORT);
    await waitForSessionState(controller, 'streaming');
    controller.tapKeys(['NumpadMultiply']);
    controller.typeText('my password');
    const { windows } = await controller.listSources();
    secrets = {
      pairKey: Buffer.from(credentials.pairKey),
      image: Buffer.from(await waitUntil(() => image)).subarray(0, 12),
      windowTitle: Buffer.from(windows[0].source.label),
      keyCode: Buffer.from('NumpadMultiply'),
      typedText: Buffer.from('my password'),
    };
  });

  function listSecretsIn(data) {
    const isExposed = (secret) =>
      [secret, secret.toString('base64'), secret.toString('hex')].some((form) =>
        data.includes(form),
      );
    return Object.keys(secrets).filter((name) => isExposed(secrets[name]));
  }

  it('the captured traffic shows the event names of both directions', () => {
    expect(String(recorder.getPayloads())).toMatch(/pair:reveal.*pair:ok.*viewport:set.*frame/s);
  });

  it('the captured traffic holds no key, window title, text or image', () => {
    expect(listSecretsIn(recorder.getPayloads())).toEqual([]);
  });

  it("the companion's log holds none of them either", () => {
    // The fake computer adds these two kinds of entry itself.
    const entries = computer.logEntries.filter(({ msg }) => msg !== 'key' && msg !== 'text');
    expect(listSecretsIn(Buffer.from(JSON.stringify(entries)))).toEqual([]);
  });
});
