import { defineCustomElement } from 'ionicons/components/ion-icon.js';
import { createElement, type ReactNode } from 'react';

defineCustomElement();

interface IconProps {
  /** An export of `ionicons/icons`. It is drawn in the text colour. */
  icon: string;
  className?: string;
}

export function Icon({ icon, className = 'size-5' }: IconProps): ReactNode {
  return createElement('ion-icon', {
    icon,
    'aria-hidden': true,
    class: `block shrink-0 ${className}`,
  });
}
