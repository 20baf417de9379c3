import { isDeepStrictEqual } from 'node:util';

import type { ActiveSource, SetSourceMessage, Size, SourceRef } from '@nibwire/protocol';

import type { WindowSystem } from '../platform/types';
import type { SourceGeometry } from '../stream/types';
import { getPixelSize } from './getPixelSize';
import { listSourceWindows, locateSource, type SourceArea } from './locateSource';
import { findPrimaryScreen, resolveSource } from './resolveSource';

/** Announced for a source that is selected while it is minimised. */
const UNKNOWN_SIZE: Size = { width: 1, height: 1 };

/** The callbacks that one change causes are called in this order. */
interface SourceListener {
  onSourceClose(source: SourceRef): void;
  onSourceChange(activeSource: ActiveSource): void;
  /** null while the source is minimised. */
  onGeometryChange(geometry: SourceGeometry | null): void;
}

/** Follows the rectangle of the desktop that one session streams. */
export class SourceTracker {
  private activeSource: ActiveSource | null = null;
  /** undefined before the first selection; null while the source is minimised. */
  private geometry: SourceGeometry | null | undefined;

  constructor(
    private readonly windowSystem: WindowSystem,
    private readonly listener: SourceListener,
    private lastSourceRevision: number,
  ) {}

  get isMinimized(): boolean {
    return this.geometry === null;
  }

  selectSource({ source: saved, shouldRaise }: SetSourceMessage): void {
    const source = saved && resolveSource(this.windowSystem, saved);
    if (!source) {
      this.activatePrimaryScreen(saved);
      return;
    }
    if (shouldRaise) this.raiseSource(source);
    this.activateSource(source);
  }

  /** Call it periodically. During a contact the rectangle stays fixed, so the ink does not jump. */
  refreshSource(isInContact: boolean): void {
    if (!this.activeSource) return;
    const { source, sourceRevision, width, height } = this.activeSource;
    const area = locateSource(this.windowSystem, source);
    if (area === 'closed') {
      this.activatePrimaryScreen(source);
    } else if (area === 'minimized') {
      this.setGeometry(null, sourceRevision);
    } else if (!isInContact) {
      const isResized = !isDeepStrictEqual(getPixelSize(area), { width, height });
      if (isResized) this.activateSource(source);
      else this.setGeometry(area, sourceRevision);
    }
  }

  /** Restores one minimised window only when the source has no visible one. */
  private raiseSource(source: SourceRef): void {
    const windows = listSourceWindows(this.windowSystem, source);
    const visibleWindows = windows.filter((window) => !window.isMinimized);
    const targets = visibleWindows.length > 0 ? visibleWindows : windows.slice(0, 1);
    for (const window of targets.reverse()) this.windowSystem.raiseWindow(window.id);
  }

  private activatePrimaryScreen(closedSource: SourceRef | null): void {
    const screen = findPrimaryScreen(this.windowSystem);
    // The OS lists no display while it reconfigures them; the session then tries again.
    if (!screen) throw new Error('listDisplays returned no display');
    if (closedSource) this.listener.onSourceClose(closedSource);
    this.activateSource(screen);
  }

  private activateSource(source: SourceRef): void {
    const location = locateSource(this.windowSystem, source);
    const area = typeof location === 'string' ? null : location;
    const sourceRevision = ++this.lastSourceRevision;
    this.activeSource = { source, sourceRevision, ...(area ? getPixelSize(area) : UNKNOWN_SIZE) };
    this.listener.onSourceChange(this.activeSource);
    this.setGeometry(area, sourceRevision);
  }

  private setGeometry(area: SourceArea | null, sourceRevision: number): void {
    const geometry = area && {
      bounds: { ...area.bounds },
      pixelRatio: area.pixelRatio,
      sourceRevision,
    };
    if (isDeepStrictEqual(geometry, this.geometry)) return;
    this.geometry = geometry;
    this.listener.onGeometryChange(geometry);
  }
}
