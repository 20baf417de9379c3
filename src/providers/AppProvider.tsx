import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { AppContext, type AppDependencies } from './AppContext';
import { AppearanceContext } from './AppearanceContext';

export function AppProvider({
  services,
  stores,
  children,
}: PropsWithChildren<AppDependencies>): ReactNode {
  const dependencies = useMemo(() => ({ services, stores }), [services, stores]);
  const appearance = useStore(
    stores.settingsStore,
    useShallow(({ settings: { accent, haptics } }) => ({ accent, haptics })),
  );
  return (
    <AppContext value={dependencies}>
      <AppearanceContext value={appearance}>{children}</AppearanceContext>
    </AppContext>
  );
}
