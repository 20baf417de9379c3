import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useStores } from '@/hooks/useStores';

export function useSourceClosedToast(): void {
  const { t } = useTranslation('canvas');
  const { sessionController, toastStore } = useStores();
  useEffect(
    () =>
      sessionController.events.on('sourceClosed', ({ kind }) =>
        toastStore.getState().showToast({ message: t(`sourceClosed.${kind}`) }),
      ),
    [sessionController, toastStore, t],
  );
}
