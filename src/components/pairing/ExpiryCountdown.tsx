import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useCurrentTime } from '@/hooks/useCurrentTime';

export function ExpiryCountdown({ expiresAtMs }: { expiresAtMs: number }): ReactNode {
  const { t } = useTranslation('pairing');
  const nowMs = useCurrentTime(250);
  const remainingSeconds = Math.max(Math.ceil((expiresAtMs - nowMs) / 1_000), 0);
  const time = `${Math.floor(remainingSeconds / 60)}:${String(remainingSeconds % 60).padStart(2, '0')}`;
  return (
    <View role="timer" className="flex-row items-center gap-1.5">
      <Icon name="time-outline" size={16} color="muted" />
      <Text variant="caption" color="muted">
        {t('expires', { time })}
      </Text>
    </View>
  );
}
