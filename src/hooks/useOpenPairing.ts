import { router } from 'expo-router';
import { useCallback } from 'react';

import type { PairingTarget } from '@/stores/pairingStore';

import { usePairingStore } from './useStores';

/** Returns a function that starts pairing with `target` and shows the Pairing screen. */
export function useOpenPairing(): (target: PairingTarget) => void {
  const beginPairing = usePairingStore((state) => state.beginPairing);
  return useCallback(
    (target) => {
      beginPairing(target);
      router.navigate('/pairing');
    },
    [beginPairing],
  );
}
