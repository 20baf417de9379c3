import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text, type TextColor } from '@/components/ui/Text';

import { TouchButton, type TouchButtonProps } from '../TouchButton';

/** A button has a fixed size, so its text shrinks to fit. */
const FITTED_TEXT_PROPS = {
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: 1.3,
  className: 'max-w-full text-center',
};

/** A longer title of several words takes the caption's line too. */
const MAX_SINGLE_LINE_LENGTH = 8;

export interface ToolbarButtonProps extends Omit<TouchButtonProps, 'className' | 'children'> {
  icon?: IconName;
  color?: TextColor;
  title?: string;
  titleVariant?: 'smallStrong' | 'labelStrong' | 'bodyStrong';
  caption?: string;
}

export function ToolbarButton({
  icon,
  color = 'primary',
  title = '',
  titleVariant = 'smallStrong',
  caption,
  ...buttonProps
}: ToolbarButtonProps): ReactNode {
  const { isSelected } = buttonProps;
  const contentColor = isSelected ? 'background' : color;
  const isTitleWrapped = title.length > MAX_SINGLE_LINE_LENGTH && title.includes(' ');

  function getBackgroundClass(isPressed: boolean): string {
    if (isSelected) return 'bg-accent';
    return isPressed ? 'bg-outline' : 'bg-transparent';
  }

  return (
    <TouchButton {...buttonProps} className="flex-1 p-px">
      {(isPressed) => (
        <View
          className={`flex-1 items-center justify-center rounded-md ${getBackgroundClass(isPressed)}`}
        >
          {icon ? (
            <Icon name={icon} color={contentColor} />
          ) : (
            <Text
              {...FITTED_TEXT_PROPS}
              variant={titleVariant}
              color={contentColor}
              numberOfLines={isTitleWrapped ? 2 : 1}
            >
              {title}
            </Text>
          )}
          {caption !== undefined && !isTitleWrapped && (
            <Text
              {...FITTED_TEXT_PROPS}
              variant="small"
              color={isSelected ? 'background' : 'muted'}
              numberOfLines={1}
            >
              {caption}
            </Text>
          )}
        </View>
      )}
    </TouchButton>
  );
}
