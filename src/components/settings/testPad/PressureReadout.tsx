import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { CONSTANT_PRESSURE } from '@/domain/pressure';
import { useSetting } from '@/hooks/settings/useSetting';

import { ReadoutCard, type ReadoutProps } from './ReadoutCard';

export function PressureReadout({ values, capabilities }: ReadoutProps): ReactNode {
  const { t } = useTranslation('settings');
  const [curve] = useSetting('curve');

  return (
    <ReadoutCard
      title={t('testPad.pressure')}
      unsupportedPointer={capabilities?.hasPressure === false ? capabilities.kind : null}
      fallbackNote={t('testPad.constantPressure', { value: CONSTANT_PRESSURE.toFixed(2) })}
    >
      <Text variant="monoLarge">{values.pressure.toFixed(2)}</Text>
      <View className="h-1.5 rounded-full bg-control">
        <View
          className="h-full rounded-full bg-accent"
          style={{ width: `${values.pressure * 100}%` }}
        />
      </View>
      <Text variant="small" color="muted" numberOfLines={1} adjustsFontSizeToFit className="pt-0.5">
        {t('testPad.rawPressure', {
          value: values.rawPressure.toFixed(2),
          curve: t(`curve.names.${curve}`),
        })}
      </Text>
    </ReadoutCard>
  );
}
