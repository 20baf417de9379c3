import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useSessionStore } from '@/hooks/useStores';

/** Closes Canvas when there is no session. */
export function useSessionExit(): void {
  const isIdle = useSessionStore(({ state }) => state === 'idle');

  useFocusEffect(
    useCallback(() => {
      if (isIdle) router.dismissTo('/');
    }, [isIdle]),
  );
}
