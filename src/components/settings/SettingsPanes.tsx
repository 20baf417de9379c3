import { Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';
import { useHapticFeedback } from '@/hooks/useHapticFeedback';
import { useWindowClass } from '@/hooks/useWindowClass';

import { ScrollColumn } from './ScrollColumn';
import { SectionColumns } from './SectionColumns';
import { SETTINGS_SECTIONS, type SettingsSection } from './sections';

const THREE_COLUMN_MIN_WIDTH_DP = 1000;

/** The wide layout: a list of sections, and the selected one beside it. */
export function SettingsPanes(): ReactNode {
  const { isTablet } = useWindowClass();
  const { width } = useWindowDimensions();
  const hasThreeColumns = isTablet && width >= THREE_COLUMN_MIN_WIDTH_DP;
  const [selectedSection, setSelectedSection] = useState<SettingsSection>(SETTINGS_SECTIONS[0]);

  return (
    <View className="flex-1 flex-row gap-6">
      <View className={hasThreeColumns ? 'w-56' : 'w-48'}>
        <ScrollColumn>
          <View role="tablist" className={isTablet ? 'gap-1' : ''}>
            {SETTINGS_SECTIONS.map((section) => (
              <SectionTab
                key={section.id}
                section={section}
                isSelected={section === selectedSection}
                onSelect={() => setSelectedSection(section)}
              />
            ))}
          </View>
        </ScrollColumn>
      </View>
      {/* The key resets the scroll position. */}
      <Fragment key={selectedSection.id}>
        {hasThreeColumns ? (
          <SectionColumns section={selectedSection} />
        ) : (
          <ScrollColumn>
            <selectedSection.Content />
          </ScrollColumn>
        )}
      </Fragment>
    </View>
  );
}

interface SectionTabProps {
  section: SettingsSection;
  isSelected: boolean;
  onSelect: () => void;
}

function SectionTab({ section: { id, icon }, isSelected, onSelect }: SectionTabProps): ReactNode {
  const { t } = useTranslation('settings');
  const playHapticFeedback = useHapticFeedback();
  const color = isSelected ? 'accent' : 'secondary';

  return (
    <SpringPressable
      role="tab"
      aria-label={t(`sections.${id}`)}
      aria-selected={isSelected}
      onPress={() => {
        playHapticFeedback();
        onSelect();
      }}
      pressedScale={0.98}
      className={`min-h-12 flex-row items-center gap-3 rounded-md px-4 ${isSelected ? 'bg-accent/15' : 'bg-transparent'}`}
    >
      <Icon name={isSelected ? icon : `${icon}-outline`} size={20} color={color} />
      <Text variant={isSelected ? 'bodyStrong' : 'body'} color={color} className="shrink">
        {t(`sections.${id}`)}
      </Text>
    </SpringPressable>
  );
}
