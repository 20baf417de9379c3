import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { MIN_PRESSURE_LIMIT } from '@/domain/settings';
import { useSetting } from '@/hooks/settings/useSetting';
import { useThemeColors } from '@/hooks/useThemeColors';

export function MinPressureRow(): ReactNode {
  const { t } = useTranslation('settings');
  const colors = useThemeColors();
  const [minPressure, setMinPressure] = useSetting('minPressure');
  const percent = Math.round(minPressure * 100);

  return (
    <View className="px-4 pt-3">
      <View className="flex-row items-center justify-between gap-3">
        <Text className="shrink">{t('minPressure.title')}</Text>
        <Text variant="label" color="secondary">
          {t('minPressure.value', { percent })}
        </Text>
      </View>
      <Slider
        accessibilityLabel={t('minPressure.title')}
        value={percent}
        maximumValue={MIN_PRESSURE_LIMIT * 100}
        step={1}
        onValueChange={(newPercent) => setMinPressure(newPercent / 100)}
        thumbSize={20}
        thumbTintColor={colors.accent}
        minimumTrackTintColor={colors.accent}
        // Android's theme makes this part of the track more transparent still.
        maximumTrackTintColor={colors.muted}
        style={{ height: 48 }}
      />
    </View>
  );
}
