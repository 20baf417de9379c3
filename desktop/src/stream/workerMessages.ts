import type { FrameMessage, Viewport } from '@nibwire/protocol';

import type { PenActivity, SourceGeometry } from './types';

/** A call of `FrameStream`, from the main thread to the worker. */
export type WorkerCommand =
  | { type: 'startSession'; sessionId: number }
  | { type: 'endSession' }
  | { type: 'setSource'; source: SourceGeometry | null }
  | { type: 'setViewport'; viewport: Viewport }
  | { type: 'setPenActivity'; activity: PenActivity }
  | { type: 'notifyInput' }
  | { type: 'acknowledgeMessage'; frameId: number; receivedAtMs: number }
  | { type: 'close' };

/** A call of `FrameStreamListener`, from the worker to the main thread. */
export type WorkerEvent =
  | { type: 'frameMessage'; sessionId: number; message: FrameMessage }
  | { type: 'captureError'; sessionId: number; errorMessage: string | null };
