import type { Size } from '@nibwire/protocol';
import { useState, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

import { useSessionExit } from '@/hooks/canvas/useSessionExit';
import { useSourceClosedToast } from '@/hooks/canvas/useSourceClosedToast';
import { useSessionComputer } from '@/hooks/useSessionComputer';

import { CanvasSession } from './CanvasSession';
import { FullScreen } from './FullScreen';

export function CanvasScreen(): ReactNode {
  const computer = useSessionComputer();
  const [viewSize, setViewSize] = useState<Size | null>(null);
  useSessionExit();
  useSourceClosedToast();

  function measureView({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A screen that another one covers can report an empty size.
    if (width > 0 && height > 0) setViewSize({ width, height });
  }

  return (
    <View className="flex-1 overflow-hidden bg-letterbox" onLayout={measureView}>
      <FullScreen />
      {computer && viewSize && <CanvasSession computer={computer} viewSize={viewSize} />}
    </View>
  );
}
