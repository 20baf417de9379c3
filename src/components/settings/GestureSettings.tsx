import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';

import { Footnote } from './Footnote';
import { SettingSwitch } from './SettingSwitch';

export function GestureSettings(): ReactNode {
  const { t } = useTranslation('settings');

  return (
    <View>
      <ListGroup>
        <SettingSwitch name="pinch" />
        <SettingSwitch name="pan" />
        <SettingSwitch name="rotate" />
        <SettingSwitch name="tapGestures" />
      </ListGroup>
      <Footnote text={t('gestures.note')} />
    </View>
  );
}
