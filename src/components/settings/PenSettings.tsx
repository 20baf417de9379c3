import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';

import { MinPressureRow } from './MinPressureRow';
import { PressureCurveRow } from './PressureCurveRow';
import { SettingSwitch } from './SettingSwitch';

export function PenSettings({ hasTestPadLink = true }: { hasTestPadLink?: boolean }): ReactNode {
  const { t } = useTranslation('settings');

  return (
    <ListGroup>
      <PressureCurveRow />
      <MinPressureRow />
      <SettingSwitch name="tiltEnabled" />
      <SettingSwitch name="palmRejection" />
      <SettingSwitch name="strokePreview" />
      {hasTestPadLink && (
        <ListRow title={t('testPad.link')} onPress={() => router.navigate('/test-pad')} />
      )}
    </ListGroup>
  );
}
