import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

/** A stylus from the side, with button 1 nearer to its tip. */
export function PenDiagram(): ReactNode {
  return (
    <View aria-hidden className="flex-row items-center justify-center bg-inset px-8 py-14">
      <View className="h-1.5 w-3 rounded-l-full bg-primary" />
      <View className="h-9 border-y-[14px] border-r-[40px] border-y-transparent border-r-control" />
      <View className="ml-0.5 h-9 max-w-80 flex-1 flex-row items-center gap-1 rounded-r-full bg-pressed pl-5">
        {[1, 2].map((button) => (
          <View key={button} className="w-12 items-center rounded-full bg-accent py-0.5">
            <Text variant="smallStrong" color="background">
              {button}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
