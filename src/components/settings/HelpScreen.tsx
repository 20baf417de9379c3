import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/ui/Screen';

import { HelpArticle } from './HelpArticle';
import type { HelpTopicId } from './helpTopics';
import { ScrollColumn } from './ScrollColumn';

interface HelpScreenProps {
  topicId: HelpTopicId;
  onBack: () => void;
}

export function HelpScreen({ topicId, onBack }: HelpScreenProps): ReactNode {
  const { t } = useTranslation('settings');

  return (
    <Screen title={t(`help.${topicId}.title`)} onBack={onBack}>
      <ScrollColumn>
        <View className="w-full max-w-[640px] self-center">
          <HelpArticle topicId={topicId} />
        </View>
      </ScrollColumn>
    </Screen>
  );
}
