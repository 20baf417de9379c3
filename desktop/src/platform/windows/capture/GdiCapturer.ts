import type { Rectangle, Size } from '@nibwire/protocol';
import koffi from 'koffi';

import { BYTES_PER_PIXEL, type CapturedImage } from '../../types';
import {
  BitBlt,
  BITMAPINFOHEADER,
  CreateCompatibleDC,
  CreateDIBSection,
  DeleteDC,
  DeleteObject,
  DIB_RGB_COLORS,
  GdiFlush,
  GetDC,
  ReleaseDC,
  SelectObject,
  SRCCOPY,
} from '../bindings/gdi';
import { GetLastError } from '../bindings/processes';
import type { Output, Pointer } from '../bindings/windef';

interface Bitmap extends CapturedImage {
  handle: Pointer;
}

/** Copies the screen into a bitmap whose memory JavaScript reads directly. */
export class GdiCapturer {
  private readonly memoryContext = CreateCompatibleDC(null) ?? throwLastError('CreateCompatibleDC');
  private bitmap: Bitmap | null = null;

  /** Throws on the secure desktop: the lock screen and User Account Control prompts. */
  captureRegion({ x, y, width, height }: Rectangle): CapturedImage {
    const { pixels, bytesPerRow } = this.reserveBitmap({ width, height });
    // A screen context does not survive a desktop switch, so each capture gets its own.
    const screenContext = GetDC(null) ?? throwLastError('GetDC');
    try {
      if (!BitBlt(this.memoryContext, 0, 0, width, height, screenContext, x, y, SRCCOPY)) {
        throwLastError('BitBlt');
      }
      GdiFlush();
    } finally {
      ReleaseDC(null, screenContext);
    }
    return { width, height, bytesPerRow, pixels };
  }

  close(): void {
    // A bitmap cannot be deleted while it is selected into a context.
    DeleteDC(this.memoryContext);
    if (this.bitmap) DeleteObject(this.bitmap.handle);
    this.bitmap = null;
  }

  /** The bitmap only grows, so captures of varying size allocate nothing. */
  private reserveBitmap({ width, height }: Size): Bitmap {
    const previous = this.bitmap;
    if (previous && previous.width >= width && previous.height >= height) return previous;
    this.bitmap = createBitmap({
      width: Math.max(width, previous?.width ?? 0),
      height: Math.max(height, previous?.height ?? 0),
    });
    SelectObject(this.memoryContext, this.bitmap.handle);
    if (previous) DeleteObject(previous.handle);
    return this.bitmap;
  }
}

function createBitmap({ width, height }: Size): Bitmap {
  const header = {
    biSize: BITMAPINFOHEADER.size,
    biWidth: width,
    biHeight: -height,
    biPlanes: 1,
    biBitCount: 8 * BYTES_PER_PIXEL,
  };
  const bits: Output<Pointer> = [0n];
  const handle =
    CreateDIBSection(null, header, DIB_RGB_COLORS, bits, null, 0) ??
    throwLastError('CreateDIBSection');
  const bytesPerRow = width * BYTES_PER_PIXEL;
  const pixels = Buffer.from(koffi.view(bits[0], bytesPerRow * height));
  return { handle, width, height, bytesPerRow, pixels };
}

function throwLastError(functionName: string): never {
  throw new Error(`${functionName} failed with Windows error ${GetLastError()}`);
}
