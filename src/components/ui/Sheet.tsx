import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useOverlayTransition } from '@/hooks/useOverlayTransition';

import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

const DISMISS_DISTANCE_DP = 80;
const TOP_MARGIN_DP = 24;

interface SheetProps {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  maxWidth?: number;
  onClose: () => void;
  /** Called after the exit animation. */
  onHidden?: () => void;
  /** Shrinks to the window's height, so long content belongs in a scroll view. */
  children: ReactNode;
}

export function Sheet({
  isVisible,
  title,
  subtitle,
  maxWidth = 560,
  onClose,
  onHidden,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const transition = useOverlayTransition(isVisible, onHidden);
  const { progress } = transition;
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * height }],
  }));

  const dragGesture = Gesture.Pan()
    .activeOffsetY(10)
    .onUpdate(({ translationY }) => progress.set(1 - Math.max(translationY, 0) / height))
    .onEnd(({ translationY }) => {
      progress.set(withTiming(1));
      if (translationY > DISMISS_DISTANCE_DP) scheduleOnRN(onClose);
    });

  return (
    <Overlay label={title} transition={transition} onClose={onClose}>
      <View
        pointerEvents="box-none"
        className="flex-1 items-center justify-end"
        style={{
          paddingTop: insets.top + TOP_MARGIN_DP,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        }}
      >
        <Animated.View style={[{ width: '100%', maxWidth, flexShrink: 1 }, slideStyle]}>
          <View
            className="shrink rounded-t-xl border border-b-0 border-hairline bg-inset px-4"
            style={{ paddingBottom: insets.bottom }}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} className="pb-3 pt-2.5">
                <View className="h-[5px] w-10 self-center rounded-full bg-strong" />
                <View className="-mr-2 flex-row items-center gap-2 pt-1">
                  <View className="flex-1">
                    <Text role="heading" variant="title" numberOfLines={2}>
                      {title}
                    </Text>
                    {subtitle !== undefined && (
                      <Text variant="caption" color="muted" numberOfLines={2}>
                        {subtitle}
                      </Text>
                    )}
                  </View>
                  <IconButton icon="close" color="muted" label={t('close')} onPress={onClose} />
                </View>
              </View>
            </GestureDetector>
            {children}
          </View>
        </Animated.View>
      </View>
    </Overlay>
  );
}
