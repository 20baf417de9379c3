import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';

export function About(): ReactNode {
  const { t } = useTranslation('settings');

  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon="pencil" />}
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
