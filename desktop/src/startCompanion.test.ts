import { pino } from 'pino';

import { createFakePlatform } from '../../dev/fakeComputer/createFakePlatform';
import { addCleanup } from '../../dev/testing/addCleanup';
import { createTemporaryDirectory } from '../../dev/testing/createTemporaryDirectory';
import { installFakeClock } from '../../dev/testing/installFakeClock';
import { openRawSocket } from '../../dev/testing/rawLink/rawDevice';
import { startTestComputer } from '../../dev/testing/startTestSession';
import { startCompanion } from './startCompanion';
import { createFrameStream } from './stream/createFrameStream';

async function startWithPlatform(platform, port = 0) {
  const companion = await startCompanion({
    platform,
    frameStream: createFrameStream(() => platform.capturer),
    configurationDirectory: createTemporaryDirectory(),
    host: '127.0.0.1',
    port,
    additionalOrigins: [],
    logger: pino({ enabled: false }),
  });
  addCleanup(() => companion.close());
  return companion;
}

describe('startCompanion', () => {
  it('releases a modifier that a crash left down', async () => {
    const platform = createFakePlatform();
    platform.keyboard.pressKey('Control');
    await startWithPlatform(platform);
    expect(platform.injected.heldKeys).toEqual([]);
  });

  it('names the port that is in use', async () => {
    const { port } = await startTestComputer();
    await expect(startWithPlatform(createFakePlatform(), port)).rejects.toThrow(
      `Port ${port} is in use.`,
    );
  });

  it('leaves the keys of a running companion down when it cannot start', async () => {
    const platform = createFakePlatform();
    platform.keyboard.pressKey('Control');
    await startWithPlatform(platform, (await startTestComputer()).port).catch(() => {});
    expect(platform.injected.heldKeys).toEqual(['Control']);
  });

  it('closes the platform when it cannot start', async () => {
    const platform = createFakePlatform();
    await startWithPlatform(platform, (await startTestComputer()).port).catch(() => {});
    expect(platform.isClosed).toBe(true);
  });

  it.each([
    ['a blank name', ' ', 'Computer'],
    ['a name of 50 emoji', '🎨'.repeat(50), '🎨'.repeat(40)],
  ])('announces a valid name for a computer with %s', async (_case, name, expectedName) => {
    const { companion } = await startTestComputer({ name });
    expect(companion.hostInfo.name).toBe(expectedName);
  });

  it('reports a granted permission within a second', async () => {
    installFakeClock();
    const platform = createFakePlatform({ os: 'linux' });
    platform.permissions.setPermission('uinput', false);
    const companion = await startWithPlatform(platform);
    const reportedPermissions = [];
    companion.events.on('stateChange', (state) => reportedPermissions.push(...state.permissions));
    platform.permissions.setPermission('uinput', true);
    jest.advanceTimersByTime(1_000);
    expect(reportedPermissions).toEqual([{ permission: 'uinput', isGranted: true }]);
  });

  it('closes while an unauthenticated socket is open', async () => {
    const { companion, platform, port } = await startTestComputer();
    await openRawSocket(port);
    await companion.close();
    expect(platform.isClosed).toBe(true);
  });
});
