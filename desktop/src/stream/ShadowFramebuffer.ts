import { uniteRectangles, type Point, type Rectangle, type Size } from '@nibwire/protocol';

import type { CapturedImage } from '../platform/types';
import type { PixelGrid } from './types';

const BYTES_PER_PIXEL = 4;
/** Changed rows with fewer unchanged rows between them form one rectangle. */
const MIN_ROW_GAP = 32;

/** A copy of the captured pixels, against which each new capture is compared. */
export class ShadowFramebuffer implements PixelGrid {
  readonly pixels: Int32Array;
  private readonly bytes: Buffer;

  constructor(readonly size: Size) {
    this.pixels = new Int32Array(size.width * size.height);
    this.bytes = Buffer.from(this.pixels.buffer);
  }

  /** Copies `image` to `origin` and returns rectangles that contain every pixel that changed. */
  updatePixels(image: CapturedImage, origin: Point): Rectangle[] {
    const { buffer, byteOffset, length } = image.pixels;
    const imageView = new DataView(buffer, byteOffset, length);
    const dirtyRectangles: Rectangle[] = [];
    for (let row = 0; row < image.height; row++) {
      const span = this.updateRow(image, imageView, origin, row);
      if (!span) continue;
      const previous = dirtyRectangles.at(-1);
      if (previous && span.y - (previous.y + previous.height) < MIN_ROW_GAP) {
        dirtyRectangles[dirtyRectangles.length - 1] = uniteRectangles(previous, span);
      } else {
        dirtyRectangles.push(span);
      }
    }
    return dirtyRectangles;
  }

  /** Returns the span from the first to the last changed pixel, or null when none changed. */
  private updateRow(
    image: CapturedImage,
    imageView: DataView,
    origin: Point,
    row: number,
  ): Rectangle | null {
    const { pixels, bytes } = this;
    const y = origin.y + row;
    const pixelIndex = y * this.size.width + origin.x;
    const rowByteCount = image.width * BYTES_PER_PIXEL;
    const start = pixelIndex * BYTES_PER_PIXEL;
    const imageStart = row * image.bytesPerRow;
    const imageEnd = imageStart + rowByteCount;
    if (image.pixels.compare(bytes, start, start + rowByteCount, imageStart, imageEnd) === 0) {
      return null;
    }

    const isUnchanged = (column: number): boolean =>
      imageView.getInt32(imageStart + column * BYTES_PER_PIXEL, true) ===
      pixels[pixelIndex + column];
    let left = 0;
    while (isUnchanged(left)) left++;
    let right = image.width;
    while (isUnchanged(right - 1)) right--;
    image.pixels.copy(bytes, start, imageStart, imageEnd);
    return { x: origin.x + left, y, width: right - left, height: 1 };
  }
}
