import { pino } from 'pino';

import { connectClient } from '../testing/connectClient';
import { pairDevice } from '../testing/pairDevice';
import { waitUntil } from '../testing/waitUntil';
import { startFakeComputer } from './startFakeComputer';

let computer;
let controller;
let logEntries;

const waitForLogEntry = (message) => waitUntil(() => logEntries.find(({ msg }) => msg === message));

beforeEach(async () => {
  logEntries = [];
  const logger = pino({}, { write: (line) => logEntries.push(JSON.parse(line)) });
  computer = await startFakeComputer({ logger, hasPaintedDesktop: false });
  const credentials = await pairDevice(computer.companion);
  ({ controller } = await connectClient({ credentials, port: computer.companion.port }));
});

afterEach(async () => {
  controller.disconnect();
  await computer.close();
});

it('logs a pen sample with its values', async () => {
  const sample = {
    phase: 'down',
    tool: 'pen',
    x: 0.25,
    y: 0.5,
    pressure: 0.8,
    tiltX: 30,
    tiltY: -10,
    buttons: 0,
    timestamp: 1,
  };
  controller.sendPenSamples({ target: 'source', sourceRevision: 1, samples: [sample] });
  expect(await waitForLogEntry('pen')).toMatchObject(sample);
});

it('logs a key with its code', async () => {
  controller.holdKeys(['Shift']);
  expect(await waitForLogEntry('key')).toMatchObject({ action: 'down', code: 'Shift' });
});
