import type { Point, Size } from '@nibwire/protocol';
import { useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layOutCanvas, type CanvasLayout } from '@/domain/canvasLayout';
import type { Computer, ToolbarPosition } from '@/domain/computer';
import { dropToolbar, type ToolbarPlacement } from '@/domain/toolbarPlacement';
import { useComputerStore, useSettingsStore, useShortcutStore } from '@/hooks/useStores';
import { useWindowClass } from '@/hooks/useWindowClass';

export interface CanvasLayoutControls extends CanvasLayout {
  /** Saves the toolbar's position for this computer. */
  moveToolbar: (change: Partial<ToolbarPosition>) => void;
  /** Where the toolbar docks when its handle is released at `pointer`. */
  getDropPlacement: (pointer: Point) => ToolbarPlacement;
}

export function useCanvasLayout(computer: Computer, viewSize: Size): CanvasLayoutControls {
  const { id, os, toolbarPosition } = computer;
  const insets = useSafeAreaInsets();
  const { isTablet } = useWindowClass();
  const shortcutCount = useShortcutStore(({ profiles }) => profiles[os].shortcuts.length);
  const fitBesideToolbar = useSettingsStore(({ settings }) => settings.fitBesideToolbar);
  const updateComputer = useComputerStore((state) => state.updateComputer);

  return useMemo(() => {
    const safeArea = {
      x: insets.left,
      y: insets.top,
      width: viewSize.width - insets.left - insets.right,
      height: viewSize.height - insets.top - insets.bottom,
    };
    const content = { shortcutCount, isTablet };
    const layout = layOutCanvas({ safeArea, content, toolbarPosition, fitBesideToolbar });
    const { position } = layout.toolbar;
    return {
      ...layout,
      moveToolbar: (change) =>
        void updateComputer(id, { toolbarPosition: { ...position, ...change } }),
      getDropPlacement: (pointer) =>
        dropToolbar(layout.toolbarArea, content, position.folded, pointer),
    };
  }, [
    viewSize,
    insets,
    shortcutCount,
    isTablet,
    toolbarPosition,
    fitBesideToolbar,
    id,
    updateComputer,
  ]);
}
