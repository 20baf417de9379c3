import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';

import { TestPad } from './TestPad';

export function TestPadScreen(): ReactNode {
  const { t } = useTranslation('settings');

  return (
    <Screen title={t('testPad.title')} onBack={router.back}>
      <TestPad />
    </Screen>
  );
}
