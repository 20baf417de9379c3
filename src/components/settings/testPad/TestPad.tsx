import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';
import { useStreamingLink } from '@/hooks/settings/useStreamingLink';
import { useTestPad } from '@/hooks/settings/useTestPad';
import { useServices } from '@/hooks/useStores';
import { useViewSize } from '@/hooks/useViewSize';
import { useWindowClass } from '@/hooks/useWindowClass';

import { PressureReadout } from './PressureReadout';
import { TestPadInk } from './TestPadInk';
import { TiltReadout } from './TiltReadout';

export function TestPad(): ReactNode {
  const { t } = useTranslation('settings');
  const { PointerView } = useServices();
  const { isShort } = useWindowClass();
  const [padSize, handlePadLayout] = useViewSize();
  const { values, capabilities, segments, handlePointerEvent, clearInk } = useTestPad(padSize);

  return (
    <View className="flex-1">
      <View className={`flex-1 gap-3 ${isShort ? 'flex-row' : 'flex-col'}`}>
        <View className={`gap-3 ${isShort ? 'w-52' : 'flex-row'}`}>
          <PressureReadout values={values} capabilities={capabilities} />
          <TiltReadout values={values} capabilities={capabilities} />
        </View>
        <View
          className="flex-1 overflow-hidden rounded-lg border border-hairline bg-inset"
          onLayout={handlePadLayout}
        >
          {padSize && <TestPadInk size={padSize} segments={segments} />}
          {segments.length === 0 && <DrawingHint />}
          <PointerView
            accessibilityLabel={t('testPad.surface')}
            onPointerEvent={handlePointerEvent}
          />
          {segments.length > 0 && <ClearButton onPress={clearInk} />}
        </View>
      </View>
      <ReceiverStatus />
    </View>
  );
}

function DrawingHint(): ReactNode {
  const { t } = useTranslation('settings');

  return (
    <View className="flex-1 items-center justify-center gap-1 p-6">
      <Icon name="pencil-outline" size={32} color="accent" />
      <Text variant="subtitle" className="pt-2">
        {t('testPad.hintTitle')}
      </Text>
      <Text variant="caption" color="muted" className="text-center">
        {t('testPad.hint')}
      </Text>
    </View>
  );
}

function ClearButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation('settings');

  return (
    <SpringPressable
      aria-label={t('testPad.clear')}
      onPress={onPress}
      targetClassName="absolute right-2 top-2 p-1"
      className="min-h-10 justify-center rounded-full bg-pressed px-4"
    >
      <Text variant="label">{t('testPad.clear')}</Text>
    </SpringPressable>
  );
}

function ReceiverStatus(): ReactNode {
  const { t } = useTranslation('settings');
  const streaming = useStreamingLink();

  return (
    <View className="flex-row items-center justify-center gap-2 py-3">
      <View className={`h-2 w-2 rounded-full ${streaming ? 'bg-success' : 'bg-strong'}`} />
      <Text variant="caption" color="muted" numberOfLines={1} className="shrink">
        {streaming
          ? t('testPad.receiving', { name: streaming.computerName })
          : t('testPad.notConnected')}
      </Text>
    </View>
  );
}
