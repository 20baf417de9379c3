import {
  clamp,
  intersectRectangles,
  MAX_VIEWPORT_SIDE_PX,
  type Point,
  type Rectangle,
  type Size,
  type Viewport,
} from '@nibwire/protocol';

const MAX_ZOOM_FACTOR = 8;
const WHOLE_REGION: Rectangle = { x: 0, y: 0, width: 1, height: 1 };

/** Lengths are in dp. */
export interface ViewLayout {
  viewSize: Size;
  /** The part of the view that the whole source fits into. A zoomed source fills the view. */
  fitArea: Rectangle;
  pixelRatio: number;
}

export interface Zoom {
  factor: number;
  /** The point of the source, in fractions of its size, at the centre of the fit area. */
  center: Point;
}

export const FIT_ZOOM: Zoom = { factor: 1, center: { x: 0.5, y: 0.5 } };

/** The totals of a two-finger gesture that began around `centroid`, in view coordinates. */
interface ZoomGesture {
  centroid: Point;
  translation: Point;
  scale: number;
}

/** Returns the whole source in view coordinates. */
export function getSourceBounds(fitArea: Rectangle, source: Size, zoom: Zoom): Rectangle {
  const fitScale = Math.min(fitArea.width / source.width, fitArea.height / source.height);
  const width = source.width * fitScale * zoom.factor;
  const height = source.height * fitScale * zoom.factor;
  return {
    x: fitArea.x + fitArea.width / 2 - zoom.center.x * width,
    y: fitArea.y + fitArea.height / 2 - zoom.center.y * height,
    width,
    height,
  };
}

/** Converts `point` from fractions of the source to view coordinates. */
export function mapToView(sourceBounds: Rectangle, point: Point): Point {
  return {
    x: sourceBounds.x + point.x * sourceBounds.width,
    y: sourceBounds.y + point.y * sourceBounds.height,
  };
}

/** Keeps the point of the source that was between the fingers between them. */
export function applyZoomGesture(
  fitArea: Rectangle,
  source: Size,
  startZoom: Zoom,
  { centroid, translation, scale }: ZoomGesture,
): Zoom {
  const factor = clamp(startZoom.factor * scale, 1, MAX_ZOOM_FACTOR);
  const start = getSourceBounds(fitArea, source, startZoom);
  const centered = getSourceBounds(fitArea, source, { ...FIT_ZOOM, factor });
  // Squaring `factor` lets an edge of the source move into the view, out from under the toolbar.
  const maxOffset = (1 - 1 / factor ** 2) / 2;

  function getCenter(axis: keyof Point, side: keyof Size): number {
    const anchor = (centroid[axis] - start[axis]) / start[side];
    const target = (centroid[axis] + translation[axis] - centered[axis]) / centered[side];
    return 0.5 + clamp(anchor - target, -maxOffset, maxOffset);
  }

  return { factor, center: { x: getCenter('x', 'width'), y: getCenter('y', 'height') } };
}

/** The fitted viewport does not depend on `source`, so it can be sent before the source is known. */
export function getViewport(layout: ViewLayout, source: Size | null, zoom: Zoom): Viewport {
  const { viewSize, fitArea, pixelRatio } = layout;
  const bounds = source && zoom.factor > 1 ? getSourceBounds(fitArea, source, zoom) : null;
  const visible = bounds && intersectRectangles(bounds, { x: 0, y: 0, ...viewSize });
  if (!visible) return { ...convertToPixels(fitArea, pixelRatio), region: WHOLE_REGION };
  return {
    ...convertToPixels(visible, pixelRatio),
    region: {
      x: (visible.x - bounds.x) / bounds.width,
      y: (visible.y - bounds.y) / bounds.height,
      // A rounding error can put the ratio above 1, which the companion rejects.
      width: Math.min(visible.width / bounds.width, 1),
      height: Math.min(visible.height / bounds.height, 1),
    },
  };
}

function convertToPixels({ width, height }: Size, pixelRatio: number): Size {
  return {
    width: clamp(Math.round(width * pixelRatio), 1, MAX_VIEWPORT_SIDE_PX),
    height: clamp(Math.round(height * pixelRatio), 1, MAX_VIEWPORT_SIDE_PX),
  };
}
