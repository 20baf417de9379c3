import { waitForSessionState } from '../../dev/testing/connectClient';
import { installFakeClock } from '../../dev/testing/installFakeClock';
import { startTestSession } from '../../dev/testing/startTestSession';
import { waitUntil } from '../../dev/testing/waitUntil';

let session;
let releaseControl;
beforeEach(async () => {
  installFakeClock();
  session = await startTestSession();
  releaseControl = session.controller.holdKeys(['Control']);
  await session.waitForDelivery();
});

const listReceivedKeys = () =>
  session.inputMessages.map(({ payload }) => `${payload.code} ${payload.action}`);

async function waitForReconnection() {
  await waitForSessionState(session.controller, 'reconnecting');
  await waitForSessionState(session.controller, 'streaming');
  await session.waitForDelivery();
}

describe('a held Control key', () => {
  it('stays down when Undo is tapped', async () => {
    session.controller.tapKeys(['Control', 'Z']);
    await session.waitForDelivery();
    expect(listReceivedKeys()).toEqual(['Control down', 'Z down', 'Z up']);
  });

  it.each([
    ['enters the background', () => session.lifecycle.emitEvent('background')],
    ['loses the focus', () => session.lifecycle.emitEvent('blur')],
    ['disconnects', () => session.controller.disconnect()],
  ])('gets a key-up without a timer when the app %s', async (_cause, causeRelease) => {
    causeRelease();
    await waitUntil(() => session.inputMessages.length === 2);
    expect(listReceivedKeys()).toEqual(['Control down', 'Control up']);
  });

  it('is no longer shown as held in the background', () => {
    session.lifecycle.emitEvent('background');
    expect(session.controller.getSnapshot().heldKeys).toEqual([]);
  });

  it('is released by the computer within 3 s when the link drops silently', () => {
    session.proxy.stallNetwork();
    jest.advanceTimersByTime(3_000);
    expect(session.platform.injected.heldKeys).toEqual([]);
  });

  it('is pressed again after a reconnection', async () => {
    session.proxy.dropConnections();
    await waitForReconnection();
    expect(session.platform.injected.heldKeys).toEqual(['Control']);
  });

  it('stays up when it was released during the reconnection', async () => {
    session.network.emitEvent({ type: 'other' });
    releaseControl();
    await waitForReconnection();
    expect(session.platform.injected.heldKeys).toEqual([]);
  });
});

describe('a key that was tapped on a stalled link', () => {
  it('is never delivered after the link timed out', async () => {
    session.proxy.stallNetwork();
    session.controller.tapKeys(['Delete']);
    jest.advanceTimersByTime(2_500);
    session.proxy.resumeTraffic();
    await waitForReconnection();
    expect(listReceivedKeys()).toEqual(['Control down', 'Control down']);
  });
});
