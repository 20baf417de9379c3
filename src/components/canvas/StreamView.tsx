import { Canvas, Circle, Group, Path, Picture } from '@shopify/react-native-skia';
import { memo, useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useHoverCursor } from '@/hooks/canvas/useHoverCursor';
import { useStreamPicture } from '@/hooks/canvas/useStreamPicture';
import { useStrokePreview } from '@/hooks/canvas/useStrokePreview';
import { useServices } from '@/hooks/useStores';
import { useThemeColors } from '@/hooks/useThemeColors';
import type { PointerInput } from '@/input/PointerInput';
import type { RawPointerEvent } from '@/input/types';
import type { ViewStore } from '@/stores/viewStore';

const CURSOR_RADIUS_DP = 6;

interface StreamViewProps {
  computerName: string;
  viewStore: ViewStore;
  input: PointerInput;
}

/** The computer's picture and the pen on it. Frames and samples reach Skia as shared values. */
export const StreamView = memo(function StreamView({
  computerName,
  viewStore,
  input,
}: StreamViewProps): ReactNode {
  const { t } = useTranslation('canvas');
  const { PointerView } = useServices();
  const colors = useThemeColors();
  const { picture, matrix } = useStreamPicture(viewStore);
  const previewPath = useStrokePreview(input, viewStore);
  const cursorPosition = useHoverCursor(input, viewStore);
  const handlePointerEvent = useCallback(
    (event: RawPointerEvent) => input.handlePointerEvent(event),
    [input],
  );

  return (
    <>
      <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
        <Group matrix={matrix}>
          <Picture picture={picture} />
        </Group>
        <Path path={previewPath} color={colors.accent} />
        <Group style="stroke">
          <Circle c={cursorPosition} r={CURSOR_RADIUS_DP} strokeWidth={3} color={colors.primary} />
          <Circle
            c={cursorPosition}
            r={CURSOR_RADIUS_DP}
            strokeWidth={1.25}
            color={colors.background}
          />
        </Group>
      </Canvas>
      <PointerView
        accessibilityLabel={t('picture', { name: computerName })}
        onPointerEvent={handlePointerEvent}
      />
    </>
  );
});
