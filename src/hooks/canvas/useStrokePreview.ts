import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { StrokePreview } from '@/domain/StrokePreview';
import { mapToView } from '@/domain/viewport';
import { useStores } from '@/hooks/useStores';
import type { PointerInput } from '@/input/PointerInput';
import { selectSourceBounds, type ViewStore } from '@/stores/viewStore';

/** The time, beyond the link's round trip, that the computer has to draw a sample. */
const DRAWING_TIMEOUT_MS = 200;

/** Returns the SVG path of the ink that no frame shows yet, in view coordinates. */
export function useStrokePreview(input: PointerInput, viewStore: ViewStore): SharedValue<string> {
  const { sessionStore, settingsStore } = useStores();
  const path = useSharedValue('');

  useEffect(() => {
    const preview = new StrokePreview((nextPath) => path.set(nextPath));

    const unsubscribeFromPen = input.events.on('pen', (samples) => {
      const bounds = selectSourceBounds(viewStore.getState());
      const { delayMs, heldKeys } = sessionStore.getState();
      // Drawing applications pan while Space is held.
      const isDrawing = bounds !== null && !heldKeys.includes('Space');
      if (!isDrawing || !settingsStore.getState().settings.strokePreview) return preview.clear();
      preview.addSamples(
        samples.map((sample) => ({ ...sample, ...mapToView(bounds, sample) })),
        DRAWING_TIMEOUT_MS + 2 * (delayMs ?? 0),
      );
    });

    const unsubscribeFromFrames = viewStore.subscribe(({ frame }) => {
      if (frame && frame.penTimestamp !== null) preview.confirmSamples(frame.penTimestamp);
    });

    return () => {
      unsubscribeFromPen();
      unsubscribeFromFrames();
      preview.clear();
    };
  }, [input, viewStore, sessionStore, settingsStore, path]);

  return path;
}
