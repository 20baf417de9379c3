import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LINK_ICONS } from '@/components/ui/iconNames';
import { useSessionStore } from '@/hooks/useStores';
import type { ColorName } from '@/hooks/useThemeColors';

import { Chip } from './Chip';

const NOTICEABLE_DELAY_MS = 40;
const DISRUPTIVE_DELAY_MS = 100;

export function DelayChip(): ReactNode {
  const { t } = useTranslation(['canvas', 'common']);
  const link = useSessionStore(({ address }) => address?.link);
  const delayMs = useSessionStore(({ state, delayMs }) => (state === 'streaming' ? delayMs : null));
  if (!link || delayMs === null) return null;
  const delay = delayMs === 0 ? t('delay.minimal') : t('delay.value', { delayMs });

  return (
    <View
      accessible
      role="status"
      aria-label={t('delay.label', { delay, link: t(`common:link.${link}`) })}
      pointerEvents="none"
      className="ml-auto min-h-12 justify-center"
    >
      <Chip
        icon={LINK_ICONS[link]}
        iconColor={getDelayColor(delayMs)}
        text={t(`delay.${link}`, { delay })}
      />
    </View>
  );
}

function getDelayColor(delayMs: number): ColorName {
  if (delayMs >= DISRUPTIVE_DELAY_MS) return 'danger';
  return delayMs >= NOTICEABLE_DELAY_MS ? 'warning' : 'success';
}
