import { Skia } from '@shopify/react-native-skia';

import { createEncodedImage } from '@/stream/createEncodedImage';
import type { Graphics } from '@/stream/types';

/** Import this module only after `LoadSkiaWeb` has resolved. */
export function createPreviewGraphics(): Graphics {
  return {
    skia: Skia,
    decodeImage: (bytes) => Promise.resolve(createEncodedImage(Skia, bytes)),
    async waitForUiFrame() {
      await new Promise(requestAnimationFrame);
      await new Promise(requestAnimationFrame);
    },
  };
}
