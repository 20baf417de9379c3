import type { ChildProcess } from 'node:child_process';

import { waitUntil } from '../../../../dev/testing/waitUntil';
import type { XorgDesktop } from '../../../../dev/xorg/XorgDesktop';

const MODIFIER_MASKS = { Ctrl: 4, Shift: 1, AltGr: 128 };

/** A white 400×300 window of `xev`, which prints the events that it receives. */
export class EventWindow {
  id = '';
  private output = '';

  private constructor(
    private readonly desktop: XorgDesktop,
    readonly process: ChildProcess,
  ) {
    process.stdout?.setEncoding('utf8').on('data', (text) => (this.output += text));
  }

  static async open(desktop: XorgDesktop, title: string) {
    const args = ['-oL', 'xev', '-name', title, '-geometry', '400x300+100+200'];
    const window = new EventWindow(desktop, desktop.startProcess('stdbuf', args));
    window.id = await desktop.waitForWindow(new RegExp(title));
    await desktop.runCommand('xdotool', ['windowactivate', '--sync', window.id]);
    await waitUntil(() => window.listEvents('FocusIn').length);
    return window;
  }

  /**
   * At a client's first key, Xlib reads the keymap and only then subscribes to its changes. It
   * misses a keysym that is bound between the two steps, so this sends that first key in advance.
   */
  async loadKeymap() {
    await this.desktop.runCommand('xdotool', ['key', 'Shift_L']);
    await waitUntil(() => this.listEvents('KeyRelease').length);
  }

  /** Returns each key press other than a modifier, such as "Ctrl+z". */
  listKeyPresses() {
    return this.listEvents('KeyPress')
      .map((event) => event.match(/state (\w+).*keysym \w+, (\w+)/) ?? [])
      .filter(([, , keysym]) => !/^(Control|Shift|ISO)_/.test(keysym))
      .map(([, state, keysym]) => {
        const modifiers = Object.entries(MODIFIER_MASKS).filter(([, mask]) => Number(state) & mask);
        return [...modifiers.map(([name]) => name), keysym].join('+');
      });
  }

  listKeycodes() {
    return this.listEvents('KeyPress').map((event) => Number(event.match(/keycode (\d+)/)?.[1]));
  }

  getTypedText() {
    return this.listEvents('KeyPress')
      .map((event) => event.match(/XLookupString gives \d+ bytes: \((.*?)\)/)?.[1] ?? '')
      .map((hexBytes) => Buffer.from(hexBytes.replaceAll(' ', ''), 'hex').toString())
      .join('');
  }

  /** Returns entries such as "button 1 at 300,400", in desktop coordinates. */
  listButtonPresses() {
    return this.listEvents('ButtonPress')
      .map((event) => event.match(/root:\((.*?)\).*(button \d)/s) ?? [])
      .map(([, position, button]) => `${button} at ${position}`);
  }

  private listEvents(type: string) {
    return this.output.split('\n\n').filter((event) => event.startsWith(type));
  }
}
