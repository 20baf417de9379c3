import type { Size } from '@nibwire/protocol';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useMemo } from 'react';

import { usePalmRejectionNotices } from '@/hooks/usePalmRejectionNotices';
import { useStores } from '@/hooks/useStores';
import { PointerInput } from '@/input/PointerInput';

/** Creates the test pad's input, and sends its samples to a running session. */
export function useTestPadInput(padSize: Size | null): PointerInput {
  const { sessionController, settingsStore } = useStores();

  const input = useMemo(
    () =>
      new PointerInput({
        getSettings: () => settingsStore.getState().settings,
        getSourceBounds: () => padSize && { x: 0, y: 0, ...padSize },
        // A pen button must not send keys to an application that the user cannot see.
        getPenButtonBinding: () => ({ action: 'none' }),
        isLocalZoomEnabled: () => false,
        keySender: sessionController,
      }),
    [padSize, sessionController, settingsStore],
  );

  useEffect(
    () =>
      input.events.on('pen', (samples) =>
        sessionController.sendPenSamples({ target: 'testPad', sourceRevision: 0, samples }),
      ),
    [input, sessionController],
  );
  useFocusEffect(useCallback(() => () => input.cancel(), [input]));
  usePalmRejectionNotices(input);

  return input;
}
