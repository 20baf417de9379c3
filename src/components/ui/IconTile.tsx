import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';

const BACKGROUND_CLASSES = {
  accent: 'bg-accent/15',
  secondary: 'bg-hairline',
  warning: 'bg-warning/15',
  danger: 'bg-error/15',
};

const SIZES = {
  medium: { className: 'h-12 w-12 rounded-md', iconSize: 24 },
  large: { className: 'h-20 w-20 rounded-xl', iconSize: 38 },
};

export type TileColor = keyof typeof BACKGROUND_CLASSES;

interface IconTileProps {
  icon: IconName;
  color?: TileColor;
  size?: keyof typeof SIZES;
}

export function IconTile({ icon, color = 'accent', size = 'medium' }: IconTileProps): ReactNode {
  const { className, iconSize } = SIZES[size];
  return (
    <View className={`items-center justify-center ${className} ${BACKGROUND_CLASSES[color]}`}>
      <Icon name={icon} size={iconSize} color={color} />
    </View>
  );
}
