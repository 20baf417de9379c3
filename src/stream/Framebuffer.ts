import { intersectRectangles, type Rectangle, type Size } from '@nibwire/protocol';
import type { SkPicture, SkPictureRecorder } from '@shopify/react-native-skia';

import { drawPatch } from './drawPatch';
import { subtractRectangle } from './subtractRectangle';
import { TileGrid } from './TileGrid';
import type { Patch, SkiaApi } from './types';

const MAX_OVERLAY_PART_COUNT = 32;

interface Overlay extends Patch {
  /** What no later patch has covered. */
  visibleParts: Rectangle[];
}

/**
 * The current picture. Lossless patches are copied into tiles. A lossy patch is soon replaced, so
 * it stays an overlay that the GPU scales. Owns the images that it is given.
 */
export class Framebuffer {
  private readonly tileGrid: TileGrid;
  private readonly recorder: SkPictureRecorder;
  private overlays: Overlay[] = [];

  constructor(
    skia: SkiaApi,
    readonly size: Size,
  ) {
    this.tileGrid = new TileGrid(skia, size);
    this.recorder = skia.PictureRecorder();
  }

  addLosslessPatch(patch: Patch): void {
    this.coverOverlays(patch.bounds);
    this.copyToTiles(patch, [patch.bounds]);
    this.copyAdjacentOverlayPixels(patch.bounds);
  }

  addLossyPatch(patch: Patch): void {
    this.coverOverlays(patch.bounds);
    this.overlays.push({ ...patch, visibleParts: [patch.bounds] });
  }

  /** The caller disposes the picture. Later patches do not change it. */
  recordPicture(): SkPicture {
    this.flattenOldestOverlays();
    const canvas = this.recorder.beginRecording();
    this.tileGrid.drawTiles(canvas);
    for (const overlay of this.overlays) {
      for (const part of overlay.visibleParts) drawPatch(canvas, overlay, part);
    }
    return this.recorder.finishRecordingAsPicture();
  }

  dispose(): void {
    for (const { image } of this.overlays) image.dispose();
    this.tileGrid.dispose();
    this.recorder.dispose();
  }

  private coverOverlays(bounds: Rectangle): void {
    for (const overlay of this.overlays) {
      overlay.visibleParts = overlay.visibleParts.flatMap((part) =>
        subtractRectangle(part, bounds),
      );
      if (overlay.visibleParts.length === 0) overlay.image.dispose();
    }
    this.overlays = this.overlays.filter(({ visibleParts }) => visibleParts.length > 0);
  }

  /** Linear filtering reads the tiles' pixels just outside `bounds`, even under an overlay. */
  private copyAdjacentOverlayPixels(bounds: Rectangle): void {
    const paddedBounds = this.tileGrid.padWithinPicture(bounds);
    for (const overlay of this.overlays) {
      for (const part of overlay.visibleParts) {
        const edge = intersectRectangles(part, paddedBounds);
        if (edge) this.tileGrid.drawPatch(overlay, edge);
      }
    }
  }

  private flattenOldestOverlays(): void {
    while (
      this.overlays.flatMap(({ visibleParts }) => visibleParts).length > MAX_OVERLAY_PART_COUNT
    ) {
      const oldest = this.overlays.shift();
      if (oldest) this.copyToTiles(oldest, oldest.visibleParts);
    }
  }

  private copyToTiles(patch: Patch, parts: Rectangle[]): void {
    for (const part of parts) this.tileGrid.drawPatch(patch, part);
    patch.image.dispose();
  }
}
