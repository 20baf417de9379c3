import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';

import { TestPad } from './TestPad';

export function TestPadScreen({ onBack }: { onBack: () => void }): ReactNode {
  const { t } = useTranslation('settings');

  return (
    <Screen title={t('testPad.title')} onBack={onBack}>
      <TestPad />
    </Screen>
  );
}
