import { test as baseTest } from '@playwright/test';

import {
  startTestControlServer,
  type TestControlServer,
} from '../../dev/desktop/startTestControlServer';
import type { FakeComputerOptions } from '../../dev/fakeComputer/startFakeComputer';
import { connectClient } from '../../dev/testing/connectClient';
import { getLoopbackAddress } from '../../dev/testing/getLoopbackAddress';
import { nodeCrypto } from '../../dev/testing/nodeCrypto';
import { pairDevice } from '../../dev/testing/pairDevice';
import { waitUntil } from '../../dev/testing/waitUntil';
import { startPairing } from '../../src/api/startPairing';
import type { PairingAttempt, PairingState, SessionController } from '../../src/api/types';

interface PairingRequest extends PairingAttempt {
  /** The code that the device shows. */
  code: string;
  getState(): PairingState;
}

interface ControlPageFixtures {
  computerOptions: FakeComputerOptions;
  /** Its control page is open in `page`. */
  server: TestControlServer;
  requestPairing: (deviceName: string) => Promise<PairingRequest>;
  connectDevice: (deviceName: string) => Promise<SessionController>;
}

export const test = baseTest.extend<ControlPageFixtures>({
  computerOptions: [{ name: 'Design MacBook', os: 'mac' }, { option: true }],

  server: [
    async ({ page, computerOptions }, provide) => {
      const server = await startTestControlServer(computerOptions);
      await page.goto(server.createPageLink());
      await page.getByRole('button', { name: 'Quit' }).waitFor();
      await provide(server);
      await server.close();
    },
    { auto: true },
  ],

  requestPairing: async ({ server: { companion } }, provide) => {
    await provide(async (deviceName) => {
      let state: PairingState = { step: 'connecting' };
      const attempt = startPairing({
        crypto: nodeCrypto,
        deviceName,
        hostId: companion.hostInfo.hostId,
        address: getLoopbackAddress(companion.port),
        onStateChange: (nextState) => (state = nextState),
      });
      const code = await waitUntil(() => (state.step === 'comparing' ? state.code : null));
      return {
        code,
        getState: () => state,
        confirm: () => attempt.confirm(),
        cancel: () => attempt.cancel(),
      };
    });
  },

  connectDevice: async ({ server: { companion } }, provide) => {
    const controllers: SessionController[] = [];
    await provide(async (deviceName) => {
      const credentials = await pairDevice(companion, deviceName);
      const { controller } = await connectClient({ credentials, port: companion.port });
      controllers.push(controller);
      return controller;
    });
    for (const controller of controllers) controller.disconnect();
  },
});

/** Draws a wave, and leaves the pen down with pressure 0.19 and tilt 24°, −12°. */
export function drawWave(controller: SessionController): void {
  const samples = Array.from({ length: 95 }, (_, index) => ({
    phase: index === 0 ? ('down' as const) : ('move' as const),
    tool: 'pen' as const,
    x: 0.1 + 0.0085 * index,
    y: 0.54 - 0.17 * Math.sin(0.03 * Math.PI * index),
    pressure: Math.sin(0.01 * Math.PI * index),
    tiltX: 24,
    tiltY: -12,
    buttons: 0,
    timestamp: index,
  }));
  controller.sendPenSamples({ target: 'testPad', sourceRevision: 0, samples });
}
