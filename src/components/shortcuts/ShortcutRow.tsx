import type { HostOs } from '@nibwire/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Shortcut } from '@/domain/shortcut';
import { formatKeyNames } from '@/i18n/keyNames';

import { KeyCaps } from './KeyCaps';

interface ShortcutRowProps {
  os: HostOs;
  shortcut: Shortcut;
  isFirst: boolean;
  isLast: boolean;
  isDragged: boolean;
  onDragStart: () => void;
  onPress: () => void;
}

export function ShortcutRow({
  os,
  shortcut: { label, keys, mode },
  isFirst,
  isLast,
  isDragged,
  onDragStart,
  onPress,
}: ShortcutRowProps): ReactNode {
  const { t } = useTranslation('shortcuts');
  const idleClasses = `bg-surface ${isFirst ? 'rounded-t-lg' : ''} ${isLast ? 'rounded-b-lg border-b' : ''}`;

  return (
    // With `overflow-hidden`, Android would clip the whole row once it loses `border-b`.
    <View
      className={`flex-row border-x border-t border-hairline ${isDragged ? 'rounded-md bg-control' : idleClasses}`}
    >
      <Pressable
        role="button"
        aria-label={t('list.reorder', { label })}
        aria-selected={isDragged}
        onPressIn={onDragStart}
        // A screen reader cannot drag, so it opens the form, which has Move up and Move down.
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={onPress}
        className="w-14 items-center justify-center"
      >
        <Icon name="reorder-three-outline" color="muted" />
      </Pressable>
      <Pressable
        role="button"
        aria-label={`${label}, ${formatKeyNames(keys, os)}, ${t(`modes.${mode}`)}`}
        onPress={onPress}
        className="min-h-14 flex-1 flex-row items-center gap-2 py-2 pr-4 active:opacity-60"
      >
        <Text numberOfLines={1} className="max-w-[60%]">
          {label}
        </Text>
        {mode === 'hold' && (
          <View className="rounded-sm bg-accent/15 px-2 py-0.5">
            <Text variant="smallStrong" color="accent">
              {t('modes.hold')}
            </Text>
          </View>
        )}
        <View className="flex-1">
          <KeyCaps os={os} keys={keys} size="small" />
        </View>
      </Pressable>
    </View>
  );
}
