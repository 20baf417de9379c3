import type { Reference } from '../../desktop/src/platform/macos/native/types';
import type { ObjectHeap } from './ObjectHeap';
import type { FakeDisplay, FakeFunctions, MacState } from './types';

/** The value of every byte of a captured image. */
const PIXEL_BYTE = 0xab;

export function createFakeDisplayFunctions(state: MacState, heap: ObjectHeap): FakeFunctions {
  function getDisplay(displayId: number): FakeDisplay {
    const display = state.displays.find(({ id }) => id === displayId);
    if (!display) throw new Error(`unknown displayId ${displayId}`);
    return display;
  }

  return {
    CGGetOnlineDisplayList(_capacity, displayIds, displayCount) {
      Object.assign(
        displayIds,
        state.displays.map(({ id }) => id),
      );
      displayCount[0] = state.displays.length;
      return 0;
    },
    CGMainDisplayID: () => state.displays[0]?.id ?? 0,
    CGDisplayBounds: (displayId) => getDisplay(displayId).bounds,
    CGDisplayMirrorsDisplay: (displayId) => getDisplay(displayId).mirroredDisplayId ?? 0,
    CGDisplayCopyDisplayMode: (displayId) => heap.createObject(getDisplay(displayId)),
    CGDisplayModeGetPixelWidth: (mode) => heap.getValue<FakeDisplay>(mode).pixelWidth,
    CGDisplayModeGetWidth: (mode) => heap.getValue<FakeDisplay>(mode).bounds.width,
  };
}

export function createFakeCaptureFunctions(state: MacState, heap: ObjectHeap): FakeFunctions {
  const getContext = (context: Reference): { pixels: Buffer } => heap.getValue(context);

  return {
    CGWindowListCreateImage(region, listOption, _windowId, imageOption) {
      state.captures.push({ region, listOption, imageOption });
      return heap.createObject('image');
    },
    CGColorSpaceCreateWithName: (name) => heap.createObject(heap.getValue(name)),
    CGBitmapContextCreate(pixels, width, height, bitsPerComponent, bytesPerRow, space, bitmapInfo) {
      if (pixels.byteLength < bytesPerRow * height) throw new Error('pixels is too small');
      const format = { bitsPerComponent, bitmapInfo, colorSpace: heap.getValue<string>(space) };
      return heap.createObject({ pixels, width, height, bytesPerRow, ...format });
    },
    CGContextSetBlendMode(context, blendMode) {
      Object.assign(getContext(context), { blendMode });
    },
    CGContextDrawImage(context, destination, image) {
      heap.getValue(image);
      const { pixels, ...bitmap } = getContext(context);
      pixels.fill(PIXEL_BYTE);
      state.drawnBitmaps.push({ ...bitmap, destination });
    },
  };
}
