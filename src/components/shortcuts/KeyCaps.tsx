import type { HostOs, KeyCode } from '@nibwire/protocol';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { getKeySymbol } from '@/i18n/keyNames';

const SIZES = {
  small: {
    rowClasses: 'justify-end gap-1',
    capClasses: 'min-w-7 px-2 py-1',
    variant: 'smallStrong',
  },
  large: {
    rowClasses: 'justify-center gap-2',
    capClasses: 'min-w-10 px-3 py-2',
    variant: 'bodyStrong',
  },
} as const;

interface KeyCapsProps {
  os: HostOs;
  keys: KeyCode[];
  size: keyof typeof SIZES;
}

export function KeyCaps({ os, keys, size }: KeyCapsProps): ReactNode {
  const { rowClasses, capClasses, variant } = SIZES[size];
  return (
    <View className={`flex-row flex-wrap ${rowClasses}`}>
      {keys.map((code) => (
        <View
          key={code}
          className={`items-center rounded-sm border border-b-2 border-hairline bg-pressed ${capClasses}`}
        >
          <Text variant={variant}>{getKeySymbol(code, os)}</Text>
        </View>
      ))}
    </View>
  );
}
