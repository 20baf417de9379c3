import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OS_ICONS } from '@/components/ui/iconNames';
import { IconTile } from '@/components/ui/IconTile';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { Text } from '@/components/ui/Text';
import { useWindowClass } from '@/hooks/useWindowClass';
import type { PairingProgress, PairingTarget } from '@/stores/pairingStore';

import { ExpiryCountdown } from './ExpiryCountdown';
import { PairingCode } from './PairingCode';

const FAILURE_TILES = {
  unreachable: { icon: 'cloud-offline-outline', color: 'warning' },
  versionMismatch: { icon: 'arrow-up-circle-outline', color: 'warning' },
  busy: { icon: 'people-outline', color: 'warning' },
  tooManyRequests: { icon: 'hourglass-outline', color: 'warning' },
  timeout: { icon: 'time-outline', color: 'warning' },
  denied: { icon: 'close-circle-outline', color: 'danger' },
  verificationFailed: { icon: 'shield-outline', color: 'danger' },
  saveFailed: { icon: 'server-outline', color: 'danger' },
} as const;

interface PairingStatusProps {
  target: PairingTarget;
  progress: PairingProgress;
}

export function PairingStatus({ target: { name, os }, progress }: PairingStatusProps): ReactNode {
  const { t } = useTranslation('pairing');
  const { isShort } = useWindowClass();

  switch (progress.step) {
    case 'connecting':
    case 'saved':
      return <StatusMessage title={t('connecting', { name })} />;

    case 'failed':
      return (
        <StatusMessage
          {...FAILURE_TILES[progress.reason]}
          title={t(`failures.${progress.reason}.title`)}
          message={t(`failures.${progress.reason}.message`, { name })}
        />
      );

    case 'comparing':
    case 'confirmed':
      return (
        <View className={`items-center ${isShort ? 'gap-4' : 'gap-6'}`}>
          {!isShort && <IconTile icon={OS_ICONS[os]} size="large" />}
          <View className="w-full max-w-[420px] gap-2">
            <Text role="heading" variant="heading" className="text-center">
              {t('title', { name: progress.computerName })}
            </Text>
            <Text accessibilityLiveRegion="polite" color="secondary" className="text-center">
              {t(progress.step === 'comparing' ? 'compare' : 'allow')}
            </Text>
          </View>
          <PairingCode code={progress.code} />
          <ExpiryCountdown expiresAtMs={progress.expiresAtMs} />
        </View>
      );
  }
}
