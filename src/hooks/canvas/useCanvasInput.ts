import type { HostOs } from '@nibwire/protocol';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useMemo } from 'react';

import type { ShortcutProfile } from '@/domain/shortcut';
import { useHapticFeedback } from '@/hooks/useHapticFeedback';
import { usePalmRejectionNotices } from '@/hooks/usePalmRejectionNotices';
import { useStores } from '@/hooks/useStores';
import { PointerInput } from '@/input/PointerInput';
import type { PenButtonBinding } from '@/input/types';
import { selectSourceBounds, type ViewStore } from '@/stores/viewStore';

import { useHistoryCommand } from './useHistoryCommand';

/** Creates the picture's pointer input and sends what it recognizes to the computer. */
export function useCanvasInput(viewStore: ViewStore, os: HostOs): PointerInput {
  const { sessionController, settingsStore, shortcutStore } = useStores();

  const input = useMemo(
    () =>
      new PointerInput({
        getSettings: () => settingsStore.getState().settings,
        getSourceBounds() {
          const { state, status } = sessionController.getSnapshot();
          const isPaused = state !== 'streaming' || status?.isSourceMinimized;
          return isPaused ? null : selectSourceBounds(viewStore.getState());
        },
        getPenButtonBinding: (button) =>
          getPenButtonBinding(shortcutStore.getState().profiles[os], button),
        isLocalZoomEnabled: () => viewStore.getState().isZoomEnabled,
        keySender: sessionController,
      }),
    [sessionController, settingsStore, shortcutStore, viewStore, os],
  );

  useInputForwarding(input, viewStore);
  useTapGestures(input, os);
  usePalmRejectionNotices(input);
  useFocusEffect(useCallback(() => () => input.cancel(), [input]));
  return input;
}

function useInputForwarding(input: PointerInput, viewStore: ViewStore): void {
  const { sessionController } = useStores();
  useEffect(() => {
    const getRevision = (): number => viewStore.getState().frame?.sourceRevision ?? 0;
    const subscriptions = [
      input.events.on('pen', (samples) =>
        sessionController.sendPenSamples({
          target: 'source',
          sourceRevision: getRevision(),
          samples,
        }),
      ),
      input.events.on('gesture', (gesture) =>
        sessionController.sendGesture({ ...gesture, sourceRevision: getRevision() }),
      ),
      input.events.on('viewGesture', viewStore.getState().applyGesture),
      sessionController.events.on('inputInterrupted', () => input.cancel()),
      // The rest of an open stroke would be mapped through the bounds of the previous source.
      viewStore.subscribe((view, previous) => {
        if (view.source !== previous.source) input.cancel();
      }),
    ];
    return () => {
      input.cancel();
      for (const unsubscribe of subscriptions) unsubscribe();
    };
  }, [input, sessionController, viewStore]);
}

function useTapGestures(input: PointerInput, os: HostOs): void {
  const sendHistoryCommand = useHistoryCommand(os);
  const playHapticFeedback = useHapticFeedback();
  useEffect(
    () =>
      input.events.on('tap', (command) => {
        playHapticFeedback();
        sendHistoryCommand(command);
      }),
    [input, playHapticFeedback, sendHistoryCommand],
  );
}

function getPenButtonBinding(profile: ShortcutProfile, button: 1 | 2): PenButtonBinding {
  const map = profile.penButtons.find((candidate) => candidate.button === button);
  if (map?.action !== 'shortcut') return { action: map?.action ?? 'none' };
  const shortcut = profile.shortcuts.find(({ id }) => id === map.shortcutId);
  return shortcut ? { action: 'shortcut', ...shortcut } : { action: 'none' };
}
