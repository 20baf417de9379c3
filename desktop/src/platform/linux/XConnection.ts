import type { Rectangle, Size } from '@nibwire/protocol';
import koffi from 'koffi';

import { StartupError } from '../../StartupError';
import { loadLibrary, type Output, type Pointer } from './libraries';
import { EXTENSION_LIBRARIES } from './xExtensions';
import * as xlib from './xlib';

/** `sizeof(XEvent)`. */
export const EVENT_BYTE_COUNT = 192;

const ANY_PROPERTY_TYPE = 0;

/** In 32-bit units. */
const MAX_PROPERTY_LENGTH = 16_384;

/** A connection to the X server. Each thread opens its own. */
export class XConnection {
  readonly display = openDisplay();
  readonly rootWindow = xlib.XDefaultRootWindow(this.display);
  private readonly atoms = new Map<string, number>();

  getAtom(name: string): number {
    const atom = this.atoms.get(name) ?? xlib.XInternAtom(this.display, name, 0);
    this.atoms.set(name, atom);
    return atom;
  }

  /** Returns null when `window` does not exist. */
  getGeometry(window: number): (Size & { depth: number }) | null {
    const [width, height, depth]: [Output, Output, Output] = [[0], [0], [0]];
    const exists = xlib.XGetGeometry(
      this.display,
      window,
      [0],
      [0],
      [0],
      width,
      height,
      [0],
      depth,
    );
    return exists ? { width: width[0], height: height[0], depth: depth[0] } : null;
  }

  /** Returns desktop coordinates, or null when `window` does not exist. */
  getBounds(window: number): Rectangle | null {
    const [x, y]: [Output, Output] = [[0], [0]];
    xlib.XTranslateCoordinates(this.display, window, this.rootWindow, 0, 0, x, y, [0]);
    const geometry = this.getGeometry(window);
    return geometry && { x: x[0], y: y[0], width: geometry.width, height: geometry.height };
  }

  getRootGeometry(): Size & { depth: number } {
    const geometry = this.getGeometry(this.rootWindow);
    if (!geometry) throw new Error(`XGetGeometry failed for root window ${this.rootWindow}`);
    return geometry;
  }

  /** Reads cardinals, atoms or windows; none when the property or `window` does not exist. */
  readNumbers(window: number, name: string): number[] {
    const bytes = this.readProperty(window, name, 32);
    return Array.from(new BigUint64Array(bytes), (value) => Number(BigInt.asUintN(32, value)));
  }

  /** Returns '' when the property or `window` does not exist. */
  readText(window: number, name: string, encoding: 'utf8' | 'latin1'): string {
    return Buffer.from(this.readProperty(window, name, 8)).toString(encoding);
  }

  flush(): void {
    xlib.XFlush(this.display);
  }

  /** Waits until the server has processed every request. */
  synchronize(): void {
    xlib.XSync(this.display, 0);
  }

  close(): void {
    xlib.XCloseDisplay(this.display);
  }

  private readProperty(window: number, name: string, expectedFormat: 8 | 32): ArrayBuffer {
    const [format, itemCount]: [Output, Output] = [[0], [0]];
    const data: Output<Pointer | null> = [null];
    // prettier-ignore
    const status = xlib.XGetWindowProperty(
      this.display, window, this.getAtom(name), 0, MAX_PROPERTY_LENGTH, 0, ANY_PROPERTY_TYPE,
      [0], format, itemCount, [0], data,
    );
    if (status !== xlib.SUCCESS || !data[0]) return new ArrayBuffer(0);
    // Xlib widens each 32-bit item to a 64-bit `long`.
    const bytesPerItem = expectedFormat === 32 ? 8 : 1;
    const byteCount = format[0] === expectedFormat ? itemCount[0] * bytesPerItem : 0;
    const bytes = koffi.view(data[0], byteCount).slice(0);
    xlib.XFree(data[0]);
    return bytes;
  }
}

function openDisplay(): Pointer {
  // The offsets in this platform's structures assume 8-byte longs and pointers.
  if (process.arch === 'arm' || process.arch === 'ia32') {
    throw new StartupError('Nibwire needs 64-bit Linux and a 64-bit version of Node.');
  }
  if (process.env.WAYLAND_DISPLAY || process.env.XDG_SESSION_TYPE === 'wayland') {
    throw new StartupError(
      'Nibwire cannot see the screen in a Wayland session. Log out, choose an X11 (Xorg) session on the login screen, then start Nibwire again.',
    );
  }
  const displayName = process.env.DISPLAY;
  if (!displayName) {
    throw new StartupError(
      'Nibwire found no desktop, because DISPLAY is not set. Start it from a terminal on your desktop.',
    );
  }
  initializeXlib();
  const display = xlib.XOpenDisplay(displayName);
  if (display) return display;
  throw new StartupError(
    `Nibwire cannot open the display ${displayName}. Start it from a terminal on your desktop, as the user who is logged in.`,
  );
}

function initializeXlib(): void {
  for (const fileName of EXTENSION_LIBRARIES) loadLibrary(fileName);
  xlib.XInitThreads();
  // The default handler exits when a request names a window that has just closed; callers check
  // return values instead. All threads share the handler, so it cannot be a JavaScript callback.
  // XConnectionNumber accepts the handler's first argument and has no effect.
  xlib.XSetErrorHandler(loadLibrary(xlib.LIBX11).symbol('XConnectionNumber') as Pointer);
}
