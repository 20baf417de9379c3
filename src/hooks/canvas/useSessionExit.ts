import { router, useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';

import { useSessionStore } from '@/hooks/useStores';

/** Ties Canvas to its session: without one it closes, and when it closes it disconnects. */
export function useSessionExit(): void {
  const isIdle = useSessionStore(({ state }) => state === 'idle');
  const disconnect = useSessionStore((session) => session.disconnect);

  useFocusEffect(
    useCallback(() => {
      if (isIdle) router.dismissTo('/');
    }, [isIdle]),
  );

  useEffect(() => disconnect, [disconnect]);
}
