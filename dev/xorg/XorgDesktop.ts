import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';

import { waitUntil } from '../testing/waitUntil';
import { formatXorgConfiguration, type Resolution } from './xorgConfiguration';

/** /usr/bin/Xorg is a wrapper that admits only users at the console. */
const XORG_PATH = '/usr/lib/xorg/Xorg';

const WINDOW_TIMEOUT_MS = 120_000;

/** An X server with a window manager, which shares nothing with the user's own desktop. */
export class XorgDesktop {
  /** Add it to the environment of each process that uses this desktop. */
  readonly environment: Record<string, string>;
  private readonly processes = new Set<ChildProcess>();

  /** `homeDirectory` is deleted by `stop`. */
  private constructor(readonly homeDirectory: string) {
    this.environment = {
      HOME: homeDirectory,
      TMPDIR: homeDirectory,
      XDG_RUNTIME_DIR: homeDirectory,
      XDG_SESSION_TYPE: 'x11',
      WAYLAND_DISPLAY: '',
      DBUS_SESSION_BUS_ADDRESS: 'disabled:',
      DBUS_SYSTEM_BUS_ADDRESS: 'disabled:',
      LC_ALL: 'C.UTF-8',
    };
  }

  static async start(resolution: Resolution = '1080p'): Promise<XorgDesktop> {
    const desktop = new XorgDesktop(await mkdtemp(path.join(tmpdir(), 'nibwire-xorg-')));
    try {
      await desktop.startServer(resolution);
      await desktop.startWindowManager();
      return desktop;
    } catch (error) {
      await desktop.stop();
      throw error;
    }
  }

  /** The process runs until `stopProcess` or `stop`. Its file descriptor 3 is a pipe. */
  startProcess(command: string, args: string[] = []): ChildProcess {
    // setpriv makes the kernel end the process when this one ends, even by SIGKILL.
    const child = spawn('setpriv', ['--pdeathsig', 'TERM', command, ...args], {
      ...this.processOptions,
      stdio: ['ignore', 'pipe', 'ignore', 'pipe'],
    });
    child.stdout?.resume();
    this.processes.add(child);
    child.once('exit', () => this.processes.delete(child));
    return child;
  }

  async stopProcess(child: ChildProcess): Promise<void> {
    if (!this.processes.has(child)) return;
    child.kill();
    await once(child, 'exit');
  }

  /** Resolves with the command's standard output. */
  async runCommand(command: string, args: (string | number)[]): Promise<string> {
    const { stdout } = await promisify(execFile)(command, args.map(String), this.processOptions);
    return stdout.trim();
  }

  /** Resolves with the id of a window whose title matches `titlePattern`. */
  waitForWindow(titlePattern: RegExp): Promise<string> {
    return waitUntil(async () => {
      // wmctrl fails when a window closes while it is listing them.
      const listing = await this.runCommand('wmctrl', ['-l']).catch(() => '');
      const line = listing.split('\n').find((entry) => titlePattern.test(entry));
      return line && String(parseInt(line, 16));
    }, WINDOW_TIMEOUT_MS);
  }

  async stop(): Promise<void> {
    for (const child of [...this.processes].reverse()) await this.stopProcess(child);
    await rm(this.homeDirectory, { recursive: true, force: true });
  }

  private get processOptions(): { cwd: string; env: NodeJS.ProcessEnv } {
    const inherited = { PATH: process.env.PATH, NODE_ENV: process.env.NODE_ENV };
    return { cwd: this.homeDirectory, env: { ...inherited, ...this.environment } };
  }

  private async startServer(resolution: Resolution): Promise<void> {
    const { homeDirectory } = this;
    const configurationPath = path.join(homeDirectory, 'xorg.conf');
    const logPath = path.join(homeDirectory, 'xorg.log');
    await writeFile(configurationPath, formatXorgConfiguration(homeDirectory, resolution));
    // prettier-ignore
    const server = this.startProcess(XORG_PATH, [
      '-config', configurationPath, '-logfile', logPath, '-displayfd', '3',
      '-noreset', '-nolisten', 'tcp', '-novtswitch', '-sharevts',
    ]);
    const displayNumber = (await text(server.stdio[3] as Readable)).trim();
    if (!displayNumber) throw new Error(`Xorg did not start:\n${await readFile(logPath, 'utf8')}`);
    this.environment.DISPLAY = `:${displayNumber}`;
  }

  private async startWindowManager(): Promise<void> {
    const markerPath = path.join(this.homeDirectory, 'openbox-started');
    this.startProcess('openbox', ['--sm-disable', '--startup', `touch '${markerPath}'`]);
    await waitUntil(() => existsSync(markerPath));
  }
}
