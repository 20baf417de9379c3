import { expect } from '@playwright/test';

import { startDesktopProcess } from '../../dev/desktop/startDesktopProcess';
import { createPenMessage } from '../../dev/testing/createPenMessage';
import { FAKE_PLATFORM_COMMAND, test } from '../support/desktopProcess';

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  test(`releases held keys and lifts the pen on ${signal}`, async ({
    stopAfterTest,
    connectDevice,
  }) => {
    const companion = await stopAfterTest(startDesktopProcess({ command: FAKE_PLATFORM_COMMAND }));
    const controller = await connectDevice(companion);
    controller.holdKeys(['Shift']);
    controller.sendPenSamples(createPenMessage([{ phase: 'down' }]));
    await expect.poll(companion.readOutput).toContain('pen down');

    process.kill(companion.pid, signal);

    expect(await companion.waitForExit()).toBe(0);
    expect(companion.readOutput().split('\n')).toEqual(
      expect.arrayContaining(['pen up', 'key up Shift']),
    );
  });
}
