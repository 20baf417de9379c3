import type { SessionCredentials, SourceRef, Viewport } from '@nibwire/protocol';
import { pino } from 'pino';

import {
  startFakeComputer,
  type FakeComputer,
  type FakeComputerOptions,
} from '../fakeComputer/startFakeComputer';
import { addCleanup } from './addCleanup';
import {
  createTestClient,
  waitForSessionState,
  type ClientOptions,
  type TestClient,
} from './connectClient';
import { pairDevice } from './pairDevice';
import { startTcpProxy, type ProxyOptions, type TcpProxy } from './startTcpProxy';

// Everything that these functions start is closed after the current Jest test.

export const SMALL_VIEWPORT: Viewport = {
  width: 64,
  height: 36,
  region: { x: 0, y: 0, width: 1, height: 1 },
};

interface TestComputer extends FakeComputer {
  port: number;
  hostId: string;
  logEntries: unknown[];
}

interface PairedComputer extends TestComputer {
  credentials: SessionCredentials;
}

export interface TestSession extends PairedComputer, TestClient {
  proxy: TcpProxy;
  /** Resolves when the companion has handled every message that was sent before. */
  waitForDelivery: () => Promise<unknown>;
}

/** A companion that waits for Allow and records its log. */
export async function startTestComputer(options: FakeComputerOptions = {}): Promise<TestComputer> {
  const logEntries: unknown[] = [];
  const logger = pino({ level: 'trace' }, { write: (line) => logEntries.push(JSON.parse(line)) });
  const computer = await startFakeComputer({
    shouldAllowPairing: false,
    hasPaintedDesktop: false,
    logger,
    ...options,
  });
  addCleanup(computer.close);
  const { port, hostInfo } = computer.companion;
  return { ...computer, port, hostId: hostInfo.hostId, logEntries };
}

export async function startPairedComputer(options?: FakeComputerOptions): Promise<PairedComputer> {
  const computer = await startTestComputer(options);
  return { ...computer, credentials: await pairDevice(computer.companion) };
}

export async function startTestProxy(port: number, options?: ProxyOptions): Promise<TcpProxy> {
  const proxy = await startTcpProxy(port, options);
  addCleanup(() => proxy.close());
  return proxy;
}

/** Starts to connect, and does not wait for the result. */
export function startTestClient(options: ClientOptions): TestClient {
  const client = createTestClient(options);
  addCleanup(() => client.controller.disconnect());
  client.controller.connect(client.target);
  return client;
}

/** The app's client, streaming from a companion through a proxy. */
export async function startTestSession(
  options: FakeComputerOptions & { source?: SourceRef } = {},
): Promise<TestSession> {
  const computer = await startPairedComputer(options);
  const proxy = await startTestProxy(computer.port);
  const client = startTestClient({
    credentials: computer.credentials,
    port: proxy.port,
    source: options.source,
  });
  await waitForSessionState(client.controller, 'streaming');
  return { ...computer, ...client, proxy, waitForDelivery: () => client.controller.listSources() };
}
