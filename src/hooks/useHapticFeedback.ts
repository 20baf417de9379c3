import { AndroidHaptics, performAndroidHapticsAsync } from 'expo-haptics';
import { use, useCallback } from 'react';

import { AppearanceContext } from '@/providers/AppearanceContext';

/** Returns a function that plays one short tick, unless the user turned haptics off. */
export function useHapticFeedback(): () => void {
  const { haptics } = use(AppearanceContext);
  return useCallback(() => {
    if (haptics) void performAndroidHapticsAsync(AndroidHaptics.Virtual_Key);
  }, [haptics]);
}
