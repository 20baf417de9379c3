import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { HelpScreen } from '@/components/settings/HelpScreen';
import { HELP_TOPICS } from '@/components/settings/helpTopics';

export default function HelpRoute(): ReactNode {
  const { topicId } = useLocalSearchParams();
  const topic = HELP_TOPICS.find(({ id }) => id === topicId);
  if (!topic) return <Redirect href="/+not-found" />;

  return <HelpScreen topicId={topic.id} />;
}
