import type { ReactNode } from 'react';
import { Pressable, View, type AccessibilityProps } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

const ROW_CLASSES = 'min-h-14 flex-row items-center gap-3 px-4 py-3';

interface ListRowProps extends AccessibilityProps {
  title: string;
  subtitle?: string;
  /** The current choice, shown before `trailing`. */
  value?: string;
  leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  value,
  leading,
  onPress,
  trailing = onPress && <Icon name="chevron-forward" size={18} color="muted" />,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <Text>{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text variant="caption" color="muted" numberOfLines={1} className="max-w-[45%]">
          {value}
        </Text>
      )}
      {trailing}
    </>
  );

  if (!onPress)
    return (
      <View className={ROW_CLASSES} {...accessibilityProps}>
        {content}
      </View>
    );
  return (
    <Pressable
      role="button"
      aria-label={value === undefined ? title : `${title}, ${value}`}
      accessibilityHint={subtitle}
      onPress={onPress}
      className={`${ROW_CLASSES} active:bg-pressed`}
      {...accessibilityProps}
    >
      {content}
    </Pressable>
  );
}
