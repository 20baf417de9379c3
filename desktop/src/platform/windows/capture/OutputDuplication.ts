import { containsRectangle, type Rectangle } from '@nibwire/protocol';

import type { CapturedImage } from '../../types';
import { checkResult } from '../bindings/com';
import { IID_ID3D11Texture2D } from '../bindings/d3d11';
import {
  DXGI_ERROR_WAIT_TIMEOUT,
  IDXGIOutput1,
  IDXGIOutputDuplication,
  IID_IDXGIOutput1,
} from '../bindings/dxgi';
import { convertRect, createEmptyRect, type Output, type Pointer } from '../bindings/windef';
import { ComReferences } from './ComReferences';
import {
  getTextureSize,
  isRotated,
  mapTextureRectToDesktop,
  type OutputGeometry,
} from './outputGeometry';
import { readChangedRects } from './readChangedRects';
import { StagingTexture } from './StagingTexture';

/** Keeps a staging texture equal to one display. */
export class OutputDuplication {
  private readonly geometry: OutputGeometry;
  private readonly stagingTexture: StagingTexture;
  private readonly duplication: Pointer;
  private hasFrame = false;

  /** `references` owns the COM objects that this one creates. */
  constructor(references: ComReferences, adapter: Pointer, output: Pointer) {
    const output1 = references.queryInterface(output, IID_IDXGIOutput1);
    const description = { DesktopCoordinates: createEmptyRect(), Rotation: 0 };
    checkResult('GetDesc', IDXGIOutput1.GetDesc(output1, description));
    this.geometry = {
      bounds: convertRect(description.DesktopCoordinates),
      rotation: description.Rotation,
    };
    this.stagingTexture = new StagingTexture(references, adapter, getTextureSize(this.geometry));
    this.duplication = references.createObject('DuplicateOutput', (duplication) =>
      IDXGIOutput1.DuplicateOutput(output1, this.stagingTexture.device, duplication),
    );
  }

  /** Returns the desktop regions that changed since the previous call, without waiting. */
  readChanges(): Rectangle[] {
    const info = { AccumulatedFrames: 0, TotalMetadataBufferSize: 0 };
    const resource: Output<Pointer> = [0n];
    const result = IDXGIOutputDuplication.AcquireNextFrame(this.duplication, 0, info, resource);
    if (result === DXGI_ERROR_WAIT_TIMEOUT) return [];
    checkResult('AcquireNextFrame', result);

    const frameReferences = new ComReferences();
    frameReferences.adoptObject(resource[0]);
    try {
      if (info.AccumulatedFrames === 0) return [];
      const texture = frameReferences.queryInterface(resource[0], IID_ID3D11Texture2D);
      return this.copyChanges(texture, info.TotalMetadataBufferSize);
    } finally {
      frameReferences.releaseAll();
      // If this fails, so does the next AcquireNextFrame.
      IDXGIOutputDuplication.ReleaseFrame(this.duplication);
    }
  }

  /** Returns null before the first frame, on a rotated display, and for a region that leaves it. */
  captureRegion(region: Rectangle): CapturedImage | null {
    const { bounds } = this.geometry;
    const containsRegion = containsRectangle(bounds, region);
    if (!this.hasFrame || isRotated(this.geometry) || !containsRegion) return null;
    return this.stagingTexture.readRegion({
      ...region,
      x: region.x - bounds.x,
      y: region.y - bounds.y,
    });
  }

  private copyChanges(texture: Pointer, metadataByteCount: number): Rectangle[] {
    const { width, height } = getTextureSize(this.geometry);
    const rects =
      this.hasFrame && metadataByteCount > 0
        ? readChangedRects(this.duplication, metadataByteCount)
        : [{ left: 0, top: 0, right: width, bottom: height }];
    this.hasFrame = true;
    for (const rect of rects) this.stagingTexture.copyRect(texture, rect);
    return rects.map((rect) => mapTextureRectToDesktop(rect, this.geometry));
  }
}
