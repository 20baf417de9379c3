import type { ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';

interface ChoiceCardProps extends AccessibilityProps {
  icon: IconName;
  title: string;
  subtitle: string;
  isIconTinted?: boolean;
  isOutlined?: boolean;
  subtitleIcon?: ReactNode;
  trailing?: ReactNode;
  onPress: () => void;
  onLongPress?: () => void;
}

/** A pressable card for one computer or source. */
export function ChoiceCard({
  icon,
  title,
  subtitle,
  isIconTinted = false,
  isOutlined = false,
  subtitleIcon,
  trailing,
  ...pressableProps
}: ChoiceCardProps): ReactNode {
  return (
    <SpringPressable
      aria-label={`${title}, ${subtitle}`}
      pressedScale={0.98}
      className={`flex-row items-center gap-3 rounded-lg border bg-surface p-4 ${isOutlined ? 'border-accent' : 'border-hairline'}`}
      {...pressableProps}
    >
      <IconTile icon={icon} color={isIconTinted ? 'accent' : 'secondary'} />
      <View className="flex-1 gap-0.5">
        <Text variant="bodyStrong" numberOfLines={1}>
          {title}
        </Text>
        <View className="flex-row items-center gap-1.5">
          {subtitleIcon}
          <Text variant="caption" color="muted" numberOfLines={2} className="flex-1">
            {subtitle}
          </Text>
        </View>
      </View>
      {trailing}
    </SpringPressable>
  );
}
