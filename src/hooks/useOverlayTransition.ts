import { useEffect, useEffectEvent, useState } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

const ENTER = { duration: 280, easing: Easing.out(Easing.cubic) };
const EXIT = { duration: 220, easing: Easing.in(Easing.cubic) };

export interface OverlayTransition {
  /** Stays true until the exit animation has finished. */
  isMounted: boolean;
  /** 0 is hidden and 1 is shown. */
  progress: SharedValue<number>;
}

export function useOverlayTransition(isVisible: boolean, onHidden?: () => void): OverlayTransition {
  const progress = useSharedValue(0);
  const [isMounted, setIsMounted] = useState(isVisible);
  if (isVisible && !isMounted) setIsMounted(true);

  const finishExit = useEffectEvent(() => {
    setIsMounted(false);
    onHidden?.();
  });

  useEffect(() => {
    if (!isMounted) return;
    progress.set(isVisible ? withTiming(1, ENTER) : withTiming(0, EXIT));
    if (isVisible) return;
    const timer = setTimeout(() => finishExit(), EXIT.duration);
    return () => clearTimeout(timer);
  }, [isMounted, isVisible, progress]);

  return { isMounted, progress };
}
