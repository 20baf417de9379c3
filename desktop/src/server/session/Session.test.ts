import { createPenMessage } from '../../../../dev/testing/createPenMessage';
import { installFakeClock } from '../../../../dev/testing/installFakeClock';
import { startRawSession } from '../../../../dev/testing/rawLink/rawDevice';
import { SMALL_VIEWPORT, startPairedComputer } from '../../../../dev/testing/startTestSession';
import { waitUntil } from '../../../../dev/testing/waitUntil';

const PAINT_SOURCE = {
  kind: 'window',
  targetId: 'paint',
  label: 'Mountain lake',
  applicationName: 'Easel',
};

let computer;
let platform;
let peer;
beforeEach(async () => {
  installFakeClock();
  computer = await startPairedComputer({ os: 'mac' });
  platform = computer.platform;
  peer = await startRawSession(computer);
});

/** Resolves when the companion has handled the message. */
async function deliverMessage(event, payload) {
  peer.sendMessage(event, payload);
  peer.sendMessage('ping', { timestamp: performance.now() });
  await peer.receiveMessage('pong');
}

async function holdShiftAndPen() {
  await deliverMessage('key', { action: 'down', code: 'Shift' });
  await deliverMessage('pen', createPenMessage([{ phase: 'down' }]));
}

function failPenInjection() {
  platform.injected.events.on('pen', () => {
    throw new Error('device removed');
  });
}

describe('messages', () => {
  it('returns the timestamp of a ping', async () => {
    peer.sendMessage('ping', { timestamp: 1234.5 });
    expect(await peer.receiveMessage('pong')).toEqual({ timestamp: 1234.5 });
  });

  it('injects a pen sample', async () => {
    await deliverMessage(
      'pen',
      createPenMessage([{ phase: 'down', x: 0.25, pressure: 0.8, tiltX: 30 }]),
    );
    expect(platform.injected.penEvents.at(-1)).toMatchObject({
      action: 'down',
      position: { x: 480, y: 540 },
      pressure: 0.8,
      tiltX: 30,
    });
  });

  it('injects a gesture', async () => {
    await deliverMessage('gesture', {
      phase: 'begin',
      sourceRevision: 1,
      centroid: { x: 0.5, y: 0.5 },
      pinch: 1.5,
    });
    expect(platform.injected.gestureEvents[0]).toMatchObject({ kind: 'magnify', phase: 'begin' });
  });

  it('types text', async () => {
    await deliverMessage('text', { text: '9 января' });
    expect(platform.injected.texts).toEqual(['9 января']);
  });

  it('sends a frame after the viewport', async () => {
    peer.sendMessage('viewport:set', SMALL_VIEWPORT);
    expect(await peer.receiveMessage('frame')).toMatchObject({
      sourceRevision: 1,
      picture: { width: 64, height: 36 },
    });
  });

  it('announces the selected source', async () => {
    peer.sendMessage('source:set', { source: PAINT_SOURCE, shouldRaise: true });
    expect(await peer.receiveMessage('source:changed')).toEqual({
      source: PAINT_SOURCE,
      sourceRevision: 2,
      width: 1120,
      height: 880,
    });
  });

  it('announces that the source closed', async () => {
    await deliverMessage('source:set', { source: PAINT_SOURCE, shouldRaise: true });
    platform.windowSystem.closeWindow('paint');
    jest.advanceTimersByTime(200);
    expect(await peer.receiveMessage('source:closed')).toEqual({ source: PAINT_SOURCE });
  });

  it('refuses a second session:start', async () => {
    peer.sendMessage('session:start', { isReconnection: false, lastSourceRevision: 0 });
    expect(await peer.waitForRefusal()).toEqual({ reason: 'invalidMessage' });
  });
});

describe('companion:status', () => {
  it('names a missing permission', async () => {
    platform.permissions.setPermission('accessibility', false);
    jest.advanceTimersByTime(1_200);
    expect(await peer.receiveMessage('companion:status')).toMatchObject({
      missingPermissions: ['accessibility'],
    });
  });

  it('names an elevated foreground application', async () => {
    platform.windowSystem.setForegroundApplication({ name: 'Task Manager', isElevated: true });
    jest.advanceTimersByTime(200);
    expect(await peer.receiveMessage('companion:status')).toMatchObject({
      foregroundApplication: 'Task Manager',
      isForegroundElevated: true,
    });
  });

  it('reports a minimised source', async () => {
    await deliverMessage('source:set', { source: PAINT_SOURCE, shouldRaise: true });
    platform.windowSystem.minimizeWindow('paint');
    jest.advanceTimersByTime(200);
    expect(await peer.receiveMessage('companion:status')).toMatchObject({
      isSourceMinimized: true,
    });
  });

  it('reports a failing capture', async () => {
    platform.capturer.setCaptureError(new Error('access lost'));
    peer.sendMessage('viewport:set', SMALL_VIEWPORT);
    expect(await peer.receiveMessage('companion:status')).toMatchObject({ isCaptureStalled: true });
  });
});

describe.each([
  ['the socket closes', () => peer.close()],
  [
    'the device ends the session',
    () => peer.sendMessage('session:end', { reason: 'disconnected' }),
  ],
  ['the link is silent for 2.5 s', () => jest.advanceTimersByTime(2_500)],
  ['a message is invalid', () => peer.sendMessage('key', { action: 'down', code: 'Power' })],
  ['the user chooses Disconnect', () => computer.companion.disconnectDevice()],
  ['the companion exits', () => computer.companion.close()],
])('when %s', (_cause, causeEnd) => {
  beforeEach(async () => {
    await holdShiftAndPen();
    await causeEnd();
    await waitUntil(() => !computer.companion.getState().connectedDevice);
  });

  it('releases the keys', () => {
    expect(platform.injected.keyEvents.at(-1)).toEqual({ action: 'up', code: 'Shift' });
  });

  it('lifts the pen', () => {
    const actions = platform.injected.penEvents.map((event) => event.action);
    expect(actions).toEqual(['enter', 'down', 'up', 'leave']);
  });
});

describe('idle sleep', () => {
  it('is prevented during a session', () => {
    expect(platform.isIdleSleepPrevented).toBe(true);
  });

  it('is allowed after the session', () => {
    computer.companion.disconnectDevice();
    expect(platform.isIdleSleepPrevented).toBe(false);
  });
});

describe('a link with a backlog', () => {
  /** Pings that were sent 1 s apart arrive 2 s apart. */
  async function delayPings(pingCount) {
    for (let index = 0; index <= pingCount; index += 1) {
      if (index > 0) jest.advanceTimersByTime(2_000);
      peer.sendMessage('ping', { timestamp: 50_000 + index * 1_000 });
      await peer.receiveMessage('pong');
    }
  }

  it('injects input that is 2 s old', async () => {
    await delayPings(2);
    await deliverMessage('text', { text: 'late' });
    expect(platform.injected.texts).toEqual(['late']);
  });

  it('is closed before input that is 4 s old is injected', async () => {
    await delayPings(4);
    peer.sendMessage('text', { text: 'late' });
    await peer.waitForClose();
    expect(platform.injected.texts).toEqual([]);
  });
});

describe('an error in the OS', () => {
  it('does not stop the release of keys when the pen cannot be lifted', async () => {
    await holdShiftAndPen();
    failPenInjection();
    computer.companion.disconnectDevice();
    expect(platform.injected.heldKeys).toEqual([]);
  });

  it('is logged once when it repeats', async () => {
    failPenInjection();
    await deliverMessage('pen', createPenMessage([{ phase: 'down' }, {}, {}]));
    expect(computer.logEntries.filter((entry) => entry.err)).toMatchObject([
      { msg: 'input injection failed', err: { message: 'device removed' } },
    ]);
  });

  it('only delays the selection of a source', async () => {
    platform.windowSystem.setListingError(new Error('window server is gone'));
    await deliverMessage('source:set', {
      source: { kind: 'app', targetId: 'Easel', label: 'Easel' },
      shouldRaise: true,
    });
    platform.windowSystem.setListingError(null);
    jest.advanceTimersByTime(200);
    expect((await peer.receiveMessage('source:changed')).source.label).toBe('Easel');
  });

  it('is reported as null in place of the sources', async () => {
    platform.windowSystem.setListingError(new Error('window server is gone'));
    jest.advanceTimersByTime(200);
    peer.sendMessage('sources:get', {});
    expect(await peer.receiveMessage('sources')).toBeNull();
  });
});

describe('the test pad', () => {
  beforeEach(async () => {
    const message = createPenMessage([{ phase: 'down', pressure: 0.2 }, { pressure: 0.9 }]);
    await deliverMessage('pen', { ...message, target: 'testPad' });
  });

  it('has its samples logged with their values', () => {
    const entries = computer.logEntries.filter((entry) => entry.msg === 'test pad sample');
    expect(entries).toMatchObject([{ pressure: 0.2 }, { pressure: 0.9 }]);
  });

  it('injects nothing', () => {
    expect(platform.injected.penEvents).toEqual([]);
  });
});
