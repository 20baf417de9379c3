import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { TestPadScreen } from '@/components/settings/testPad/TestPadScreen';

export default function TestPadRoute(): ReactNode {
  return <TestPadScreen onBack={() => router.back()} />;
}
