import type { Page } from '@playwright/test';

import type { App } from '../support/App';
import { expect, test } from '../support/canvasFixtures';
import { saveScreenshot } from '../support/saveScreenshot';
import {
  changeProtocolVersion,
  removePairedDevices,
  replaceSession,
  stallCapture,
} from '../support/sessionFaults';
import { createLine, type StylusPoint } from '../support/Stylus';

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

async function saveState(app: App, name: string, heading: string) {
  await expect(app.getHeading(heading)).toBeVisible();
  await saveScreenshot(app.page, `canvas-state-${name}`);
}

test('painting', async ({ page, canvas, computer, stylus, fingers }) => {
  await canvas.open(computer);
  const sky = mapToPage(page, 640, 270);
  await stylus.drawStroke(createLoops(sky, 460 * sky.scale), { batchSize: 10 });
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

  const handle = await canvas.locateToolbarButton('Unfold toolbar');
  const target = { x: page.viewportSize()!.width - 130, y: 170 };
  await fingers.press(handle);
  for (const point of createLine(handle, target, 3)) await fingers.moveTo(point);
  await saveScreenshot(page, 'canvas-toolbar-dragged');
});

test('long shortcut names', async ({ page, app, canvas, computer }) => {
  await canvas.open(computer);
  await canvas.selectQuickSetting('button', 'Edit shortcuts');
  for (const [row, label] of [
    ['Brush, B, Tap', 'Eyedropper'],
    ['Eraser, E, Tap', 'Flip canvas'],
    ['Smaller, [, Tap', 'Новый слой'],
  ] as const) {
    await app.getButton(row).click();
    await page.getByLabel('Name').fill(label);
    await app.getButton('Save shortcut').click();
  }
  await expect(app.getButton('Add shortcut')).toBeVisible();
  await app.getButton('Back').click();
  await saveScreenshot(page, 'canvas-long-names');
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

test('companion statuses', async ({ app, canvas, startComputer }) => {
  const computer = await startComputer(MAC);
  const { permissions, windowSystem } = computer.platform;
  await canvas.open(computer, 'Mountain lake');

  // Each status takes precedence over the ones before it.
  stallCapture(computer);
  await saveState(app, 'capture-stalled', 'The picture is paused');
  windowSystem.minimizeWindow('paint');
  await saveState(app, 'source-minimized', 'The window is minimised');
  permissions.setPermission('accessibility', false);
  await saveState(app, 'accessibility', 'Allow Accessibility');
  permissions.setPermission('accessibility', true);
  permissions.setPermission('screenRecording', false);
  await saveState(app, 'screen-recording', 'Allow Screen Recording');
  await app.setInBackground(true);
  await saveState(app, 'reconnecting', 'Reconnecting…');
});

test('before the first frame', async ({ app, startComputer }) => {
  const computer = await startComputer({ os: 'linux', shouldSendFrames: false });
  await app.streamFrom(computer);
  await saveState(app, 'waiting-for-frame', 'Waiting for the picture…');
  computer.platform.permissions.setPermission('uinput', false);
  await saveState(app, 'uinput', 'Allow pen input');
});

test('ended sessions', async ({ page, app, canvas, computer }) => {
  await canvas.open(computer);
  for (const [name, heading, endSession] of [
    ['disconnected', 'Disconnected by the computer', () => computer.companion.disconnectDevice()],
    ['replaced', 'Another device took over', () => replaceSession(computer)],
  ] as const) {
    await endSession();
    await saveState(app, name, heading);
    await app.getButton('Reconnect').click();
    await canvas.waitForPicture();
  }

  removePairedDevices(computer);
  await saveState(app, 'removed', 'This device was removed');
  await canvas.reopen(computer);
  await saveState(app, 'key-refused', 'This pairing no longer works');

  await changeProtocolVersion(page);
  await canvas.reopen(computer);
  await saveState(app, 'version-mismatch', 'Update the desktop companion');

  await computer.companion.close();
  await app.getButton('Reconnect').click();
  await saveState(app, 'connecting', 'Connecting…');
  await saveState(app, 'unreachable', 'Computer unreachable');
});

test('unreachable over the preferred link', async ({ page, app, canvas, computer }) => {
  await canvas.open(computer);
  await app.open({ ports: [computer.companion.port], path: '/settings' });
  const hasPanes = page.viewportSize()!.width >= 700;
  if (hasPanes) await page.getByRole('tab', { name: 'Connection' }).click();
  await page.getByRole('radio', { name: /^USB/ }).click();
  await canvas.reopen(computer);
  await expect(page.getByText('Your preferred link is USB.')).toBeVisible();
  await saveScreenshot(page, 'canvas-state-unreachable-usb');
});
