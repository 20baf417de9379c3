import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { OverlayTransition } from '@/hooks/useOverlayTransition';

import { AccentScope } from './AccentScope';
import { KeyboardSafeView } from './KeyboardSafeView';

interface OverlayProps {
  label: string;
  transition: OverlayTransition;
  /** Called for Back and for a tap on the backdrop. */
  onClose: () => void;
  children: ReactNode;
}

/** The dimmed window of a sheet or a dialog. */
export function Overlay({
  label,
  transition: { isMounted, progress },
  onClose,
  children,
}: OverlayProps): ReactNode {
  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  if (!isMounted) return null;

  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <AccentScope>
          <KeyboardSafeView>
            <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
              <Pressable
                aria-hidden
                tabIndex={-1}
                className="flex-1 bg-backdrop"
                onPress={onClose}
              />
            </Animated.View>
            {children}
          </KeyboardSafeView>
        </AccentScope>
      </GestureHandlerRootView>
    </Modal>
  );
}
