import type { Point, Rectangle } from '@nibwire/protocol';
import { useRef } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { PointerInput } from '@/input/PointerInput';
import { exceedsTouchSlop } from '@/input/viewGeometry';

import type { CanvasLayoutControls } from './useCanvasLayout';
import type { Touch } from './useTouchGesture';

export interface ToolbarDrag {
  translation: Point;
  /** Where the toolbar docks if it is released now. */
  dropBounds: Rectangle;
}

export interface ToolbarHandle {
  /** null while the toolbar is docked. */
  drag: SharedValue<ToolbarDrag | null>;
  /** A tap folds or unfolds the toolbar, and a drag moves it. */
  handleTouch: (touch: Touch) => void;
  toggleFolded: () => void;
}

export function useToolbarHandle(layout: CanvasLayoutControls, input: PointerInput): ToolbarHandle {
  const { toolbar, moveToolbar, getDropPlacement } = layout;
  const drag = useSharedValue<ToolbarDrag | null>(null);
  const isDragging = useRef(false);

  function toggleFolded(): void {
    moveToolbar({ folded: !toolbar.position.folded });
  }

  function handleMove({ origin, position }: Touch): void {
    if (!isDragging.current) {
      if (!exceedsTouchSlop(origin, position)) return;
      isDragging.current = true;
      input.cancel();
    }
    drag.set({
      translation: { x: position.x - origin.x, y: position.y - origin.y },
      dropBounds: getDropPlacement(position).bounds,
    });
  }

  function handleTouch(touch: Touch): void {
    if (touch.phase === 'move') return handleMove(touch);
    if (touch.phase === 'up') {
      if (isDragging.current) moveToolbar(getDropPlacement(touch.position).position);
      else toggleFolded();
    }
    isDragging.current = false;
    drag.set(null);
  }

  return { drag, handleTouch, toggleFolded };
}
