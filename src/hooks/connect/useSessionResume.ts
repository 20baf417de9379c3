import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useStores } from '../useStores';

/** Opens Canvas for a session that has outlived the activity: a new one starts on Connect. */
export function useSessionResume(): void {
  const { sessionStore } = useStores();

  useFocusEffect(
    useCallback(() => {
      if (sessionStore.getState().state !== 'idle') router.navigate('/canvas');
    }, [sessionStore]),
  );
}
