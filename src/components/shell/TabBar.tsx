import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';
import { useHapticFeedback } from '@/hooks/useHapticFeedback';

const TABS = [
  { routeName: 'index', icon: 'desktop' },
  { routeName: 'shortcuts', icon: 'keypad' },
  { routeName: 'settings', icon: 'settings' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const playHapticFeedback = useHapticFeedback();

  function openTab(routeName: string): void {
    playHapticFeedback();
    navigation.navigate(routeName);
  }

  return (
    <View
      role="tablist"
      className="flex-row justify-center border-t border-hairline bg-background"
      style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {TABS.map(({ routeName, icon }) => {
        const isActive = state.routes[state.index]?.name === routeName;
        const color = isActive ? 'accent' : 'muted';
        return (
          <SpringPressable
            key={routeName}
            role="tab"
            aria-label={t(`tabs.${routeName}`)}
            aria-selected={isActive}
            onPress={() => openTab(routeName)}
            pressedScale={0.9}
            targetClassName="max-w-36 flex-1"
            className="min-h-14 items-center justify-center gap-0.5"
          >
            <Icon name={isActive ? icon : `${icon}-outline`} color={color} />
            <Text variant="smallStrong" color={color}>
              {t(`tabs.${routeName}`)}
            </Text>
          </SpringPressable>
        );
      })}
    </View>
  );
}
