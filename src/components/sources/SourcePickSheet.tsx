import type { SourceRef } from '@nibwire/protocol';
import { Redirect, router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useSourceOptions } from '@/hooks/sources/useSourceOptions';
import { useSessionComputer } from '@/hooks/useSessionComputer';
import { useSessionStore } from '@/hooks/useStores';

import { SourceOptionList } from './SourceOptionList';

const MAX_SHEET_WIDTH_DP = 800;

export function SourcePickSheet(): ReactNode {
  const { t } = useTranslation(['sources', 'common']);
  const computer = useSessionComputer();
  const hasSessionEnded = useSessionStore((session) => session.state === 'ended');
  const selectSource = useSessionStore((session) => session.selectSource);
  const { options, reloadOptions } = useSourceOptions();
  const [isClosed, setIsClosed] = useState(false);

  // Canvas explains why the session ended, which can happen before the sheet has opened.
  useEffect(() => {
    if (hasSessionEnded) router.dismissTo('/canvas');
  }, [hasSessionEnded]);

  if (!computer) return <Redirect href="/" />;

  function chooseSource(source: SourceRef): void {
    selectSource(source);
    setIsClosed(true);
  }

  return (
    <Sheet
      isVisible={!isClosed}
      title={t('title')}
      subtitle={computer.name}
      maxWidth={MAX_SHEET_WIDTH_DP}
      onClose={() => setIsClosed(true)}
      onHidden={router.back}
    >
      {Array.isArray(options) ? (
        <SourceOptionList options={options} onSelect={chooseSource} />
      ) : (
        <ScrollView contentContainerClassName="min-h-64 justify-center py-6">
          {options === 'loading' ? (
            <StatusMessage title={t('loading')} />
          ) : (
            <StatusMessage
              icon="alert-circle-outline"
              color="danger"
              title={t('failed.title')}
              message={t('failed.message')}
            >
              <Button label={t('common:retry')} onPress={reloadOptions} />
            </StatusMessage>
          )}
        </ScrollView>
      )}
    </Sheet>
  );
}
