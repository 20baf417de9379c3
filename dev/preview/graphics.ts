import { Skia } from '@shopify/react-native-skia';

import { createEncodedImage } from '@/stream/createEncodedImage';
import type { Graphics } from '@/stream/types';

/** Import this module only after `LoadSkiaWeb` has resolved. */
export function createPreviewGraphics(): Graphics {
  return {
    skia: Skia,
    decodeImage(bytes) {
      const encodedImage = createEncodedImage(Skia, bytes);
      return Promise.resolve(encodedImage);
    },
    async waitForUiFrame() {
      await new Promise(requestAnimationFrame);
      await new Promise(requestAnimationFrame);
    },
  };
}
