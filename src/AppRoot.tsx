import '@/theme/global.css';

import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { ErrorScreen } from '@/components/shell/ErrorScreen';
import { useStartup } from '@/hooks/useStartup';
import { AppProvider } from '@/providers/AppProvider';
import type { AppServices } from '@/services/AppServices';

const routes = require.context('../app');

export function AppRoot({ services }: { services: AppServices }): ReactNode {
  const { result, retryStartup } = useStartup(services);
  if (!result) return null;
  if ('failure' in result) return <ErrorScreen kind={result.failure} onAction={retryStartup} />;
  return (
    <AppProvider services={services} stores={result.stores}>
      <ExpoRoot context={routes} />
    </AppProvider>
  );
}
