import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BannerProps {
  icon: IconName;
  message: string;
}

export function Banner({ icon, message }: BannerProps): ReactNode {
  return (
    <View
      role="alert"
      aria-live="polite"
      className="flex-row items-center gap-3 rounded-md border border-warning/30 bg-warning/15 px-4 py-3"
    >
      <Icon name={icon} size={16} color="warning" />
      <Text variant="label" color="warning" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
