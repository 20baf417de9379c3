import type { Rectangle } from '@nibwire/protocol';
import { createPicture, type SkPicture } from '@shopify/react-native-skia';
import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { shallow } from 'zustand/shallow';

import { mapToView } from '@/domain/viewport';
import { selectSourceBounds, type ViewStore } from '@/stores/viewStore';
import type { PresentedFrame } from '@/stream/types';

/** Skia's `Picture` does not accept null. */
const EMPTY_PICTURE = createPicture(() => {});
const IDENTITY_MATRIX = [1, 0, 0, 0, 1, 0, 0, 0, 1];

interface StreamPicture {
  picture: SharedValue<SkPicture>;
  /** Row-major 3×3, from the picture's pixels to view coordinates. */
  matrix: SharedValue<number[]>;
}

export function useStreamPicture(viewStore: ViewStore): StreamPicture {
  const picture = useSharedValue(EMPTY_PICTURE);
  const matrix = useSharedValue(IDENTITY_MATRIX);

  useEffect(() => {
    // Reading a shared value would block until the UI thread answers.
    let currentMatrix = IDENTITY_MATRIX;
    const unsubscribe = viewStore.subscribe((view, previous) => {
      if (view.frame !== previous.frame) picture.set(view.frame?.picture ?? EMPTY_PICTURE);
      const sourceBounds = selectSourceBounds(view);
      if (!view.frame || !sourceBounds) return;
      const nextMatrix = getFrameMatrix(view.frame, sourceBounds);
      if (!shallow(nextMatrix, currentMatrix)) matrix.set(nextMatrix);
      currentMatrix = nextMatrix;
    });
    return () => {
      unsubscribe();
      picture.set(EMPTY_PICTURE);
    };
  }, [viewStore, picture, matrix]);

  return { picture, matrix };
}

function getFrameMatrix({ region, size }: PresentedFrame, sourceBounds: Rectangle): number[] {
  const { x, y } = mapToView(sourceBounds, region);
  const scaleX = (region.width * sourceBounds.width) / size.width;
  const scaleY = (region.height * sourceBounds.height) / size.height;
  return [scaleX, 0, x, 0, scaleY, y, 0, 0, 1];
}
