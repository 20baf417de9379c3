import type { Rectangle } from '@nibwire/protocol';

import {
  BYTES_PER_PIXEL,
  type CapturedImage,
  type ScreenCapturer,
} from '../../desktop/src/platform/types';

type RegionRenderer = ScreenCapturer['captureRegion'];

const GREY_LEVEL = 0x80;

function renderGreyRegion(region: Rectangle, pixelRatio: number): CapturedImage {
  const width = region.width * pixelRatio;
  const height = region.height * pixelRatio;
  const bytesPerRow = width * BYTES_PER_PIXEL;
  return { width, height, bytesPerRow, pixels: Buffer.alloc(bytesPerRow * height, GREY_LEVEL) };
}

/** Captures a uniformly grey screen until `setRenderer` is called. */
export class FakeCapturer implements ScreenCapturer {
  private renderRegion: RegionRenderer = renderGreyRegion;
  private captureError: Error | null = null;
  private onChange: ((regions: Rectangle[]) => void) | null = null;

  captureRegion(region: Rectangle, pixelRatio: number): CapturedImage {
    if (this.captureError) throw this.captureError;
    return this.renderRegion(region, pixelRatio);
  }

  readonly watchChanges = (onChange: (regions: Rectangle[]) => void): void => {
    this.onChange = onChange;
  };

  close(): void {
    this.onChange = null;
  }

  setRenderer(renderRegion: RegionRenderer): void {
    this.renderRegion = renderRegion;
  }

  reportChange(region: Rectangle): void {
    this.onChange?.([region]);
  }

  /** `captureRegion` throws `error` until it is set to null. */
  setCaptureError(error: Error | null): void {
    this.captureError = error;
  }
}
