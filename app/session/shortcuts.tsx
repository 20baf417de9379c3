import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ShortcutsScreen } from '@/components/shortcuts/ShortcutsScreen';

export default function SessionShortcutsRoute(): ReactNode {
  return <ShortcutsScreen onBack={router.back} />;
}
