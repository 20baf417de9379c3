import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { usePairingScreen } from '@/hooks/pairing/usePairingScreen';
import { useWindowClass } from '@/hooks/useWindowClass';

import { PairingStatus } from './PairingStatus';

export function PairingScreen(): ReactNode {
  const { t } = useTranslation(['pairing', 'common']);
  const { isShort, isTablet } = useWindowClass();
  const { target, progress, beginPairing, confirmPairing } = usePairingScreen();
  if (!target) return <Redirect href="/" />;

  const { step } = progress;
  const buttonClassName = isShort ? 'grow' : '';

  return (
    <Screen onBack={router.back}>
      <ScrollView contentContainerClassName="grow items-center justify-center gap-4 pb-4">
        <View className={`w-full justify-center ${isTablet ? 'pb-6' : 'grow'}`}>
          <PairingStatus target={target} progress={progress} />
        </View>
        <View
          className={`w-full gap-2 ${isShort ? 'max-w-[480px] flex-row-reverse' : 'max-w-[360px]'}`}
        >
          {step === 'comparing' && (
            <Button label={t('confirm')} onPress={confirmPairing} className={buttonClassName} />
          )}
          {step === 'confirmed' && (
            <Button
              isBusy
              variant="secondary"
              label={t('waiting')}
              onPress={confirmPairing}
              className={buttonClassName}
            />
          )}
          {step === 'failed' && (
            <Button
              label={t('common:retry')}
              onPress={() => beginPairing(target)}
              className={buttonClassName}
            />
          )}
          <Button
            variant="plain"
            label={t('common:cancel')}
            onPress={router.back}
            className={buttonClassName}
          />
        </View>
      </ScrollView>
    </Screen>
  );
}
