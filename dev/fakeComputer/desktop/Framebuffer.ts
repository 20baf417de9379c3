import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
import {
  containsRectangle,
  intersectRectangles,
  type Point,
  type Rectangle,
  uniteRectangles,
} from '@nibwire/protocol';

import { BYTES_PER_PIXEL, type CapturedImage } from '../../../desktop/src/platform/types';
import { FAKE_DISPLAY } from '../layout';

const BOUNDS = FAKE_DISPLAY.bounds;
const BYTES_PER_ROW = BOUNDS.width * BYTES_PER_PIXEL;

function getByteOffset({ x, y }: Point): number {
  return y * BYTES_PER_ROW + x * BYTES_PER_PIXEL;
}

/** Caches the pixels of FAKE_DISPLAY, and redraws only what was invalidated. */
export class Framebuffer {
  /** The extra row lets a view that ends at the bottom edge have a whole last row. */
  private readonly pixels = Buffer.alloc(BYTES_PER_ROW * (BOUNDS.height + 1));
  private dirtyRegion: Rectangle | null = BOUNDS;

  constructor(private readonly drawRegion: (context: SKRSContext2D, region: Rectangle) => void) {}

  invalidateRegion(region: Rectangle): void {
    const union = uniteRectangles(region, this.dirtyRegion ?? region);
    this.dirtyRegion = intersectRectangles(union, BOUNDS);
  }

  readRegion(region: Rectangle, pixelRatio: number): CapturedImage {
    const isCached = pixelRatio === 1 && containsRectangle(BOUNDS, region);
    if (!isCached) return this.renderRegion(region, pixelRatio);
    this.redrawDirtyRegion();
    const offset = getByteOffset(region);
    const pixels = this.pixels.subarray(offset, offset + region.height * BYTES_PER_ROW);
    return { width: region.width, height: region.height, bytesPerRow: BYTES_PER_ROW, pixels };
  }

  private redrawDirtyRegion(): void {
    if (!this.dirtyRegion) return;
    const { pixels, height, bytesPerRow } = this.renderRegion(this.dirtyRegion, 1);
    const offset = getByteOffset(this.dirtyRegion);
    for (let row = 0; row < height; row++) {
      pixels.copy(
        this.pixels,
        offset + row * BYTES_PER_ROW,
        row * bytesPerRow,
        (row + 1) * bytesPerRow,
      );
    }
    this.dirtyRegion = null;
  }

  private renderRegion(region: Rectangle, pixelRatio: number): CapturedImage {
    const width = region.width * pixelRatio;
    const height = region.height * pixelRatio;
    const canvas = createCanvas(width, height);
    const context = canvas.getContext('2d');
    context.scale(pixelRatio, pixelRatio);
    context.translate(-region.x, -region.y);
    this.drawRegion(context, region);
    // Reversing the bytes of each RGBA pixel gives ABGR, which is BGRx from the second byte on.
    const pixels = Buffer.from(canvas.data()).swap32().copyWithin(0, 1);
    return { width, height, pixels, bytesPerRow: width * BYTES_PER_PIXEL };
  }
}
