import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { useThemeColors, type ColorName } from '@/hooks/useThemeColors';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control that contains it carries the label. */
export function Icon({ name, size = 22, color = 'primary' }: IconProps): ReactNode {
  const colors = useThemeColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
