import type { Size, Viewport } from '@nibwire/protocol';

/** Returns a viewport of `size` that shows the whole source. */
export function createViewport({ width, height }: Size): Viewport {
  return { width, height, region: { x: 0, y: 0, width: 1, height: 1 } };
}
