import { setImmediate as waitForImmediate } from 'node:timers/promises';

import { getSkiaExports } from '@shopify/react-native-skia/lib/commonjs/headless';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb';

import { createEncodedImage } from '@/stream/createEncodedImage';
import type { Graphics, SkiaApi } from '@/stream/types';

/** Skia's headless mode: CanvasKit, in WebAssembly, on the calling thread. */
export async function createNodeGraphics(): Promise<Graphics> {
  await LoadSkiaWeb();
  // Each build of the package declares the same types again.
  const skia = getSkiaExports().Skia as unknown as SkiaApi;
  return {
    skia,
    decodeImage: (bytes) => Promise.resolve(createEncodedImage(skia, bytes)),
    waitForUiFrame: () => waitForImmediate(),
  };
}
