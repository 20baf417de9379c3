import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';

import { spawnWithOutputFile, type Command } from '../desktop/spawnWithOutputFile';
import { waitUntil } from '../testing/waitUntil';
import { parseEvents, type NativeEvents } from './nativeEvents';

const EVENT_TIMEOUT_MS = 60_000;

/** A Windows program that prints its events as lines of JSON. */
export class WineProcess {
  private readonly child: ChildProcess;
  private readonly exitEvent: Promise<unknown>;

  constructor(
    command: Command,
    environment: Record<string, string>,
    private readonly outputPath: string,
  ) {
    this.child = spawnWithOutputFile(command, environment, outputPath);
    this.exitEvent = once(this.child, 'exit');
  }

  readOutput(): string {
    return readFileSync(this.outputPath, 'utf8');
  }

  readEvents<Name extends keyof NativeEvents>(name: Name): NativeEvents[Name][] {
    return parseEvents(this.readOutput(), name);
  }

  waitForEvent<Name extends keyof NativeEvents>(name: Name): Promise<NativeEvents[Name]> {
    return waitUntil(() => {
      if (this.child.exitCode === null) return this.readEvents(name)[0];
      throw new Error(
        `exit code ${this.child.exitCode} before event ${name}:\n${this.readOutput()}`,
      );
    }, EVENT_TIMEOUT_MS);
  }

  async stop(): Promise<void> {
    this.child.kill('SIGKILL');
    await this.exitEvent;
  }
}
