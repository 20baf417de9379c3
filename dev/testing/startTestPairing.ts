import { startPairing } from '@/api/startPairing';
import type { PairingAttempt, PairingState } from '@/api/types';

import { addCleanup } from './addCleanup';
import { getLoopbackAddress } from './getLoopbackAddress';
import { nodeCrypto } from './nodeCrypto';
import { waitUntil } from './waitUntil';

interface TestPairing {
  attempt: PairingAttempt;
  /** Every state that was reported. */
  states: PairingState[];
  waitForStep: (step: PairingState['step']) => Promise<PairingState>;
}

/** Starts the app's pairing client, which is cancelled after the current Jest test. */
export function startTestPairing(
  { port, hostId }: { port: number; hostId: string },
  deviceName = 'Test tablet',
): TestPairing {
  const states: PairingState[] = [];
  const attempt = startPairing({
    crypto: nodeCrypto,
    deviceName,
    hostId,
    address: getLoopbackAddress(port),
    onStateChange: (state) => states.push(state),
  });
  addCleanup(() => attempt.cancel());
  return {
    attempt,
    states,
    waitForStep: (step) => waitUntil(() => states.find((state) => state.step === step)),
  };
}
