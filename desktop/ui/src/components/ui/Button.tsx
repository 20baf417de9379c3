import type { ComponentProps, ReactNode } from 'react';

const VARIANT_CLASSES = {
  primary: 'bg-accent text-background',
  secondary: 'bg-primary/10 text-primary',
  warning: 'bg-warning/15 text-warning',
  danger: 'bg-error text-background',
};

const SHAPE_CLASSES = {
  pill: 'min-h-9 rounded-full px-4 text-sm',
  block: 'min-h-12 rounded-md px-6',
};

interface ButtonProps extends Omit<ComponentProps<'button'>, 'className'> {
  variant?: keyof typeof VARIANT_CLASSES;
  shape?: keyof typeof SHAPE_CLASSES;
}

/** The target is 48 px high, also around the smaller pill. */
export function Button({
  variant = 'secondary',
  shape = 'pill',
  children,
  ...props
}: ButtonProps): ReactNode {
  return (
    <button
      type="button"
      className="group/button min-h-12 shrink-0 rounded-md disabled:pointer-events-none disabled:opacity-50"
      {...props}
    >
      <span
        className={`grid place-items-center font-semibold group-hover/button:brightness-125 group-active/button:scale-[0.96] motion-safe:transition ${VARIANT_CLASSES[variant]} ${SHAPE_CLASSES[shape]}`}
      >
        {children}
      </span>
    </button>
  );
}
