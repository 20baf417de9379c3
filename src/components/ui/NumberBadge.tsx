import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export function NumberBadge({ number }: { number: number }): ReactNode {
  return (
    <View className="h-8 w-8 items-center justify-center rounded-full bg-accent/15">
      <Text variant="labelStrong" color="accent">
        {number}
      </Text>
    </View>
  );
}
