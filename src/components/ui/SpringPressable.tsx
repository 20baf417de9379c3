import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

const SPRING = { damping: 30, stiffness: 500, mass: 1 };

interface SpringPressableProps extends Omit<PressableProps, 'onPressIn' | 'onPressOut' | 'style'> {
  /** Classes of the touch target, which does not scale: its size and position in the parent. */
  targetClassName?: string;
  pressedScale?: number;
  children: ReactNode;
}

/** A button whose visible part, styled by `className`, shrinks while it is pressed. */
export function SpringPressable({
  targetClassName,
  className,
  pressedScale = 0.96,
  children,
  ...props
}: SpringPressableProps): ReactNode {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <Pressable
      role="button"
      className={targetClassName}
      onPressIn={() => scale.set(withSpring(pressedScale, SPRING))}
      onPressOut={() => scale.set(withSpring(1, SPRING))}
      {...props}
    >
      <Animated.View style={scaleStyle}>
        <View className={className}>{children}</View>
      </Animated.View>
    </Pressable>
  );
}
