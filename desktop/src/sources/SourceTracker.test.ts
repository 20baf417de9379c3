import { FakeWindowSystem } from '../../../dev/fakeComputer/FakeWindowSystem';
import { FAKE_DISPLAY } from '../../../dev/fakeComputer/layout';
import { SourceTracker } from './SourceTracker';

const BOUNDS = { x: 100, y: 50, width: 800, height: 600 };
const SKETCH = { id: 'sketch', title: 'Sketch', applicationName: 'Krita', bounds: BOUNDS };
const WINDOW_SOURCE = {
  kind: 'window',
  targetId: 'sketch',
  label: 'Sketch',
  applicationName: 'Krita',
};
const APP_SOURCE = { kind: 'app', targetId: 'Krita', label: 'Krita' };
const SCREEN_SOURCE = { kind: 'screen', targetId: 'display-1', label: '1' };
const LEFT_DISPLAY = {
  id: 'left',
  bounds: { x: -1440, y: 0, width: 1440, height: 900 },
  pixelRatio: 2,
  isPrimary: false,
};

let windowSystem, tracker, activeSource, geometry, closedSources;

beforeEach(() => {
  windowSystem = new FakeWindowSystem();
  windowSystem.addWindow(SKETCH);
  [activeSource, geometry, closedSources] = [undefined, undefined, []];
  tracker = new SourceTracker(
    windowSystem,
    {
      onSourceClose: (source) => closedSources.push(source),
      onSourceChange: (value) => (activeSource = value),
      onGeometryChange: (value) => (geometry = value),
    },
    0,
  );
});

function selectSource(source, { shouldRaise = true } = {}) {
  tracker.selectSource({ source, shouldRaise });
}

describe('selectSource', () => {
  it('selects the primary display for null', () => {
    windowSystem.setDisplays([LEFT_DISPLAY, FAKE_DISPLAY]);
    selectSource(null);
    expect(activeSource.source.targetId).toBe('display-1');
  });

  it('throws while the OS lists no display', () => {
    windowSystem.setDisplays([]);
    expect(() => selectSource(null)).toThrow('listDisplays returned no display');
  });

  it('streams the bounds of a window', () => {
    selectSource(WINDOW_SOURCE);
    expect(geometry).toEqual({ bounds: BOUNDS, pixelRatio: 1, sourceRevision: 1 });
  });

  it('clips a window to the displays', () => {
    windowSystem.moveWindow('sketch', { ...BOUNDS, x: -300 });
    selectSource(WINDOW_SOURCE);
    expect(geometry.bounds).toEqual({ x: 0, y: 50, width: 500, height: 600 });
  });

  it('announces a window on a Retina display in physical pixels', () => {
    windowSystem.setDisplays([FAKE_DISPLAY, LEFT_DISPLAY]);
    windowSystem.moveWindow('sketch', { ...BOUNDS, x: -1000 });
    selectSource(WINDOW_SOURCE);
    expect(activeSource).toMatchObject({ width: 1600, height: 1200 });
  });

  it('streams the bounding rectangle of the visible windows of an application', () => {
    windowSystem.addWindow({ ...SKETCH, id: 'palette', bounds: { ...BOUNDS, x: 300 } });
    windowSystem.addWindow({
      ...SKETCH,
      id: 'hidden',
      bounds: { ...BOUNDS, x: 900 },
      isMinimized: true,
    });
    selectSource(APP_SOURCE);
    expect(geometry.bounds).toEqual({ x: 100, y: 50, width: 1000, height: 600 });
  });

  it('raises the windows of an application back to front', () => {
    windowSystem.addWindow({ ...SKETCH, id: 'palette' });
    selectSource(APP_SOURCE);
    expect(windowSystem.raisedWindowIds).toEqual(['sketch', 'palette']);
  });

  it('restores a minimised window', () => {
    windowSystem.minimizeWindow('sketch');
    selectSource(WINDOW_SOURCE);
    expect(geometry.bounds).toEqual(BOUNDS);
  });

  it('raises nothing when a reconnection restores the source', () => {
    selectSource(WINDOW_SOURCE, { shouldRaise: false });
    expect(windowSystem.raisedWindowIds).toEqual([]);
  });
});

describe('a saved window with a stale id', () => {
  it('is found by application and title', () => {
    windowSystem.addWindow({ ...SKETCH, id: 'other', title: 'Other' });
    selectSource({ ...WINDOW_SOURCE, targetId: 'stale' });
    expect(activeSource.source).toEqual(WINDOW_SOURCE);
  });

  it('is found by application alone when its title changed', () => {
    selectSource({ ...WINDOW_SOURCE, targetId: 'stale', label: 'Untitled' });
    expect(activeSource.source).toEqual(WINDOW_SOURCE);
  });

  it('is not confused with a window of another application that reuses the id', () => {
    windowSystem.updateWindow('sketch', { applicationName: 'Mail' });
    selectSource(WINDOW_SOURCE);
    expect(closedSources).toEqual([WINDOW_SOURCE]);
  });
});

describe('refreshSource', () => {
  beforeEach(() => selectSource(WINDOW_SOURCE));

  it('reports nothing while the window is unchanged', () => {
    geometry = undefined;
    tracker.refreshSource(false);
    expect(geometry).toBeUndefined();
  });

  it('follows a move within the same revision', () => {
    windowSystem.moveWindow('sketch', { ...BOUNDS, x: 400 });
    tracker.refreshSource(false);
    expect(geometry).toMatchObject({ bounds: { x: 400 }, sourceRevision: 1 });
  });

  it('announces a resize as a new revision', () => {
    windowSystem.moveWindow('sketch', { ...BOUNDS, width: 900 });
    tracker.refreshSource(false);
    expect(activeSource).toEqual({
      source: WINDOW_SOURCE,
      sourceRevision: 2,
      width: 900,
      height: 600,
    });
  });

  it('keeps the rectangle during a stroke', () => {
    windowSystem.moveWindow('sketch', { ...BOUNDS, x: 400 });
    tracker.refreshSource(true);
    expect(geometry.bounds).toEqual(BOUNDS);
  });

  it('pauses a minimised window instead of closing it', () => {
    windowSystem.minimizeWindow('sketch');
    tracker.refreshSource(false);
    expect([tracker.isMinimized, geometry, closedSources]).toEqual([true, null, []]);
  });

  it('resumes when the window is restored', () => {
    windowSystem.minimizeWindow('sketch');
    tracker.refreshSource(false);
    windowSystem.raiseWindow('sketch');
    tracker.refreshSource(false);
    expect(geometry.bounds).toEqual(BOUNDS);
  });

  it('falls back to the whole screen when the window closes', () => {
    windowSystem.closeWindow('sketch');
    tracker.refreshSource(false);
    expect(closedSources).toEqual([WINDOW_SOURCE]);
    expect(activeSource).toEqual({
      source: SCREEN_SOURCE,
      sourceRevision: 2,
      width: 1920,
      height: 1080,
    });
  });

  it('keeps a screen source while the OS lists no display', () => {
    selectSource(SCREEN_SOURCE);
    windowSystem.setDisplays([]);
    expect(() => tracker.refreshSource(false)).toThrow('listDisplays returned no display');
    expect(closedSources).toEqual([]);
  });
});
