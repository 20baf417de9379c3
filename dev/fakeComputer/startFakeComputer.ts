import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { type Logger, pino } from 'pino';

import { startCompanion } from '../../desktop/src/startCompanion';
import { createFrameStream } from '../../desktop/src/stream/createFrameStream';
import type { Companion, InputMessage } from '../../desktop/src/types';
import {
  createFakePlatform,
  type FakePlatform,
  type FakePlatformOptions,
} from './createFakePlatform';
import { PaintedDesktop } from './desktop/PaintedDesktop';

export interface FakeComputerOptions extends FakePlatformOptions {
  /** Defaults to a free port. */
  port?: number;
  /** Defaults to a temporary directory, which `close` removes. */
  configurationDirectory?: string;
  additionalOrigins?: string[];
  logger?: Logger;
  /** false leaves each pairing pending until `companion.allowPairing`. */
  shouldAllowPairing?: boolean;
  /** false streams a uniformly grey screen, which is faster. */
  hasPaintedDesktop?: boolean;
  /** false keeps the app waiting for its first frame. */
  shouldSendFrames?: boolean;
}

export interface FakeComputer {
  companion: Companion;
  platform: FakePlatform;
  /** Every valid input message that the companion received, in order. */
  inputMessages: InputMessage[];
  close: () => Promise<void>;
}

function logInputMessage(logger: Logger, { event, payload }: InputMessage): void {
  // The companion logs test pad samples itself.
  if (event === 'pen' && payload.target === 'testPad') return;
  const entries = event === 'pen' ? payload.samples : [payload];
  for (const entry of entries) logger.info(entry, event);
}

function allowEveryPairing(companion: Companion): void {
  companion.events.on('stateChange', ({ pendingPairing }) => {
    if (!pendingPairing || pendingPairing.isAllowed) return;
    // A user's click also arrives after the companion has finished handling the request.
    setImmediate(() => companion.allowPairing(pendingPairing.pairingId));
  });
}

/** Starts the real companion on loopback, with a fake platform. */
export async function startFakeComputer(options: FakeComputerOptions = {}): Promise<FakeComputer> {
  const {
    port = 0,
    additionalOrigins = [],
    logger = pino({ enabled: false }),
    shouldAllowPairing = true,
    hasPaintedDesktop = true,
    shouldSendFrames = true,
  } = options;
  const configurationDirectory =
    options.configurationDirectory ?? (await mkdtemp(join(tmpdir(), 'nibwire-')));
  const platform = createFakePlatform(options);
  if (hasPaintedDesktop) new PaintedDesktop(platform).attachToPlatform();
  const frameStream = createFrameStream(() => platform.capturer);
  if (!shouldSendFrames) frameStream.setViewport = () => {};

  const companion = await startCompanion({
    platform,
    frameStream,
    configurationDirectory,
    host: '127.0.0.1',
    port,
    additionalOrigins,
    logger,
  });
  if (shouldAllowPairing) allowEveryPairing(companion);

  const inputMessages: InputMessage[] = [];
  companion.events.on('input', (message) => {
    inputMessages.push(message);
    logInputMessage(logger, message);
  });

  async function close(): Promise<void> {
    await companion.close();
    if (options.configurationDirectory) return;
    await rm(configurationDirectory, { recursive: true, force: true });
  }

  return { companion, platform, inputMessages, close };
}
