import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useHapticFeedback } from '@/hooks/useHapticFeedback';

import { SpringPressable } from './SpringPressable';
import { Text } from './Text';

const VARIANTS = {
  /** Equal segments on one track. */
  track: {
    group: 'rounded-md bg-pressed px-1',
    target: 'flex-1',
    option: 'rounded-sm px-2',
    unselected: '',
  },
  /** Separate pills that wrap. */
  chips: {
    group: 'flex-wrap gap-x-2',
    target: '',
    option: 'rounded-full px-4',
    unselected: 'bg-raised',
  },
};

interface SegmentedControlProps<Value extends string> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  variant?: keyof typeof VARIANTS;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  variant = 'track',
}: SegmentedControlProps<Value>): ReactNode {
  const playHapticFeedback = useHapticFeedback();
  const classes = VARIANTS[variant];

  function selectValue(selectedValue: Value): void {
    playHapticFeedback();
    onChange(selectedValue);
  }

  return (
    <View role="radiogroup" aria-label={label} className={`flex-row ${classes.group}`}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <SpringPressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => selectValue(option.value)}
            targetClassName={`min-w-12 py-1 ${classes.target}`}
            className={`min-h-10 items-center justify-center ${classes.option} ${isSelected ? 'bg-accent' : classes.unselected}`}
          >
            <Text variant="label" color={isSelected ? 'background' : 'primary'}>
              {option.label}
            </Text>
          </SpringPressable>
        );
      })}
    </View>
  );
}
