import { saveScreenshot } from '../support/saveScreenshot';
import { test } from '../support/settingsFixtures';

/** Samples `getPoint` from 0 to 1, with a pressure that rises and falls. */
function createStroke(
  pointCount: number,
  getPoint: (progress: number) => { x: number; y: number },
) {
  return Array.from({ length: pointCount }, (_, index) => {
    const progress = index / (pointCount - 1);
    const pressure = 0.7 * Math.sin(progress * Math.PI) ** 2;
    return { ...getPoint(progress), pressure, tiltX: 32, tiltY: -14 };
  });
}

const LOOPS = createStroke(90, (progress) => ({
  x: 0.12 + 0.76 * progress + 0.1 * Math.sin(progress * 6 * Math.PI),
  y: 0.36 + 0.15 * Math.cos(progress * 6 * Math.PI),
}));
const WAVE = createStroke(36, (progress) => ({
  x: 0.12 + progress,
  y: 0.74 - 0.07 * Math.sin(progress * 2.6 * Math.PI),
})).slice(0, 25);

const HELP_TOPICS = {
  'help-windows-ink': 'Pressure on Windows',
  'help-usb': 'Connect with USB',
  'help-mac-permissions': 'Mac permissions',
  'help-not-listed': 'My computer is not listed',
};

test('sections and help', async ({ app, page, settings }) => {
  test.slow();
  await settings.open();
  for (const section of ['Pen', 'Gestures', 'Connection', 'Appearance', 'About', 'Help']) {
    await settings.showSection(section);
    await saveScreenshot(page, `settings-${section.toLowerCase()}`);
  }

  for (const [name, topic] of Object.entries(HELP_TOPICS)) {
    await app.getButton(topic).click();
    await app.getHeading(topic).waitFor();
    await saveScreenshot(page, name);
    if (await app.getButton('Back').isVisible()) await app.getButton('Back').click();
  }

  await settings.showSection('Appearance');
  await settings.getControl('radio', 'Orange').click();
  await settings.getControl('switch', 'Fit beside toolbar').click();
  await saveScreenshot(page, 'settings-appearance-changed');

  await settings.showSection('Gestures');
  await settings.getControl('switch', 'Rotate').click();
  await saveScreenshot(page, 'settings-gestures-changed');

  await settings.showSection('Pen');
  await settings.getControl('radio', 'Firm').click();
  await settings.tapSlider(0.5);
  await saveScreenshot(page, 'settings-pen-changed');
});

test('test pad with a finger', async ({ app, fingers, page, settings }) => {
  await settings.open();
  await settings.openTestPadScreen();
  await saveScreenshot(page, 'test-pad-empty');
  await fingers.drawStroke(await settings.locateOnTestPad(WAVE));
  await saveScreenshot(page, 'test-pad-not-supported');

  await app.getButton('Back').click();
  await settings.showSection('Pen');
  await settings.getControl('switch', 'Tilt').click();
  await settings.getControl('switch', 'Palm rejection').click();
  await settings.openTestPadScreen();
  const dot = await settings.locateOnTestPad([{ x: 0.5, y: 0.2 }]);
  await fingers.drawStroke(dot);
  await fingers.drawStroke(dot);
  await saveScreenshot(page, 'test-pad-finger-ignored');
});

test('during a session', async ({ app, computer, page, settings, stylus }) => {
  test.slow();
  await settings.openOverCanvas(computer);
  await settings.getControl('switch', 'Palm rejection').click();
  await settings.getControl('radio', 'Soft').click();
  await settings.showSection('Connection');
  await saveScreenshot(page, 'settings-over-canvas');

  await settings.showSection('Pen');
  if (await settings.testPad.isHidden()) await app.getButton('Try your pen').click();
  await stylus.drawStroke(await settings.locateOnTestPad(LOOPS));
  const wave = await settings.locateOnTestPad(WAVE);
  await stylus.pressTip(wave[0]!);
  for (const point of wave) await stylus.moveTo(point);
  await saveScreenshot(page, 'test-pad-drawing');
});
