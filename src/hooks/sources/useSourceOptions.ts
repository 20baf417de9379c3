import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionStore, useStores } from '../useStores';
import { describeSources, type SourceOption } from './describeSources';

interface SourceOptionsQuery {
  options: SourceOption[] | 'loading' | 'failed';
  reloadOptions: () => void;
}

/** Asks the computer for its sources once it is connected, and again after a reconnection. */
export function useSourceOptions(): SourceOptionsQuery {
  const { t } = useTranslation('sources');
  const { sessionController } = useStores();
  const sessionState = useSessionStore((session) => session.state);
  const [options, setOptions] = useState<SourceOptionsQuery['options']>('loading');
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    if (sessionState === 'connecting') return;
    sessionController.listSources().then(
      (sources) => setOptions(describeSources(sources, t)),
      () => setOptions('failed'),
    );
  }, [sessionController, sessionState, reloadCount, t]);

  function reloadOptions(): void {
    setOptions('loading');
    setReloadCount(reloadCount + 1);
  }

  return { options, reloadOptions };
}
