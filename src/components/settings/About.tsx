import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, type ImageRequireSource } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';

const APP_ICON = require('../../../assets/icon.png') as ImageRequireSource;

export function About(): ReactNode {
  const { t } = useTranslation('settings');

  return (
    <ListGroup>
      <ListRow
        leading={
          <Image
            aria-hidden
            source={APP_ICON}
            className="rounded-md"
            style={{ width: 48, height: 48 }}
          />
        }
        title={t('about.name')}
        subtitle={t('about.version', { version: Constants.expoConfig?.version })}
      />
      <ListRow
        leading={<IconTile icon="lock-closed" color="secondary" />}
        title={t('about.privacyTitle')}
        subtitle={t('about.privacy')}
      />
    </ListGroup>
  );
}
