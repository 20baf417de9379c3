import type { SKRSContext2D } from '@napi-rs/canvas';
import { containsPoint, type KeyCode, type Point, type Rectangle } from '@nibwire/protocol';

import type { DesktopWindow, PenEvent } from '../../../desktop/src/platform/types';
import { roundOutward } from '../../../desktop/src/stream/rectangles';
import type { FakePlatform } from '../createFakePlatform';
import type { GestureEvent } from '../FakeInputDevices';
import { DOCUMENT_WINDOW, FAKE_DISPLAY, PAINT_WINDOW } from '../layout';
import { DocumentApplication } from './DocumentApplication';
import { drawBackground } from './drawBackground';
import { coversRegion, drawWindow } from './drawWindow';
import { Framebuffer } from './Framebuffer';
import { subtractPoints } from './geometry';
import { getViewChange } from './getViewChange';
import { PaintApplication } from './PaintApplication';
import type { Application } from './types';

type InputHandler = (
  application: Application,
  windowBounds: Rectangle,
) => Rectangle | null | undefined;

/** Delivers the input of a fake platform to two applications, and draws its screen. */
export class PaintedDesktop {
  private readonly framebuffer = new Framebuffer((context, region) =>
    this.drawRegion(context, region),
  );
  private readonly applications: Map<string, Application>;
  /** The window in which the current stroke or gesture began. */
  private targetWindow: DesktopWindow | undefined;
  private previousGestureEvent: GestureEvent | undefined;

  constructor(private readonly platform: FakePlatform) {
    this.applications = new Map<string, Application>([
      [PAINT_WINDOW.id, new PaintApplication(platform.injected.heldKeys)],
      [DOCUMENT_WINDOW.id, new DocumentApplication()],
    ]);
  }

  attachToPlatform(): void {
    const { injected, capturer, windowSystem } = this.platform;
    capturer.setRenderer((region, pixelRatio) => this.framebuffer.readRegion(region, pixelRatio));
    windowSystem.events.on('windowsChange', () => this.invalidateRegion(FAKE_DISPLAY.bounds));
    injected.events.on('pen', (event) => this.handlePenEvent(event));
    injected.events.on('gesture', (event) => this.handleGestureEvent(event));
    injected.events.on('key', ({ action, code }) => {
      if (action === 'down') this.handleKeyPress(code);
    });
    injected.events.on('text', (text) => {
      this.deliverInput(this.getFrontWindow(), (application) => application.handleText?.(text));
    });
  }

  private drawRegion(context: SKRSContext2D, region: Rectangle): void {
    const { os, windowSystem } = this.platform;
    const windows = windowSystem.listVisibleWindows();
    const coveringIndex = windows.findIndex((window) => coversRegion(window, region));
    if (coveringIndex === -1) drawBackground(context, os, windows[0]?.applicationName ?? 'Files');
    else windows.splice(coveringIndex + 1);
    for (const window of windows.reverse()) {
      drawWindow(context, os, window, this.applications.get(window.id), region);
    }
  }

  private invalidateRegion(region: Rectangle): void {
    this.framebuffer.invalidateRegion(region);
    this.platform.capturer.reportChange(region);
  }

  private handlePenEvent(event: PenEvent): void {
    if (event.action === 'down') this.focusWindowAt(event.position);
    else if (event.action !== 'move') return;
    this.deliverInput(this.targetWindow, (application, origin) =>
      application.handlePenEvent({ ...event, position: subtractPoints(event.position, origin) }),
    );
  }

  private handleGestureEvent(event: GestureEvent): void {
    const change = getViewChange(event, this.previousGestureEvent);
    this.previousGestureEvent = event;
    if (event.phase === 'begin') this.focusWindowAt(change.pivot);
    this.deliverInput(this.targetWindow, (application, origin) =>
      application.handleViewChange?.({ ...change, pivot: subtractPoints(change.pivot, origin) }),
    );
  }

  private handleKeyPress(code: KeyCode): void {
    const { os, injected } = this.platform;
    const isCommand = injected.heldKeys.includes(os === 'mac' ? 'Meta' : 'Control');
    this.deliverInput(this.getFrontWindow(), (application, windowBounds) => {
      if (!isCommand) return application.handleKeyPress(code);
      if (code !== 'Y' && code !== 'Z') return null;
      if (code === 'Y' || injected.heldKeys.includes('Shift')) application.ink.redoStroke();
      else application.ink.undoStroke();
      return { ...windowBounds, x: 0, y: 0 };
    });
  }

  private deliverInput(window: DesktopWindow | undefined, handleInput: InputHandler): void {
    const application = window && this.applications.get(window.id);
    const region = application && handleInput(application, window.bounds);
    if (!region) return;
    const x = window.bounds.x + region.x;
    const y = window.bounds.y + region.y;
    this.invalidateRegion(roundOutward({ x, y }, { x: x + region.width, y: y + region.height }));
  }

  private focusWindowAt(position: Point): void {
    const { windowSystem } = this.platform;
    const window = windowSystem
      .listVisibleWindows()
      .find(({ bounds }) => containsPoint(bounds, position));
    if (window && window !== this.getFrontWindow()) windowSystem.addWindow(window);
    this.targetWindow = window;
  }

  private getFrontWindow(): DesktopWindow | undefined {
    return this.platform.windowSystem.listVisibleWindows()[0];
  }
}
