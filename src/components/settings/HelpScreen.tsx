import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/ui/Screen';

import { HelpArticle } from './HelpArticle';
import type { HelpTopicId } from './helpTopics';
import { ScrollColumn } from './ScrollColumn';

export function HelpScreen({ topicId }: { topicId: HelpTopicId }): ReactNode {
  const { t } = useTranslation('settings');

  return (
    <Screen title={t(`help.${topicId}.title`)} onBack={router.back}>
      <ScrollColumn>
        <View className="w-full max-w-[640px] self-center">
          <HelpArticle topicId={topicId} />
        </View>
      </ScrollColumn>
    </Screen>
  );
}
