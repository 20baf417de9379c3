import type { Size } from '@nibwire/protocol';

/** Converts a size in desktop units to physical pixels, at least 1 on each side. */
export function getPixelSize({ bounds, pixelRatio }: { bounds: Size; pixelRatio: number }): Size {
  return {
    width: Math.max(1, Math.round(bounds.width * pixelRatio)),
    height: Math.max(1, Math.round(bounds.height * pixelRatio)),
  };
}
