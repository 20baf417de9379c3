import type { DesktopProcess } from '../../../../dev/desktop/startDesktopProcess';
import { startXorgCompanion } from '../../../../dev/xorg/startXorgCompanion';
import type { DrawingApplication } from '../../../../dev/xorg/types';
import { XorgDesktop } from '../../../../dev/xorg/XorgDesktop';
import type { App } from '../../../support/App';
import { expect, test as base } from '../../../support/canvasFixtures';
import { StreamedApplication } from './StreamedApplication';

interface ApplicationFixtures {
  companion: DesktopProcess;
  /**
   * Pairs, then streams the whole screen or the window of `application`. After the test it saves
   * screenshots of both ends to the test's output directory, and stops `application`.
   */
  streamApplication: (
    application: DrawingApplication,
    sourceKind: 'screen' | 'window',
  ) => Promise<StreamedApplication>;
}

export const test = base.extend<ApplicationFixtures, { desktop: XorgDesktop }>({
  // Krita starts much faster in a home directory that it has used before.
  desktop: [
    async ({}, provide) => {
      const desktop = await XorgDesktop.start();
      await provide(desktop);
      await desktop.stop();
    },
    { scope: 'worker' },
  ],

  async companion({ desktop, previewOrigin }, provide) {
    const companion = await startXorgCompanion(desktop, previewOrigin);
    await provide(companion);
    await companion.stop();
  },

  async streamApplication({ app, canvas, desktop, companion }, provide, testInfo) {
    let startedApplication: DrawingApplication | undefined;
    await provide(async (application, sourceKind) => {
      startedApplication = application;
      const streamed = new StreamedApplication(application, desktop, canvas);
      await pairThroughControlPage(app, companion);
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
