import type { HostOs } from '@nibwire/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import DraggableFlatList from 'react-native-draggable-flatlist';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { Text } from '@/components/ui/Text';
import { useHapticFeedback } from '@/hooks/useHapticFeedback';
import { useShortcutStore } from '@/hooks/useStores';

import { ShortcutRow } from './ShortcutRow';

// Above Android's 8 dp touch slop, so that the list starts to scroll before the drag gesture activates.
const DRAG_ACTIVATION_DISTANCE_DP = 12;

interface ShortcutListProps {
  os: HostOs;
  /** Scrolls with the list. */
  header: ReactNode;
  onOpenForm: (shortcutId?: string) => void;
}

export function ShortcutList({ os, header, onOpenForm }: ShortcutListProps): ReactNode {
  const { t } = useTranslation('shortcuts');
  const shortcuts = useShortcutStore((state) => state.profiles[os].shortcuts);
  const updateProfile = useShortcutStore((state) => state.updateProfile);
  const playHapticFeedback = useHapticFeedback();

  return (
    <DraggableFlatList
      data={shortcuts}
      keyExtractor={({ id }) => id}
      containerStyle={{ flex: 1 }}
      showsVerticalScrollIndicator={false}
      activationDistance={DRAG_ACTIVATION_DISTANCE_DP}
      onPlaceholderIndexChange={playHapticFeedback}
      onDragEnd={({ data }) =>
        void updateProfile(os, (profile) => ({ ...profile, shortcuts: data }))
      }
      renderItem={({ item, drag, isActive }) => (
        <ShortcutRow
          os={os}
          shortcut={item}
          isFirst={item === shortcuts[0]}
          isLast={item === shortcuts.at(-1)}
          isDragged={isActive}
          onDragStart={drag}
          onPress={() => onOpenForm(item.id)}
        />
      )}
      ListHeaderComponent={
        <>
          {header}
          <Section label={t('list.label')} />
        </>
      }
      ListEmptyComponent={
        <Card className="mb-4 p-6">
          <StatusMessage
            icon="keypad-outline"
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
          >
            <Button label={t('form.newTitle')} onPress={() => onOpenForm()} />
          </StatusMessage>
        </Card>
      }
      ListFooterComponent={
        shortcuts.length > 0 ? (
          <Text variant="small" color="muted" className="px-1 py-3">
            {t('list.hint')}
          </Text>
        ) : null
      }
    />
  );
}
