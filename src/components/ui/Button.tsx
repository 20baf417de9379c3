import type { ReactNode } from 'react';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { SpringPressable } from './SpringPressable';
import { Text, type TextColor } from './Text';

const VARIANTS = {
  primary: { background: 'bg-accent', color: 'background' },
  secondary: { background: 'bg-primary/10', color: 'primary' },
  danger: { background: 'bg-error/15', color: 'danger' },
  plain: { background: '', color: 'secondary' },
} satisfies Record<string, { background: string; color: TextColor }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** Layout classes, such as `flex-1`. */
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  className,
}: ButtonProps): ReactNode {
  const { background, color } = VARIANTS[variant];
  return (
    <SpringPressable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      targetClassName={className}
      className={`min-h-12 flex-row items-center justify-center gap-2 rounded-md px-4 py-3.5 ${background}`}
    >
      {isBusy ? (
        <Spinner size={18} color={color} />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <Text variant="bodyStrong" color={color} className="shrink text-center">
        {label}
      </Text>
    </SpringPressable>
  );
}
