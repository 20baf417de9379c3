import type { CryptoProvider, SessionCredentials } from '@nibwire/protocol';

import type { ComputerAddress } from '@/domain/address';

import { ConnectionRace, type AcceptedConnection } from './ConnectionRace';
import { RetrySchedule } from './RetrySchedule';
import { SessionLink, type LinkListener } from './SessionLink';
import type { SessionEndReason } from './types';

const FIRST_CONNECTION_TIMEOUT_MS = 6_000;
const RECONNECTION_TIMEOUT_MS = 30_000;

interface SupervisorOptions extends Omit<LinkListener, 'onLost'> {
  crypto: CryptoProvider;
  credentials: SessionCredentials;
  getAddresses: () => ComputerAddress[];
  getLastSourceRevision: () => number;
  /** Sends the state that the companion needs before it can stream. */
  onLinkOpened: (link: SessionLink) => void;
  /** The companion has started the session and accepted that state. */
  onLinkEstablished: (link: SessionLink) => void;
  /** An established link was lost or closed for a reconnection. */
  onLinkInterrupted: () => void;
  /** The listener must then call `stop`. */
  onFailure: (reason: SessionEndReason) => void;
}

/** Keeps one session connected: opens a link, and a new one whenever it is lost. */
export class LinkSupervisor {
  private link: SessionLink | null = null;
  private isEstablished = false;
  private isReconnection = false;
  private readonly race: ConnectionRace;
  private readonly retries: RetrySchedule;

  constructor(private readonly options: SupervisorOptions) {
    this.race = new ConnectionRace({
      crypto: options.crypto,
      credentials: options.credentials,
      onAccepted: (accepted) => this.openLink(accepted),
      onRefused: options.onFailure,
    });
    this.retries = new RetrySchedule({
      onAttempt: () => this.addAttempts(),
      onTimeout: () => options.onFailure('unreachable'),
    });
  }

  getLink(): SessionLink | null {
    return this.link;
  }

  getEstablishedLink(): SessionLink | null {
    return this.isEstablished ? this.link : null;
  }

  /** Closes any current link and connects at once. */
  connect(): void {
    const wasEstablished = this.isEstablished;
    this.closeLink();
    this.retries.start(this.isReconnection ? RECONNECTION_TIMEOUT_MS : FIRST_CONNECTION_TIMEOUT_MS);
    if (wasEstablished) this.options.onLinkInterrupted();
  }

  /** A later `connect` starts with a new deadline. */
  stop(): void {
    this.retries.stop();
    this.race.cancel();
    this.closeLink();
  }

  private addAttempts(): void {
    if (this.link) return;
    for (const address of this.options.getAddresses()) this.race.addAttempt(address);
  }

  private openLink(accepted: AcceptedConnection): void {
    const link: SessionLink = new SessionLink(accepted, {
      getFrameSink: this.options.getFrameSink,
      onStateMessage: this.options.onStateMessage,
      onPong: (delayMs) => {
        this.options.onPong(delayMs);
        if (this.link === link && !this.isEstablished) this.establishLink(link);
      },
      // Before the first pong, reconnecting at once could loop, so the next retry does it.
      onLost: () => (this.isEstablished ? this.connect() : this.closeLink()),
    });
    this.link = link;
    link.sendMessage('session:start', {
      isReconnection: this.isReconnection,
      lastSourceRevision: this.options.getLastSourceRevision(),
    });
    this.options.onLinkOpened(link);
    link.heartbeat.sendPing();
  }

  private establishLink(link: SessionLink): void {
    this.isEstablished = true;
    this.isReconnection = true;
    this.retries.stop();
    this.options.onLinkEstablished(link);
  }

  private closeLink(): void {
    this.link?.close();
    this.link = null;
    this.isEstablished = false;
  }
}
