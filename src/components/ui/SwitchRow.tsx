import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useHapticFeedback } from '@/hooks/useHapticFeedback';

import { ListRow } from './ListRow';

const THUMB_TRAVEL_DP = 20;

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch. */
export function SwitchRow({ title, subtitle, isOn, onChange }: SwitchRowProps): ReactNode {
  const playHapticFeedback = useHapticFeedback();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL_DP : 0, { duration: 150 }) }],
  }));

  function toggleSwitch(): void {
    playHapticFeedback();
    onChange(!isOn);
  }

  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      title={title}
      subtitle={subtitle}
      onPress={toggleSwitch}
      trailing={
        <View className={`h-7 w-12 rounded-full p-[3px] ${isOn ? 'bg-accent' : 'bg-strong'}`}>
          <Animated.View style={thumbStyle}>
            <View className="h-[22px] w-[22px] rounded-full bg-primary" />
          </Animated.View>
        </View>
      }
    />
  );
}
