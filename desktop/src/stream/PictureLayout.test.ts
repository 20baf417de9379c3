import { createViewport } from '../../../dev/stream/createViewport';
import { PictureLayout } from './PictureLayout';

const SOURCE = {
  bounds: { x: -1920, y: 0, width: 1920, height: 1080 },
  pixelRatio: 1,
  sourceRevision: 1,
};
const SMALL_VIEWPORT = createViewport({ width: 960, height: 540 });

it('reduces the picture to the viewport', () => {
  expect(new PictureLayout(SOURCE, SMALL_VIEWPORT).picture).toMatchObject({
    width: 960,
    height: 540,
  });
});

it('does not enlarge the picture for a larger viewport', () => {
  const { picture } = new PictureLayout(SOURCE, createViewport({ width: 2560, height: 1440 }));

  expect(picture).toMatchObject({ width: 1920, height: 1080 });
});

it('uses the physical pixels of a Retina display', () => {
  const viewport = createViewport({ width: 2560, height: 1440 });

  const { picture } = new PictureLayout({ ...SOURCE, pixelRatio: 2 }, viewport);

  expect(picture).toMatchObject({ width: 2560, height: 1440 });
});

it('captures only a zoomed region, and keeps its full resolution', () => {
  const region = { x: 0.5, y: 0.25, width: 0.25, height: 0.25 };

  expect(new PictureLayout(SOURCE, { ...SMALL_VIEWPORT, region })).toMatchObject({
    captureBounds: { x: -960, y: 270, width: 480, height: 270 },
    picture: { width: 480, height: 270, region },
  });
});

it('captures nothing outside the source for a region that exceeds it', () => {
  const region = { x: 1, y: 0.5, width: 1, height: 1 };

  const { captureBounds } = new PictureLayout(SOURCE, { ...SMALL_VIEWPORT, region });

  expect(captureBounds).toEqual({ x: -1, y: 540, width: 1, height: 540 });
});

it('rounds a dirty rectangle outward', () => {
  const layout = new PictureLayout(SOURCE, SMALL_VIEWPORT);

  expect(layout.mapCaptureToPicture({ x: 3, y: 3, width: 2, height: 1 })).toEqual({
    x: 1,
    y: 1,
    width: 2,
    height: 1,
  });
});
