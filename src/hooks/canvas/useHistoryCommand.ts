import type { HostOs } from '@nibwire/protocol';
import { useCallback } from 'react';

import { getHistoryKeys, type HistoryCommand } from '@/domain/historyKeys';
import { useStores } from '@/hooks/useStores';

/** Returns a function that undoes or redoes in the computer's foreground application. */
export function useHistoryCommand(os: HostOs): (command: HistoryCommand) => void {
  const { sessionController } = useStores();
  return useCallback(
    (command) => {
      const applicationName = sessionController.getSnapshot().status?.foregroundApplication ?? null;
      sessionController.tapKeys(getHistoryKeys(command, os, applicationName));
    },
    [sessionController, os],
  );
}
