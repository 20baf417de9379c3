import { installFakeClock } from '../../../dev/testing/installFakeClock';
import { connectRawDevice, openRawSocket } from '../../../dev/testing/rawLink/rawDevice';
import { startTestComputer } from '../../../dev/testing/startTestSession';

const PREVIEW_ORIGIN = 'http://localhost:8081';
const OTHER_ID = '33333333-3333-4333-8333-333333333333';

let port;
let hostId;
beforeEach(async () => {
  installFakeClock();
  ({ port, hostId } = await startTestComputer({ additionalOrigins: [PREVIEW_ORIGIN] }));
});

describe('HTTP', () => {
  it('describes the computer at /info', async () => {
    const response = await fetch(`http://127.0.0.1:${port}/info`);
    expect(await response.text()).toBe(
      `{"hostId":"${hostId}","name":"Studio PC","os":"windows","protocolVersion":1}`,
    );
  });

  it.each([
    [PREVIEW_ORIGIN, PREVIEW_ORIGIN],
    ['https://example.com', null],
  ])('answers Origin %s with Access-Control-Allow-Origin %s', async (origin, expectedHeader) => {
    const response = await fetch(`http://127.0.0.1:${port}/info`, { headers: { origin } });
    expect(response.headers.get('Access-Control-Allow-Origin')).toBe(expectedHeader);
  });

  it.each([
    ['/', 404],
    ['/socket.io/?EIO=4&transport=polling', 400],
  ])('answers %s with status %d', async (path, expectedStatus) => {
    const response = await fetch(`http://127.0.0.1:${port}${path}`, {
      headers: { origin: 'nibwire://app' },
    });
    expect(response.status).toBe(expectedStatus);
  });
});

describe('WebSocket', () => {
  it.each(['nibwire://app', PREVIEW_ORIGIN])('accepts Origin %s', async (origin) => {
    const peer = await openRawSocket(port, { origin });
    expect(peer.frames).toEqual([expect.stringMatching(/^0\{"sid":/)]);
  });

  it.each([{}, { origin: 'null' }, { origin: 'https://example.com' }])(
    'refuses the headers %j',
    async (headers) => {
      await expect(openRawSocket(port, headers)).rejects.toThrow('Unexpected server response: 400');
    },
  );

  it('closes a socket that opens a second Socket.IO connection', async () => {
    const peer = await openRawSocket(port);
    const connectPacket = `40{"purpose":"pairing","protocolVersion":1,"hostId":"${hostId}"}`;
    peer.sendFrame(connectPacket);
    peer.sendFrame(connectPacket);
    await expect(peer.receiveEvent()).rejects.toThrow('closed before');
  });
});

describe('auth', () => {
  it('refuses another protocol version, whatever its other fields are', async () => {
    const peer = await connectRawDevice(port, { protocolVersion: 2, hostId, ticket: 'abc' });
    expect(await peer.waitForRefusal()).toEqual({ reason: 'versionMismatch' });
  });

  it.each([1, 2])(
    'answers wrongHost to version %d that seeks another computer',
    async (protocolVersion) => {
      const peer = await connectRawDevice(port, {
        purpose: 'pairing',
        protocolVersion,
        hostId: OTHER_ID,
      });
      expect(await peer.waitForRefusal()).toEqual({ reason: 'wrongHost' });
    },
  );

  it('refuses a device that is not paired', async () => {
    const auth = { purpose: 'session', protocolVersion: 1, hostId, deviceId: OTHER_ID, proof: '' };
    const peer = await connectRawDevice(port, auth);
    expect(await peer.waitForRefusal()).toEqual({ reason: 'keyRefused' });
  });

  it('refuses an empty value', async () => {
    const peer = await connectRawDevice(port, {});
    expect(await peer.waitForRefusal()).toEqual({ reason: 'invalidMessage' });
  });
});
