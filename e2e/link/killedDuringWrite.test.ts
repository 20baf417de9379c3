import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';

import { ConfigurationStore } from '../../desktop/src/configuration/ConfigurationStore';
import { createTemporaryDirectory } from '../../dev/testing/createTemporaryDirectory';

/** Returns the ids that the process reported as saved before it was killed. */
async function saveDevicesUntilKilled(directory) {
  const scriptPath = require.resolve('./support/saveDevicesForever');
  const child = spawn(process.execPath, ['--require', 'tsx/cjs', scriptPath, directory]);
  const deviceIds = [];
  for await (const deviceId of createInterface(child.stdout)) {
    if (deviceIds.push(deviceId) === 20) child.kill('SIGKILL');
  }
  if (!child.killed) throw new Error(`the process exited after ${deviceIds.length} devices`);
  return deviceIds;
}

it('loses no pairing when the companion is killed while it saves', async () => {
  const directory = createTemporaryDirectory();
  const pairedIds = [];
  for (let killCount = 0; killCount < 5; killCount += 1) {
    pairedIds.push(...(await saveDevicesUntilKilled(directory)));
  }
  const store = new ConfigurationStore(directory);
  expect(pairedIds.filter((deviceId) => !store.findDevice(deviceId))).toEqual([]);
}, 120_000);
