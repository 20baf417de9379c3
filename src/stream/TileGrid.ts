import type { Rectangle, Size } from '@nibwire/protocol';
import type { SkCanvas, SkPicture, SkPictureRecorder } from '@shopify/react-native-skia';

import { Tile } from './Tile';
import type { Patch, SkiaApi } from './types';

const TILE_SIDE_PX = 256;
const PADDING_PX = 1;
const MAX_CHANGED_TILE_COUNT = 4;

/** The picture's pixels in tiles, so that a small change copies and uploads only its own tile. */
export class TileGrid {
  private readonly tiles = new Map<number, Tile>();
  private readonly recorder: SkPictureRecorder;
  private readonly columnCount: number;
  /** Every tile as it once was. `changedTiles` are drawn over it, which takes few calls a frame. */
  private basePicture: SkPicture | null = null;
  private readonly changedTiles = new Set<Tile>();

  constructor(
    private readonly skia: SkiaApi,
    private readonly size: Size,
  ) {
    this.recorder = skia.PictureRecorder();
    this.columnCount = Math.ceil(size.width / TILE_SIDE_PX);
  }

  drawPatch(patch: Patch, clip: Rectangle): void {
    const { x, y, width, height } = this.padWithinPicture(clip);
    for (let row = Math.floor(y / TILE_SIDE_PX); row * TILE_SIDE_PX < y + height; row++) {
      for (let column = Math.floor(x / TILE_SIDE_PX); column * TILE_SIDE_PX < x + width; column++) {
        const tile = this.getTile(column, row);
        tile.drawPatch(patch, clip);
        this.changedTiles.add(tile);
      }
    }
  }

  drawTiles(canvas: SkCanvas): void {
    if (this.changedTiles.size > MAX_CHANGED_TILE_COUNT) this.recordBasePicture();
    if (this.basePicture) canvas.drawPicture(this.basePicture);
    for (const tile of this.changedTiles) canvas.drawPicture(tile.getPicture(this.recorder));
  }

  padWithinPicture(bounds: Rectangle): Rectangle {
    const x = Math.max(bounds.x - PADDING_PX, 0);
    const y = Math.max(bounds.y - PADDING_PX, 0);
    const right = Math.min(bounds.x + bounds.width + PADDING_PX, this.size.width);
    const bottom = Math.min(bounds.y + bounds.height + PADDING_PX, this.size.height);
    return { x, y, width: right - x, height: bottom - y };
  }

  dispose(): void {
    for (const tile of this.tiles.values()) tile.dispose();
    this.basePicture?.dispose();
    this.recorder.dispose();
  }

  private recordBasePicture(): void {
    const pictures = Array.from(this.tiles.values(), (tile) => tile.getPicture(this.recorder));
    const canvas = this.recorder.beginRecording();
    for (const picture of pictures) canvas.drawPicture(picture);
    this.basePicture?.dispose();
    this.basePicture = this.recorder.finishRecordingAsPicture();
    this.changedTiles.clear();
  }

  private getTile(column: number, row: number): Tile {
    const tileIndex = row * this.columnCount + column;
    let tile = this.tiles.get(tileIndex);
    if (!tile) {
      const origin = { x: column * TILE_SIDE_PX, y: row * TILE_SIDE_PX };
      const bounds = { ...origin, width: TILE_SIDE_PX, height: TILE_SIDE_PX };
      tile = new Tile(this.skia, bounds, this.padWithinPicture(bounds));
      this.tiles.set(tileIndex, tile);
    }
    return tile;
  }
}
