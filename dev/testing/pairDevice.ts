import type { SessionCredentials } from '@nibwire/protocol';

import { startPairing } from '@/api/startPairing';

import type { Companion } from '../../desktop/src/types';
import { getLoopbackAddress } from './getLoopbackAddress';
import { nodeCrypto } from './nodeCrypto';

interface PairingRequest {
  port: number;
  hostId: string;
  deviceName?: string;
  /** Chooses Allow on the computer. Called when the device shows `code`. */
  allowPairing: (code: string) => unknown;
}

/** Pairs the app's real client with a companion on loopback, which may be another process. */
export function completePairing(request: PairingRequest): Promise<SessionCredentials> {
  const { port, hostId, deviceName = 'Test tablet', allowPairing } = request;
  return new Promise((resolve, reject) => {
    const attempt = startPairing({
      crypto: nodeCrypto,
      deviceName,
      hostId,
      address: getLoopbackAddress(port),
      onStateChange(state) {
        if (state.step === 'paired') resolve(state.credentials);
        if (state.step === 'failed') reject(new Error(`pairing failed: ${state.reason}`));
        if (state.step === 'comparing') attempt.confirm();
        if (state.step === 'confirmed')
          Promise.resolve(state.code).then(allowPairing).catch(reject);
      },
    });
  });
}

/** Pairs the app's real client with a companion in this process. */
export function pairDevice(companion: Companion, deviceName?: string): Promise<SessionCredentials> {
  return completePairing({
    port: companion.port,
    hostId: companion.hostInfo.hostId,
    deviceName,
    allowPairing() {
      const { pendingPairing } = companion.getState();
      if (pendingPairing) companion.allowPairing(pendingPairing.pairingId);
    },
  });
}
