import type {
  appSessionEvents,
  CompanionSessionMessage,
  FrameMessage,
  SendMessage,
  SourceList,
} from '@nibwire/protocol';

import type { ComputerAddress } from '@/domain/address';

import type { CompanionConnection } from './CompanionConnection';
import type { AcceptedConnection } from './ConnectionRace';
import { Heartbeat } from './Heartbeat';
import type { FrameSink } from './types';

/** The messages that change the session's state. The link handles the others itself. */
export type StateMessage = Exclude<
  CompanionSessionMessage,
  { event: 'frame' | 'pong' | 'sources' }
>;

export interface LinkListener {
  getFrameSink: () => FrameSink | null;
  onStateMessage: (message: StateMessage) => void;
  onPong: (delayMs: number | null) => void;
  /** The listener must then call `close`. */
  onLost: () => void;
}

/** One accepted connection of a session, with everything that ends when it does. */
export class SessionLink {
  readonly address: ComputerAddress;
  readonly sendMessage: SendMessage<typeof appSessionEvents>;
  readonly heartbeat: Heartbeat;
  private readonly connection: CompanionConnection;
  private readonly sourceListResolvers: ((sources: SourceList | null) => void)[] = [];
  private readonly unacknowledgedFrameIds: number[] = [];

  constructor(
    { connection, channel }: AcceptedConnection,
    private readonly listener: LinkListener,
  ) {
    this.address = connection.address;
    this.connection = connection;
    this.sendMessage = connection.bindChannel(channel, (message) => this.handleMessage(message));
    this.heartbeat = new Heartbeat(
      (timestamp) => this.sendMessage('ping', { timestamp }),
      () => connection.closeWithFailure('unreachable'),
    );
    connection.onFailure = listener.onLost;
  }

  async listSources(): Promise<SourceList> {
    this.sendMessage('sources:get', {});
    const sources = await new Promise<SourceList | null>((resolve) => {
      this.sourceListResolvers.push(resolve);
    });
    if (!sources) throw new Error('sources:get failed on the computer, or the connection closed');
    return sources;
  }

  close(): void {
    this.heartbeat.stop();
    this.connection.close();
    for (const resolve of this.sourceListResolvers.splice(0)) resolve(null);
  }

  private handleMessage(message: CompanionSessionMessage): void {
    this.heartbeat.recordMessage();
    switch (message.event) {
      case 'frame':
        return this.handleFrame(message.payload);
      case 'pong':
        this.heartbeat.recordPong(message.payload.timestamp);
        return this.listener.onPong(this.heartbeat.getDelayMs());
      case 'sources':
        return this.sourceListResolvers.shift()?.(message.payload);
      default:
        return this.listener.onStateMessage(message);
    }
  }

  private handleFrame(message: FrameMessage): void {
    this.unacknowledgedFrameIds.push(message.frameId);
    const sink = this.listener.getFrameSink();
    if (!sink) return this.acknowledgeOldestFrame();
    sink.handleFrameMessage(message).then(
      () => this.acknowledgeOldestFrame(),
      // The picture now lacks a rectangle. Reconnecting brings a full frame.
      () => this.connection.closeWithFailure('invalidMessage'),
    );
  }

  /** Acknowledgements stay in order even when the sink is replaced while it decodes. */
  private acknowledgeOldestFrame(): void {
    const frameId = this.unacknowledgedFrameIds.shift();
    if (frameId !== undefined) this.sendMessage('frame:ack', { frameId });
  }
}
