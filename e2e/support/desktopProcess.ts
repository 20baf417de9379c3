import path from 'node:path';

import { test as baseTest } from '@playwright/test';

import {
  createSourceCommand,
  type DesktopProcess,
  type SpawnedDesktopProcess,
} from '../../dev/desktop/startDesktopProcess';
import { connectClient } from '../../dev/testing/connectClient';
import { completePairing } from '../../dev/testing/pairDevice';
import type { SessionController } from '../../src/api/types';

export const FAKE_PLATFORM_COMMAND = createSourceCommand(
  path.join(__dirname, '../../dev/desktop/fakePlatformMain.ts'),
);

interface DesktopProcessFixtures {
  stopAfterTest: <Process extends SpawnedDesktopProcess>(
    starting: Promise<Process>,
  ) => Promise<Process>;
  /** Pairs the app's client with the process and starts a session. */
  connectDevice: (companion: DesktopProcess) => Promise<SessionController>;
}

export const test = baseTest.extend<DesktopProcessFixtures>({
  stopAfterTest: async ({}, provide) => {
    const companions: SpawnedDesktopProcess[] = [];
    await provide(async (starting) => {
      companions.push(await starting);
      return starting;
    });
    for (const companion of companions.reverse()) await companion.stop();
  },

  connectDevice: async ({}, provide) => {
    let controller: SessionController | undefined;
    await provide(async ({ port, hostInfo: { hostId }, allowPairing }) => {
      const credentials = await completePairing({ port, hostId, allowPairing });
      ({ controller } = await connectClient({ credentials, port }));
      return controller;
    });
    controller?.disconnect();
  },
});
