import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useWindowsInkTip } from '@/hooks/canvas/useWindowsInkTip';
import { useSessionStore } from '@/hooks/useStores';

import { useCanvasContext } from './CanvasContext';

/** Messages that leave the picture usable. */
export function Notices(): ReactNode {
  const { t } = useTranslation(['canvas', 'settings']);
  const { computer } = useCanvasContext();
  const isElevated = useSessionStore(({ status }) => status?.isForegroundElevated ?? false);
  const { tip, dismissTip } = useWindowsInkTip(computer.os);

  return (
    <View pointerEvents="box-none" className="w-full max-w-[440px] gap-2 self-center">
      {isElevated && (
        <View pointerEvents="none" className="rounded-md bg-inset">
          <Banner icon="shield-outline" message={t('elevated')} />
        </View>
      )}
      {tip && (
        <View
          role="alert"
          aria-live="polite"
          className="gap-2 rounded-lg border border-outline bg-raised p-4"
        >
          <View className="flex-row items-center gap-2">
            <Icon name="bulb-outline" size={20} color="accent" />
            <Text variant="bodyStrong" className="flex-1">
              {t('inkTip.title', { application: tip.applicationName })}
            </Text>
          </View>
          <Text variant="caption" color="secondary">
            {t(`settings:windowsInkTips.${tip.id}`)}
          </Text>
          <View className="flex-row items-center gap-3">
            <Text variant="small" color="muted" className="flex-1">
              {t('inkTip.footer')}
            </Text>
            <Button variant="secondary" label={t('inkTip.dismiss')} onPress={dismissTip} />
          </View>
        </View>
      )}
    </View>
  );
}
