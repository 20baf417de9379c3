import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { LINK_ICONS, OS_ICONS } from '@/components/ui/iconNames';
import { IconTile } from '@/components/ui/IconTile';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { NearbyEntry } from '@/hooks/connect/useConnectScreen';
import type { DiscoveredComputer } from '@/services/types';

import { CardEntrance } from './CardEntrance';
import { SearchIndicator } from './SearchIndicator';

interface NearbyComputerListProps {
  entries: NearbyEntry[];
  onOpen: (computer: DiscoveredComputer) => void;
}

export function NearbyComputerList({ entries, onOpen }: NearbyComputerListProps): ReactNode {
  const { t } = useTranslation(['connect', 'common']);
  return (
    <Section
      label={t('nearby.label')}
      accessory={<SearchIndicator label={t('nearby.searching')} />}
    >
      <View className="gap-3">
        {entries.map(({ computer, isUsb, isSaved }) => (
          <CardEntrance key={computer.hostId}>
            <ChoiceCard
              icon={isUsb ? LINK_ICONS.usb : OS_ICONS[computer.os]}
              title={isUsb ? t('common:link.usb') : computer.name}
              subtitle={
                isUsb
                  ? t('nearby.usb', { name: computer.name })
                  : t('nearby.wifi', { host: computer.addresses[0]?.host })
              }
              trailing={
                <View className="rounded-full bg-accent/15 px-4 py-2">
                  <Text variant="labelStrong" color="accent">
                    {t(isSaved ? 'nearby.open' : 'nearby.pair')}
                  </Text>
                </View>
              }
              onPress={() => onOpen(computer)}
            />
          </CardEntrance>
        ))}
        {entries.length === 0 && (
          <Card className="flex-row items-center gap-3 p-4">
            <IconTile icon="radio-outline" color="secondary" />
            <Text variant="caption" color="muted" className="flex-1">
              {t('nearby.none')}
            </Text>
          </Card>
        )}
      </View>
    </Section>
  );
}
