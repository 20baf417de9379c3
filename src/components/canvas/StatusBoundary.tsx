import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { getCanvasStatus } from '@/hooks/canvas/getCanvasStatus';
import { useSessionStore } from '@/hooks/useStores';

import { useCanvasContext } from './CanvasContext';
import { StatusOverlay } from './StatusOverlay';

/** Covers `children` while there is a status. A change of status does not render them again. */
export function StatusBoundary({ children }: PropsWithChildren): ReactNode {
  const { viewStore } = useCanvasContext();
  const hasFrame = useStore(viewStore, ({ frame }) => frame !== null);
  const status = useSessionStore((session) => getCanvasStatus(session, hasFrame));

  return (
    <>
      <View collapsable={false} aria-hidden={status !== null} className="flex-1">
        {children}
      </View>
      {status && <StatusOverlay status={status} />}
    </>
  );
}
