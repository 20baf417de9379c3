import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useSessionExit } from '@/hooks/canvas/useSessionExit';
import { useSourceClosedToast } from '@/hooks/canvas/useSourceClosedToast';
import { useSessionComputer } from '@/hooks/useSessionComputer';
import { useViewSize } from '@/hooks/useViewSize';

import { CanvasSession } from './CanvasSession';
import { FullScreen } from './FullScreen';

export function CanvasScreen(): ReactNode {
  const computer = useSessionComputer();
  const [viewSize, handleLayout] = useViewSize();
  useSessionExit();
  useSourceClosedToast();

  return (
    <View className="flex-1 overflow-hidden bg-letterbox" onLayout={handleLayout}>
      <FullScreen />
      {computer && viewSize && <CanvasSession computer={computer} viewSize={viewSize} />}
    </View>
  );
}
