import { clamp, type Point, type Rectangle } from '@nibwire/protocol';

import { TOOLBAR_EDGES, type ToolbarPosition } from './computer';
import {
  BUTTON_LENGTH_DP,
  layOutToolbar,
  MIN_EDGE_LENGTH_DP,
  TOOLBAR_PADDING_DP,
  type ToolbarContent,
  type ToolbarLayout,
} from './toolbarLayout';

type Edge = ToolbarPosition['edge'];

/** From the start of the toolbar to the centre of the handle that drags it. */
const HANDLE_OFFSET_DP = TOOLBAR_PADDING_DP + BUTTON_LENGTH_DP / 2;

export interface ToolbarPlacement {
  position: ToolbarPosition;
  layout: ToolbarLayout;
  /** In view coordinates. */
  bounds: Rectangle;
}

/** Places the toolbar inside `area`, at `savedPosition` or at the default for the screen. */
export function placeToolbar(
  area: Rectangle,
  content: ToolbarContent,
  savedPosition: ToolbarPosition | null,
): ToolbarPlacement {
  const position = resolvePosition(area, content, savedPosition);
  const { edge, offset, folded } = position;
  const isVertical = isVerticalEdge(edge);
  const maxLength = getEdgeLength(area, edge);
  const layout = layOutToolbar({ ...content, maxLength, isVertical, isFolded: folded });

  const width = isVertical ? layout.thickness : layout.length;
  const height = isVertical ? layout.length : layout.thickness;
  const crossOffset = edge === 'right' || edge === 'bottom' ? 1 : 0;
  const x = area.x + (area.width - width) * (isVertical ? crossOffset : offset);
  const y = area.y + (area.height - height) * (isVertical ? offset : crossOffset);
  return { position, layout, bounds: { x: Math.round(x), y: Math.round(y), width, height } };
}

/** Docks the toolbar at the edge nearest to `pointer`, with its handle level with it. */
export function dropToolbar(
  area: Rectangle,
  content: ToolbarContent,
  folded: boolean,
  pointer: Point,
): ToolbarPlacement {
  const edge = findNearestEdge(area, pointer);
  const { position, layout } = placeToolbar(area, content, { edge, offset: 0, folded });
  const freeLength = Math.max(getEdgeLength(area, position.edge) - layout.length, 1);
  const distance = layout.isVertical ? pointer.y - area.y : pointer.x - area.x;
  const offset = clamp((distance - HANDLE_OFFSET_DP) / freeLength, 0, 1);
  return placeToolbar(area, content, { ...position, offset });
}

/** Returns `area` without the strip along the toolbar's edge, and without `gap` dp next to it. */
export function getAreaBesideToolbar(
  area: Rectangle,
  { position, bounds }: ToolbarPlacement,
  gap: number,
): Rectangle {
  const x = bounds.x + bounds.width + gap;
  const y = bounds.y + bounds.height + gap;
  switch (position.edge) {
    case 'left':
      return { ...area, x, width: area.x + area.width - x };
    case 'right':
      return { ...area, width: bounds.x - gap - area.x };
    case 'top':
      return { ...area, y, height: area.y + area.height - y };
    case 'bottom':
      return { ...area, height: bounds.y - gap - area.y };
  }
}

function resolvePosition(
  area: Rectangle,
  { isTablet }: ToolbarContent,
  savedPosition: ToolbarPosition | null,
): ToolbarPosition {
  // The free hand rests beside a tablet; a thumb reaches the bottom of a phone.
  const defaultEdge = isTablet ? 'left' : 'bottom';
  const position = savedPosition ?? { edge: defaultEdge, offset: 0.5, folded: false };
  if (getEdgeLength(area, position.edge) >= MIN_EDGE_LENGTH_DP) return position;
  return { ...position, edge: area.width > area.height ? 'bottom' : 'left' };
}

function findNearestEdge(area: Rectangle, { x, y }: Point): Edge {
  const distances = {
    left: x - area.x,
    right: area.x + area.width - x,
    top: y - area.y,
    bottom: area.y + area.height - y,
  };
  return TOOLBAR_EDGES.reduce((nearest, edge) =>
    distances[edge] < distances[nearest] ? edge : nearest,
  );
}

function isVerticalEdge(edge: Edge): boolean {
  return edge === 'left' || edge === 'right';
}

function getEdgeLength(area: Rectangle, edge: Edge): number {
  return isVerticalEdge(edge) ? area.height : area.width;
}
