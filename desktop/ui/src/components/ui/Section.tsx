import type { ReactNode } from 'react';

interface SectionProps {
  title: string;
  children: ReactNode;
}

export function Section({ title, children }: SectionProps): ReactNode {
  return (
    <section aria-label={title}>
      <h2 className="mb-2 px-1 text-xs font-semibold uppercase tracking-wide text-accent">
        {title}
      </h2>
      <div className="divide-y divide-hairline rounded-lg border border-hairline bg-surface px-4">
        {children}
      </div>
    </section>
  );
}
