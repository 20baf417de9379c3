import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { ErrorScreen } from '@/components/shell/ErrorScreen';
import { useSessionStore } from '@/hooks/useStores';

export { RootStack as default } from '@/components/shell/RootStack';

/** A link to any screen has the tabs beneath it, so Back always has a destination. */
export const unstable_settings = { anchor: '(tabs)' };

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  const disconnect = useSessionStore((session) => session.disconnect);
  // With a session, Retry would reopen Canvas, which may be the screen that failed.
  useEffect(disconnect, [disconnect]);

  return <ErrorScreen kind="crash" onAction={() => void retry()} />;
}
