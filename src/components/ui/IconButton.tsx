import type { ReactNode } from 'react';

import type { ColorName } from '@/hooks/useThemeColors';

import { Icon, type IconName } from './Icon';
import { SpringPressable } from './SpringPressable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  hasBackground?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  hasBackground = false,
}: IconButtonProps): ReactNode {
  return (
    <SpringPressable
      aria-label={label}
      onPress={onPress}
      pressedScale={0.88}
      className={`h-12 w-12 items-center justify-center rounded-full ${hasBackground ? 'bg-surface' : ''}`}
    >
      <Icon name={icon} size={24} color={color} />
    </SpringPressable>
  );
}
