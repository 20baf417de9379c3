import { router } from 'expo-router';

import type { Computer } from '@/domain/computer';
import { useOpenPairing } from '@/hooks/useOpenPairing';
import { useStores } from '@/hooks/useStores';

export type StatusAction =
  'retry' | 'pairAgain' | 'bringToFront' | 'switchSource' | 'cancel' | 'disconnect' | 'leave';

export function useStatusActions(computer: Computer): Record<StatusAction, () => void> {
  const { sessionController, sessionStore } = useStores();
  const { connect, disconnect } = sessionStore.getState();
  const openPairing = useOpenPairing();

  return {
    retry: () => connect(computer),
    pairAgain: () => openPairing(computer),
    bringToFront() {
      const { source } = sessionController.getSnapshot();
      if (source) sessionController.setSource(source.source);
    },
    switchSource: () => router.navigate('/sources'),
    cancel: disconnect,
    disconnect,
    leave: disconnect,
  };
}
