import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { NumberBadge } from '@/components/ui/NumberBadge';
import { Text } from '@/components/ui/Text';
import { WINDOWS_INK_TIPS } from '@/domain/windowsInk';

import { Footnote } from './Footnote';
import { GroupHeading } from './GroupHeading';
import type { HelpTopicId } from './helpTopics';

interface HelpEntryProps {
  badge: ReactNode;
  title: string;
  text: string;
}

interface HelpArticleProps {
  topicId: HelpTopicId;
  hasHeading?: boolean;
}

export function HelpArticle({ topicId, hasHeading = false }: HelpArticleProps): ReactNode {
  const { t } = useTranslation('settings');

  function listEntries(): HelpEntryProps[] {
    if (topicId === 'windowsInk') {
      return WINDOWS_INK_TIPS.map(({ id, applicationName }) => ({
        badge: <ApplicationBadge />,
        title: applicationName,
        text: t(`windowsInkTips.${id}`),
      }));
    }
    const steps = t(`help.${topicId}.steps`, { returnObjects: true });
    return steps.map((step, index) => ({ ...step, badge: <NumberBadge number={index + 1} /> }));
  }

  return (
    <View>
      <ListGroup>
        {hasHeading && <GroupHeading title={t(`help.${topicId}.title`)} />}
        {listEntries().map((entry) => (
          <HelpEntry key={entry.title} {...entry} />
        ))}
      </ListGroup>
      <Footnote text={t(`help.${topicId}.note`)} />
    </View>
  );
}

function HelpEntry({ badge, title, text }: HelpEntryProps): ReactNode {
  return (
    <View className="flex-row items-start gap-3 p-4">
      {badge}
      <View className="flex-1 gap-1 pt-1">
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
        <Text variant="caption" color="secondary">
          {text}
        </Text>
      </View>
    </View>
  );
}

function ApplicationBadge(): ReactNode {
  return (
    <View className="rounded-full bg-accent/15 p-2">
      <Icon name="brush" size={16} color="accent" />
    </View>
  );
}
