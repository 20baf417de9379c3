import type { Point } from '@nibwire/protocol';
import { expect, type Locator } from '@playwright/test';
import { PNG } from 'pngjs';

import type { FakeComputer } from '../../dev/fakeComputer/startFakeComputer';
import type { App } from './App';

/** The Canvas screen of the app's browser preview. */
export class Canvas {
  /** Found only while no status message covers it. */
  readonly picture: Locator;
  readonly toolbar: Locator;

  constructor(private readonly app: App) {
    this.picture = app.page.getByRole('img', { name: 'Screen of' });
    this.toolbar = app.page.getByRole('toolbar');
  }

  /** Starts the app, pairs with `computer` and waits for the picture of a source. */
  async open(computer: FakeComputer, sourceLabel?: string) {
    await this.app.streamFrom(computer, sourceLabel);
    await this.waitForPicture();
  }

  /** Restarts the app and taps the saved `computer`. */
  async reopen({ companion }: FakeComputer) {
    await this.app.restart();
    await this.app.getComputerCard(companion.hostInfo.name).click();
  }

  async waitForPicture() {
    await expect(this.picture).toBeVisible();
    await expect(this.app.page.getByRole('dialog')).toHaveCount(0);
  }

  getToolbarButton(name: string): Locator {
    return this.toolbar.getByRole('button', { name, exact: true });
  }

  /** Waits until the button has stopped moving. */
  async locateToolbarButton(name: string): Promise<Point> {
    const button = this.getToolbarButton(name);
    await button.scrollIntoViewIfNeeded();
    const { x, y, width, height } = (await button.boundingBox())!;
    return { x: x + width / 2, y: y + height / 2 };
  }

  /** Opens the sheet behind the toolbar's Settings button and activates one of its controls. */
  async selectQuickSetting(role: 'button' | 'radio' | 'switch', name: string) {
    await this.getToolbarButton('Settings').click();
    await this.app.page.getByRole('dialog').getByRole(role, { name, exact: true }).click();
  }

  async closeDialog() {
    await this.app.getButton('Close').click();
    await this.waitForPicture();
  }

  /** Returns the displayed colour at `point` as [red, green, blue]. */
  async readPixel(point: Point): Promise<number[]> {
    const image = await this.app.page.screenshot({ clip: { ...point, width: 1, height: 1 } });
    return [...PNG.sync.read(image).data.subarray(0, 3)];
  }
}
