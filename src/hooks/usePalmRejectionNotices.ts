import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { PointerInput } from '@/input/PointerInput';

import { useStores } from './useStores';

/** Turns palm rejection on at the first stylus contact ever, and explains an ignored finger. */
export function usePalmRejectionNotices(input: PointerInput): void {
  const { t } = useTranslation('settings');
  const { settingsStore, toastStore } = useStores();

  useEffect(
    () =>
      input.events.on('firstStylusContact', () => {
        const { settings, updateSettings } = settingsStore.getState();
        if (settings.isPalmRejectionSet) return;
        updateSettings({ palmRejection: true });
        toastStore.getState().showToast({ message: t('palmNotices.enabled') });
      }),
    [input, settingsStore, toastStore, t],
  );

  useEffect(
    () =>
      input.events.on('fingerIgnored', () =>
        toastStore.getState().showToast({
          message: t('palmNotices.fingerIgnored'),
          action: {
            label: t('palmNotices.turnOff'),
            onPress: () => settingsStore.getState().updateSettings({ palmRejection: false }),
          },
        }),
      ),
    [input, settingsStore, toastStore, t],
  );
}
