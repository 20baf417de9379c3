import type { SkImage } from '@shopify/react-native-skia';

import type { SkiaApi } from './types';

/** On Android this reads only the header: the pixels are decoded when they are first needed. */
export function createEncodedImage(skia: SkiaApi, bytes: Uint8Array): SkImage {
  // `fromBytes` reads the whole ArrayBuffer of a view, so `bytes` is copied into one of its own.
  const data = skia.Data.fromBytes(new Uint8Array(bytes));
  const image = skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) throw new Error(`${bytes.length} bytes are not a PNG or JPEG image`);
  return image;
}
