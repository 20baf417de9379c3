import { Skia, type SkImage } from '@shopify/react-native-skia';
import {
  createWorkletRuntime,
  runOnRuntimeAsync,
  scheduleOnRN,
  scheduleOnUI,
} from 'react-native-worklets';

import { createEncodedImage } from '@/stream/createEncodedImage';
import type { Graphics } from '@/stream/types';

/** A smaller image decodes in less time than a round trip to another runtime takes. */
const MIN_BACKGROUND_PIXEL_COUNT = 128 * 128;

export function createNativeGraphics(): Graphics {
  const decoderRuntime = createWorkletRuntime({ name: 'frameDecoder', enableEventLoop: false });

  return {
    skia: Skia,
    async decodeImage(bytes) {
      const encodedImage = createEncodedImage(Skia, bytes);
      const pixelCount = encodedImage.width() * encodedImage.height();
      try {
        return pixelCount < MIN_BACKGROUND_PIXEL_COUNT
          ? rasterizeImage(encodedImage)
          : await runOnRuntimeAsync(decoderRuntime, rasterizeImage, encodedImage);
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
