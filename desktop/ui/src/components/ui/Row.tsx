import type { ReactNode } from 'react';

import { IconTile, type Tone } from './IconTile';

interface RowProps {
  icon: string;
  tone: Tone;
  title: string;
  subtitle?: string;
  /** At the end of the row, or below it in a narrow window. */
  accessory?: ReactNode;
  /** Below the row. */
  children?: ReactNode;
}

export function Row({ icon, tone, title, subtitle, accessory, children }: RowProps): ReactNode {
  return (
    <div role="group" aria-label={title} className="space-y-2 py-2.5">
      <div className="flex items-start gap-3">
        <span className="flex h-12 items-center">
          <IconTile icon={icon} tone={tone} size="small" />
        </span>
        <div className="flex min-h-12 min-w-0 flex-1 flex-wrap items-center gap-x-3 gap-y-1">
          <div className="min-w-0 flex-1 basis-28">
            <bdi>{title}</bdi>
            {subtitle && <p className="text-sm text-muted">{subtitle}</p>}
          </div>
          {accessory}
        </div>
      </div>
      {children && <div className="space-y-3 pb-1.5">{children}</div>}
    </div>
  );
}
