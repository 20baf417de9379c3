import type { Rectangle } from '@nibwire/protocol';
import koffi from 'koffi';

import type { DesktopWindow, Display, ForegroundApplication, WindowSystem } from '../types';
import { formatApplicationName } from './formatApplicationName';
import { listDisplays } from './listDisplays';
import { EVENT_BYTE_COUNT, type XConnection } from './XConnection';
import { XSendEvent } from './xlib';

const ALL_DESKTOPS = 0xffffffff;
const CLIENT_MESSAGE = 33;
const SUBSTRUCTURE_NOTIFY_AND_REDIRECT_MASK = (1 << 19) | (1 << 20);

/** Marks a request as the user's own, which focus stealing prevention does not refuse. */
const SOURCE_PAGER = 2;

const APPLICATION_WINDOW_TYPES = ['_NET_WM_WINDOW_TYPE_NORMAL', '_NET_WM_WINDOW_TYPE_DIALOG'];

const XClientMessageEvent = koffi.struct({
  type: 'int',
  serial: 'ulong',
  send_event: 'int',
  display: 'void *',
  window: 'ulong',
  message_type: 'ulong',
  format: 'int',
  data: koffi.array('long', 5),
});

/** Reads and raises windows through the window manager's EWMH properties. */
export class X11WindowSystem implements WindowSystem {
  constructor(private readonly connection: XConnection) {}

  listDisplays(): Display[] {
    return listDisplays(this.connection);
  }

  listWindows(): DesktopWindow[] {
    return this.readRootProperty('_NET_CLIENT_LIST_STACKING')
      .reverse()
      .filter((window) => this.isApplicationWindow(window))
      .flatMap((window) => this.describeWindow(window) ?? []);
  }

  findWindow(windowId: string): DesktopWindow | null {
    // A toolkit may keep a closed window, unmapped; the window manager no longer lists it.
    const isManaged = this.readRootProperty('_NET_CLIENT_LIST').includes(Number(windowId));
    return isManaged ? this.describeWindow(Number(windowId)) : null;
  }

  raiseWindow(windowId: string): void {
    const { display, rootWindow } = this.connection;
    const event = Buffer.alloc(EVENT_BYTE_COUNT);
    koffi.encode(event, XClientMessageEvent, {
      type: CLIENT_MESSAGE,
      window: Number(windowId),
      message_type: this.connection.getAtom('_NET_ACTIVE_WINDOW'),
      format: 32,
      data: [SOURCE_PAGER, 0, 0, 0, 0],
    });
    XSendEvent(display, rootWindow, 0, SUBSTRUCTURE_NOTIFY_AND_REDIRECT_MASK, event);
    this.connection.flush();
  }

  getForegroundApplication(): ForegroundApplication | null {
    const [window] = this.readRootProperty('_NET_ACTIVE_WINDOW');
    const name = window ? this.getApplicationName(window) : '';
    return name ? { name, isElevated: false } : null;
  }

  private describeWindow(window: number): DesktopWindow | null {
    const title =
      this.connection.readText(window, '_NET_WM_NAME', 'utf8') ||
      this.connection.readText(window, 'WM_NAME', 'latin1');
    const applicationName = this.getApplicationName(window) || title;
    const isMinimized = this.isMinimized(window);
    const bounds = this.getVisibleBounds(window);
    return bounds && { id: String(window), title, applicationName, bounds, isMinimized };
  }

  private getApplicationName(window: number): string {
    const [, windowClass = ''] = this.connection.readText(window, 'WM_CLASS', 'utf8').split('\0');
    return formatApplicationName(windowClass);
  }

  private isApplicationWindow(window: number): boolean {
    const types = this.connection.readNumbers(window, '_NET_WM_WINDOW_TYPE');
    return (
      types.length === 0 ||
      APPLICATION_WINDOW_TYPES.some((name) => types.includes(this.connection.getAtom(name)))
    );
  }

  /** A window on another workspace is equally invisible, and `raiseWindow` shows it too. */
  private isMinimized(window: number): boolean {
    const states = this.connection.readNumbers(window, '_NET_WM_STATE');
    if (states.includes(this.connection.getAtom('_NET_WM_STATE_HIDDEN'))) return true;
    const [desktop = ALL_DESKTOPS] = this.connection.readNumbers(window, '_NET_WM_DESKTOP');
    const [currentDesktop = desktop] = this.readRootProperty('_NET_CURRENT_DESKTOP');
    return desktop !== ALL_DESKTOPS && desktop !== currentDesktop;
  }

  /** Adds the window manager's frame, and removes the shadow that a GTK window draws itself. */
  private getVisibleBounds(window: number): Rectangle | null {
    const frame = this.connection.readNumbers(window, '_NET_FRAME_EXTENTS');
    const shadow = this.connection.readNumbers(window, '_GTK_FRAME_EXTENTS').map((side) => -side);
    const bounds = this.connection.getBounds(window);
    return bounds && addExtents(addExtents(bounds, frame), shadow);
  }

  private readRootProperty(name: string): number[] {
    return this.connection.readNumbers(this.connection.rootWindow, name);
  }
}

function addExtents(bounds: Rectangle, extents: number[]): Rectangle {
  const [left = 0, right = 0, top = 0, bottom = 0] = extents;
  return {
    x: bounds.x - left,
    y: bounds.y - top,
    width: bounds.width + left + right,
    height: bounds.height + top + bottom,
  };
}
