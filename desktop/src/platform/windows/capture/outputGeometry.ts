import type { Rectangle, Size } from '@nibwire/protocol';

import {
  DXGI_MODE_ROTATION_ROTATE90,
  DXGI_MODE_ROTATION_ROTATE180,
  DXGI_MODE_ROTATION_ROTATE270,
} from '../bindings/dxgi';
import { convertRect, type Rect } from '../bindings/windef';

/** An output's texture keeps the panel's own orientation, however Windows rotates the display. */
export interface OutputGeometry {
  /** In desktop coordinates. */
  bounds: Rectangle;
  /** A DXGI_MODE_ROTATION. */
  rotation: number;
}

export function isRotated({ rotation }: OutputGeometry): boolean {
  return rotation >= DXGI_MODE_ROTATION_ROTATE90;
}

export function getTextureSize({ bounds: { width, height }, rotation }: OutputGeometry): Size {
  const isTransposed =
    rotation === DXGI_MODE_ROTATION_ROTATE90 || rotation === DXGI_MODE_ROTATION_ROTATE270;
  return isTransposed ? { width: height, height: width } : { width, height };
}

export function mapTextureRectToDesktop(rect: Rect, geometry: OutputGeometry): Rectangle {
  const { x, y, width, height } = convertRect(rotateRect(rect, geometry));
  return { x: geometry.bounds.x + x, y: geometry.bounds.y + y, width, height };
}

function rotateRect(rect: Rect, { bounds: { width, height }, rotation }: OutputGeometry): Rect {
  const { left, top, right, bottom } = rect;
  switch (rotation) {
    case DXGI_MODE_ROTATION_ROTATE90:
      return { left: width - bottom, top: left, right: width - top, bottom: right };
    case DXGI_MODE_ROTATION_ROTATE180:
      return {
        left: width - right,
        top: height - bottom,
        right: width - left,
        bottom: height - top,
      };
    case DXGI_MODE_ROTATION_ROTATE270:
      return { left: top, top: height - right, right: bottom, bottom: height - left };
    default:
      return rect;
  }
}
