import {
  ARROW_KEYS,
  DIGIT_KEYS,
  EDITING_KEYS,
  FUNCTION_KEYS,
  KEYPAD_KEYS,
  LETTER_KEYS,
  NAVIGATION_KEYS,
  PUNCTUATION_KEYS,
  type HostOs,
  type KeyCode,
} from '@nibwire/protocol';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { getModifierKeys } from '@/domain/shortcut';

import { KeyGrid } from './KeyGrid';

const GROUP_NAMES = [
  'letters',
  'digits',
  'function',
  'arrows',
  'keypad',
  'symbols',
  'more',
] as const;
type GroupName = (typeof GROUP_NAMES)[number];

const KEY_GROUPS: Record<GroupName, { codes: readonly KeyCode[]; columnCount: number }> = {
  letters: { codes: LETTER_KEYS, columnCount: 7 },
  digits: { codes: DIGIT_KEYS, columnCount: 5 },
  function: { codes: FUNCTION_KEYS, columnCount: 4 },
  arrows: { codes: ARROW_KEYS, columnCount: 4 },
  keypad: { codes: KEYPAD_KEYS, columnCount: 4 },
  symbols: { codes: PUNCTUATION_KEYS, columnCount: 6 },
  more: { codes: [...EDITING_KEYS, ...NAVIGATION_KEYS], columnCount: 3 },
};

interface KeyPickerProps {
  os: HostOs;
  selectedKeys: KeyCode[];
  onToggle: (code: KeyCode) => void;
}

export function KeyPicker(props: KeyPickerProps): ReactNode {
  const { t } = useTranslation('shortcuts');
  const [groupName, setGroupName] = useState(() => findGroupName(props.selectedKeys));
  return (
    <View className="gap-4">
      <Section label={t('form.modifiers')}>
        <KeyGrid {...props} codes={getModifierKeys(props.os)} columnCount={4} />
      </Section>
      <Section label={t('form.key')}>
        <View className="gap-2">
          <SegmentedControl
            variant="chips"
            label={t('form.keyGroup')}
            options={GROUP_NAMES.map((value) => ({ value, label: t(`form.groups.${value}`) }))}
            value={groupName}
            onChange={setGroupName}
          />
          <KeyGrid {...props} {...KEY_GROUPS[groupName]} />
        </View>
      </Section>
    </View>
  );
}

function findGroupName(keys: KeyCode[]): GroupName {
  const groupName = GROUP_NAMES.find((name) =>
    keys.some((key) => KEY_GROUPS[name].codes.includes(key)),
  );
  return groupName ?? 'letters';
}
