import path from 'node:path';
import type { Worker } from 'node:worker_threads';

import { pino } from 'pino';
import createPrettyStream from 'pino-pretty';

import { type CommandLine, HELP_TEXT, parseCommandLine } from './cli/commandLine';
import { formatAlreadyRunningMessage, formatStartMessage } from './cli/messages';
import { openBrowser } from './cli/openBrowser';
import { handleShutdown } from './cli/shutdown';
import { findRunningInstance, removeInstanceFiles, writeInstanceFiles } from './control/instance';
import { startControlServer } from './control/startControlServer';
import { withStartupLock } from './control/withStartupLock';
import { startDiscovery } from './discovery/startDiscovery';
import type { Platform } from './platform/types';
import { startCompanion } from './startCompanion';
import { StartupError } from './StartupError';
import { createWorkerFrameStream } from './stream/createWorkerFrameStream';

// The bundle keeps this relative path.
const PAGE_DIRECTORY = path.join(__dirname, '../ui/dist');

interface DesktopAppOptions {
  createPlatform: () => Platform | Promise<Platform>;
  /** Default: a worker that captures the screen of this OS. */
  createStreamWorker?: () => Worker;
  /** Accepted in addition to APP_ORIGIN. */
  additionalOrigins: string[];
}

/** Runs the companion with the arguments of this process, and exits the process when it stops. */
export async function runDesktopApp(options: DesktopAppOptions): Promise<void> {
  try {
    const commandLine = parseCommandLine(process.argv.slice(2), process.env);
    if (commandLine.shouldShowHelp) {
      console.log(HELP_TEXT);
      return;
    }
    const { configurationDirectory } = commandLine;
    const { pageLink } = await withStartupLock(configurationDirectory, async () => {
      const runningInstance = await findRunningInstance(configurationDirectory);
      if (runningInstance) console.log(formatAlreadyRunningMessage(commandLine));
      return runningInstance ?? startInstance(options, commandLine);
    });
    if (commandLine.shouldOpenPage) await openBrowser(pageLink);
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}

async function startInstance(
  { createPlatform, createStreamWorker, additionalOrigins }: DesktopAppOptions,
  commandLine: CommandLine,
): Promise<{ pageLink: string }> {
  const { configurationDirectory, host, port, adbServerPort } = commandLine;
  const logger = pino(createPrettyStream({ destination: process.stdout, ignore: 'pid,hostname' }));
  const companion = await startCompanion({
    platform: await createPlatform(),
    frameStream: createWorkerFrameStream(createStreamWorker),
    configurationDirectory,
    host,
    port,
    additionalOrigins,
    logger,
  });
  const shutdown = handleShutdown();
  shutdown.addTask(() => companion.close());

  const { hostInfo } = companion;
  const discovery = startDiscovery({ hostInfo, host, port: companion.port, adbServerPort, logger });
  shutdown.addTask(() => discovery.close());

  const controlServer = await startControlServer({
    companion,
    discovery,
    pageDirectory: PAGE_DIRECTORY,
    onQuit: () => shutdown.exitProcess(0),
  });
  shutdown.addTask(() => controlServer.close());
  shutdown.addTask(() => removeInstanceFiles(configurationDirectory));

  console.log(formatStartMessage(controlServer.getState(), commandLine));
  await writeInstanceFiles(configurationDirectory, controlServer.access);
  return { pageLink: controlServer.createPageLink() };
}
