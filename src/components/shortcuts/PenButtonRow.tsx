import type { HostOs } from '@nibwire/protocol';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { NumberBadge } from '@/components/ui/NumberBadge';
import { RadioRow } from '@/components/ui/RadioRow';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import type { PenButtonMap } from '@/domain/shortcut';
import { assignPenButton } from '@/domain/shortcutProfile';
import { useShortcutStore } from '@/hooks/useStores';
import { formatKeySymbols } from '@/i18n/keyNames';

const BUILT_IN_ACTIONS = [
  { action: 'none', icon: 'remove-circle-outline' },
  { action: 'rightClick', icon: 'list-outline' },
  { action: 'eraser', icon: 'backspace-outline' },
] as const;

interface PenButtonRowProps {
  os: HostOs;
  assignment: PenButtonMap;
}

/** One pen button's action, and the sheet that changes it. */
export function PenButtonRow({ os, assignment }: PenButtonRowProps): ReactNode {
  const { t } = useTranslation('shortcuts');
  const shortcuts = useShortcutStore((state) => state.profiles[os].shortcuts);
  const updateProfile = useShortcutStore((state) => state.updateProfile);
  const [isChoosing, setIsChoosing] = useState(false);

  const { button } = assignment;
  const title = t('penButtons.name', { button });
  const value =
    assignment.action === 'shortcut'
      ? shortcuts.find(({ id }) => id === assignment.shortcutId)?.label
      : t(`penButtons.actions.${assignment.action}`);

  function chooseAction(action: PenButtonMap['action'], shortcutId: string | null): void {
    void updateProfile(os, (profile) => assignPenButton(profile, { button, action, shortcutId }));
    setIsChoosing(false);
  }

  return (
    <>
      <ListRow
        leading={<NumberBadge number={button} />}
        title={title}
        value={value}
        onPress={() => setIsChoosing(true)}
      />
      <Sheet
        isVisible={isChoosing}
        title={title}
        subtitle={t('penButtons.hint')}
        onClose={() => setIsChoosing(false)}
      >
        <ScrollView contentContainerClassName="gap-5 pb-4" showsVerticalScrollIndicator={false}>
          <Section label={t('penButtons.actionsLabel')}>
            <ListGroup>
              {BUILT_IN_ACTIONS.map(({ action, icon }) => (
                <RadioRow
                  key={action}
                  icon={icon}
                  title={t(`penButtons.actions.${action}`)}
                  isSelected={assignment.action === action}
                  onPress={() => chooseAction(action, null)}
                />
              ))}
            </ListGroup>
          </Section>
          {shortcuts.length > 0 && (
            <Section label={t('penButtons.shortcutsLabel')}>
              <ListGroup>
                {shortcuts.map(({ id, label, keys }) => (
                  <RadioRow
                    key={id}
                    title={label}
                    value={formatKeySymbols(keys, os)}
                    isSelected={assignment.shortcutId === id}
                    onPress={() => chooseAction('shortcut', id)}
                  />
                ))}
              </ListGroup>
            </Section>
          )}
        </ScrollView>
      </Sheet>
    </>
  );
}
