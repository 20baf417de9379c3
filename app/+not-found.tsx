import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ErrorScreen } from '@/components/shell/ErrorScreen';

export default function NotFoundRoute(): ReactNode {
  return <ErrorScreen kind="notFound" onAction={() => router.dismissTo('/')} />;
}
