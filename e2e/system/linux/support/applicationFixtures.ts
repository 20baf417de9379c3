import type { Size } from '@nibwire/protocol';
import type { Page } from '@playwright/test';

import type { DesktopProcess } from '../../../../dev/desktop/startDesktopProcess';
import { startXorgCompanion } from '../../../../dev/xorg/startXorgCompanion';
import type { DrawingApplication } from '../../../../dev/xorg/types';
import { XorgDesktop } from '../../../../dev/xorg/XorgDesktop';
import { App } from '../../../support/App';
import { expect, test as base } from '../../../support/canvasFixtures';
import { VIEWPORTS } from '../../../support/viewports';
import { StreamedApplication } from './StreamedApplication';

interface TestFixtures {
  /**
   * Restarts the app, then streams the whole screen or the window of `application`. After the test
   * it saves screenshots of both ends to the test's output directory, and stops `application`.
   */
  streamApplication: (
    application: DrawingApplication,
    sourceKind: 'screen' | 'window',
  ) => Promise<StreamedApplication>;
}

/** The tests with one `deviceViewport` share a desktop, a companion and the app's saved data. */
interface WorkerFixtures {
  deviceViewport: Size;
  desktop: XorgDesktop;
  companion: DesktopProcess;
  pairedPage: Page;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  deviceViewport: [VIEWPORTS.tablet, { option: true, scope: 'worker' }],

  // Krita starts much faster in a home directory that it has used before.
  desktop: [
    async ({}, provide) => {
      const desktop = await XorgDesktop.start();
      await provide(desktop);
      await desktop.stop();
    },
    { scope: 'worker' },
  ],

  companion: [
    async ({ desktop, previewOrigin }, provide) => {
      const companion = await startXorgCompanion(desktop, previewOrigin);
      await provide(companion);
      await companion.stop();
    },
    { scope: 'worker' },
  ],

  pairedPage: [
    async ({ browser, deviceViewport, previewOrigin, companion }, provide) => {
      const context = await browser.newContext({ viewport: deviceViewport, hasTouch: true });
      const app = new App(await context.newPage(), previewOrigin);
      await pairThroughControlPage(app, companion);
      await app.pickSource('Display 1');
      await provide(app.page);
      await context.close();
    },
    { scope: 'worker' },
  ],

  context: ({ pairedPage }, provide) => provide(pairedPage.context()),
  page: ({ pairedPage }, provide) => provide(pairedPage),

  async streamApplication({ app, canvas, desktop, companion }, provide, testInfo) {
    let startedApplication: DrawingApplication | undefined;
    await provide(async (application, sourceKind) => {
      startedApplication = application;
      const streamed = new StreamedApplication(application, desktop, canvas);
      await app.restart();
      await app.getComputerCard(companion.hostInfo.name).click();
      await canvas.waitForPicture();
      await canvas.getToolbarButton('Switch source').tap();
      await app.pickSource(sourceKind === 'screen' ? 'Display 1' : streamed.documentName);
      await streamed.waitForPicture(sourceKind);
      return streamed;
    });
    await desktop.runCommand('import', ['-window', 'root', testInfo.outputPath('desktop.png')]);
    await app.page.screenshot({ path: testInfo.outputPath('app.png') });
    if (startedApplication) await desktop.stopProcess(startedApplication.process);
  },
});

async function pairThroughControlPage(app: App, companion: DesktopProcess) {
  await app.open({ ports: [companion.port] });
  await app.getComputerCard(companion.hostInfo.name).click();
  const code = await app.page.getByLabel('Pairing code').textContent();
  await app.getButton('Codes match').click();

  const controlPage = await app.page.context().newPage();
  await controlPage.goto(companion.controlPageUrl);
  await expect(controlPage.getByRole('img', { name: 'Pairing code' })).toHaveText(code!);
  await controlPage.getByRole('button', { name: 'Allow' }).click();
  await expect(app.getHeading('What do you want to show?')).toBeVisible();
  await controlPage.close();
}

export { expect };
