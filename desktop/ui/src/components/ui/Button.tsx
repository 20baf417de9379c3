import type { ComponentProps, ReactNode } from 'react';

const VARIANT_CLASSES = {
  primary: 'bg-accent text-background',
  secondary: 'bg-primary/10 text-primary',
  warning: 'bg-warning/15 text-warning',
  danger: 'bg-error text-background',
};

const SHAPE_CLASSES = {
  pill: 'min-h-9 rounded-full px-4 text-sm',
  block: 'min-h-11 rounded-md px-6',
};

interface ButtonProps extends Omit<ComponentProps<'button'>, 'className'> {
  variant?: keyof typeof VARIANT_CLASSES;
  shape?: keyof typeof SHAPE_CLASSES;
}

/** The `after` element extends the target to at least 48 px. */
export function Button({
  variant = 'secondary',
  shape = 'pill',
  ...props
}: ButtonProps): ReactNode {
  return (
    <button
      type="button"
      className={`relative shrink-0 font-semibold after:absolute after:inset-x-0 after:top-1/2 after:h-12 after:-translate-y-1/2 enabled:hover:brightness-125 enabled:active:scale-[0.96] disabled:opacity-50 motion-safe:transition ${VARIANT_CLASSES[variant]} ${SHAPE_CLASSES[shape]}`}
      {...props}
    />
  );
}
