import { waitForEndReason, waitForSessionState } from '../../dev/testing/connectClient';
import { createPenMessage } from '../../dev/testing/createPenMessage';
import { createTemporaryDirectory } from '../../dev/testing/createTemporaryDirectory';
import { getLoopbackAddress } from '../../dev/testing/getLoopbackAddress';
import { installFakeClock } from '../../dev/testing/installFakeClock';
import { pairDevice } from '../../dev/testing/pairDevice';
import { requestRawSession, startRawSession } from '../../dev/testing/rawLink/rawDevice';
import {
  SMALL_VIEWPORT,
  startPairedComputer,
  startTestClient,
  startTestComputer,
  startTestSession,
} from '../../dev/testing/startTestSession';
import { waitUntil } from '../../dev/testing/waitUntil';

beforeEach(installFakeClock);

async function connectPhone({ companion, port }) {
  const phone = startTestClient({ credentials: await pairDevice(companion, 'Phone'), port });
  await waitForSessionState(phone.controller, 'streaming');
}

describe('two devices', () => {
  it('tells the older session that it was replaced', async () => {
    const session = await startTestSession();
    await connectPhone(session);
    expect(await waitForEndReason(session.controller)).toBe('replaced');
  });

  it('releases the keys of the replaced device', async () => {
    const session = await startTestSession();
    session.controller.holdKeys(['Shift']);
    await session.waitForDelivery();
    await connectPhone(session);
    expect(session.platform.injected.heldKeys).toEqual([]);
  });

  it('does not let an automatic reconnection replace the other device', async () => {
    const session = await startTestSession();
    session.lifecycle.emitEvent('background');
    await connectPhone(session);
    session.lifecycle.emitEvent('foreground');
    await waitForEndReason(session.controller);
    expect(session.companion.getState().connectedDevice.name).toBe('Phone');
  });
});

describe('one device', () => {
  it('is not replaced by its own earlier connection that stalled', async () => {
    const computer = await startPairedComputer();
    const stalledPeer = await requestRawSession(computer);
    await startRawSession(computer);
    stalledPeer.sendMessage('session:start', { isReconnection: false, lastSourceRevision: 0 });
    expect(await stalledPeer.receiveMessage('session:end')).toEqual({ reason: 'replaced' });
  });

  it('ends when the user chooses Disconnect on the computer', async () => {
    const { companion, controller } = await startTestSession();
    companion.disconnectDevice();
    expect(await waitForEndReason(controller)).toBe('disconnected');
  });

  it('ends when it is removed on the computer', async () => {
    const { companion, controller, credentials } = await startTestSession();
    companion.removeDevice(credentials.deviceId);
    expect(await waitForEndReason(controller)).toBe('removed');
  });

  it('cannot start a session when it is removed during the handshake', async () => {
    const computer = await startPairedComputer();
    const peer = await requestRawSession(computer);
    computer.companion.removeDevice(computer.credentials.deviceId);
    peer.sendMessage('session:start', { isReconnection: false, lastSourceRevision: 0 });
    expect(await peer.receiveMessage('session:end')).toEqual({ reason: 'removed' });
  });

  it('has its key refused after it was removed', async () => {
    const computer = await startPairedComputer();
    computer.companion.removeDevice(computer.credentials.deviceId);
    expect(await waitForEndReason(startTestClient(computer).controller)).toBe('keyRefused');
  });
});

describe('a lost link', () => {
  it.each([{ ipAddress: '192.0.2.77' }, { type: 'other' }])(
    'reconnects without a timer after the network change %j',
    async (change) => {
      const { controller, network, proxy } = await startTestSession();
      const states = new Set();
      controller.events.on('change', ({ state }) => states.add(state));
      proxy.stallConnections();
      network.emitEvent(change);
      await waitForSessionState(controller, 'streaming');
      expect([...states]).toEqual(['reconnecting', 'streaming']);
    },
  );

  it('is detected 500 ms after any other network event', async () => {
    const { controller, network, proxy } = await startTestSession();
    proxy.stallConnections();
    network.emitEvent();
    jest.advanceTimersByTime(500);
    expect(controller.getSnapshot().state).toBe('reconnecting');
  });

  it('is not assumed when the companion answers after a network event', async () => {
    const { controller, network, waitForDelivery } = await startTestSession();
    network.emitEvent();
    await waitForDelivery();
    jest.advanceTimersByTime(500);
    expect(controller.getSnapshot().state).toBe('streaming');
  });

  it('is detected after 2.5 s of silence', async () => {
    const { controller, proxy } = await startTestSession();
    proxy.stallConnections();
    jest.advanceTimersByTime(2_500);
    expect(controller.getSnapshot().state).toBe('reconnecting');
  });

  it.each([
    [29_999, { state: 'reconnecting', endReason: null }],
    [30_000, { state: 'ended', endReason: 'unreachable' }],
  ])('is after %d ms %j', async (elapsedMs, expectedSnapshot) => {
    const { companion, controller } = await startTestSession();
    await companion.close();
    await waitForSessionState(controller, 'reconnecting');
    jest.advanceTimersByTime(elapsedMs);
    expect(controller.getSnapshot()).toMatchObject(expectedSnapshot);
  });

  it('is followed by a full frame', async () => {
    const { controller, proxy } = await startTestSession();
    const frames = [];
    controller.setFrameSink({ handleFrameMessage: async (frame) => void frames.push(frame) });
    controller.setViewport(SMALL_VIEWPORT);
    await waitUntil(() => frames.length > 0);
    proxy.dropConnections();
    await waitForSessionState(controller, 'reconnecting');
    frames.length = 0;
    const { rectangles } = await waitUntil(() => frames[0]);
    expect(rectangles).toMatchObject([{ x: 0, y: 0, width: 64, height: 36 }]);
  });
});

describe.each([
  ['reconnects', ({ network }) => network.emitEvent({ type: 'other' })],
  ['starts a new session', ({ controller, target }) => controller.connect(target)],
])('when the source closes and the app %s', (_case, reconnect) => {
  let session;

  beforeEach(async () => {
    const source = { kind: 'window', targetId: 'paint', label: 'Mountain lake' };
    session = await startTestSession({ source });
    session.platform.windowSystem.closeWindow('paint');
    reconnect(session);
    await waitForSessionState(session.controller, 'streaming');
  });

  it.each([
    ['drops a stroke on the old picture', 1, []],
    ['injects a stroke on the new picture', 2, ['enter', 'down']],
  ])('%s', async (_name, sourceRevision, expectedActions) => {
    session.controller.sendPenSamples({ ...createPenMessage([{ phase: 'down' }]), sourceRevision });
    await session.waitForDelivery();

    const actions = session.platform.injected.penEvents.map((event) => event.action);
    expect(actions).toEqual(expectedActions);
  });
});

describe('the background', () => {
  it('closes the link', async () => {
    const { companion, controller, lifecycle } = await startTestSession();
    lifecycle.emitEvent('background');
    await waitUntil(() => !companion.getState().connectedDevice);
    expect(controller.getSnapshot().state).toBe('reconnecting');
  });

  it('makes no attempt on a network change', async () => {
    const { lifecycle, network, target } = await startTestSession();
    const getAddresses = jest.spyOn(target, 'getAddresses');
    lifecycle.emitEvent('background');
    network.emitEvent({ type: 'other' });
    expect(getAddresses).not.toHaveBeenCalled();
  });

  it('does not count toward the 30 s', async () => {
    const { controller, lifecycle } = await startTestSession();
    lifecycle.emitEvent('background');
    jest.advanceTimersByTime(600_000);
    lifecycle.emitEvent('foreground');
    expect((await waitForSessionState(controller, 'streaming')).endReason).toBeNull();
  });
});

describe('a companion that restarts', () => {
  async function stopCompanionDuringSession() {
    const configurationDirectory = createTemporaryDirectory();
    const session = await startTestSession({ configurationDirectory });
    await session.companion.close();
    await waitForSessionState(session.controller, 'reconnecting');
    return { ...session, configurationDirectory };
  }

  it('resumes the session without pairing', async () => {
    const { controller, configurationDirectory, port } = await stopCompanionDuringSession();
    const { companion } = await startTestComputer({ configurationDirectory, port });
    jest.advanceTimersByTime(1_000);
    await waitForSessionState(controller, 'streaming');
    expect(companion.getState().connectedDevice.name).toBe('Test tablet');
  });

  it('resumes the session at a newly discovered address', async () => {
    const { controller, configurationDirectory, target } = await stopCompanionDuringSession();
    const { port } = await startTestComputer({ configurationDirectory });
    const addresses = [...target.getAddresses(), getLoopbackAddress(port)];
    target.getAddresses = () => addresses;
    jest.advanceTimersByTime(1_000);
    expect((await waitForSessionState(controller, 'streaming')).address.port).toBe(port);
  });
});
