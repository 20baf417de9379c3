import type { Rectangle, Size } from '@nibwire/protocol';
import type { Skia, SkImage, SkPicture } from '@shopify/react-native-skia';

export type SkiaApi = typeof Skia;

export interface Graphics {
  skia: SkiaApi;
  /** Decodes a PNG or JPEG, a large one on a thread of its own. The caller disposes the image. */
  decodeImage(bytes: Uint8Array): Promise<SkImage>;
  /** Resolves when the UI thread has drawn with every shared value that was set before the call. */
  waitForUiFrame(): Promise<void>;
}

/** A decoded rectangle of a frame. `image` is stretched to `bounds`. */
export interface Patch {
  image: SkImage;
  bounds: Rectangle;
}

export interface PresentedFrame {
  /** Draws from (0, 0) to `size`. The compositor disposes it after it has been replaced. */
  picture: SkPicture;
  size: Size;
  /** The part of the source that `picture` covers, in fractions of the source's size. */
  region: Rectangle;
  sourceRevision: number;
  /** The last pen sample that the computer injected before it captured this frame. */
  penTimestamp: number | null;
}
