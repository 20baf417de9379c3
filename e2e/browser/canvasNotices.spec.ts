import { expect, SMALL_VIEWPORT, test } from '../support/canvasFixtures';

const KRITA = { name: 'Krita', isElevated: false };
const KRITA_TIP_TITLE = 'Get pen pressure in Krita';

test.use({ viewport: SMALL_VIEWPORT });

test('shows the Windows Ink tip when Krita comes to the front', async ({
  page,
  canvas,
  computer,
}) => {
  await canvas.open(computer);

  computer.platform.windowSystem.setForegroundApplication(KRITA);

  await expect(page.getByRole('alert')).toContainText('Windows 8+ Pointer Input');
});

test('shows the Windows Ink tip only once', async ({ page, app, canvas, computer }) => {
  computer.platform.windowSystem.setForegroundApplication(KRITA);
  await canvas.open(computer);
  await app.getButton('Got it').click();

  await canvas.reopen(computer);

  await canvas.waitForPicture();
  await expect(page.getByText(KRITA_TIP_TITLE)).toBeHidden();
});

test('shows no Windows Ink tip on a Mac', async ({ page, canvas, startComputer }) => {
  const computer = await startComputer({ os: 'mac' });
  computer.platform.windowSystem.setForegroundApplication(KRITA);

  await canvas.open(computer);

  await expect(page.getByText(KRITA_TIP_TITLE)).toBeHidden();
});

test('explains an elevated window for as long as it is in front', async ({
  page,
  canvas,
  computer,
}) => {
  const { windowSystem } = computer.platform;
  await canvas.open(computer);

  windowSystem.setForegroundApplication({ name: 'Task Manager', isElevated: true });
  await expect(page.getByRole('alert')).toContainText('runs as administrator');
  windowSystem.setForegroundApplication(null);

  await expect(page.getByRole('alert')).toBeHidden();
});
