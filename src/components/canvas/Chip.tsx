import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/hooks/useThemeColors';

interface ChipProps {
  icon: IconName;
  iconColor?: ColorName;
  text: string;
  isPressed?: boolean;
}

export function Chip({ icon, iconColor, text, isPressed = false }: ChipProps): ReactNode {
  return (
    <View
      className={`min-h-8 flex-row items-center gap-1.5 rounded-full border border-outline px-3 ${isPressed ? 'bg-control' : 'bg-inset'}`}
    >
      <Icon name={icon} size={16} color={iconColor} />
      <Text variant="label">{text}</Text>
    </View>
  );
}
