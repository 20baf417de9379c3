import { Skia, type SkImage } from '@shopify/react-native-skia';
import {
  createWorkletRuntime,
  runOnRuntimeAsync,
  scheduleOnRN,
  scheduleOnUI,
} from 'react-native-worklets';

import { createEncodedImage } from '@/stream/createEncodedImage';
import type { Graphics } from '@/stream/types';

/** Skia decodes a smaller image when it draws it, faster than a call to another runtime returns. */
const MIN_BACKGROUND_PIXEL_COUNT = 128 * 128;

export function createNativeGraphics(): Graphics {
  const decoderRuntime = createWorkletRuntime({ name: 'frameDecoder' });

  return {
    skia: Skia,
    async decodeImage(bytes) {
      const encodedImage = createEncodedImage(Skia, bytes);
      const pixelCount = encodedImage.width() * encodedImage.height();
      if (pixelCount < MIN_BACKGROUND_PIXEL_COUNT) return encodedImage;
      try {
        return await runOnRuntimeAsync(decoderRuntime, rasterizeImage, encodedImage);
      } finally {
        encodedImage.dispose();
      }
    },
    waitForUiFrame: () => new Promise((resolve) => scheduleOnUI(resolveAfterUiFrame, resolve)),
  };
}

function rasterizeImage(encodedImage: SkImage): SkImage {
  'worklet';
  const image = encodedImage.makeNonTextureImage();
  if (!image) throw new Error('encodedImage has corrupt pixel data');
  return image;
}

function resolveAfterUiFrame(resolve: () => void): void {
  'worklet';
  // Reanimated updates Skia after a frame's callbacks, so only the second callback follows it.
  requestAnimationFrame(() => requestAnimationFrame(() => scheduleOnRN(resolve)));
}
