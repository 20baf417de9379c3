import type { Page } from '@playwright/test';

import { expect, test } from '../support/canvasFixtures';
import { CANVAS_STATES } from '../support/canvasStates';
import { saveScreenshot } from '../support/saveScreenshot';
import type { StylusPoint } from '../support/Stylus';

const MAC = { name: 'Design MacBook', os: 'mac' } as const;

/** Converts a point of the fake 1920×1080 display to the page that it is fitted into. */
function mapToPage(page: Page, x: number, y: number) {
  const { width, height } = page.viewportSize()!;
  const scale = Math.min(width / 1920, height / 1080);
  return { x: width / 2 + (x - 960) * scale, y: height / 2 + (y - 540) * scale, scale };
}

/** A row of loops around `center`, `width` dp long. */
function createLoops(center: StylusPoint, width: number): StylusPoint[] {
  return Array.from({ length: 61 }, (_, index) => {
    const progress = index / 60;
    const angle = progress * 8 * Math.PI;
    const radius = (width / 10) * (1 - 0.6 * progress);
    return {
      x: center.x + (progress - 0.5) * width + radius * Math.sin(angle),
      y: center.y + radius * Math.cos(angle),
      pressure: 0.1 + 0.6 * Math.sin(progress * Math.PI),
    };
  });
}

test('painting', async ({ page, canvas, computer, stylus, fingers }) => {
  await canvas.open(computer);
  const sky = mapToPage(page, 640, 270);
  await stylus.drawStroke(createLoops(sky, 460 * sky.scale));
  await expect(page.getByRole('alert')).toBeHidden();
  await fingers.press(await canvas.locateToolbarButton('Shift'));
  await stylus.moveTo(mapToPage(page, 900, 290));
  await saveScreenshot(page, 'canvas-painting');
});

test('signing', async ({ page, app, canvas, startComputer, fingers }) => {
  await canvas.open(await startComputer(MAC));
  await canvas.selectQuickSetting('switch', 'Magnifier');
  await canvas.waitForPicture();
  await saveScreenshot(page, 'canvas-magnifier');

  const field = mapToPage(page, 1540, 784);
  const center = mapToPage(page, 960, 540);
  const translation = { x: center.x - field.x, y: center.y - field.y };
  await fingers.performGesture({ center: field, span: 50, scale: 4, translation });
  const signatureCenter = { x: center.x - 180 * center.scale, y: center.y };
  await fingers.drawStroke(createLoops(signatureCenter, 900 * center.scale));
  await saveScreenshot(page, 'canvas-signing');

  await canvas.selectQuickSetting('button', 'Type text');
  await app.getButton('Type').click();
  await saveScreenshot(page, 'canvas-text-empty');
  await page.getByRole('textbox', { name: 'Text' }).fill('9 January 2027');
  await saveScreenshot(page, 'canvas-text');
});

test('toolbar positions', async ({ page, canvas, computer, fingers }) => {
  await canvas.open(computer);
  await canvas.selectQuickSetting('switch', 'Fit beside toolbar');
  await saveScreenshot(page, 'canvas-quick-settings');
  await canvas.closeDialog();

  for (const edge of ['Top', 'Left']) {
    await canvas.selectQuickSetting('radio', edge);
    await canvas.closeDialog();
    await saveScreenshot(page, `canvas-toolbar-${edge.toLowerCase()}`);
  }

  await canvas.getToolbarButton('Fold toolbar').click();
  await saveScreenshot(page, 'canvas-toolbar-folded');

  await fingers.press(await canvas.locateToolbarButton('Unfold toolbar'));
  await fingers.moveTo({ x: page.viewportSize()!.width - 130, y: 170 });
  await saveScreenshot(page, 'canvas-toolbar-dragged');
});

test('notices', async ({ page, app, canvas, computer }) => {
  const { windowSystem } = computer.platform;
  await canvas.open(computer, 'Mountain lake');

  windowSystem.setForegroundApplication({ name: 'Krita', isElevated: false });
  await expect(app.getButton('Got it')).toBeVisible();
  await saveScreenshot(page, 'canvas-ink-tip');
  await app.getButton('Got it').click();

  windowSystem.setForegroundApplication({ name: 'Task Manager', isElevated: true });
  await expect(page.getByText('runs as administrator')).toBeVisible();
  await saveScreenshot(page, 'canvas-elevated');
  windowSystem.setForegroundApplication(null);

  windowSystem.closeWindow('paint');
  await expect(page.getByText('The window closed')).toBeVisible();
  await saveScreenshot(page, 'canvas-source-closed');

  await canvas.getToolbarButton('Disconnect').click();
  await saveScreenshot(page, 'canvas-disconnect');
});

for (const { name, heading, computerOptions, enter } of CANVAS_STATES) {
  test(`state ${name}`, async ({ page, app, canvas, startComputer }) => {
    const computer = await startComputer(computerOptions);
    await app.streamFrom(computer, 'Mountain lake');
    await enter?.({ app, canvas, computer });
    await expect(app.getHeading(heading)).toBeVisible();
    await saveScreenshot(page, `canvas-state-${name}`);
  });
}
