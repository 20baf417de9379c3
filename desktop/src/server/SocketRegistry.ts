import type { Socket } from 'node:net';

import { HANDSHAKE_TIMEOUT_MS, type Refusal } from '@nibwire/protocol';

const MAX_UNAUTHENTICATED_COUNT = 64;
const MAX_UNAUTHENTICATED_COUNT_PER_ADDRESS = 16;

/** How long the peer has to read the last message and close its end. */
const CLOSE_TIMEOUT_MS = 250;

/** Tracks every TCP socket, and limits the number and lifetime of the unauthenticated ones. */
export class SocketRegistry {
  private readonly sockets = new Set<Socket>();
  private readonly handshakeTimers = new Map<Socket, NodeJS.Timeout>();

  constructor(private readonly refuseSocket: (socket: Socket, refusal: Refusal) => void) {}

  /** Returns false after refusing `socket`. */
  admitSocket(socket: Socket): boolean {
    this.sockets.add(socket);
    socket.on('error', () => socket.destroy());
    socket.on('close', () => {
      this.sockets.delete(socket);
      this.completeHandshake(socket);
    });
    if (this.isAtLimit(socket.remoteAddress)) {
      this.refuseSocket(socket, { reason: 'tooManyConnections' });
      return false;
    }
    const timer = setTimeout(() => {
      this.refuseSocket(socket, { reason: 'handshakeTimeout' });
    }, HANDSHAKE_TIMEOUT_MS);
    this.handshakeTimers.set(socket, timer);
    return true;
  }

  completeHandshake(socket: Socket): void {
    clearTimeout(this.handshakeTimers.get(socket));
    this.handshakeTimers.delete(socket);
  }

  closeAllSockets(): void {
    this.sockets.forEach((socket) => socket.destroy());
  }

  private isAtLimit(remoteAddress: string | undefined): boolean {
    const sockets = [...this.handshakeTimers.keys()];
    const addressSockets = sockets.filter((socket) => socket.remoteAddress === remoteAddress);
    return (
      sockets.length >= MAX_UNAUTHENTICATED_COUNT ||
      addressSockets.length >= MAX_UNAUTHENTICATED_COUNT_PER_ADDRESS
    );
  }
}

/** A WebSocket would otherwise wait 30 s for a peer that does not answer its close frame. */
export function scheduleSocketDestruction(socket: Socket): void {
  setTimeout(() => socket.destroy(), CLOSE_TIMEOUT_MS).unref();
}
