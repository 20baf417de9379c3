import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useThemeColors, type ColorName } from '@/hooks/useThemeColors';

interface SpinnerProps {
  size?: number;
  color?: ColorName;
}

export function Spinner({ size = 40, color = 'accent' }: SpinnerProps): ReactNode {
  const { t } = useTranslation();
  const colors = useThemeColors();
  return <ActivityIndicator accessibilityLabel={t('loading')} size={size} color={colors[color]} />;
}
