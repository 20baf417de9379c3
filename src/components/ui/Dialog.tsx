import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOverlayTransition } from '@/hooks/useOverlayTransition';
import { useWindowClass } from '@/hooks/useWindowClass';

import { Overlay } from './Overlay';
import { Text } from './Text';

const COMPACT_WIDTH_DP = 640;

export interface DialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  /** A wide dialog without its title and message, for the space above a keyboard. */
  isCompact?: boolean;
  onClose: () => void;
  /** Called after the exit animation. */
  onHidden?: () => void;
  /** Fields and buttons. */
  children: ReactNode;
}

export function Dialog({
  isVisible,
  title,
  message,
  isCompact = false,
  onClose,
  onHidden,
  children,
}: DialogProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { isWide } = useWindowClass();
  const width = isWide ? 400 : 320;
  const transition = useOverlayTransition(isVisible, onHidden);
  const { progress } = transition;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 0.95 + 0.05 * progress.get() }],
  }));

  return (
    <Overlay label={title} transition={transition} onClose={onClose}>
      <View
        pointerEvents="box-none"
        className="flex-1 items-center justify-center p-2"
        style={{ marginTop: insets.top, marginBottom: insets.bottom }}
      >
        <Animated.View
          style={[
            { width: isCompact ? COMPACT_WIDTH_DP : width, maxWidth: '100%', flexShrink: 1 },
            fadeStyle,
          ]}
        >
          <ScrollView
            keyboardShouldPersistTaps="handled"
            className="rounded-lg border border-hairline bg-raised"
            contentContainerClassName={isCompact ? 'p-3' : 'gap-4 p-5'}
          >
            {!isCompact && (
              <View className="gap-2">
                <Text role="heading" variant="title">
                  {title}
                </Text>
                {message !== undefined && (
                  <Text variant="caption" color="secondary">
                    {message}
                  </Text>
                )}
              </View>
            )}
            {children}
          </ScrollView>
        </Animated.View>
      </View>
    </Overlay>
  );
}
