import type { Rectangle } from '@nibwire/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';

import { TOOLBAR_PADDING_DP } from '@/domain/toolbarLayout';
import type { ToolbarDrag } from '@/hooks/canvas/useToolbarHandle';
import { colors } from '@/theme/tokens';

const DOCKING = { duration: 180 };
const AT_ORIGIN = { position: 'absolute', left: 0, top: 0 } as const;
const BORDER_WIDTH_DP = 1;

interface ToolbarPanelProps {
  bounds: Rectangle;
  drag: SharedValue<ToolbarDrag | null>;
  className: string;
  children: ReactNode;
}

/** The toolbar's floating surface. During a drag, an outline shows where it will dock. */
export function ToolbarPanel({ bounds, drag, className, children }: ToolbarPanelProps): ReactNode {
  const { t } = useTranslation('canvas');
  const { x, y, width, height } = bounds;

  const positionStyle = useAnimatedStyle(() => {
    const translation = drag.get()?.translation;
    return {
      transform: [
        { translateX: translation ? x + translation.x : withTiming(x, DOCKING) },
        { translateY: translation ? y + translation.y : withTiming(y, DOCKING) },
      ],
    };
  });

  const outlineStyle = useAnimatedStyle(() => {
    const dropBounds = drag.get()?.dropBounds;
    const { x: left, y: top, ...size } = dropBounds ?? bounds;
    return { left, top, ...size, opacity: dropBounds ? 1 : 0 };
  });

  return (
    <>
      <Animated.View pointerEvents="none" style={[AT_ORIGIN, outlineStyle]}>
        <View className="flex-1 rounded-lg border-2 border-accent bg-accent/20" />
      </Animated.View>
      <Animated.View style={[AT_ORIGIN, { width, height }, positionStyle]}>
        <View
          role="toolbar"
          aria-label={t('toolbar.label')}
          className={`flex-1 rounded-lg border border-outline bg-inset ${className}`}
          style={{
            padding: TOOLBAR_PADDING_DP - BORDER_WIDTH_DP,
            boxShadow: `0 4px 20px -4px ${colors.backdrop}`,
          }}
        >
          {children}
        </View>
      </Animated.View>
    </>
  );
}
