import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import { useSessionStore } from '@/hooks/useStores';

export type CanvasDialog = 'settings' | 'text' | 'disconnect';

/** The open dialog or sheet, and its setter. Back opens `disconnect` once the session has started. */
export function useCanvasDialog(): [CanvasDialog | null, (dialog: CanvasDialog | null) => void] {
  const [dialog, setDialog] = useState<CanvasDialog | null>(null);
  const isActive = useSessionStore(
    ({ state }) => state === 'streaming' || state === 'reconnecting',
  );
  usePreventRemove(isActive, () => setDialog('disconnect'));
  return [dialog, setDialog];
}
