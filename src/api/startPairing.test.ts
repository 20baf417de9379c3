import { installFakeClock } from '../../dev/testing/installFakeClock';
import { RAW_CREDENTIALS, startRawCompanion } from '../../dev/testing/rawLink/startRawCompanion';
import { startTestPairing } from '../../dev/testing/startTestPairing';

const { hostId, deviceId, pairKey } = RAW_CREDENTIALS;

let companion;
let pairing;
beforeEach(async () => {
  installFakeClock();
  jest.setSystemTime(1_000_000);
  companion = await startRawCompanion();
  pairing = startTestPairing({ port: companion.port, hostId });
});

async function startComparing() {
  const { peer, code } = await companion.acceptReveal();
  peer.sendMessage('pair:code', { code, computerName: 'Studio PC' });
  await pairing.waitForStep('comparing');
  return { peer, code };
}

const waitForFailure = async () => (await pairing.waitForStep('failed')).reason;

describe('startPairing', () => {
  it('sends the Origin of the app', async () => {
    const { request } = await companion.acceptSocket();
    expect(request.headers.origin).toBe('nibwire://app');
  });

  it('names its purpose, its version and the computer', async () => {
    const { auth } = await companion.acceptAuth();
    expect(auth).toEqual({ purpose: 'pairing', protocolVersion: 1, hostId });
  });

  it('shows the code, the name of the computer and a 60 s deadline', async () => {
    const { code } = await startComparing();
    expect(pairing.states).toEqual([
      { step: 'comparing', code, computerName: 'Studio PC', expiresAtMs: 1_060_000 },
    ]);
  });

  it('reports the credentials after confirm and pair:ok', async () => {
    const { peer } = await startComparing();
    pairing.attempt.confirm();
    await peer.receiveMessage('pair:confirm');
    peer.sendMessage('pair:ok', { deviceId, pairKey });
    expect(await pairing.waitForStep('paired')).toEqual({
      step: 'paired',
      credentials: RAW_CREDENTIALS,
      computerName: 'Studio PC',
    });
  });

  it('confirms once when the button is tapped twice', async () => {
    await startComparing();
    pairing.attempt.confirm();
    pairing.attempt.confirm();
    expect(pairing.states.map((state) => state.step)).toEqual(['comparing', 'confirmed']);
  });

  it('reports nothing after cancel', async () => {
    const { peer } = await startComparing();
    pairing.attempt.cancel();
    pairing.attempt.confirm();
    await peer.waitForClose();
    jest.advanceTimersByTime(60_000);
    expect(pairing.states.map((state) => state.step)).toEqual(['comparing']);
  });
});

describe('a failure', () => {
  it('is verificationFailed when the computer states another code', async () => {
    const { peer, code } = await companion.acceptReveal();
    const otherCode = code === '000000' ? '000001' : '000000';
    peer.sendMessage('pair:code', { code: otherCode, computerName: 'Studio PC' });
    expect(await waitForFailure()).toBe('verificationFailed');
  });

  it('is verificationFailed when pair:ok arrives before the user confirmed', async () => {
    const { peer } = await startComparing();
    peer.sendMessage('pair:ok', { deviceId, pairKey });
    expect(await waitForFailure()).toBe('verificationFailed');
  });

  it.each(['denied', 'timeout'])('is %s when pair:denied says so', async (reason) => {
    const { peer } = await startComparing();
    peer.sendMessage('pair:denied', { reason });
    expect(await waitForFailure()).toBe(reason);
  });

  it.each([
    ['versionMismatch', 'versionMismatch'],
    ['busy', 'busy'],
    ['tooManyRequests', 'tooManyPairingRequests'],
    ['unreachable', 'wrongHost'],
  ])('is %s after the refusal %s', async (expectedReason, refusal) => {
    const { peer } = await companion.acceptAuth();
    peer.sendFrame(`42["refused",{"reason":"${refusal}"}]`);
    expect(await waitForFailure()).toBe(expectedReason);
  });

  it('is timeout after 60 s without an answer', async () => {
    await startComparing();
    jest.advanceTimersByTime(60_000);
    expect(await waitForFailure()).toBe('timeout');
  });

  it('is unreachable after 5 s without a handshake', async () => {
    await companion.acceptSocket();
    jest.advanceTimersByTime(5_000);
    expect(await waitForFailure()).toBe('unreachable');
  });

  it('is unreachable when the connection closes', async () => {
    const { peer } = await startComparing();
    peer.close();
    expect(await waitForFailure()).toBe('unreachable');
  });

  it('is unreachable when the first packet is not JSON', async () => {
    const { peer } = await companion.acceptSocket();
    peer.sendFrame('0{');
    expect(await waitForFailure()).toBe('unreachable');
  });
});
