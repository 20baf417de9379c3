import type { ReactNode } from 'react';

export function Spinner({ label }: { label: string }): ReactNode {
  return (
    <p role="status" className="flex items-center gap-2 text-sm text-secondary">
      <span className="size-4 shrink-0 rounded-full border-2 border-outline border-t-accent motion-safe:animate-spin" />
      {label}
    </p>
  );
}
