import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';

import { HELP_TOPICS, type HelpTopicId } from './helpTopics';

interface HelpMenuProps {
  /** The topic whose article is shown beside the menu. */
  selectedTopicId?: HelpTopicId;
  /** Defaults to opening the article as a screen. */
  onSelectTopic?: (topicId: HelpTopicId) => void;
}

export function HelpMenu({
  selectedTopicId,
  onSelectTopic = (topicId) => router.navigate(`/help/${topicId}`),
}: HelpMenuProps): ReactNode {
  const { t } = useTranslation('settings');

  return (
    <ListGroup>
      <ListRow
        title={t('testPad.title')}
        subtitle={t('testPad.subtitle')}
        leading={<IconTile icon="pulse" color="secondary" />}
        onPress={() => router.navigate('/test-pad')}
      />
      {HELP_TOPICS.map(({ id, icon }) => {
        const isSelected = id === selectedTopicId;
        return (
          <View key={id} className={isSelected ? 'bg-raised' : 'bg-surface'}>
            <ListRow
              aria-selected={isSelected}
              title={t(`help.${id}.title`)}
              subtitle={t(`help.${id}.subtitle`)}
              leading={<IconTile icon={icon} color={isSelected ? 'accent' : 'secondary'} />}
              onPress={() => onSelectTopic(id)}
            />
          </View>
        );
      })}
    </ListGroup>
  );
}
