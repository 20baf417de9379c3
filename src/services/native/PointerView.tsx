import { requireNativeModule, requireNativeView } from 'expo';
import { type ReactElement, useEffect, useId } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import type { PointerViewProps, RawPointerEvent } from '@/input/types';

/** Implemented in modules/pointer-view. */
interface PointerViewModule {
  addListener(
    eventName: 'onPointerEvent',
    listener: (payload: { viewId: string; event: RawPointerEvent }) => void,
  ): { remove(): void };
}

const pointerViewModule = requireNativeModule<PointerViewModule>('PointerView');
const NativePointerView = requireNativeView<ViewProps & { viewId: string }>('PointerView');

export function PointerView({
  accessibilityLabel,
  onPointerEvent,
}: PointerViewProps): ReactElement {
  // The module emits the events of every view, and Canvas stays mounted under the test pad.
  const viewId = useId();

  useEffect(() => {
    const subscription = pointerViewModule.addListener('onPointerEvent', (payload) => {
      if (payload.viewId === viewId) onPointerEvent(payload.event);
    });
    return () => subscription.remove();
  }, [viewId, onPointerEvent]);

  return (
    <NativePointerView
      viewId={viewId}
      accessible
      role="img"
      accessibilityLabel={accessibilityLabel}
      style={StyleSheet.absoluteFill}
    />
  );
}
