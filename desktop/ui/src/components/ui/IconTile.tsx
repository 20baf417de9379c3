import type { ReactNode } from 'react';

import { Icon } from './Icon';

const TONE_CLASSES = {
  accent: 'bg-accent/15 text-accent',
  success: 'bg-success/15 text-success',
  warning: 'bg-warning/15 text-warning',
  neutral: 'bg-hairline text-secondary',
};

const SIZE_CLASSES = {
  small: 'size-9 rounded-sm',
  medium: 'size-14 rounded-lg',
  large: 'size-20 rounded-xl',
};

export type Tone = keyof typeof TONE_CLASSES;

interface IconTileProps {
  icon: string;
  tone: Tone;
  size: keyof typeof SIZE_CLASSES;
}

export function IconTile({ icon, tone, size }: IconTileProps): ReactNode {
  return (
    <span
      className={`grid shrink-0 place-items-center ${TONE_CLASSES[tone]} ${SIZE_CLASSES[size]}`}
    >
      <Icon icon={icon} className="size-1/2" />
    </span>
  );
}
