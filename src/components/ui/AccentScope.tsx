import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { useThemeColors } from '@/hooks/useThemeColors';
import { createAccentVariables } from '@/theme/accentVariables';

/** Gives the `accent` classes in `children` the user's colour. Each window needs one. */
export function AccentScope({ children }: PropsWithChildren): ReactNode {
  const { accent } = useThemeColors();
  return (
    <View className="flex-1" style={createAccentVariables(accent)}>
      {children}
    </View>
  );
}
