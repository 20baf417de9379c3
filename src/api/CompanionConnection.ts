import {
  APP_ORIGIN,
  Connection,
  HANDSHAKE_TIMEOUT_MS,
  refusalSchema,
  singleFrameParser,
  type ConnectionAuth,
  type RefusalReason,
} from '@nibwire/protocol';
import { io, type Socket } from 'socket.io-client';

import { formatAddress, type ComputerAddress } from '@/domain/address';

import { GuardedWebSocket } from './GuardedWebSocket';

export type ConnectionFailure = RefusalReason | 'unreachable';

/** One socket to a companion. It never reconnects: each attempt is a new connection. */
export class CompanionConnection extends Connection<Socket> {
  /** Called at most once, and not after `close`. */
  onFailure: ((failure: ConnectionFailure) => void) | null = null;

  private readonly handshakeTimer = setTimeout(
    () => this.closeWithFailure('handshakeTimeout'),
    HANDSHAKE_TIMEOUT_MS,
  );

  /** `getAuth` is called only if the address answers. */
  constructor(
    readonly address: ComputerAddress,
    getAuth: () => ConnectionAuth,
  ) {
    super(
      io(`ws://${formatAddress(address)}`, {
        auth: (sendAuth) => sendAuth(getAuth()),
        extraHeaders: { Origin: APP_ORIGIN },
        forceNew: true,
        parser: singleFrameParser,
        reconnection: false,
        transports: [GuardedWebSocket],
      }),
    );
    this.socket.on('connect_error', () => this.closeWithFailure('unreachable'));
    this.socket.on('disconnect', () => this.closeWithFailure('unreachable'));
  }

  completeHandshake(): void {
    clearTimeout(this.handshakeTimer);
  }

  /** Messages that were already sent are still written. */
  close(): void {
    this.isClosed = true;
    clearTimeout(this.handshakeTimer);
    this.socket.disconnect();
  }

  closeWithFailure(failure: ConnectionFailure): void {
    if (this.isClosed) return;
    this.close();
    this.onFailure?.(failure);
  }

  protected override handleEvent(event: string, data: unknown): void {
    const refusal = event === 'refused' ? refusalSchema.safeParse(data).data : undefined;
    if (refusal) this.closeWithFailure(refusal.reason);
    else super.handleEvent(event, data);
  }

  protected rejectEvent(): void {
    this.closeWithFailure('invalidMessage');
  }
}
