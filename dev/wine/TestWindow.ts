import type { Rectangle } from '@nibwire/protocol';

import type { WineDesktop } from './WineDesktop';
import type { WineProcess } from './WineProcess';

export const WINDOW_COLOR = 0xff8010;
export const WINDOW_COLOR_AFTER_KEY = 0x1040ff;

export interface TestWindowOptions {
  /** Only test_window.exe has a version resource, whose FileDescription is "Test Paint". */
  program?: 'test_window.exe' | 'unversioned_window.exe';
  title?: string;
  /** The application cloaks a `cloaked` window; the shell cloaks `otherDesktop` and `closedUwp`. */
  kind?: 'normal' | 'tool' | 'hidden' | 'minimized' | 'cloaked' | 'otherDesktop' | 'closedUwp';
  bounds?: Rectangle;
  isElevated?: boolean;
}

/** The window of native/test_window.c. */
export class TestWindow {
  private constructor(
    readonly id: string,
    private readonly process: WineProcess,
  ) {}

  /** Opens the window in the foreground. */
  static async open(desktop: WineDesktop, options: TestWindowOptions = {}): Promise<TestWindow> {
    const { program = 'test_window.exe', title = 'Sketch', kind = 'normal', isElevated } = options;
    const { x, y, width, height } = options.bounds ?? { x: 50, y: 50, width: 400, height: 300 };
    const args = [title, kind, x, y, width, height].map(String);
    const process = desktop.startProcess(desktop.createCommand(program, args, { isElevated }));
    const { id } = await process.waitForEvent('open');
    return new TestWindow(id, process);
  }

  /** Returns each key message so far, as its VK_ name and direction: "CONTROL down". */
  readKeys(): string[] {
    return this.process.readEvents('key').map(({ name, action }) => `${name} ${action}`);
  }

  /** Returns the scan code of each key-down so far. */
  readScanCodes(): number[] {
    const keyDowns = this.process.readEvents('key').filter(({ action }) => action === 'down');
    return keyDowns.map(({ scanCode }) => scanCode);
  }

  readText(): string {
    return String.fromCharCode(
      ...this.process.readEvents('character').map(({ codeUnit }) => codeUnit),
    );
  }

  close(): Promise<void> {
    return this.process.stop();
  }
}
