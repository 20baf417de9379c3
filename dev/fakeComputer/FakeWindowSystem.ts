import type { Rectangle } from '@nibwire/protocol';
import { createNanoEvents } from 'nanoevents';

import type {
  DesktopWindow,
  Display,
  ForegroundApplication,
  WindowSystem,
} from '../../desktop/src/platform/types';
import { DOCUMENT_WINDOW, FAKE_DISPLAY, PAINT_WINDOW } from './layout';

export class FakeWindowSystem implements WindowSystem {
  readonly events = createNanoEvents<{ windowsChange: () => void }>();
  /** The argument of each `raiseWindow` call. */
  readonly raisedWindowIds: string[] = [];
  private displays = [FAKE_DISPLAY];
  /** Front to back. */
  private windows = [PAINT_WINDOW, DOCUMENT_WINDOW];
  private foregroundApplication: ForegroundApplication | null = null;
  private listingError: Error | null = null;

  listDisplays(): Display[] {
    return [...this.displays];
  }

  listWindows(): DesktopWindow[] {
    if (this.listingError) throw this.listingError;
    return [...this.windows];
  }

  findWindow(windowId: string): DesktopWindow | null {
    return this.listWindows().find(({ id }) => id === windowId) ?? null;
  }

  raiseWindow(windowId: string): void {
    this.raisedWindowIds.push(windowId);
    const window = this.findWindow(windowId);
    if (window) this.addWindow({ ...window, isMinimized: false });
  }

  getForegroundApplication(): ForegroundApplication | null {
    if (this.foregroundApplication) return this.foregroundApplication;
    const [frontWindow] = this.listVisibleWindows();
    return frontWindow ? { name: frontWindow.applicationName, isElevated: false } : null;
  }

  /** Front to back. Not affected by `setListingError`. */
  listVisibleWindows(): DesktopWindow[] {
    return this.windows.filter(({ isMinimized }) => !isMinimized);
  }

  setDisplays(displays: Display[]): void {
    this.displays = displays;
  }

  /** null restores the default: the application of the front window, not elevated. */
  setForegroundApplication(application: ForegroundApplication | null): void {
    this.foregroundApplication = application;
  }

  /** `listWindows` and `findWindow` throw `error` until it is set to null. */
  setListingError(error: Error | null): void {
    this.listingError = error;
  }

  /** Adds the window at the front, replacing one that has the same `id`. */
  addWindow(fields: Partial<DesktopWindow> & Pick<DesktopWindow, 'id'>): void {
    const window: DesktopWindow = {
      title: 'Untitled',
      applicationName: 'Notes',
      bounds: { x: 200, y: 200, width: 800, height: 600 },
      isMinimized: false,
      ...fields,
    };
    this.setWindows([window, ...this.windows.filter(({ id }) => id !== window.id)]);
  }

  closeWindow(windowId: string): void {
    this.setWindows(this.windows.filter(({ id }) => id !== windowId));
  }

  minimizeWindow(windowId: string): void {
    this.updateWindow(windowId, { isMinimized: true });
  }

  moveWindow(windowId: string, bounds: Rectangle): void {
    this.updateWindow(windowId, { bounds });
  }

  updateWindow(windowId: string, fields: Partial<DesktopWindow>): void {
    this.setWindows(
      this.windows.map((window) => (window.id === windowId ? { ...window, ...fields } : window)),
    );
  }

  private setWindows(windows: DesktopWindow[]): void {
    this.windows = windows;
    this.events.emit('windowsChange');
  }
}
