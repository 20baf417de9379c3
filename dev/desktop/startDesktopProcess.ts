import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { io } from 'socket.io-client';

import { formatPageUrl, sendControlCommand } from '../../desktop/src/control/controlClient';
import { readInstanceFile } from '../../desktop/src/control/instance';
import type { ControlAccess, ControlState } from '../../desktop/src/control/types';
import { FakeAdbServer } from '../adb/FakeAdbServer';
import { waitUntil } from '../testing/waitUntil';
import { spawnWithOutputFile, type Command } from './spawnWithOutputFile';

const START_TIMEOUT_MS = 90_000;

export interface DesktopProcessOptions {
  /** A program and arguments that call `runDesktopApp`; see `createSourceCommand`. */
  command: Command;
  /** These follow, and so override, `--host 127.0.0.1 --port 0 --config-dir <directory>`. */
  args?: string[];
  /** Added to the environment of this process. */
  environment?: Record<string, string>;
  /** Default: a temporary directory, which `stop` removes. */
  configurationDirectory?: string;
  /** Default: false. */
  shouldOpenPage?: boolean;
}

export interface SpawnedDesktopProcess {
  pid: number | undefined;
  configurationDirectory: string;
  adbServer: FakeAdbServer;
  hasExited(): boolean;
  /** Resolves with the exit code; null after a fatal signal. */
  waitForExit(): Promise<number | null>;
  /** Returns stdout and stderr so far. */
  readOutput(): string;
  /** Sends `signal` (default: SIGTERM), waits for the exit and removes the temporary files. */
  stop(signal?: NodeJS.Signals): Promise<void>;
}

export interface DesktopProcess
  extends SpawnedDesktopProcess, Pick<ControlState, 'hostInfo' | 'port'> {
  access: ControlAccess;
  /** Includes the token. */
  controlPageUrl: string;
  getState(): Promise<ControlState>;
  /** Waits for a pairing request, allows it and returns its code. */
  allowPairing(): Promise<string>;
}

/** Returns the command that runs a TypeScript entry point without a build. */
export function createSourceCommand(entryPoint: string): Command {
  return [process.execPath, '--require', require.resolve('tsx/cjs'), entryPoint];
}

/** Spawns the companion on loopback with its own fake adb server, and does not wait for it. */
export async function spawnDesktopProcess(
  options: DesktopProcessOptions,
): Promise<SpawnedDesktopProcess> {
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'nibwire-desktop-'));
  const {
    command,
    args = [],
    configurationDirectory = path.join(temporaryDirectory, 'configuration'),
  } = options;
  const defaultArgs = [
    '--host',
    '127.0.0.1',
    '--port',
    '0',
    '--config-dir',
    configurationDirectory,
  ];
  if (!options.shouldOpenPage) defaultArgs.push('--no-open');
  const adbServer = await FakeAdbServer.start();

  const outputPath = path.join(temporaryDirectory, 'output.log');
  const child = spawnWithOutputFile(
    [...command, ...defaultArgs, ...args],
    { ...options.environment, ANDROID_ADB_SERVER_PORT: `${adbServer.port}` },
    outputPath,
  );
  const exitCode = once(child, 'exit').then(() => child.exitCode);

  return {
    pid: child.pid,
    configurationDirectory,
    adbServer,
    hasExited: () => child.exitCode !== null || child.signalCode !== null,
    waitForExit: () => exitCode,
    readOutput: () => readFileSync(outputPath, 'utf8'),
    async stop(signal) {
      child.kill(signal);
      await exitCode;
      await adbServer.close();
      await rm(temporaryDirectory, { recursive: true, force: true });
    },
  };
}

/** Like `spawnDesktopProcess`, and waits until the companion accepts connections. */
export async function startDesktopProcess(options: DesktopProcessOptions): Promise<DesktopProcess> {
  const spawnedProcess = await spawnDesktopProcess(options);
  const access = await waitForControlServer(spawnedProcess);
  const { hostInfo, port } = await fetchState(access);
  return {
    ...spawnedProcess,
    hostInfo,
    port,
    access,
    controlPageUrl: formatPageUrl(access),
    getState: () => fetchState(access),
    async allowPairing() {
      const pairing = await waitUntil(async () => (await fetchState(access)).pendingPairing);
      await sendControlCommand(access, { type: 'allowPairing', pairingId: pairing.pairingId });
      return pairing.code;
    },
  };
}

/** Connects as the control page does, and resolves with the first state. */
function fetchState({ origin, token }: ControlAccess): Promise<ControlState> {
  const socket = io(origin, { auth: { token }, forceNew: true, transports: ['websocket'] });
  return new Promise<ControlState>((resolve, reject) => {
    socket.on('state', resolve).on('connect_error', reject);
    socket.on('disconnect', (reason) => reject(new Error(`no state event before ${reason}`)));
  }).finally(() => socket.close());
}

async function waitForControlServer(spawnedProcess: SpawnedDesktopProcess): Promise<ControlAccess> {
  const readAccess = (): Promise<ControlAccess | null> =>
    readInstanceFile(spawnedProcess.configurationDirectory).catch(() => null);
  // A killed companion leaves its instance file behind.
  const staleAccess = await readAccess();
  try {
    return await waitUntil(async () => {
      if (spawnedProcess.hasExited()) throw new Error('the process exited');
      const access = await readAccess();
      return access?.token === staleAccess?.token ? null : access;
    }, START_TIMEOUT_MS);
  } catch (cause) {
    const output = spawnedProcess.readOutput();
    await spawnedProcess.stop('SIGKILL');
    throw new Error(`the companion did not start; its output:\n${output}`, { cause });
  }
}
