import { intersectRectangles } from '@nibwire/protocol';
import fc from 'fast-check';

import { TOOLBAR_EDGES } from './computer';
import { dropToolbar, placeToolbar } from './toolbarPlacement';

const AREA = { x: 8, y: 8, width: 1264, height: 784 };
const CONTENT = { shortcutCount: 6, isTablet: true };

describe('placeToolbar', () => {
  it.each([
    [true, 'left'],
    [false, 'bottom'],
  ])('with isTablet %s defaults to the %s edge', (isTablet, expectedEdge) => {
    expect(placeToolbar(AREA, { ...CONTENT, isTablet }, null).position.edge).toBe(expectedEdge);
  });

  it('puts offset 1 at the end of the edge', () => {
    const { bounds } = placeToolbar(AREA, CONTENT, { edge: 'right', offset: 1, folded: true });

    expect(bounds).toEqual({ x: 1204, y: 640, width: 68, height: 152 });
  });

  it('leaves an edge that split screen has made too short', () => {
    const area = { x: 8, y: 8, width: 344, height: 200 };

    const { position } = placeToolbar(area, CONTENT, { edge: 'left', offset: 0, folded: false });

    expect(position.edge).toBe('bottom');
  });

  it('stays inside any area with 0 to 200 shortcuts', () => {
    const inset = fc.integer({ min: 8, max: 60 });
    const side = fc.integer({ min: 260, max: 1600 });
    const areas = fc.record({ x: inset, y: inset, width: side, height: side });
    const contents = fc.record({ shortcutCount: fc.nat(200), isTablet: fc.boolean() });
    const positions = fc.record({
      edge: fc.constantFrom(...TOOLBAR_EDGES),
      offset: fc.double({ min: 0, max: 1, noNaN: true }),
      folded: fc.boolean(),
    });

    fc.assert(
      fc.property(areas, contents, positions, (area, content, position) => {
        const { bounds } = placeToolbar(area, content, position);
        expect(intersectRectangles(bounds, area)).toEqual(bounds);
      }),
      { seed: 1, numRuns: 1_000 },
    );
  });
});

describe('dropToolbar', () => {
  it.each([
    [{ x: 100, y: 400 }, 'left'],
    [{ x: 1200, y: 400 }, 'right'],
    [{ x: 640, y: -20 }, 'top'],
    [{ x: 640, y: 700 }, 'bottom'],
  ])('docks a handle released at %j on the %s edge', (pointer, expectedEdge) => {
    expect(dropToolbar(AREA, CONTENT, false, pointer).position.edge).toBe(expectedEdge);
  });

  it('keeps the handle level with the pointer', () => {
    expect(dropToolbar(AREA, CONTENT, true, { x: 100, y: 328 }).bounds.y).toBe(300);
  });
});
