import { Canvas, Circle, Group, Path } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useSetting } from '@/hooks/settings/useSetting';
import { useThemeColors } from '@/hooks/useThemeColors';

const DIAGRAM_SIZE = { width: 180, height: 130 };

// prettier-ignore
const DIAGRAMS = {
  pinch: {
    fingers: [[73, 78], [107, 52]],
    linePath: 'M52 94 32 109M34 98 32 109 43 110M128 36 148 21M137 20 148 21 146 32',
  },
  pan: {
    fingers: [[69, 65], [111, 65]],
    linePath: 'M42 65H16M24 57 16 65 24 73M138 65H164M156 57 164 65 156 73',
  },
  rotate: {
    fingers: [[48, 65], [132, 65]],
    linePath: 'M56 40A42 42 0 0 1 117 33M115 22 117 33 106 33M124 90A42 42 0 0 1 63 97M65 108 63 97 74 97',
  },
  tapGestures: {
    fingers: [[66, 74], [114, 74]],
    linePath: 'M66 47V37M47 55 40 48M39 74H29M114 47V37M133 55 140 48M141 74H151',
  },
} as const;

export function GestureGuide(): ReactNode {
  return (
    <View aria-hidden className="gap-3">
      <View className="flex-row gap-3">
        <GestureDiagram name="pinch" />
        <GestureDiagram name="pan" />
      </View>
      <View className="flex-row gap-3">
        <GestureDiagram name="rotate" />
        <GestureDiagram name="tapGestures" />
      </View>
    </View>
  );
}

function GestureDiagram({ name }: { name: keyof typeof DIAGRAMS }): ReactNode {
  const { t } = useTranslation('settings');
  const colors = useThemeColors();
  const [isOn] = useSetting(name);
  const { fingers, linePath } = DIAGRAMS[name];

  return (
    <Card className="flex-1 items-center gap-1 pb-5 pt-3">
      <Canvas style={DIAGRAM_SIZE}>
        <Path
          path={linePath}
          style="stroke"
          strokeWidth={2.5}
          strokeCap="round"
          strokeJoin="round"
          color={isOn ? colors.secondary : colors.strong}
        />
        {fingers.map(([x, y]) => (
          <Group key={x} color={isOn ? colors.accent : colors.control}>
            <Circle cx={x} cy={y} r={19} opacity={0.25} />
            <Circle cx={x} cy={y} r={12} />
          </Group>
        ))}
      </Canvas>
      <Text variant="label" color={isOn ? 'primary' : 'muted'} className="px-2 text-center">
        {t(`switches.${name}.title`)}
      </Text>
    </Card>
  );
}
