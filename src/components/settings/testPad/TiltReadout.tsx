import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useSetting } from '@/hooks/settings/useSetting';

import { ReadoutCard, type ReadoutProps } from './ReadoutCard';

// Most digitizers report no more than this.
const DIAL_RANGE_DEGREES = 60;

export function TiltReadout({ values: { tiltX, tiltY }, capabilities }: ReadoutProps): ReactNode {
  const { t } = useTranslation('settings');
  const [isTiltEnabled] = useSetting('tiltEnabled');

  return (
    <ReadoutCard
      title={t('testPad.tilt')}
      unsupportedPointer={capabilities?.hasTilt === false ? capabilities.kind : null}
      fallbackNote={t('testPad.constantTilt')}
    >
      {isTiltEnabled ? (
        <View className="flex-row items-center justify-between gap-2">
          <View className="gap-1">
            <Text variant="mono">{t('testPad.tiltX', { degrees: formatDegrees(tiltX) })}</Text>
            <Text variant="mono">{t('testPad.tiltY', { degrees: formatDegrees(tiltY) })}</Text>
          </View>
          <TiltDial tiltX={tiltX} tiltY={tiltY} />
        </View>
      ) : (
        <Text variant="label" color="secondary">
          {t('testPad.tiltOff')}
        </Text>
      )}
    </ReadoutCard>
  );
}

/** The pen seen from above: the needle points to where its top leans. */
function TiltDial({ tiltX, tiltY }: { tiltX: number; tiltY: number }): ReactNode {
  const tiltFraction = Math.min(Math.hypot(tiltX, tiltY) / DIAL_RANGE_DEGREES, 1);
  const directionRadians = Math.atan2(tiltY, tiltX).toFixed(3);

  return (
    <View className="aspect-square w-14 shrink items-center justify-center rounded-full border border-outline">
      <View className="absolute h-px w-full bg-hairline" />
      <View className="absolute h-full w-px bg-hairline" />
      <View
        className="w-full flex-row items-center"
        style={{ transform: [{ rotate: `${directionRadians}rad` }] }}
      >
        <View className="w-1/2" />
        <View className="h-0.5 bg-accent" style={{ width: `${tiltFraction * 50}%` }} />
        <View className="-ml-[5px] h-2.5 w-2.5 rounded-full bg-accent" />
      </View>
    </View>
  );
}

function formatDegrees(degrees: number): string {
  const rounded = Math.round(degrees);
  return rounded > 0 ? `+${rounded}` : String(rounded);
}
