import { Canvas, Circle, Group, Path, RoundedRect } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { useSetting } from '@/hooks/settings/useSetting';
import { useThemeColors } from '@/hooks/useThemeColors';
import { useViewSize } from '@/hooks/useViewSize';

import { Footnote } from './Footnote';

// The illustration is drawn in a 400×250 space and scaled to the card.
const WIDTH = 400;
const HEIGHT = 250;
const BESIDE_TOOLBAR_TRANSFORM = [{ translateX: 44 }, { translateY: 14 }, { scale: 0.887 }];
const BRUSH_STROKE_PATH =
  'M95 150C150 60 200 110 235 140S305 160 345 105C310 185 255 190 215 155S145 95 95 150Z';
const TOOL_POSITIONS = [52, 76, 100, 124, 148];
const KEY_POSITIONS = [62, 88, 114, 140, 166];
const HELD_KEY_INDEX = 2;

/** An illustration of Canvas with the chosen accent and fit. */
export function AppearancePreview(): ReactNode {
  const { t } = useTranslation('settings');
  const colors = useThemeColors();
  const [isBesideToolbar] = useSetting('fitBesideToolbar');
  const [size, handleLayout] = useViewSize();

  const desktopApplication = (
    <Group transform={isBesideToolbar ? BESIDE_TOOLBAR_TRANSFORM : []}>
      <RoundedRect x={12} y={12} width={376} height={226} r={8} color={colors.control} />
      <RoundedRect x={24} y={22} width={90} height={6} r={3} color={colors.strong} />
      {TOOL_POSITIONS.map((y) => (
        <Circle key={y} cx={34} cy={y - 4} r={6} color={colors.muted} />
      ))}
      <RoundedRect x={56} y={38} width={322} height={190} r={4} color={colors.primary} />
      <Path path={BRUSH_STROKE_PATH} color={colors.accent} />
    </Group>
  );

  const toolbar = (
    <Group>
      <RoundedRect x={16} y={57} width={32} height={136} r={10} color={colors.surface} />
      {KEY_POSITIONS.map((y, index) => {
        const color = index === HELD_KEY_INDEX ? colors.accent : colors.outline;
        return <RoundedRect key={y} x={21} y={y} width={22} height={22} r={6} color={color} />;
      })}
    </Group>
  );

  return (
    <View>
      <Card aria-hidden className="p-6">
        <View onLayout={handleLayout} style={{ aspectRatio: WIDTH / HEIGHT }}>
          {size && (
            <Canvas style={StyleSheet.absoluteFill}>
              <Group transform={[{ scale: size.width / WIDTH }]}>
                <RoundedRect
                  x={0}
                  y={0}
                  width={WIDTH}
                  height={HEIGHT}
                  r={18}
                  color={colors.letterbox}
                />
                {desktopApplication}
                {toolbar}
              </Group>
            </Canvas>
          )}
        </View>
      </Card>
      <Footnote text={t(isBesideToolbar ? 'preview.beside' : 'preview.floating')} />
    </View>
  );
}
