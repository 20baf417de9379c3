import type { Locator } from '@playwright/test';

import type { FakeComputer } from '../../dev/fakeComputer/startFakeComputer';
import type { App } from './App';
import type { Canvas } from './Canvas';
import type { StylusPoint } from './Stylus';

/** Settings and the test pad in the app's browser preview. */
export class SettingsPage {
  readonly testPad: Locator;

  constructor(
    private readonly app: App,
    private readonly canvas: Canvas,
  ) {
    this.testPad = app.page.getByRole('img', { name: 'Test pad drawing area' });
  }

  /** Starts the app, with its saved data, on the Settings tab. */
  async open() {
    await this.app.open({ path: '/settings' });
    await this.app.getHeading('Settings').waitFor();
  }

  /** Starts the app, streams from `computer` and opens Settings over Canvas. */
  async openOverCanvas(computer: FakeComputer) {
    await this.canvas.open(computer);
    await this.canvas.selectQuickSetting('button', 'All settings');
    await this.app.getHeading('Settings').waitFor();
  }

  /** Selects the section's tab in the wide layout, and scrolls to it in the narrow one. */
  async showSection(name: string) {
    await this.app.getHeading('Settings').waitFor();
    const tab = this.app.page.getByRole('tab', { name, exact: true });
    if (await tab.isVisible()) await tab.click();
    else await this.app.getHeading(name).evaluate((heading) => heading.scrollIntoView());
  }

  async openTestPadScreen() {
    await this.showSection('Help');
    await this.app.getButton('Test pad').click();
    await this.testPad.waitFor();
  }

  getControl(role: 'radio' | 'slider' | 'switch', name: string): Locator {
    return this.app.page.getByRole(role, { name, exact: true });
  }

  getReadout(title: 'Pressure' | 'Tilt'): Locator {
    return this.app.page.getByRole('group').filter({ hasText: title });
  }

  /** Taps the Minimum pressure slider at `fraction` of its width. */
  async tapSlider(fraction: number) {
    const slider = this.getControl('slider', 'Minimum pressure');
    await slider.scrollIntoViewIfNeeded();
    const { width, height } = (await slider.boundingBox())!;
    await slider.click({ position: { x: (width - 1) * fraction, y: height / 2 } });
  }

  /** Converts points from fractions of the test pad's size to page coordinates. */
  async locateOnTestPad(points: StylusPoint[]): Promise<StylusPoint[]> {
    await this.testPad.hover();
    const { x, y, width, height } = (await this.testPad.boundingBox())!;
    return points.map((point) => ({ ...point, x: x + point.x * width, y: y + point.y * height }));
  }
}
