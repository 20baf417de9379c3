import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Computer } from '@/domain/computer';

import { DrawingIllustration } from './DrawingIllustration';

interface ResumeCardProps {
  computer: Computer;
  onOpen: (computer: Computer) => void;
}

/** Leads back to the computer and the source that were used last. */
export function ResumeCard({ computer, onOpen }: ResumeCardProps): ReactNode {
  const { t } = useTranslation(['connect', 'sources']);
  const { name, lastSource } = computer;
  const sourceName =
    lastSource && lastSource.kind !== 'screen' ? lastSource.label : t('sources:kinds.screen');

  return (
    <Card className="mb-2 flex-row items-center gap-8 p-8">
      <View className="flex-1 gap-1">
        <Text variant="label" color="accent">
          {t('resume.label')}
        </Text>
        <Text variant="screenTitle" numberOfLines={2}>
          {name}
        </Text>
        <Text color="secondary" numberOfLines={1}>
          {sourceName}
        </Text>
        <Button
          icon="pencil"
          label={t('resume.action')}
          onPress={() => onOpen(computer)}
          className="mt-5 self-start"
        />
      </View>
      <DrawingIllustration width={300} />
    </Card>
  );
}
