import { usePathname } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToastStore } from '@/hooks/useStores';

import { SpringPressable } from './SpringPressable';
import { Text } from './Text';

const DURATION_MS = 2_500;
const DURATION_WITH_ACTION_MS = 6_000;

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  // On a phone, the toolbar takes the bottom of Canvas.
  const positionClass = usePathname() === '/canvas' ? 'top-14' : 'bottom-20';
  const toast = useToastStore((state) => state.toast);
  const dismissToast = useToastStore((state) => state.dismissToast);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(dismissToast, toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, dismissToast]);

  if (!toast) return null;
  const { message, action } = toast;

  return (
    // Without an action the toast lets the pen draw through it.
    <View
      pointerEvents={action ? 'box-none' : 'none'}
      className={`absolute inset-x-4 items-center ${positionClass}`}
      style={{ marginTop: insets.top, marginBottom: insets.bottom }}
    >
      <Animated.View key={message} entering={FadeInDown} style={{ maxWidth: '100%' }}>
        <View
          role="alert"
          aria-live="polite"
          className="flex-row items-center rounded-md border border-outline bg-pressed"
        >
          <Text variant="label" className="shrink px-4 py-3.5">
            {message}
          </Text>
          {action && (
            <SpringPressable
              aria-label={action.label}
              className="min-h-12 justify-center px-4"
              onPress={() => {
                dismissToast();
                action.onPress();
              }}
            >
              <Text variant="labelStrong" color="accent">
                {action.label}
              </Text>
            </SpringPressable>
          )}
        </View>
      </Animated.View>
    </View>
  );
}
