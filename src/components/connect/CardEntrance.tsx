import type { PropsWithChildren, ReactNode } from 'react';
import Animated, { FadeInDown } from 'react-native-reanimated';

export function CardEntrance({ children }: PropsWithChildren): ReactNode {
  return <Animated.View entering={FadeInDown}>{children}</Animated.View>;
}
