import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { PRESSURE_CURVES } from '@/domain/settings';
import { useSetting } from '@/hooks/settings/useSetting';
import { useViewSize } from '@/hooks/useViewSize';
import { useWindowClass } from '@/hooks/useWindowClass';

import { PressureGraph } from './PressureGraph';

export function PressureCurveRow(): ReactNode {
  const { t } = useTranslation('settings');
  const { isTablet } = useWindowClass();
  const [curve, setCurve] = useSetting('curve');
  const [minPressure] = useSetting('minPressure');
  const [graphSize, handleGraphLayout] = useViewSize();

  return (
    <View className="gap-3 px-4 pb-4 pt-3">
      <View>
        <Text>{t('curve.title')}</Text>
        <Text variant="caption" color="muted">
          {t(`curve.descriptions.${curve}`)}
        </Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={t('curve.graph', { name: t(`curve.names.${curve}`) })}
        onLayout={handleGraphLayout}
        className={`overflow-hidden rounded-md bg-inset ${isTablet ? 'h-48' : 'h-28'}`}
      >
        {graphSize && <PressureGraph {...graphSize} curve={curve} minPressure={minPressure} />}
      </View>
      <SegmentedControl
        label={t('curve.title')}
        options={PRESSURE_CURVES.map((value) => ({ value, label: t(`curve.names.${value}`) }))}
        value={curve}
        onChange={setCurve}
      />
    </View>
  );
}
