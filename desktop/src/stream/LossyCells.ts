import type { Rectangle, Size } from '@nibwire/protocol';

import { roundOutward } from './rectangles';

const CELL_SIDE_PX = 32;

/** Records which parts of the picture the device has only as JPEG, and since when. */
export class LossyCells {
  /** When each cell was last sent as JPEG; Infinity for a lossless cell. */
  private readonly sentAtMs: Float64Array;
  private readonly columnCount: number;
  private readonly rowCount: number;

  constructor(private readonly size: Size) {
    this.columnCount = Math.ceil(size.width / CELL_SIDE_PX);
    this.rowCount = Math.ceil(size.height / CELL_SIDE_PX);
    this.sentAtMs = new Float64Array(this.columnCount * this.rowCount).fill(Infinity);
  }

  addRectangle({ x, y, width, height }: Rectangle, sentAtMs: number): void {
    const cells = roundOutward(
      { x: x / CELL_SIDE_PX, y: y / CELL_SIDE_PX },
      { x: (x + width) / CELL_SIDE_PX, y: (y + height) / CELL_SIDE_PX },
    );
    this.fillCells(cells, sentAtMs);
  }

  /** Returns Infinity when the whole picture is lossless. */
  getOldestSentAtMs(): number {
    return this.sentAtMs.reduce((oldestMs, sentAtMs) => Math.min(oldestMs, sentAtMs));
  }

  /**
   * Removes and returns a rectangle of cells sent at or before `cutoffMs`. It has at least one cell
   * and otherwise at most `maxArea` pixels. Returns null when there is no such cell.
   */
  takeRectangle(cutoffMs: number, maxArea: number): Rectangle | null {
    const isDue = (sentAtMs: number): boolean => sentAtMs <= cutoffMs;
    const firstIndex = this.sentAtMs.findIndex(isDue);
    if (firstIndex < 0) return null;
    const maxCellCount = maxArea / CELL_SIDE_PX ** 2;
    const x = firstIndex % this.columnCount;
    const y = Math.floor(firstIndex / this.columnCount);

    let width = 1;
    const maxWidth = Math.min(this.columnCount - x, maxCellCount);
    while (width + 1 <= maxWidth && this.getRow(x + width, y, 1).every(isDue)) width++;
    let height = 1;
    const maxHeight = Math.min(this.rowCount - y, maxCellCount / width);
    while (height + 1 <= maxHeight && this.getRow(x, y + height, width).every(isDue)) height++;

    this.fillCells({ x, y, width, height }, Infinity);
    return {
      x: x * CELL_SIDE_PX,
      y: y * CELL_SIDE_PX,
      width: Math.min(width * CELL_SIDE_PX, this.size.width - x * CELL_SIDE_PX),
      height: Math.min(height * CELL_SIDE_PX, this.size.height - y * CELL_SIDE_PX),
    };
  }

  private fillCells({ x, y, width, height }: Rectangle, sentAtMs: number): void {
    for (let row = y; row < y + height; row++) this.getRow(x, row, width).fill(sentAtMs);
  }

  private getRow(firstColumn: number, row: number, cellCount: number): Float64Array {
    const start = row * this.columnCount + firstColumn;
    return this.sentAtMs.subarray(start, start + cellCount);
  }
}
