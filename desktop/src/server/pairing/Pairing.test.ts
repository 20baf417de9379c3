import { mkdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { createTemporaryDirectory } from '../../../../dev/testing/createTemporaryDirectory';
import { installFakeClock } from '../../../../dev/testing/installFakeClock';
import { requestRawPairing } from '../../../../dev/testing/rawLink/rawDevice';
import { startTestComputer } from '../../../../dev/testing/startTestSession';
import { waitUntil } from '../../../../dev/testing/waitUntil';

let configurationDirectory;
let computer;
let companion;
beforeEach(async () => {
  installFakeClock();
  configurationDirectory = createTemporaryDirectory();
  computer = await startTestComputer({ configurationDirectory });
  companion = computer.companion;
});

async function startComparing(deviceName = 'Galaxy Tab') {
  const { peer, nonce, code } = await requestRawPairing(computer);
  peer.sendMessage('pair:reveal', { nonce, deviceName });
  const codeMessage = await peer.receiveMessage('pair:code');
  const { pairingId } = companion.getState().pendingPairing;
  return { peer, nonce, code, codeMessage, pairingId };
}

function confirmPairing(peer) {
  peer.sendMessage('pair:confirm', {});
  return new Promise((resolve) => companion.events.on('stateChange', resolve));
}

describe('the code', () => {
  it('is sent with the name of the computer', async () => {
    const { code, codeMessage } = await startComparing();
    expect(codeMessage).toEqual({ code, computerName: 'Studio PC' });
  });

  it('is shown on the computer with the name and address of the device', async () => {
    const { code } = await startComparing(' <b>平板</b> 🎨 ');
    expect(companion.getState().pendingPairing).toMatchObject({
      code,
      deviceName: '<b>平板</b> 🎨',
      remoteAddress: '127.0.0.1',
      isAllowed: false,
    });
  });

  it('is not shown before the nonce is revealed', async () => {
    await requestRawPairing(computer);
    expect(companion.getState().pendingPairing).toBeNull();
  });
});

describe('approval', () => {
  it('sends a key after confirm, then Allow', async () => {
    const { peer, pairingId } = await startComparing();
    await confirmPairing(peer);
    companion.allowPairing(pairingId);
    expect((await peer.receiveMessage('pair:ok')).pairKey).toHaveLength(32);
  });

  it('saves the device after Allow, then confirm', async () => {
    const { peer, pairingId } = await startComparing();
    companion.allowPairing(pairingId);
    await confirmPairing(peer);
    expect(companion.getState().pairedDevices).toMatchObject([{ name: 'Galaxy Tab' }]);
  });

  it('saves nothing on confirm alone', async () => {
    const { peer } = await startComparing();
    await confirmPairing(peer);
    expect(companion.getState().pairedDevices).toEqual([]);
  });

  it('saves nothing on Allow alone, even when it is repeated', async () => {
    const { pairingId } = await startComparing();
    companion.allowPairing(pairingId);
    companion.allowPairing(pairingId);
    expect(companion.getState()).toMatchObject({
      pendingPairing: { isAllowed: true },
      pairedDevices: [],
    });
  });

  it('ignores an Allow that names an earlier pairing', async () => {
    const earlier = await startComparing();
    companion.denyPairing(earlier.pairingId);
    await confirmPairing((await startComparing()).peer);
    companion.allowPairing(earlier.pairingId);
    expect(companion.getState().pairedDevices).toEqual([]);
  });

  it('ignores an Allow after the device has left', async () => {
    const { peer, pairingId } = await startComparing();
    await confirmPairing(peer);
    peer.close();
    await waitUntil(() => !companion.getState().pendingPairing);
    companion.allowPairing(pairingId);
    expect(companion.getState().pairedDevices).toEqual([]);
  });
});

describe('pair:denied', () => {
  it('follows Deny', async () => {
    const { peer, pairingId } = await startComparing();
    companion.denyPairing(pairingId);
    expect(await peer.receiveMessage('pair:denied')).toEqual({ reason: 'denied' });
  });

  it('follows 60 s without an answer', async () => {
    const { peer } = await startComparing();
    jest.advanceTimersByTime(60_000);
    expect(await peer.receiveMessage('pair:denied')).toEqual({ reason: 'timeout' });
  });

  it('follows a failure to save the key', async () => {
    const { peer, pairingId } = await startComparing();
    await confirmPairing(peer);
    const filePath = join(configurationDirectory, 'configuration.json');
    rmSync(filePath);
    mkdirSync(filePath);
    companion.allowPairing(pairingId);
    expect(await peer.receiveMessage('pair:denied')).toEqual({ reason: 'denied' });
  });
});

describe('refusal', () => {
  it('answers busy while another pairing is pending', async () => {
    await startComparing();
    await expect(requestRawPairing(computer)).rejects.toThrow('42["refused",{"reason":"busy"}]');
  });

  it('rejects confirm before the nonce is revealed', async () => {
    const { peer } = await requestRawPairing(computer);
    peer.sendMessage('pair:confirm', {});
    expect(await peer.waitForRefusal()).toEqual({ reason: 'invalidMessage' });
  });

  it('rejects a nonce that the request did not commit to', async () => {
    const { peer } = await requestRawPairing(computer);
    peer.sendMessage('pair:reveal', { nonce: new Uint8Array(32), deviceName: 'Galaxy Tab' });
    expect(await peer.waitForRefusal()).toEqual({ reason: 'invalidMessage' });
  });

  it('rejects a second reveal, which could change the name on the computer', async () => {
    const { peer, nonce } = await startComparing();
    peer.sendMessage('pair:reveal', { nonce, deviceName: 'Another name' });
    expect(await peer.waitForRefusal()).toEqual({ reason: 'invalidMessage' });
  });

  it('rejects a second confirm', async () => {
    const { peer } = await startComparing();
    await confirmPairing(peer);
    peer.sendMessage('pair:confirm', {});
    expect(await peer.waitForRefusal()).toEqual({ reason: 'invalidMessage' });
  });
});
