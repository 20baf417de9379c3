import { useState } from 'react';
import type { ManualGesture } from 'react-native-gesture-handler';

import { useHapticFeedback } from '@/hooks/useHapticFeedback';
import { measureDistance } from '@/input/viewGeometry';

import { useTouchGesture, type Touch } from './useTouchGesture';

/** A finger that slides farther has left the button. */
const MAX_TAP_DISTANCE_DP = 32;

interface PressGesture {
  gesture: ManualGesture;
  isPressed: boolean;
}

export function isTap({ phase, origin, position }: Touch): boolean {
  return phase === 'up' && measureDistance(origin, position) <= MAX_TAP_DISTANCE_DP;
}

/** Adds a button's pressed state and haptic feedback to `useTouchGesture`. */
export function usePressGesture(onTouch: (touch: Touch) => void): PressGesture {
  const playHapticFeedback = useHapticFeedback();
  const [isPressed, setIsPressed] = useState(false);

  const gesture = useTouchGesture((touch) => {
    onTouch(touch);
    if (touch.phase === 'down') playHapticFeedback();
    if (touch.phase !== 'move') setIsPressed(touch.phase === 'down');
  });

  return { gesture, isPressed };
}
