import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { Icon } from '@/components/ui/Icon';
import { OS_ICONS } from '@/components/ui/iconNames';
import type { Computer } from '@/domain/computer';
import type { SavedEntry } from '@/hooks/connect/useConnectScreen';

import { CardEntrance } from './CardEntrance';

const DOT_CLASSES = { checking: 'bg-warning', online: 'bg-success', offline: 'bg-strong' };

interface SavedComputerCardProps extends SavedEntry {
  lastUseText: string;
  onOpen: (computer: Computer) => void;
  onOpenMenu: (computer: Computer) => void;
}

/** Memoized: the list renders for each probe result and, beneath Canvas, for each saved change. */
export const SavedComputerCard = memo(function SavedComputerCard({
  computer,
  reachability,
  lastUseText,
  onOpen,
  onOpenMenu,
}: SavedComputerCardProps): ReactNode {
  const { t } = useTranslation('connect');

  return (
    <CardEntrance>
      <ChoiceCard
        icon={OS_ICONS[computer.os]}
        isIconTinted={reachability === 'online'}
        title={computer.name}
        subtitle={t('saved.status', {
          reachability: t(`saved.${reachability}`),
          time: lastUseText,
        })}
        subtitleIcon={<View className={`h-2 w-2 rounded-full ${DOT_CLASSES[reachability]}`} />}
        trailing={<Icon name="chevron-forward" size={18} color="muted" />}
        onPress={() => onOpen(computer)}
        onLongPress={() => onOpenMenu(computer)}
        accessibilityActions={[{ name: 'longpress' }]}
        onAccessibilityAction={() => onOpenMenu(computer)}
      />
    </CardEntrance>
  );
});
