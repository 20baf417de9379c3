import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { startPolling } from '@/services/startPolling';

import { useSessionStore, useStores } from '../useStores';
import { describeSources, type SourceOption } from './describeSources';

const POLL_INTERVAL_MS = 2_000;

interface SourceOptionsQuery {
  options: SourceOption[] | 'loading' | 'failed';
  reloadOptions: () => void;
}

/** Follows the computer's sources, so that a window opened meanwhile appears by itself. */
export function useSourceOptions(): SourceOptionsQuery {
  const { t } = useTranslation('sources');
  const { sessionController } = useStores();
  const sessionState = useSessionStore((session) => session.state);
  const [options, setOptions] = useState<SourceOptionsQuery['options']>('loading');
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    if (sessionState === 'connecting') return;
    return startPolling({
      intervalMs: POLL_INTERVAL_MS,
      fetchValue: () => sessionController.listSources().catch(() => null),
      onValue: (sources) => setOptions(sources ? describeSources(sources, t) : 'failed'),
    });
  }, [sessionController, sessionState, reloadCount, t]);

  function reloadOptions(): void {
    setOptions('loading');
    setReloadCount(reloadCount + 1);
  }

  return { options, reloadOptions };
}
