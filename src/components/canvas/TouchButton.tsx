import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { isTap, usePressGesture } from '@/hooks/canvas/usePressGesture';
import type { Touch } from '@/hooks/canvas/useTouchGesture';

export interface TouchButtonProps {
  label: string;
  hint?: string;
  isSelected?: boolean;
  /** Called for a screen reader's activation and, without `onTouch`, for a tap. */
  onPress: () => void;
  onTouch?: (touch: Touch) => void;
  className: string;
  children: (isPressed: boolean) => ReactNode;
}

/** A button over the picture, which works while the pen or a hand is on the picture. */
export function TouchButton({
  label,
  hint,
  isSelected,
  onPress,
  onTouch,
  className,
  children,
}: TouchButtonProps): ReactNode {
  const { gesture, isPressed } = usePressGesture((touch) => {
    if (onTouch) onTouch(touch);
    else if (isTap(touch)) onPress();
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        accessible
        role="button"
        aria-label={label}
        aria-selected={isSelected}
        accessibilityHint={hint}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={() => onPress()}
        className={className}
      >
        {children(isPressed)}
      </View>
    </GestureDetector>
  );
}
