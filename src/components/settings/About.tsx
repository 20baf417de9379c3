import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, type ImageRequireSource, View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';

const APP_ICON = require('../../../assets/icon.png') as ImageRequireSource;
const APP_ICON_SIZE = { width: 80, height: 80 };

const PRIVACY_FACTS = [
  { id: 'noAccount', icon: 'cloud-offline' },
  { id: 'encrypted', icon: 'lock-closed' },
  { id: 'noAnalytics', icon: 'eye-off' },
] as const;

export function About(): ReactNode {
  const { t } = useTranslation('settings');

  return (
    <ListGroup>
      <View className="flex-row items-center gap-4 px-4 py-5">
        <Image aria-hidden source={APP_ICON} className="rounded-xl" style={APP_ICON_SIZE} />
        <View className="flex-1 gap-0.5">
          <Text variant="heading">{t('about.name')}</Text>
          <Text variant="caption" color="secondary">
            {t('about.tagline')}
          </Text>
          <Text variant="caption" color="muted">
            {t('about.version', { version: Constants.expoConfig?.version })}
          </Text>
        </View>
      </View>
      {PRIVACY_FACTS.map(({ id, icon }) => (
        <ListRow
          key={id}
          leading={<IconTile icon={icon} />}
          title={t(`about.${id}.title`)}
          subtitle={t(`about.${id}.subtitle`)}
        />
      ))}
    </ListGroup>
  );
}
