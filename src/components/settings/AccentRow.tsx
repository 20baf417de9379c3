import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';
import { ACCENT_NAMES, type AccentName } from '@/domain/settings';
import { useSetting } from '@/hooks/settings/useSetting';
import { useHapticFeedback } from '@/hooks/useHapticFeedback';
import { accentColors } from '@/theme/tokens';

export function AccentRow(): ReactNode {
  const { t } = useTranslation('settings');
  const playHapticFeedback = useHapticFeedback();
  const [accent, setAccent] = useSetting('accent');

  function selectAccent(name: AccentName): void {
    playHapticFeedback();
    setAccent(name);
  }

  return (
    <View className="gap-1 pb-2 pt-3">
      <Text className="px-4">{t('accent.title')}</Text>
      <View
        role="radiogroup"
        aria-label={t('accent.title')}
        className="max-w-[400px] flex-row flex-wrap justify-between px-2.5"
      >
        {ACCENT_NAMES.map((name) => (
          <SpringPressable
            key={name}
            role="radio"
            aria-label={t(`accent.names.${name}`)}
            aria-checked={name === accent}
            onPress={() => selectAccent(name)}
            pressedScale={0.88}
            className="h-12 w-12 p-1.5"
          >
            <View
              className="flex-1 items-center justify-center rounded-full"
              style={{ backgroundColor: accentColors[name] }}
            >
              {name === accent && <Icon name="checkmark" color="background" />}
            </View>
          </SpringPressable>
        ))}
      </View>
    </View>
  );
}
