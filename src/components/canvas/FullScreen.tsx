import { deactivateKeepAwake, useKeepAwake } from 'expo-keep-awake';
import { NavigationBar } from 'expo-navigation-bar';
import { usePathname } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';

import { useSessionStore } from '@/hooks/useStores';

/** Canvas stays visible behind Source Pick. */
const FULL_SCREEN_PATHS = ['/canvas', '/sources'];
const KEEP_AWAKE_TAG = 'canvas';

/** Hides the system bars while Canvas is visible, and keeps the screen on until the session ends. */
export function FullScreen(): ReactNode {
  const isVisible = FULL_SCREEN_PATHS.includes(usePathname());
  const hasEnded = useSessionStore(({ state }) => state === 'ended');
  return (
    <>
      <StatusBar style="light" hidden={isVisible} />
      <NavigationBar hidden={isVisible} />
      {!hasEnded && <KeepAwake />}
    </>
  );
}

function KeepAwake(): null {
  // A destroyed activity can leave the tag active, and then the new window never gets its flag.
  useEffect(() => void deactivateKeepAwake(KEEP_AWAKE_TAG).catch(() => {}), []);
  useKeepAwake(KEEP_AWAKE_TAG, { suppressDeactivateWarnings: true });
  return null;
}
