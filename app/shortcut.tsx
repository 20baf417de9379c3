import { hostOsSchema } from '@nibwire/protocol';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ShortcutFormScreen } from '@/components/shortcuts/ShortcutFormScreen';

export default function ShortcutRoute(): ReactNode {
  const parameters = useLocalSearchParams<{ os?: string; shortcutId?: string }>();
  const os = hostOsSchema.safeParse(parameters.os).data;
  if (!os) return <Redirect href="/shortcuts" />;
  return <ShortcutFormScreen os={os} shortcutId={parameters.shortcutId} />;
}
