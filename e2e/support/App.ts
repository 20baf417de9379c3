import { expect, type Locator, type Page } from '@playwright/test';

import type { FakeComputer } from '../../dev/fakeComputer/startFakeComputer';
import type { NetworkState } from '../../src/services/types';

/** The steps through the app's browser preview that many tests share. */
export class App {
  constructor(
    readonly page: Page,
    readonly origin: string,
  ) {}

  /** Starts the app. It discovers the companions on the loopback `ports`. */
  async open({ ports = [], path = '/' }: { ports?: number[]; path?: string } = {}) {
    await this.waitForWrites();
    // Storage belongs to an origin, and this is the smallest document on the preview's.
    await this.page.goto(`${this.origin}/metadata.json`);
    await this.page.evaluate(
      (value) => localStorage.setItem('companionPorts', value),
      ports.join(),
    );
    await this.page.goto(this.origin + path);
  }

  /** Closes the app and starts it again, with its saved data. */
  async restart() {
    await this.waitForWrites();
    await this.page.goto(this.origin);
  }

  /** A string matches the whole label. */
  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getHeading(name: string | RegExp): Locator {
    return this.page.getByRole('heading', { name, exact: true });
  }

  /** A saved or nearby computer on Connect. */
  getComputerCard(name: string): Locator {
    return this.page.getByRole('button', { name: `${name},` });
  }

  async openComputerMenu(name: string) {
    await this.getComputerCard(name).hover();
    await this.page.mouse.down();
    await expect(this.getButton('Rename')).toBeVisible();
    await this.page.mouse.up();
  }

  async submitAddress(address: string) {
    await this.getButton('Add by address').click();
    await this.page.getByRole('textbox', { name: 'Address' }).fill(address);
    await this.getButton('Continue').click();
  }

  async openTab(name: 'Connect' | 'Shortcuts' | 'Settings') {
    await this.page.getByRole('tab', { name }).click();
  }

  /** Starts the app and taps `computer`. Ends on Pairing. */
  async startPairing({ companion }: FakeComputer) {
    await this.open({ ports: [companion.port] });
    await this.getComputerCard(companion.hostInfo.name).click();
  }

  /** Starts the app and pairs with `computer`. Ends on Source Pick. */
  async pairWith(computer: FakeComputer) {
    await this.startPairing(computer);
    await this.getButton('Codes match').click();
    await expect(this.getHeading('What do you want to show?')).toBeVisible();
  }

  /** `label` is a part of "<title>, <subtitle>". Ends on Canvas. */
  async pickSource(label: string) {
    await this.page.getByRole('radio', { name: label }).click();
    await expect(this.page).toHaveURL(/\/canvas$/);
  }

  /** Starts the app, pairs with `computer` and picks a source. Ends on Canvas. */
  async streamFrom(computer: FakeComputer, sourceLabel = 'Display 1') {
    await this.pairWith(computer);
    await this.pickSource(sourceLabel);
  }

  async changeNetwork(state: NetworkState) {
    await this.page.evaluate(
      (detail) => dispatchEvent(new CustomEvent('networkchange', { detail })),
      state,
    );
  }

  async setInBackground(isInBackground: boolean) {
    await this.page.evaluate((value) => {
      Object.defineProperty(document, 'hidden', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, isInBackground);
  }

  private async waitForWrites() {
    await expect(this.page.locator('body')).not.toHaveAttribute('data-writing');
  }
}
