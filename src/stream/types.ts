import type { Rectangle, Size } from '@nibwire/protocol';
import type { SkPicture } from '@shopify/react-native-skia';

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
