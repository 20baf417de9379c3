import type { SessionCredentials, SourceRef } from '@nibwire/protocol';

import { createSessionController } from '@/api/createSessionController';
import type { SessionController, SessionSnapshot, SessionTarget } from '@/api/types';

import { FakeLifecycle } from './FakeLifecycle';
import { FakeNetworkMonitor } from './FakeNetworkMonitor';
import { getLoopbackAddress } from './getLoopbackAddress';
import { nodeCrypto } from './nodeCrypto';

export interface ClientOptions {
  credentials: SessionCredentials;
  /** A loopback port: the companion's, or a proxy's. */
  port: number;
  source?: SourceRef | null;
}

/** The app's real session controller, with a fake network monitor and lifecycle. */
export interface TestClient {
  controller: SessionController;
  network: FakeNetworkMonitor;
  lifecycle: FakeLifecycle;
  target: SessionTarget;
}

export function createTestClient({ credentials, port, source = null }: ClientOptions): TestClient {
  const network = new FakeNetworkMonitor();
  const lifecycle = new FakeLifecycle();
  return {
    controller: createSessionController({ crypto: nodeCrypto, network, lifecycle }),
    network,
    lifecycle,
    target: {
      computerId: 'computer-1',
      credentials,
      source,
      getAddresses: () => [getLoopbackAddress(port)],
    },
  };
}

/** Resolves when the session streams. Frames start after `controller.setViewport`. */
export async function connectClient(options: ClientOptions): Promise<TestClient> {
  const client = createTestClient(options);
  client.controller.connect(client.target);
  await waitForSessionState(client.controller, 'streaming');
  return client;
}

/** Rejects when the session ends first. It does not poll, so it can time a connection. */
export function waitForSessionState(
  controller: SessionController,
  expectedState: SessionSnapshot['state'],
): Promise<SessionSnapshot> {
  return new Promise((resolve, reject) => {
    const checkSnapshot = (snapshot: SessionSnapshot): void => {
      if (snapshot.state !== expectedState && snapshot.state !== 'ended') return;
      unsubscribe();
      if (snapshot.state === expectedState) resolve(snapshot);
      else reject(new Error(`session ended (${snapshot.endReason}) before state ${expectedState}`));
    };
    const unsubscribe = controller.events.on('change', checkSnapshot);
    checkSnapshot(controller.getSnapshot());
  });
}

export async function waitForEndReason(
  controller: SessionController,
): Promise<SessionSnapshot['endReason']> {
  return (await waitForSessionState(controller, 'ended')).endReason;
}
