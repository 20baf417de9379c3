import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWindowClass } from '@/hooks/useWindowClass';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenProps {
  title?: string;
  /** Set on a stacked screen. A screen without it is a tab, and the tab bar takes the bottom inset. */
  onBack?: () => void;
  action?: ReactNode;
  children: ReactNode;
}

/** Safe areas, side padding and the header. `children` fill the rest and do their own scrolling. */
export function Screen({ title, onBack, action, children }: ScreenProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { isTablet, isShort } = useWindowClass();
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: onBack ? insets.bottom : 0,
  };

  return (
    <View className="flex-1 bg-background" style={safeAreaStyle}>
      <View className={`flex-1 ${isTablet ? 'px-6 pt-2' : 'px-4'}`}>
        <View className={`flex-row items-center gap-1 ${isShort ? 'min-h-14' : 'min-h-[72px]'}`}>
          {onBack && (
            <View className="-ml-3">
              <IconButton icon="arrow-back" label={t('back')} onPress={onBack} />
            </View>
          )}
          {title !== undefined && (
            <Text
              role="heading"
              variant={onBack ? 'title' : 'screenTitle'}
              numberOfLines={1}
              className="flex-1"
            >
              {title}
            </Text>
          )}
          {action}
        </View>
        {children}
      </View>
    </View>
  );
}
