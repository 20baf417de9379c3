import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LINK_ICONS } from '@/components/ui/iconNames';
import { ListGroup } from '@/components/ui/ListGroup';
import { RadioRow } from '@/components/ui/RadioRow';
import { PREFERRED_LINKS } from '@/domain/address';
import { useSetting } from '@/hooks/settings/useSetting';
import { useStreamingLink } from '@/hooks/settings/useStreamingLink';

import { Footnote } from './Footnote';
import { GroupHeading } from './GroupHeading';

export function ConnectionSettings(): ReactNode {
  const { t } = useTranslation('settings');
  const [preferredLink, setPreferredLink] = useSetting('preferredLink');
  const streaming = useStreamingLink();
  const note = streaming
    ? t('link.connected', { name: streaming.computerName, link: t(`link.${streaming.link}.title`) })
    : t('link.note');

  return (
    <View>
      <View role="radiogroup" aria-label={t('link.title')}>
        <ListGroup>
          <GroupHeading title={t('link.title')} />
          {PREFERRED_LINKS.map((link) => (
            <RadioRow
              key={link}
              icon={link === 'auto' ? 'swap-horizontal' : LINK_ICONS[link]}
              title={t(`link.${link}.title`)}
              subtitle={t(`link.${link}.subtitle`)}
              isSelected={link === preferredLink}
              onPress={() => setPreferredLink(link)}
            />
          ))}
        </ListGroup>
      </View>
      <Footnote text={note} />
    </View>
  );
}
