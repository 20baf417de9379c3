import path from 'node:path';
import { Worker } from 'node:worker_threads';

import { createViewport } from '../../../dev/stream/createViewport';
import { waitUntil } from '../../../dev/testing/waitUntil';
import { createWorkerFrameStream } from './createWorkerFrameStream';

const WORKER_PATH = path.join(__dirname, '../../../dev/stream/fakeScreenWorker.ts');
const BOUNDS = { x: 0, y: 0, width: 64, height: 48 };
const START_TIMEOUT_MS = 25_000;

let stream;
let worker;
let captureLock;

beforeAll(() => {
  captureLock = new Int32Array(new SharedArrayBuffer(4));
  stream = createWorkerFrameStream(() => {
    worker = new Worker(WORKER_PATH, {
      execArgv: ['--require', 'tsx/cjs'],
      workerData: captureLock,
    });
    return worker;
  });
});

afterAll(() => stream.close());

function startSession({ sourceRevision = 1, pixelRatio = 1 } = {}) {
  const messages = [];
  const errorMessages = [];
  stream.startSession({
    onFrameMessage: (message) => messages.push(message),
    onCaptureError: (errorMessage) => errorMessages.push(errorMessage),
  });
  stream.setSource({ bounds: BOUNDS, pixelRatio, sourceRevision });
  stream.setViewport(createViewport(BOUNDS));
  return { messages, errorMessages };
}

it('delivers a full frame from the worker', async () => {
  const { messages } = startSession();

  const message = await waitUntil(() => messages[0], START_TIMEOUT_MS);

  expect(message.rectangles).toMatchObject([{ x: 0, y: 0, width: 64, height: 48 }]);
});

it('reports a capture error from the worker', async () => {
  const { errorMessages } = startSession({ pixelRatio: 2 });

  await waitUntil(() => errorMessages[0], START_TIMEOUT_MS);

  expect(errorMessages).toEqual(['captured 64×48 pixels for a 64×48 region at pixelRatio 2']);
});

it('gives a new session no frame of a capture that was blocked when it started', async () => {
  Atomics.store(captureLock, 0, 1);
  startSession({ sourceRevision: 1 });
  await waitUntil(() => Atomics.load(captureLock, 0) === 2, START_TIMEOUT_MS);

  const { messages } = startSession({ sourceRevision: 2 });
  Atomics.store(captureLock, 0, 0);
  Atomics.notify(captureLock, 0);

  expect((await waitUntil(() => messages[0])).sourceRevision).toBe(2);
});

it('reports a worker that exits, and clears the error when its replacement sends a frame', async () => {
  const { messages, errorMessages } = startSession();
  await waitUntil(() => messages[0], START_TIMEOUT_MS);

  await worker.terminate();
  await waitUntil(() => messages[1], START_TIMEOUT_MS);

  expect(errorMessages).toEqual(['stream worker stopped: exit code 1', null]);
});
