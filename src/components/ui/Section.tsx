import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface SectionProps {
  label: string;
  /** Shown at the end of the label's line. */
  accessory?: ReactNode;
  className?: string;
  children?: ReactNode;
}

export function Section({ label, accessory, className, children }: SectionProps): ReactNode {
  return (
    <View className={className}>
      <View className="flex-row items-center justify-between gap-3 px-1 pb-2">
        <Text
          role="heading"
          variant="smallStrong"
          color="accent"
          className="uppercase tracking-[0.6px]"
        >
          {label}
        </Text>
        {accessory}
      </View>
      {children}
    </View>
  );
}
