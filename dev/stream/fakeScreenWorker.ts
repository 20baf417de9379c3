// A stream worker that captures a white 64×48 screen. `workerData` is a shared Int32Array: while
// its first element is 1, a capture sets it to 2 and blocks the thread until it is notified.

import { workerData } from 'node:worker_threads';

import { createFrameStream } from '../../desktop/src/stream/createFrameStream';
import { serveFrameStream } from '../../desktop/src/stream/serveFrameStream';
import { FakeScreen } from './FakeScreen';

const captureLock = workerData as Int32Array;
const screen = new FakeScreen({ width: 64, height: 48 });

serveFrameStream(
  createFrameStream(() => {
    const capturer = screen.createCapturer();
    return {
      ...capturer,
      captureRegion(region, pixelRatio) {
        Atomics.compareExchange(captureLock, 0, 1, 2);
        Atomics.wait(captureLock, 0, 2);
        return capturer.captureRegion(region, pixelRatio);
      },
    };
  }),
);
