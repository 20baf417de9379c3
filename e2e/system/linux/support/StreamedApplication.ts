import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import type { Point, Rectangle } from '@nibwire/protocol';
import { expect } from '@playwright/test';

import { waitUntil } from '../../../../dev/testing/waitUntil';
import {
  captureDesktop,
  decodeImage,
  findColorBounds,
  createColorPredicate,
  PAGE_COLOR,
  type ColorPredicate,
} from '../../../../dev/xorg/images';
import type { DrawingApplication } from '../../../../dev/xorg/types';
import { RESOLUTIONS } from '../../../../dev/xorg/xorgConfiguration';
import type { XorgDesktop } from '../../../../dev/xorg/XorgDesktop';
import type { Canvas } from '../../../support/Canvas';

const TIMEOUT_MS = 30_000;

/** A real application, as the user sees it in the app's Canvas. */
export class StreamedApplication {
  /** In desktop coordinates. */
  sourceBounds: Rectangle = { x: 0, y: 0, ...RESOLUTIONS['1080p'] };

  constructor(
    readonly application: DrawingApplication,
    private readonly desktop: XorgDesktop,
    private readonly canvas: Canvas,
  ) {}

  get documentName() {
    return path.basename(this.application.documentPath);
  }

  async waitForPicture(sourceKind: 'screen' | 'window') {
    if (sourceKind === 'window') {
      // The desktop around the window is black.
      this.sourceBounds = findColorBounds(await captureDesktop(this.desktop), (red) => red > 0)!;
    }
    await this.canvas.waitForPicture();
    await expect
      .poll(async () => (await this.waitForColor(PAGE_COLOR)).y, { timeout: TIMEOUT_MS })
      .toBeCloseTo(this.mapPageToView(0, 0).y, -1);
  }

  /** Converts desktop coordinates to coordinates of the view, while the source is fitted. */
  mapToView<Value extends Point>(point: Value): Value {
    const { x, y, width, height } = this.sourceBounds;
    const view = this.canvas.picture.page().viewportSize()!;
    const scale = Math.min(view.width / width, view.height / height);
    return {
      ...point,
      x: view.width / 2 + (point.x - x - width / 2) * scale,
      y: view.height / 2 + (point.y - y - height / 2) * scale,
    };
  }

  /** `x` and `y` are desktop pixels from the document's top-left corner at start. */
  mapPageToView(x: number, y: number, pressure?: number) {
    const { pageBounds } = this.application;
    return this.mapToView({ x: pageBounds.x + x, y: pageBounds.y + y, pressure });
  }

  /** Searches what the app displays. `region` and the result are in view coordinates. */
  async findInPicture(isMatch: ColorPredicate, region?: Rectangle) {
    const picture = await decodeImage(await this.canvas.picture.page().screenshot());
    return findColorBounds(picture, isMatch, region);
  }

  waitForColor(hexColor: string) {
    return waitUntil(() => this.findInPicture(createColorPredicate(hexColor)), TIMEOUT_MS);
  }

  /** Taps Save on the toolbar, and resolves with the saved file once `parse` accepts it. */
  async saveDocument<Document>(parse: (file: Buffer) => Document | Promise<Document>) {
    const { documentPath } = this.application;
    const previousStatus = await stat(documentPath);
    await this.canvas.getToolbarButton('Save').tap();
    const readIfSaved = async () =>
      (await stat(documentPath)).mtimeMs > previousStatus.mtimeMs
        ? parse(await readFile(documentPath))
        : null;
    // The file is missing or incomplete while the application replaces it.
    return waitUntil(() => readIfSaved().catch(() => null), TIMEOUT_MS);
  }
}
