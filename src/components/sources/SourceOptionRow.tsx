import type { SourceRef } from '@nibwire/protocol';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { Icon } from '@/components/ui/Icon';
import type { SourceOption } from '@/hooks/sources/describeSources';
import { useSessionStore } from '@/hooks/useStores';

const SOURCE_ICONS = {
  screen: 'desktop-outline',
  app: 'apps-outline',
  window: 'browsers-outline',
} as const;

interface SourceOptionRowProps {
  options: SourceOption[];
  columnCount: number;
  onSelect: (source: SourceRef) => void;
}

export function SourceOptionRow({
  options,
  columnCount,
  onSelect,
}: SourceOptionRowProps): ReactNode {
  const current = useSessionStore((session) => session.source?.source);
  return (
    <View className="flex-row gap-2 pb-2">
      {options.map(({ source, title, subtitle }) => {
        const isCurrent = source.kind === current?.kind && source.targetId === current.targetId;
        return (
          <View key={source.targetId} className="flex-1">
            <ChoiceCard
              role="radio"
              aria-checked={isCurrent}
              icon={SOURCE_ICONS[source.kind]}
              title={title}
              subtitle={subtitle}
              isIconTinted={isCurrent}
              isOutlined={isCurrent}
              trailing={isCurrent && <Icon name="checkmark-circle" size={24} color="accent" />}
              onPress={() => onSelect(source)}
            />
          </View>
        );
      })}
      {options.length < columnCount && <View className="flex-1" />}
    </View>
  );
}
