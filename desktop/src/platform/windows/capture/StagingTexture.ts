import type { Rectangle, Size } from '@nibwire/protocol';
import koffi from 'koffi';

import { BYTES_PER_PIXEL, type CapturedImage } from '../../types';
import { checkResult } from '../bindings/com';
import {
  D3D_DRIVER_TYPE_UNKNOWN,
  D3D11_CPU_ACCESS_READ,
  D3D11_MAP_READ,
  D3D11_SDK_VERSION,
  D3D11_USAGE_STAGING,
  D3D11CreateDevice,
  ID3D11Device,
  ID3D11DeviceContext,
} from '../bindings/d3d11';
import { DXGI_FORMAT_B8G8R8A8_UNORM } from '../bindings/dxgi';
import type { Output, Pointer, Rect } from '../bindings/windef';
import type { ComReferences } from './ComReferences';

/** A texture that the GPU writes and the CPU reads, on its own Direct3D device. */
export class StagingTexture {
  readonly device: Pointer;
  private readonly context: Pointer;
  private readonly texture: Pointer;
  private pixels = Buffer.alloc(0);

  constructor(references: ComReferences, adapter: Pointer, { width, height }: Size) {
    const context: Output<Pointer> = [0n];
    this.device = references.createObject('D3D11CreateDevice', (device) =>
      D3D11CreateDevice(
        adapter,
        D3D_DRIVER_TYPE_UNKNOWN,
        null,
        0,
        null,
        0,
        D3D11_SDK_VERSION,
        device,
        null,
        context,
      ),
    );
    this.context = references.adoptObject(context[0]);
    const description = {
      Width: width,
      Height: height,
      MipLevels: 1,
      ArraySize: 1,
      Format: DXGI_FORMAT_B8G8R8A8_UNORM,
      SampleDesc: { Count: 1 },
      Usage: D3D11_USAGE_STAGING,
      CPUAccessFlags: D3D11_CPU_ACCESS_READ,
    };
    this.texture = references.createObject('CreateTexture2D', (texture) =>
      ID3D11Device.CreateTexture2D(this.device, description, null, texture),
    );
  }

  /** Copies `rect` of `sourceTexture` to the same position in this texture. */
  copyRect(sourceTexture: Pointer, rect: Rect): void {
    const box = { ...rect, front: 0, back: 1 };
    ID3D11DeviceContext.CopySubresourceRegion(
      this.context,
      this.texture,
      0,
      rect.left,
      rect.top,
      0,
      sourceTexture,
      0,
      box,
    );
  }

  /** Copies the pixels out, because the GPU cannot write to a texture while it is mapped. */
  readRegion({ x, y, width, height }: Rectangle): CapturedImage {
    const bytesPerRow = width * BYTES_PER_PIXEL;
    const byteCount = bytesPerRow * height;
    if (this.pixels.length < byteCount) this.pixels = Buffer.alloc(byteCount);

    const mapped = { pData: 0n, RowPitch: 0 };
    checkResult(
      'Map',
      ID3D11DeviceContext.Map(this.context, this.texture, 0, D3D11_MAP_READ, 0, mapped),
    );
    const firstPixel = mapped.pData + BigInt(y * mapped.RowPitch + x * BYTES_PER_PIXEL);
    const source = Buffer.from(
      koffi.view(firstPixel, (height - 1) * mapped.RowPitch + bytesPerRow),
    );
    for (let row = 0; row < height; row++) {
      const sourceOffset = row * mapped.RowPitch;
      source.copy(this.pixels, row * bytesPerRow, sourceOffset, sourceOffset + bytesPerRow);
    }
    ID3D11DeviceContext.Unmap(this.context, this.texture, 0);

    return { width, height, bytesPerRow, pixels: this.pixels.subarray(0, byteCount) };
  }
}
