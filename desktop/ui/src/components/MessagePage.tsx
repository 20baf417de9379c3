import type { ReactNode } from 'react';

import { IconTile, type Tone } from './ui/IconTile';

interface MessagePageProps {
  icon: string;
  tone: Tone;
  title: string;
  children: ReactNode;
}

export function MessagePage({ icon, tone, title, children }: MessagePageProps): ReactNode {
  return (
    <main className="mx-auto flex min-h-screen max-w-md flex-col items-center justify-center p-6 text-center">
      <IconTile icon={icon} tone={tone} size="large" />
      <h1 className="mt-6 text-2xl font-bold">{title}</h1>
      <p className="mt-2 text-secondary">{children}</p>
    </main>
  );
}
