import path from 'node:path';
import { Worker } from 'node:worker_threads';

import type { Viewport } from '@nibwire/protocol';

import type { FrameStream, FrameStreamListener, PenActivity, SourceGeometry } from './types';
import type { WorkerCommand, WorkerEvent } from './workerMessages';

const RESTART_DELAY_MS = 500;
/** Frequent, short collections also free the pixel buffers that dead objects still hold. */
const YOUNG_GENERATION_MB = 3;

/** What a restarted worker needs in order to continue a session. */
interface SessionState {
  listener: FrameStreamListener;
  source: SourceGeometry | null;
  viewport: Viewport | null;
  unacknowledgedCount: number;
  /** Acknowledgements still to come for the messages of a worker that has exited. */
  obsoleteAcknowledgementCount: number;
  hasReportedExit: boolean;
}

/** Streams from a worker thread, so that capture and encoding never delay input. */
export function createWorkerFrameStream(createWorker = createStreamWorker): FrameStream {
  return new WorkerFrameStream(createWorker);
}

function createStreamWorker(): Worker {
  // The extension is .ts in the source and .js in the bundle.
  return new Worker(path.join(__dirname, `streamWorker${path.extname(__filename)}`), {
    resourceLimits: { maxYoungGenerationSizeMb: YOUNG_GENERATION_MB },
  });
}

class WorkerFrameStream implements FrameStream {
  private worker: Worker | null = null;
  private session: SessionState | null = null;
  private sessionId = 0;
  private restartTimer: NodeJS.Timeout | undefined;

  constructor(private readonly createWorker: () => Worker) {
    this.startWorker();
  }

  startSession(listener: FrameStreamListener): void {
    this.session = {
      listener,
      source: null,
      viewport: null,
      unacknowledgedCount: 0,
      obsoleteAcknowledgementCount: 0,
      hasReportedExit: false,
    };
    this.sendSession(this.session);
  }

  endSession(): void {
    clearTimeout(this.restartTimer);
    this.session = null;
    this.postCommand({ type: 'endSession' });
  }

  setSource(source: SourceGeometry | null): void {
    if (this.session) this.session.source = source;
    this.postCommand({ type: 'setSource', source });
  }

  setViewport(viewport: Viewport): void {
    if (this.session) this.session.viewport = viewport;
    this.postCommand({ type: 'setViewport', viewport });
  }

  setPenActivity(activity: PenActivity): void {
    this.postCommand({ type: 'setPenActivity', activity });
  }

  notifyInput(): void {
    this.postCommand({ type: 'notifyInput' });
  }

  acknowledgeMessage(frameId: number, receivedAtMs: number): void {
    if (!this.session?.unacknowledgedCount) return;
    this.session.unacknowledgedCount--;
    if (this.session.obsoleteAcknowledgementCount > 0) this.session.obsoleteAcknowledgementCount--;
    else this.postCommand({ type: 'acknowledgeMessage', frameId, receivedAtMs });
  }

  /** The worker exits by itself: terminating it during an encoding can abort the process. */
  async close(): Promise<void> {
    this.endSession();
    this.postCommand({ type: 'close' });
    const { worker } = this;
    if (worker) await new Promise((resolve) => worker.once('exit', resolve));
  }

  private sendSession({ source, viewport }: SessionState): void {
    clearTimeout(this.restartTimer);
    if (!this.worker) this.startWorker();
    this.postCommand({ type: 'startSession', sessionId: ++this.sessionId });
    this.postCommand({ type: 'setSource', source });
    if (viewport) this.postCommand({ type: 'setViewport', viewport });
  }

  private startWorker(): void {
    let errorMessage: string | undefined;
    this.worker = this.createWorker()
      .on('message', (event: WorkerEvent) => this.handleEvent(event))
      .on('error', (error) => (errorMessage = error.message))
      .on('exit', (exitCode) => this.handleExit(errorMessage ?? `exit code ${exitCode}`));
  }

  private postCommand(command: WorkerCommand): void {
    this.worker?.postMessage(command);
  }

  private handleEvent(event: WorkerEvent): void {
    const { session } = this;
    if (!session || event.sessionId !== this.sessionId) return;
    if (event.type === 'captureError') {
      session.listener.onCaptureError(event.errorMessage);
    } else {
      if (session.hasReportedExit) session.listener.onCaptureError(null);
      session.unacknowledgedCount++;
      session.listener.onFrameMessage(event.message);
    }
    session.hasReportedExit = false;
  }

  private handleExit(cause: string): void {
    this.worker = null;
    const { session } = this;
    if (!session) return;
    session.obsoleteAcknowledgementCount = session.unacknowledgedCount;
    session.hasReportedExit = true;
    this.restartTimer = setTimeout(() => this.sendSession(session), RESTART_DELAY_MS);
    session.listener.onCaptureError(`stream worker stopped: ${cause}`);
  }
}
