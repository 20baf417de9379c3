import type { Rectangle } from '@nibwire/protocol';
import type { SkCanvas, SkPicture, SkPictureRecorder, SkSurface } from '@shopify/react-native-skia';

import { drawPatch } from './drawPatch';
import type { Patch, SkiaApi } from './types';

/** The pixels of one part of the picture, which the GPU holds as one texture. */
export class Tile {
  private readonly surface: SkSurface;
  private readonly canvas: SkCanvas;
  private picture: SkPicture | null = null;

  /** `paddedBounds` adds the neighbouring pixels that linear filtering reads at the edges. */
  constructor(
    skia: SkiaApi,
    private readonly bounds: Rectangle,
    private readonly paddedBounds: Rectangle,
  ) {
    const { x, y, width, height } = paddedBounds;
    const surface = skia.Surface.Make(width, height);
    if (!surface) throw new Error(`cannot allocate a ${width}×${height} surface`);
    this.surface = surface;
    this.canvas = surface.getCanvas();
    this.canvas.translate(-x, -y);
  }

  drawPatch(patch: Patch, clip: Rectangle): void {
    this.picture?.dispose();
    this.picture = null;
    drawPatch(this.canvas, patch, clip);
  }

  /** The picture is valid until the next `drawPatch`. */
  getPicture(recorder: SkPictureRecorder): SkPicture {
    if (this.picture) return this.picture;
    const image = this.surface.makeImageSnapshot();
    drawPatch(recorder.beginRecording(), { image, bounds: this.paddedBounds }, this.bounds);
    this.picture = recorder.finishRecordingAsPicture();
    // A picture holds its own reference to whatever was drawn into it.
    image.dispose();
    return this.picture;
  }

  dispose(): void {
    this.picture?.dispose();
    this.surface.dispose();
  }
}
