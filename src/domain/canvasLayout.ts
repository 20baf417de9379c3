import { intersectRectangles, type Rectangle } from '@nibwire/protocol';

import type { ToolbarPosition } from './computer';
import type { ToolbarContent } from './toolbarLayout';
import { getAreaBesideToolbar, placeToolbar, type ToolbarPlacement } from './toolbarPlacement';

const MARGIN_DP = 8;
const MAX_CHIP_SIZE_DP = { width: 160, height: 48 };

interface CanvasLayoutOptions {
  /** The part of the view that no cutout or system bar covers. */
  safeArea: Rectangle;
  content: ToolbarContent;
  toolbarPosition: ToolbarPosition | null;
  fitBesideToolbar: boolean;
}

/** In dp from the view's top-left corner. */
export interface CanvasLayout {
  toolbar: ToolbarPlacement;
  /** Contains the toolbar in every position. */
  toolbarArea: Rectangle;
  /** Contains the whole picture when it is not zoomed. */
  fitArea: Rectangle;
  /** Has a chip in each top corner, and notices below them. */
  chipArea: Rectangle;
}

export function layOutCanvas(options: CanvasLayoutOptions): CanvasLayout {
  const { safeArea, content, toolbarPosition, fitBesideToolbar } = options;
  const toolbarArea = {
    x: safeArea.x + MARGIN_DP,
    y: safeArea.y + MARGIN_DP,
    width: safeArea.width - 2 * MARGIN_DP,
    height: safeArea.height - 2 * MARGIN_DP,
  };
  const toolbar = placeToolbar(toolbarArea, content, toolbarPosition);
  const isBesideToolbar = fitBesideToolbar && !toolbar.position.folded;
  return {
    toolbar,
    toolbarArea,
    fitArea: isBesideToolbar ? getAreaBesideToolbar(safeArea, toolbar, MARGIN_DP) : safeArea,
    chipArea: coversChip(toolbar.bounds, toolbarArea)
      ? getAreaBesideToolbar(toolbarArea, toolbar, MARGIN_DP)
      : toolbarArea,
  };
}

function coversChip(toolbarBounds: Rectangle, area: Rectangle): boolean {
  return [area.x, area.x + area.width - MAX_CHIP_SIZE_DP.width].some(
    (x) => intersectRectangles(toolbarBounds, { x, y: area.y, ...MAX_CHIP_SIZE_DP }) !== null,
  );
}
