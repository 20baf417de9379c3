import { expect, SMALL_VIEWPORT, test, VIEW_CENTER } from '../support/canvasFixtures';
import { listReceivedKeys } from '../support/receivedInput';

test.use({ viewport: SMALL_VIEWPORT });

test('a Mac gets Command, Option, Shift and Control, and no Win key', async ({
  canvas,
  startComputer,
}) => {
  await canvas.open(await startComputer({ os: 'mac' }));

  const modifiers = canvas.toolbar.getByRole('button', {
    name: /Command|Option|Shift|Control|Win/,
  });

  await expect(modifiers).toHaveText(['⌘cmd', '⌥option', '⇧shift', '⌃control']);
});

test('a pen button holds its shortcut while it is pressed', async ({
  page,
  app,
  canvas,
  computer,
  stylus,
}) => {
  await canvas.open(computer);
  await canvas.selectQuickSetting('button', 'Edit shortcuts');
  await app.getButton('Add shortcut').click();
  await page.getByLabel('Name').fill('Step back');
  await page.getByRole('radio', { name: 'Hold' }).click();
  await page.getByRole('checkbox', { name: 'Ctrl' }).click();
  await page.getByRole('checkbox', { name: 'Z', exact: true }).click();
  await app.getButton('Save shortcut').click();
  await app.getButton('Pen button 1, Eraser').click();
  await page.getByRole('radio', { name: 'Step back' }).click();
  await app.getButton('Back').click();
  await canvas.waitForPicture();
  await stylus.moveTo(VIEW_CENTER);

  await stylus.pressSideButton(1);
  await expect.poll(() => listReceivedKeys(computer)).toEqual(['down Control', 'down Z']);
  await stylus.releaseSideButton(1);

  await expect.poll(() => listReceivedKeys(computer).slice(2)).toEqual(['up Z', 'up Control']);
});

for (const [name, expectedKeys] of [
  ['Undo', ['down Control', 'down Z', 'up Z', 'up Control']],
  ['Larger', ['down ]', 'up ]']],
] as const) {
  test(`${name} taps its keys`, async ({ canvas, computer }) => {
    await canvas.open(computer);

    await canvas.getToolbarButton(name).tap();

    await expect.poll(() => listReceivedKeys(computer)).toEqual(expectedKeys);
  });
}

for (const [name, expectedKeys] of [
  ['OneNote', ['down Control', 'down Y', 'up Y', 'up Control']],
  ['Photoshop', ['down Control', 'down Shift', 'down Z', 'up Z', 'up Shift', 'up Control']],
] as const) {
  test(`Redo sends the keys of ${name}`, async ({ canvas, computer }) => {
    computer.platform.windowSystem.setForegroundApplication({ name, isElevated: false });
    await canvas.open(computer);

    await canvas.getToolbarButton('Redo').tap();

    await expect.poll(() => listReceivedKeys(computer)).toEqual(expectedKeys);
  });
}

test('a hold shortcut stays down while it is touched', async ({ canvas, computer, fingers }) => {
  await canvas.open(computer);

  await fingers.press(await canvas.locateToolbarButton('Pan'));

  await expect(canvas.getToolbarButton('Pan')).toHaveAttribute('aria-selected', 'true');
  await expect.poll(() => listReceivedKeys(computer)).toEqual(['down Space']);
});

test.describe('a held Shift', () => {
  const PRESS_AND_RELEASE = ['down Shift', 'up Shift'];

  test.beforeEach(async ({ canvas, computer, fingers }) => {
    await canvas.open(computer);
    await fingers.press(await canvas.locateToolbarButton('Shift'));
    await expect.poll(() => listReceivedKeys(computer)).toEqual(['down Shift']);
  });

  test('is released when the finger lifts', async ({ computer, fingers }) => {
    await fingers.lift();

    await expect.poll(() => listReceivedKeys(computer)).toEqual(PRESS_AND_RELEASE);
  });

  test('is released when the app enters the background', async ({ app, computer }) => {
    await app.setInBackground(true);

    await expect.poll(() => listReceivedKeys(computer)).toEqual(PRESS_AND_RELEASE);
  });

  test('is released when the app loses the focus', async ({ page, computer }) => {
    await page.evaluate(() => dispatchEvent(new Event('blur')));

    await expect.poll(() => listReceivedKeys(computer)).toEqual(PRESS_AND_RELEASE);
  });

  test('is released when the system cancels the touch', async ({ computer, fingers }) => {
    await fingers.cancel();

    await expect.poll(() => listReceivedKeys(computer)).toEqual(PRESS_AND_RELEASE);
  });

  test('is released when the toolbar folds', async ({ canvas, computer }) => {
    await canvas.getToolbarButton('Fold toolbar').click();

    await expect.poll(() => listReceivedKeys(computer)).toEqual(PRESS_AND_RELEASE);
  });

  test('stays down while the other hand draws', async ({ computer, stylus }) => {
    const { penEvents, heldKeys } = computer.platform.injected;

    await stylus.drawStroke([VIEW_CENTER]);

    await expect.poll(() => penEvents.map(({ action }) => action)).toContain('up');
    expect(heldKeys).toEqual(['Shift']);
  });

  test('lasts until the stroke ends when the stylus cancels the finger', async ({
    computer,
    stylus,
    fingers,
  }) => {
    const { events } = computer.platform.injected;
    const actions: string[] = [];
    events.on('pen', ({ action }) => actions.push(`pen ${action}`));
    events.on('key', ({ action }) => actions.push(`key ${action}`));
    await stylus.moveTo(VIEW_CENTER);

    await fingers.cancel();
    await stylus.drawStroke([VIEW_CENTER]);

    await expect
      .poll(() => actions.filter((action) => action.endsWith('up')))
      .toEqual(['pen up', 'key up']);
  });
});
