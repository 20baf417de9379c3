import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { Computer } from '@/domain/computer';
import type { SavedEntry } from '@/hooks/connect/useConnectScreen';
import { useCurrentTime } from '@/hooks/useCurrentTime';

import { SavedComputerCard } from './SavedComputerCard';

const MINUTE_MS = 60_000;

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
          <SavedComputerCard
            key={computer.id}
            computer={computer}
            reachability={reachability}
            lastUseText={formatLastUse(computer)}
            onOpen={onOpen}
            onOpenMenu={onOpenMenu}
          />
        ))}
        <Text variant="small" color="muted" className="px-1">
          {t('saved.hint')}
        </Text>
      </View>
    </Section>
  );
}
