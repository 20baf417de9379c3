import type { Size } from '@nibwire/protocol';

const RGB_BYTES_PER_PIXEL = 3;

/** The encoders' input: red, green and blue bytes without row padding, written in order. */
export class RgbImage implements Size {
  readonly width: number;
  readonly height: number;
  readonly pixels: Buffer;
  private readonly view: DataView;
  private byteOffset = 0;

  constructor({ width, height }: Size) {
    // `appendRow` writes four bytes for each pixel, and the next pixel overwrites the fourth.
    const bytes = Buffer.allocUnsafe(width * height * RGB_BYTES_PER_PIXEL + 1);
    this.width = width;
    this.height = height;
    this.pixels = bytes.subarray(0, -1);
    this.view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  }

  /** Appends `width` 0x__RRGGBB values of `input`, from `startIndex`. */
  appendRow(input: Int32Array, startIndex = 0): void {
    const { view, width, byteOffset } = this;
    for (let x = 0; x < width; x++) {
      view.setInt32(byteOffset + x * RGB_BYTES_PER_PIXEL, (input[startIndex + x] ?? 0) << 8);
    }
    this.byteOffset += width * RGB_BYTES_PER_PIXEL;
  }
}
