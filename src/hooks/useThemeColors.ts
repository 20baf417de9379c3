import { use, useMemo } from 'react';

import { AppearanceContext } from '@/providers/AppearanceContext';
import { accentColors, colors } from '@/theme/tokens';

export type ColorName = keyof typeof colors | 'accent';

/** The colour tokens with the user's accent, for Skia and other props that take no class. */
export function useThemeColors(): Record<ColorName, string> {
  const { accent } = use(AppearanceContext);
  return useMemo(() => ({ ...colors, accent: accentColors[accent] }), [accent]);
}
