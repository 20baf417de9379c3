import type { Point } from '@nibwire/protocol';
import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { mapToView } from '@/domain/viewport';
import type { PointerInput } from '@/input/PointerInput';
import { selectSourceBounds, type ViewStore } from '@/stores/viewStore';

const OFF_SCREEN: Point = { x: -100, y: -100 };

/** Returns the position of the hovering pen in view coordinates; otherwise a point off screen. */
export function useHoverCursor(input: PointerInput, viewStore: ViewStore): SharedValue<Point> {
  const position = useSharedValue(OFF_SCREEN);

  useEffect(() => {
    let wasHovering = false;
    return input.events.on('pen', (samples) => {
      const sample = samples.at(-1);
      const isHovering = sample?.phase === 'hover';
      if (!isHovering && !wasHovering) return;
      wasHovering = isHovering;
      const bounds = selectSourceBounds(viewStore.getState());
      position.set(isHovering && bounds ? mapToView(bounds, sample) : OFF_SCREEN);
    });
  }, [input, viewStore, position]);

  return position;
}
