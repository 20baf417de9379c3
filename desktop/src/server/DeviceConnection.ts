import { Connection, type Refusal } from '@nibwire/protocol';
import type { Logger } from 'pino';
import type { Socket } from 'socket.io';
import { ZodError } from 'zod';

import { scheduleSocketDestruction } from './SocketRegistry';

/** One socket from a device, authenticated or not. */
export class DeviceConnection extends Connection<Socket> {
  /** Called once, whichever end closes the connection. */
  onClose: (() => void) | null = null;
  readonly remoteAddress: string;

  constructor(
    socket: Socket,
    private readonly logger: Logger,
    /** Lifts the limits of an unauthenticated socket. */
    readonly completeHandshake: () => void,
  ) {
    super(socket);
    // A dual-stack server reports IPv4 peers as IPv4-mapped IPv6 addresses.
    this.remoteAddress = socket.handshake.address.replace(/^::ffff:/, '');
    socket.on('disconnect', () => this.close());
    socket.on('error', (error) => this.rejectEvent(error));
  }

  refuse(refusal: Refusal): void {
    if (this.isClosed) return;
    this.logger.warn({ remoteAddress: this.remoteAddress, ...refusal }, 'connection refused');
    this.socket.emit('refused', refusal);
    this.close();
  }

  /** Input that is still in transit is never delivered. */
  close(): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.socket.conn.close();
    scheduleSocketDestruction(this.socket.request.socket);
    this.onClose?.();
  }

  protected rejectEvent(error: unknown): void {
    const field = error instanceof ZodError ? error.issues[0]?.path.join('.') : undefined;
    this.refuse({ reason: 'invalidMessage', field });
  }
}
