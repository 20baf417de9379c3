import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { Icon } from '@/components/ui/Icon';
import { OS_ICONS } from '@/components/ui/iconNames';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { Computer } from '@/domain/computer';
import type { SavedEntry } from '@/hooks/connect/useConnectScreen';
import { useCurrentTime } from '@/hooks/useCurrentTime';

import { CardEntrance } from './CardEntrance';

const MINUTE_MS = 60_000;
const DOT_CLASSES = { checking: 'bg-warning', online: 'bg-success', offline: 'bg-strong' };

interface SavedComputerListProps {
  entries: SavedEntry[];
  onOpen: (computer: Computer) => void;
  onOpenMenu: (computer: Computer) => void;
}

export function SavedComputerList({
  entries,
  onOpen,
  onOpenMenu,
}: SavedComputerListProps): ReactNode {
  const { t } = useTranslation('connect');
  const nowMs = useCurrentTime(MINUTE_MS);

  function formatLastUse({ lastUsedAt }: Computer): string {
    if (nowMs - Date.parse(lastUsedAt) < MINUTE_MS) return t('saved.justNow');
    return formatDistanceStrict(lastUsedAt, nowMs, { addSuffix: true });
  }

  return (
    <Section label={t('saved.label')}>
      <View className="gap-3">
        {entries.map(({ computer, reachability }) => (
          <CardEntrance key={computer.id}>
            <ChoiceCard
              icon={OS_ICONS[computer.os]}
              isIconTinted={reachability === 'online'}
              title={computer.name}
              subtitle={t('saved.status', {
                reachability: t(`saved.${reachability}`),
                time: formatLastUse(computer),
              })}
              subtitleIcon={
                <View className={`h-2 w-2 rounded-full ${DOT_CLASSES[reachability]}`} />
              }
              trailing={<Icon name="chevron-forward" size={18} color="muted" />}
              onPress={() => onOpen(computer)}
              onLongPress={() => onOpenMenu(computer)}
              accessibilityActions={[{ name: 'longpress' }]}
              onAccessibilityAction={() => onOpenMenu(computer)}
            />
          </CardEntrance>
        ))}
        <Text variant="small" color="muted" className="px-1">
          {t('saved.hint')}
        </Text>
      </View>
    </Section>
  );
}
