import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import { useSessionStore } from '@/hooks/useStores';

export type CanvasDialog = 'settings' | 'text' | 'disconnect';

/** The open dialog or sheet, and its setter. Back disconnects, and asks first in an active session. */
export function useCanvasDialog(): [CanvasDialog | null, (dialog: CanvasDialog | null) => void] {
  const [dialog, setDialog] = useState<CanvasDialog | null>(null);
  const isActive = useSessionStore(
    ({ state }) => state === 'streaming' || state === 'reconnecting',
  );
  const disconnect = useSessionStore((session) => session.disconnect);
  usePreventRemove(true, () => (isActive ? setDialog('disconnect') : disconnect()));
  return [dialog, setDialog];
}
