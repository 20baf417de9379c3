import type { ScreenCapturer } from '../platform/types';
import { StreamSession } from './StreamSession';
import type { FrameStream } from './types';

/** Streams on the calling thread. A capturer is open only while a session needs it. */
export function createFrameStream(createCapturer: () => ScreenCapturer): FrameStream {
  let session: StreamSession | null = null;

  function endSession(): void {
    session?.stopCapture();
    session = null;
  }

  return {
    startSession(listener) {
      endSession();
      session = new StreamSession(createCapturer, listener);
    },
    endSession,
    setSource: (source) => session?.setSource(source),
    setViewport: (viewport) => session?.setViewport(viewport),
    setPenActivity: (activity) => session?.setPenActivity(activity),
    notifyInput: () => session?.notifyInput(),
    acknowledgeMessage: (frameId, receivedAtMs) =>
      session?.acknowledgeMessage(frameId, receivedAtMs),
    close: () => Promise.resolve(endSession()),
  };
}
