import { router } from 'expo-router';
import { useEffect } from 'react';

import type { PairingStoreState } from '@/stores/pairingStore';

import { useDiscoveryStore, usePairingStore, useSessionStore } from '../useStores';

/** Cancels the pairing when the screen closes, and opens Canvas once the computer is saved. */
export function usePairingScreen(): PairingStoreState {
  const pairing = usePairingStore((state) => state);
  const requestDiscovery = useDiscoveryStore((state) => state.requestDiscovery);
  const connect = useSessionStore((session) => session.connect);
  const { progress, cancelPairing } = pairing;

  useEffect(() => cancelPairing, [cancelPairing]);

  // Retry then finds a computer that has a new address.
  useEffect(() => requestDiscovery(), [requestDiscovery]);

  useEffect(() => {
    if (progress.step !== 'saved') return;
    connect(progress.computer);
    router.dismissTo('/canvas');
    if (!progress.computer.lastSource) router.push('/sources');
  }, [progress, connect]);

  return pairing;
}
