import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

const SECOND_GROUP_INDEX = 3;

export function PairingCode({ code }: { code: string }): ReactNode {
  const { t } = useTranslation('pairing');
  const digits = Array.from(code);
  return (
    <View
      accessible
      role="group"
      aria-label={t('code', { digits: digits.join(' ') })}
      className="w-full max-w-[340px] flex-row gap-1.5"
    >
      {digits.map((digit, index) => (
        <View
          key={index}
          className={`min-h-16 flex-1 items-center justify-center rounded-md bg-raised ${index === SECOND_GROUP_INDEX ? 'ml-3' : ''}`}
        >
          <Text variant="monoLarge" color="accent">
            {digit}
          </Text>
        </View>
      ))}
    </View>
  );
}
