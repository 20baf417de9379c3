import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useWindowClass } from '@/hooks/useWindowClass';

import { DrawingIllustration } from './DrawingIllustration';

export function Welcome(): ReactNode {
  const { t } = useTranslation('connect');
  const { isTablet } = useWindowClass();
  return (
    <View className="items-center gap-2">
      <DrawingIllustration width={isTablet ? 320 : 210} />
      <Text role="heading" variant={isTablet ? 'heading' : 'title'} className="mt-2 text-center">
        {t('empty.title')}
      </Text>
      <Text variant="caption" color="secondary" className="max-w-64 text-center">
        {t('empty.message')}
      </Text>
    </View>
  );
}
