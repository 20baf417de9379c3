import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useWindowClass } from '@/hooks/useWindowClass';

import { ScrollColumn } from './ScrollColumn';
import { SETTINGS_SECTIONS } from './sections';
import { SettingsPanes } from './SettingsPanes';

/** `onBack` is set when the screen is stacked over Canvas. */
export function SettingsScreen({ onBack }: { onBack?: () => void }): ReactNode {
  const { t } = useTranslation('settings');
  const { isWide } = useWindowClass();

  return (
    <Screen title={t('title')} onBack={onBack}>
      {isWide ? (
        <SettingsPanes />
      ) : (
        <ScrollColumn>
          {SETTINGS_SECTIONS.map(({ id, Content }) => (
            <Section key={id} label={t(`sections.${id}`)}>
              <Content />
            </Section>
          ))}
        </ScrollColumn>
      )}
    </Screen>
  );
}
