import { Canvas, Group, Path, RoundedRect } from '@shopify/react-native-skia';
import { memo, type ReactNode } from 'react';

import { useThemeColors } from '@/hooks/useThemeColors';

const DESIGN_SIZE = { width: 252, height: 162 };
const MONITOR = { x: 58, y: 2, width: 192, height: 118, r: 10 };
const TABLET = { x: 2, y: 82, width: 118, height: 78, r: 10 };
const STAND_PATH = 'M154 120v19M128 139h52';
const INK_PATH =
  'M0 32C14 10 26 0 40 4C60 10 68 42 88 46C102 48 116 36 130 20C118 42 102 58 86 55C62 50 54 16 38 12C26 9 14 18 0 32Z';
const PEN_PATH = 'M0 0L-4.5 -12V-58a4.5 4.5 0 0 1 9 0V-12Z';

/** A stroke drawn on a tablet that also appears on a monitor. */
export const DrawingIllustration = memo(function DrawingIllustration({
  width,
}: {
  width: number;
}): ReactNode {
  const colors = useThemeColors();
  const scale = width / DESIGN_SIZE.width;
  return (
    <Canvas style={{ width, height: DESIGN_SIZE.height * scale }}>
      <Group transform={[{ scale }]} strokeWidth={2} strokeCap="round" strokeJoin="round">
        <RoundedRect {...MONITOR} color={colors.inset} />
        <RoundedRect {...MONITOR} color={colors.control} style="stroke" />
        <Path path={STAND_PATH} color={colors.control} style="stroke" />
        <Path path={INK_PATH} color={colors.accent} transform={[{ translate: [92, 28] }]} />

        <RoundedRect {...TABLET} color={colors.surface} />
        <RoundedRect {...TABLET} color={colors.accent} style="stroke" />
        <Path
          path={INK_PATH}
          color={colors.accent}
          transform={[{ translate: [20, 105] }, { scale: 0.57 }]}
        />

        <Group transform={[{ translate: [95, 116] }, { rotate: 0.62 }]}>
          <Path path={PEN_PATH} color={colors.background} style="stroke" strokeWidth={5} />
          <Path path={PEN_PATH} color={colors.primary} />
        </Group>
      </Group>
    </Canvas>
  );
});
