import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { bundleDesktopApp } from '../../desktop/bundleDesktopApp';
import type { Command } from '../desktop/spawnWithOutputFile';
import { XorgDesktop } from '../xorg/XorgDesktop';
import { compileNativeCode } from './compileNativeCode';
import { copyWindowsBinaries, copyWindowsNode } from './fetchWindowsPackages';
import { WineProcess } from './WineProcess';

const ENTRY_POINTS = {
  companion: path.join(__dirname, 'main.ts'),
  driver: path.join(__dirname, 'driver/main.ts'),
};

/** With these disabled, Wine downloads neither Mono nor Gecko and adds no desktop menu entry. */
const DISABLED_COMPONENTS = 'mscoree,mshtml,winemenubuilder.exe=';

/** The Windows libraries that test DLLs of the same names can replace. */
const FAKE_LIBRARIES = { dwmapi: 'dwmapi', dxgi: 'dxgi,d3d11' };
export type FakeLibrary = keyof typeof FAKE_LIBRARIES;

/**
 * A new Wine prefix on its own X server, with three 1920×1080 displays at 150% scale: the primary
 * one, and one on each side.
 */
export class WineDesktop {
  private constructor(private readonly xorg: XorgDesktop) {
    Object.assign(xorg.environment, {
      WINEPREFIX: this.getPath('prefix'),
      // Node looks for the dependencies of an addon on the path, not beside node.exe.
      WINEPATH: `Z:${xorg.homeDirectory}`,
      WINEDEBUG: '-all',
      WINEDLLOVERRIDES: DISABLED_COMPONENTS,
    });
  }

  static async start(): Promise<WineDesktop> {
    const desktop = new WineDesktop(await XorgDesktop.start());
    try {
      await desktop.arrangeDisplays();
      await Promise.all([desktop.createPrefix(), desktop.installPrograms()]);
      return desktop;
    } catch (error) {
      await desktop.stop();
      throw error;
    }
  }

  /** Returns the path of node.exe, a compiled program or a bundle. */
  getPath(fileName: string): string {
    return path.join(this.xorg.homeDirectory, fileName);
  }

  /** "n" makes Wine load a library from the program's directory, and "b" its built-in one. */
  getEnvironment(fakeLibraries: FakeLibrary[]): Record<string, string> {
    const overrides = Object.entries(FAKE_LIBRARIES).map(
      ([key, names]) => `${names}=${fakeLibraries.includes(key as FakeLibrary) ? 'n' : 'b'}`,
    );
    return {
      ...this.xorg.environment,
      WINEDLLOVERRIDES: [DISABLED_COMPONENTS, ...overrides].join(';'),
    };
  }

  createCommand(fileName: string, args: string[], { isElevated = false } = {}): Command {
    return isElevated
      ? ['wine', this.getPath(fileName), ...args]
      : ['wine', this.getPath('run_unelevated.exe'), fileName, ...args];
  }

  startProcess(command: Command, fakeLibraries: FakeLibrary[] = []): WineProcess {
    const outputPath = this.getPath(`${randomUUID()}.log`);
    return new WineProcess(command, this.getEnvironment(fakeLibraries), outputPath);
  }

  /** `layout` is an XKB name. It applies to the programs that start afterwards. */
  async setKeyboardLayout(layout: string): Promise<void> {
    await this.xorg.runCommand('setxkbmap', [layout]);
  }

  async stop(): Promise<void> {
    // Ends the processes of this prefix only. It fails when there is none.
    await this.xorg.runCommand('wineserver', ['--kill']).catch(() => undefined);
    await this.xorg.stop();
  }

  private async arrangeDisplays(): Promise<void> {
    for (const index of [1, 2]) {
      const output = `DUMMY${index}`;
      await this.xorg.runCommand('xrandr', ['--addmode', output, '1080p']);
      await this.xorg.runCommand('xrandr', [
        '--output',
        output,
        '--mode',
        '1080p',
        '--right-of',
        `DUMMY${index - 1}`,
      ]);
    }
    await this.xorg.runCommand('xrandr', ['--output', 'DUMMY1', '--primary']);
    // The new outputs count as connected only after a query has probed them.
    await this.xorg.runCommand('xrandr', ['--query']);
  }

  private async createPrefix(): Promise<void> {
    await this.xorg.runCommand('wine', ['regedit', path.join(__dirname, 'prefix.reg')]);
    // The scale applies from the next start. A persistent server saves a boot for each program.
    await this.xorg.runCommand('wineserver', ['--wait']);
    this.xorg.startProcess('wineserver', ['--foreground', '--persistent']);
  }

  private async installPrograms(): Promise<void> {
    const { homeDirectory } = this.xorg;
    await Promise.all([compileNativeCode(homeDirectory), copyWindowsNode(homeDirectory)]);
    for (const [name, entryPoint] of Object.entries(ENTRY_POINTS)) {
      await bundleDesktopApp({ entryPoint, outputDirectory: this.getPath(name) });
      await copyWindowsBinaries(this.getPath(name));
    }
  }
}
