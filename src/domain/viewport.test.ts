import { viewportSchema } from '@nibwire/protocol';
import fc from 'fast-check';

import { applyZoomGesture, FIT_ZOOM, getSourceBounds, getViewport } from './viewport';

const SOURCE = { width: 1920, height: 1080 };
const FIT_AREA = { x: 0, y: 0, width: 1280, height: 800 };
const LAYOUT = { viewSize: { width: 1280, height: 800 }, fitArea: FIT_AREA, pixelRatio: 2 };

function zoomFromFit({ centroid = { x: 640, y: 400 }, translation = { x: 0, y: 0 }, scale = 1 }) {
  return applyZoomGesture(FIT_AREA, SOURCE, FIT_ZOOM, { centroid, translation, scale });
}

describe('getSourceBounds', () => {
  it('letterboxes a 16:9 source in a 16:10 view', () => {
    expect(getSourceBounds(FIT_AREA, SOURCE, FIT_ZOOM)).toEqual({
      x: 0,
      y: 40,
      width: 1280,
      height: 720,
    });
  });

  it('centres a tall source in an area that starts beside the toolbar', () => {
    const fitArea = { x: 80, y: 0, width: 1200, height: 800 };

    const bounds = getSourceBounds(fitArea, { width: 500, height: 1000 }, FIT_ZOOM);

    expect(bounds).toEqual({ x: 480, y: 0, width: 400, height: 800 });
  });
});

describe('applyZoomGesture', () => {
  it('keeps the point between the fingers in position', () => {
    const zoom = zoomFromFit({ centroid: { x: 960, y: 580 }, scale: 2 });

    expect(getSourceBounds(FIT_AREA, SOURCE, zoom)).toEqual({
      x: -960,
      y: -500,
      width: 2560,
      height: 1440,
    });
  });

  it('moves the picture with the fingers', () => {
    const zoom = zoomFromFit({ scale: 2, translation: { x: 320, y: -180 } });

    expect(zoom.center).toEqual({ x: 0.375, y: 0.625 });
  });

  it('stops at a factor of 8', () => {
    expect(zoomFromFit({ scale: 20 }).factor).toBe(8);
  });

  it('neither shrinks nor moves a fitted picture', () => {
    expect(zoomFromFit({ scale: 0.5, translation: { x: 300, y: 300 } })).toEqual(FIT_ZOOM);
  });

  it('lets the bottom edge of a zoomed source move above a toolbar', () => {
    const zoom = zoomFromFit({ scale: 2, translation: { x: 0, y: -5000 } });

    const { y, height } = getSourceBounds(FIT_AREA, SOURCE, zoom);
    expect(y + height).toBe(580);
  });
});

describe('getViewport', () => {
  it('requests the whole source in physical pixels before the source is known', () => {
    expect(getViewport(LAYOUT, null, FIT_ZOOM)).toEqual({
      width: 2560,
      height: 1600,
      region: { x: 0, y: 0, width: 1, height: 1 },
    });
  });

  it('requests only the visible region of a zoomed source', () => {
    const viewport = getViewport(LAYOUT, { width: 1920, height: 1200 }, { ...FIT_ZOOM, factor: 4 });

    expect(viewport.region).toEqual({ x: 0.375, y: 0.375, width: 0.25, height: 0.25 });
  });

  it('returns a viewport that the companion accepts after any gesture', () => {
    const coordinate = fc.double({ min: -3000, max: 3000, noNaN: true });
    const point = fc.record({ x: coordinate, y: coordinate });
    const scale = fc.double({ min: 0.01, max: 100, noNaN: true });

    fc.assert(
      fc.property(fc.record({ centroid: point, translation: point, scale }), (gesture) => {
        const viewport = getViewport(LAYOUT, SOURCE, zoomFromFit(gesture));
        expect(viewportSchema.safeParse(viewport).error).toBeUndefined();
      }),
      { seed: 1 },
    );
  });
});
