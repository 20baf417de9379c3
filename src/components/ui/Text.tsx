import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const VARIANT_CLASSES = {
  screenTitle: 'font-bold text-3xl',
  heading: 'font-bold text-2xl',
  title: 'font-bold text-xl',
  subtitle: 'font-semibold text-lg',
  bodyStrong: 'font-semibold text-base',
  body: 'font-regular text-base',
  labelStrong: 'font-semibold text-sm',
  label: 'font-medium text-sm',
  caption: 'font-regular text-sm',
  smallStrong: 'font-semibold text-xs',
  small: 'font-regular text-xs',
  mono: 'font-mono text-base',
  monoLarge: 'font-mono text-3xl',
};

const COLOR_CLASSES = {
  primary: 'text-primary',
  secondary: 'text-secondary',
  muted: 'text-muted',
  accent: 'text-accent',
  /** For text on the accent colour. */
  background: 'text-background',
  warning: 'text-warning',
  danger: 'text-danger',
};

export type TextColor = keyof typeof COLOR_CLASSES;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: TextColor;
}

/** `variant` and `color` set the type; `className` is for layout. */
export function Text({
  variant = 'body',
  color = 'primary',
  className = '',
  ...props
}: TextProps): ReactNode {
  return (
    <NativeText
      className={`${VARIANT_CLASSES[variant]} ${COLOR_CLASSES[color]} ${className}`}
      {...props}
    />
  );
}
