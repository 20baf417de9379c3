import { parentPort } from 'node:worker_threads';

import type { FrameStream } from './types';
import type { WorkerCommand, WorkerEvent } from './workerMessages';

/** The worker's end of `createWorkerFrameStream`: applies the main thread's calls to `stream`. */
export function serveFrameStream(stream: FrameStream): void {
  const port = parentPort;
  if (!port) throw new Error('serveFrameStream must run in a worker thread');
  const postEvent = (event: WorkerEvent): void => port.postMessage(event);

  port.on('message', (command: WorkerCommand) => {
    switch (command.type) {
      case 'startSession': {
        const { sessionId } = command;
        return stream.startSession({
          onFrameMessage: (message) => postEvent({ type: 'frameMessage', sessionId, message }),
          onCaptureError: (errorMessage) =>
            postEvent({ type: 'captureError', sessionId, errorMessage }),
        });
      }
      case 'endSession':
        return stream.endSession();
      case 'setSource':
        return stream.setSource(command.source);
      case 'setViewport':
        return stream.setViewport(command.viewport);
      case 'setPenActivity':
        return stream.setPenActivity(command.activity);
      case 'notifyInput':
        return stream.notifyInput();
      case 'acknowledgeMessage':
        return stream.acknowledgeMessage(command.frameId, command.receivedAtMs);
      case 'close':
        stream.endSession();
        return port.close();
    }
  });
}
