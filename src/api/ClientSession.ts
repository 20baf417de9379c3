import type {
  CryptoProvider,
  KeyCode,
  SetSourceMessage,
  SourceRef,
  Viewport,
} from '@nibwire/protocol';

import { deduplicateAddresses, type ComputerAddress, type PreferredLink } from '@/domain/address';

import { HeldKeys } from './HeldKeys';
import { LinkSupervisor } from './LinkSupervisor';
import type { SessionLink, StateMessage } from './SessionLink';
import type { SessionState } from './SessionState';
import type { FrameSink, SessionEndReason, SessionTarget } from './types';

/** The controller's values that carry over from one session to the next. */
export interface SessionSettings {
  preferredLink: PreferredLink;
  viewport: Viewport | null;
  frameSink: FrameSink | null;
  /** Revisions never repeat, so input on the picture of an earlier connection is dropped. */
  lastSourceRevision: number;
}

interface SessionOptions {
  crypto: CryptoProvider;
  target: SessionTarget;
  settings: SessionSettings;
  state: SessionState;
  /** The listener must then call `close`. */
  onEnd: (reason: SessionEndReason) => void;
}

/** One session with one computer: the source and the held keys, which survive a reconnection. */
export class ClientSession {
  readonly supervisor: LinkSupervisor;
  private sourceRequest: SetSourceMessage;
  private isClosed = false;
  private readonly heldKeys = new HeldKeys((message) => {
    this.supervisor.getEstablishedLink()?.sendMessage('key', message);
  });

  constructor(private readonly options: SessionOptions) {
    const { crypto, target, settings, state, onEnd } = options;
    this.sourceRequest = { source: target.source, shouldRaise: true };
    this.supervisor = new LinkSupervisor({
      crypto,
      credentials: target.credentials,
      getAddresses: () =>
        deduplicateAddresses(target.getAddresses().filter((address) => this.isAllowed(address))),
      getLastSourceRevision: () => settings.lastSourceRevision,
      getFrameSink: () => settings.frameSink,
      onLinkOpened: (link) => this.sendStreamSettings(link),
      onLinkEstablished: ({ address }) => {
        // `preferredLink` can change during the handshake.
        if (!this.isAllowed(address)) return this.supervisor.connect();
        this.heldKeys.resendKeys();
        state.updateSnapshot({ state: 'streaming', address });
      },
      onLinkInterrupted: () => {
        state.updateSnapshot({ state: 'reconnecting' });
        state.events.emit('inputInterrupted');
      },
      onStateMessage: (message) => this.handleStateMessage(message),
      onPong: (delayMs) => state.updateSnapshot({ delayMs }),
      onFailure: onEnd,
    });
  }

  tapKeys(keys: readonly KeyCode[]): void {
    const releaseKeys = this.heldKeys.holdKeys(keys);
    releaseKeys();
  }

  holdKeys(keys: readonly KeyCode[]): () => void {
    const releaseKeys = this.heldKeys.holdKeys(keys);
    this.publishHeldKeys();
    return () => {
      releaseKeys();
      this.publishHeldKeys();
    };
  }

  /** Listeners of `inputInterrupted` can still send the end of their stroke. */
  releaseInput(): void {
    this.options.state.events.emit('inputInterrupted');
    this.heldKeys.releaseAllKeys();
    this.publishHeldKeys();
  }

  setSource(source: SourceRef): void {
    this.sourceRequest = { source, shouldRaise: true };
    this.supervisor.getLink()?.sendMessage('source:set', this.sourceRequest);
  }

  applyPreferredLink(): void {
    const link = this.supervisor.getLink();
    if (link && !this.isAllowed(link.address)) this.supervisor.connect();
  }

  /** Closes the link and keeps the session. It uses no timer: timers pause in the background. */
  suspend(): void {
    const { state } = this.options;
    this.releaseInput();
    this.supervisor.stop();
    if (state.getSnapshot().state === 'streaming') state.updateSnapshot({ state: 'reconnecting' });
  }

  close(): void {
    this.isClosed = true;
    this.releaseInput();
    this.supervisor.getLink()?.sendMessage('session:end', { reason: 'disconnected' });
    this.supervisor.stop();
  }

  private isAllowed({ link }: ComputerAddress): boolean {
    const { preferredLink } = this.options.settings;
    return preferredLink === 'auto' || preferredLink === link;
  }

  private sendStreamSettings(link: SessionLink): void {
    const { viewport } = this.options.settings;
    link.sendMessage('source:set', this.sourceRequest);
    if (viewport) link.sendMessage('viewport:set', viewport);
  }

  private handleStateMessage({ event, payload }: StateMessage): void {
    const { settings, state, onEnd } = this.options;
    switch (event) {
      case 'source:changed':
        settings.lastSourceRevision = payload.sourceRevision;
        this.sourceRequest = { source: payload.source, shouldRaise: false };
        return state.updateSnapshot({ source: payload });
      case 'source:closed':
        return state.events.emit('sourceClosed', payload.source);
      case 'companion:status':
        return state.updateSnapshot({ status: payload });
      case 'session:end':
        return onEnd(payload.reason);
    }
  }

  private publishHeldKeys(): void {
    if (!this.isClosed) this.options.state.updateSnapshot({ heldKeys: this.heldKeys.listKeys() });
  }
}
