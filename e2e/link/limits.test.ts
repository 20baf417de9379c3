import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';

import { DIGIT_KEYS, LETTER_KEYS } from '@nibwire/protocol';

import { addCleanup } from '../../dev/testing/addCleanup';
import { createPenMessage } from '../../dev/testing/createPenMessage';
import { installFakeClock } from '../../dev/testing/installFakeClock';
import {
  connectRawDevice,
  openRawSocket,
  requestRawPairing,
  startRawSession,
} from '../../dev/testing/rawLink/rawDevice';
import {
  SMALL_VIEWPORT,
  startPairedComputer,
  startTestSession,
} from '../../dev/testing/startTestSession';

// The clock moves only where a test advances it, so no refusal here waits for a timer.
beforeEach(installFakeClock);

describe('while a paired device draws', () => {
  let session;
  beforeEach(async () => {
    session = await startTestSession();
    session.controller.sendPenSamples(createPenMessage([{ phase: 'down' }]));
  });

  async function openTcpSockets(socketCount, localAddress = '127.0.0.1') {
    const sockets = [];
    while (sockets.length < socketCount) {
      const socket = connect({ host: '127.0.0.1', port: session.port, localAddress });
      addCleanup(() => socket.destroy());
      await once(socket, 'connect');
      sockets.push(socket);
    }
    return sockets;
  }

  async function readHttpRefusal(socket) {
    const [, body] = (await text(socket)).split('\r\n\r\n');
    return JSON.parse(body);
  }

  function connectForPairing() {
    return connectRawDevice(session.port, {
      purpose: 'pairing',
      protocolVersion: 1,
      hostId: session.hostId,
    });
  }

  async function advanceSeconds(secondCount) {
    for (let second = 0; second < secondCount; second += 1) {
      jest.advanceTimersByTime(1_000);
      await session.waitForDelivery();
    }
  }

  async function sendOversizedMessage() {
    const peer = await openRawSocket(session.port);
    peer.sendFrame(new Uint8Array(64 * 1_024 + 1));
    return { closeCode: await peer.waitForClose() };
  }

  async function announceAttachments() {
    const peer = await connectForPairing();
    peer.sendFrame('452-["pair:request",{"_placeholder":true,"num":0}]');
    return peer.waitForRefusal();
  }

  async function sendTooManyMessages() {
    const peer = await connectForPairing();
    // Engine.IO's noop packet. The connect packet was the first message.
    for (let index = 0; index < 2_000; index += 1) peer.sendFrame('6');
    return peer.waitForRefusal();
  }

  async function openTooManySocketsFromOneAddress() {
    return readHttpRefusal((await openTcpSockets(17)).at(-1));
  }

  async function openTooManySockets() {
    for (const lastByte of [2, 3, 4, 5]) await openTcpSockets(16, `127.0.0.${lastByte}`);
    return readHttpRefusal((await openTcpSockets(1))[0]);
  }

  async function stallHandshake() {
    const { peer } = await requestRawPairing(session);
    await advanceSeconds(5);
    return peer.waitForRefusal();
  }

  async function stallHttpRequest() {
    const [socket] = await openTcpSockets(1);
    await session.waitForDelivery();
    await advanceSeconds(5);
    return readHttpRefusal(socket);
  }

  /** The paired device made the first request of the minute. */
  async function sendTooManyPairingRequests() {
    let refusal;
    for (let requestNumber = 2; requestNumber <= 11; requestNumber += 1) {
      const peer = await connectForPairing();
      peer.sendEvent('pair:request', new Uint8Array(3));
      refusal = await peer.waitForRefusal();
    }
    return refusal;
  }

  const limits = [
    ['a message over 64 KB', sendOversizedMessage, { closeCode: 1009 }],
    ['a message with attachments', announceAttachments, { reason: 'invalidMessage' }],
    ['message 2,001 of a second', sendTooManyMessages, { reason: 'tooManyMessages' }],
    [
      'socket 17 of one address',
      openTooManySocketsFromOneAddress,
      { reason: 'tooManyConnections' },
    ],
    ['a handshake that takes 5 s', stallHandshake, { reason: 'handshakeTimeout' }],
    ['a socket that is silent for 5 s', stallHttpRequest, { reason: 'handshakeTimeout' }],
    [
      'pairing request 11 of a minute',
      sendTooManyPairingRequests,
      { reason: 'tooManyPairingRequests' },
    ],
  ];
  // macOS has one loopback address.
  if (process.platform !== 'darwin') {
    limits.push(['socket 65', openTooManySockets, { reason: 'tooManyConnections' }]);
  }

  describe.each(limits)('%s', (_limit, exceedLimit, expectedRefusal) => {
    it('is refused', async () => {
      expect(await exceedLimit()).toEqual(expectedRefusal);
    });

    it('does not break the stroke', async () => {
      await exceedLimit();
      session.controller.sendPenSamples(createPenMessage([{ phase: 'move' }, { phase: 'up' }]));
      await session.waitForDelivery();
      const actions = session.platform.injected.penEvents.map((event) => event.action);
      expect(actions).toEqual(['enter', 'down', 'move', 'up']);
    });
  });
});

describe('a paired device', () => {
  let peer;
  beforeEach(async () => {
    peer = await startRawSession(await startPairedComputer());
  });

  it('is refused a batch of 257 samples', async () => {
    peer.sendMessage('pen', createPenMessage(Array(257).fill({})));
    expect(await peer.waitForRefusal()).toEqual({ reason: 'invalidMessage', field: 'samples' });
  });

  it('is refused a viewport that is 8,193 px wide', async () => {
    peer.sendMessage('viewport:set', { ...SMALL_VIEWPORT, width: 8_193 });
    expect(await peer.waitForRefusal()).toEqual({ reason: 'invalidMessage', field: 'width' });
  });

  it('is refused held key 33', async () => {
    const keys = [...LETTER_KEYS, ...DIGIT_KEYS].slice(0, 33);
    for (const code of keys) peer.sendMessage('key', { action: 'down', code });
    expect(await peer.waitForRefusal()).toEqual({ reason: 'tooManyHeldKeys' });
  });
});
