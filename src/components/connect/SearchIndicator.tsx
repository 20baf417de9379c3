import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

export function SearchIndicator({ label }: { label: string }): ReactNode {
  return (
    <View className="flex-row items-center justify-center gap-1.5">
      <View className="h-2 w-2 rounded-full bg-accent" />
      <Text variant="small" color="muted">
        {label}
      </Text>
    </View>
  );
}
