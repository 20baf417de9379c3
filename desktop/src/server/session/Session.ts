import {
  LinkTimer,
  type AppSessionMessage,
  type companionSessionEvents,
  type KeyMessage,
  type PenMessage,
  type SendMessage,
  type SetSourceMessage,
} from '@nibwire/protocol';

import { InputInjector } from '../../input/InputInjector';
import { listSources } from '../../sources/listSources';
import { SourceTracker } from '../../sources/SourceTracker';
import type { InputMessage } from '../../types';
import type { DeviceConnection } from '../DeviceConnection';
import type { ServerContext } from '../types';
import { BacklogDetector } from './BacklogDetector';
import { guardInputDevices } from './guardInputDevices';
import { StatusReporter } from './StatusReporter';

const REFRESH_INTERVAL_MS = 200;

/** The session of an authenticated device. An error in the OS is logged and does not end it. */
export class Session {
  private readonly injector: InputInjector;
  private readonly sourceTracker: SourceTracker;
  private readonly status: StatusReporter;
  private readonly linkTimer = new LinkTimer(() => this.connection.close());
  private readonly backlogDetector = new BacklogDetector();
  private readonly refreshTimer = setInterval(() => this.refreshSource(), REFRESH_INTERVAL_MS);
  private readonly allowIdleSleep: (() => void) | null;
  /** A selection during which the OS failed. Each refresh tries it again. */
  private unfinishedSelection: SetSourceMessage | null = null;

  constructor(
    private readonly context: ServerContext,
    private readonly connection: DeviceConnection,
    private readonly sendMessage: SendMessage<typeof companionSessionEvents>,
    lastSourceRevision: number,
  ) {
    const { platform, frameStream, runGuarded } = context;
    this.injector = new InputInjector(guardInputDevices(platform, runGuarded));
    this.sourceTracker = new SourceTracker(
      platform.windowSystem,
      {
        onSourceClose: (source) => sendMessage('source:closed', { source }),
        onSourceChange: (activeSource) => sendMessage('source:changed', activeSource),
        onGeometryChange: (geometry) => {
          this.injector.setSource(geometry);
          frameStream.setSource(geometry);
        },
      },
      lastSourceRevision,
    );
    this.status = new StatusReporter(context, this.sourceTracker, (status) => {
      sendMessage('companion:status', status);
    });
    frameStream.startSession({
      onFrameMessage: (message) => sendMessage('frame', message),
      onCaptureError: (errorMessage) => this.status.setCaptureError(errorMessage),
    });
    this.allowIdleSleep = runGuarded('preventing idle sleep', () => platform.preventIdleSleep());
    this.status.reportChanges();
  }

  handleMessage(message: AppSessionMessage): void {
    this.linkTimer.recordMessage();
    this.context.runGuarded(message.event, () => this.dispatchMessage(message));
  }

  close(): void {
    const { frameStream, runGuarded } = this.context;
    this.injector.releaseAll();
    runGuarded('ending the stream', () => frameStream.endSession());
    runGuarded('allowing idle sleep', () => this.allowIdleSleep?.());
    this.linkTimer.stop();
    clearInterval(this.refreshTimer);
  }

  private dispatchMessage(message: AppSessionMessage): void {
    const { frameStream, platform, runGuarded } = this.context;
    switch (message.event) {
      case 'frame:ack':
        return frameStream.acknowledgeMessage(message.payload.frameId, performance.now());
      case 'viewport:set':
        return frameStream.setViewport(message.payload);
      case 'ping':
        this.backlogDetector.recordPing(message.payload.timestamp);
        return this.sendMessage('pong', message.payload);
      case 'sources:get':
        return this.sendMessage(
          'sources',
          runGuarded('listing sources', () => listSources(platform.windowSystem)),
        );
      case 'source:set':
        this.selectSource(message.payload);
        return this.status.reportChanges();
      case 'session:start':
        return this.connection.refuse({ reason: 'invalidMessage' });
      case 'session:end':
        return this.connection.close();
      default:
        return this.handleInput(message);
    }
  }

  private handleInput(message: InputMessage): void {
    if (this.backlogDetector.hasBacklog()) return this.connection.close();
    this.injectInput(message);
    if (message.event !== 'pen') this.context.frameStream.notifyInput();
    this.context.onInput(message);
  }

  private injectInput({ event, payload }: InputMessage): void {
    switch (event) {
      case 'pen':
        return this.injectPen(payload);
      case 'gesture':
        return this.injector.injectGesture(payload);
      case 'key':
        return this.injectKey(payload);
      case 'text':
        return this.injector.injectText(payload.text);
    }
  }

  private injectPen(message: PenMessage): void {
    const { frameStream, logger } = this.context;
    const activity = this.injector.injectPen(message);
    if (activity) frameStream.setPenActivity(activity);
    if (message.target === 'testPad') {
      for (const sample of message.samples) logger.info(sample, 'test pad sample');
    }
  }

  private injectKey(message: KeyMessage): void {
    try {
      this.injector.injectKey(message);
    } catch (error) {
      if (!(error instanceof RangeError)) throw error;
      this.connection.refuse({ reason: 'tooManyHeldKeys' });
    }
  }

  private selectSource(message: SetSourceMessage): void {
    this.unfinishedSelection = { ...message, shouldRaise: false };
    this.sourceTracker.selectSource(message);
    this.unfinishedSelection = null;
  }

  private refreshSource(): void {
    this.context.runGuarded('following the source', () => {
      if (this.unfinishedSelection) this.selectSource(this.unfinishedSelection);
      this.sourceTracker.refreshSource(this.injector.isInContact);
    });
    this.status.reportChanges();
  }
}
