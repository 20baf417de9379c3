import koffi, { type TypeObject } from 'koffi';

import { checkResult } from '../bindings/com';
import { DXGI_OUTDUPL_MOVE_RECT, IDXGIOutputDuplication, type MoveRect } from '../bindings/dxgi';
import { RECT, type Output, type Pointer, type Rect } from '../bindings/windef';

/** Returns the move destinations and dirty rectangles of the acquired frame, in texture pixels. */
export function readChangedRects(duplication: Pointer, metadataByteCount: number): Rect[] {
  const buffer = Buffer.alloc(metadataByteCount);

  function readMetadata<Item>(
    methodName: 'GetFrameMoveRects' | 'GetFrameDirtyRects',
    itemType: TypeObject,
  ): Item[] {
    const byteCount: Output<number> = [0];
    checkResult(
      methodName,
      IDXGIOutputDuplication[methodName](duplication, buffer.length, buffer, byteCount),
    );
    return Array.from(
      { length: byteCount[0] / itemType.size },
      (_, index) => koffi.decode(buffer, index * itemType.size, itemType) as Item,
    );
  }

  const moveRects = readMetadata<MoveRect>('GetFrameMoveRects', DXGI_OUTDUPL_MOVE_RECT);
  const dirtyRects = readMetadata<Rect>('GetFrameDirtyRects', RECT);
  return [...moveRects.map((moveRect) => moveRect.DestinationRect), ...dirtyRects];
}
