import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { SettingsScreen } from '@/components/settings/SettingsScreen';

export default function SessionSettingsRoute(): ReactNode {
  return <SettingsScreen onBack={router.back} />;
}
