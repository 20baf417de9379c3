import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { ErrorScreen } from '@/components/shell/ErrorScreen';

export { RootStack as default } from '@/components/shell/RootStack';

/** A link to any screen has the tabs beneath it, so Back always has a destination. */
export const unstable_settings = { anchor: '(tabs)' };

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return <ErrorScreen kind="crash" onAction={() => void retry()} />;
}
