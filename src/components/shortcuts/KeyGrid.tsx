import type { HostOs, KeyCode } from '@nibwire/protocol';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';
import { splitIntoChunks } from '@/domain/splitIntoChunks';
import { useHapticFeedback } from '@/hooks/useHapticFeedback';
import { getKeyLegend, getKeyName } from '@/i18n/keyNames';

interface KeyGridProps {
  os: HostOs;
  codes: readonly KeyCode[];
  columnCount: number;
  selectedKeys: KeyCode[];
  onToggle: (code: KeyCode) => void;
}

export function KeyGrid({
  os,
  codes,
  columnCount,
  selectedKeys,
  onToggle,
}: KeyGridProps): ReactNode {
  const playHapticFeedback = useHapticFeedback();

  function renderKey(code: KeyCode): ReactNode {
    const isSelected = selectedKeys.includes(code);
    return (
      <View key={code} style={{ width: `${100 / columnCount}%` }}>
        <SpringPressable
          role="checkbox"
          aria-label={getKeyName(code, os)}
          aria-checked={isSelected}
          onPress={() => {
            playHapticFeedback();
            onToggle(code);
          }}
          targetClassName="p-[3px]"
          className={`min-h-12 items-center justify-center rounded-md ${isSelected ? 'bg-accent' : 'bg-surface'}`}
        >
          <Text
            variant="bodyStrong"
            color={isSelected ? 'background' : 'primary'}
            adjustsFontSizeToFit
            numberOfLines={2}
            className="text-center"
          >
            {getKeyLegend(code, os)}
          </Text>
        </SpringPressable>
      </View>
    );
  }

  return (
    <View className="-m-1">
      {splitIntoChunks(codes, columnCount).map((rowCodes) => (
        <View key={rowCodes[0]} className="flex-row">
          {rowCodes.map(renderKey)}
        </View>
      ))}
    </View>
  );
}
