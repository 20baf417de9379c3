import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import { createServer, type AddressInfo, type Socket as TcpSocket } from 'node:net';

import { APP_ORIGIN, singleFrameParser, type HostInfo, type Refusal } from '@nibwire/protocol';
import type { Logger } from 'pino';
import { Server, type Socket } from 'socket.io';

import { StartupError } from '../StartupError';
import { createInfoHandler } from './createInfoHandler';
import { DeviceConnection } from './DeviceConnection';
import { RateLimiter } from './RateLimiter';
import { scheduleSocketDestruction, SocketRegistry } from './SocketRegistry';

const MAX_MESSAGE_BYTE_COUNT = 64 * 1_024;
const MAX_MESSAGES_PER_SECOND = 2_000;

interface LinkServerOptions {
  hostInfo: HostInfo;
  additionalOrigins: string[];
  logger: Logger;
  /** `auth` is Socket.IO's `auth` value, not validated. */
  onConnection: (connection: DeviceConnection, auth: unknown) => void;
}

/** The listening port: HTTP, Socket.IO, and the limits that apply to every socket. */
export class LinkServer {
  private readonly tcpServer = createServer({ noDelay: true });
  private readonly registry = new SocketRegistry((socket, refusal) =>
    this.refuseSocket(socket, refusal),
  );
  private readonly connections = new WeakMap<TcpSocket, DeviceConnection>();
  private readonly io: Server;

  constructor(private readonly options: LinkServerOptions) {
    const { hostInfo, additionalOrigins } = options;
    const allowedOrigins = [APP_ORIGIN, ...additionalOrigins];
    const httpServer = createHttpServer(createInfoHandler(hostInfo, additionalOrigins));
    this.tcpServer.on('connection', (socket) => {
      if (this.registry.admitSocket(socket)) httpServer.emit('connection', socket);
    });
    this.io = new Server(httpServer, {
      allowRequest: ({ headers }, reply) =>
        reply(null, allowedOrigins.includes(headers.origin ?? '')),
      maxHttpBufferSize: MAX_MESSAGE_BYTE_COUNT,
      parser: singleFrameParser,
      serveClient: false,
      transports: ['websocket'],
    });
    this.io.engine.on('connection', (webSocket: Socket['conn']) =>
      this.limitMessageRate(webSocket),
    );
    this.io.on('connection', (socket) => this.acceptSocket(socket));
  }

  /** Resolves with the port. */
  async listen(host: string | undefined, port: number): Promise<number> {
    try {
      await once(this.tcpServer.listen(port, host), 'listening');
    } catch (error) {
      throw createListenError(error as NodeJS.ErrnoException, port);
    }
    this.tcpServer.on('error', (error) => this.options.logger.error(error, 'accept failed'));
    return (this.tcpServer.address() as AddressInfo).port;
  }

  async close(): Promise<void> {
    this.registry.closeAllSockets();
    await Promise.all([once(this.tcpServer.close(), 'close'), this.io.close()]);
  }

  private limitMessageRate(webSocket: Socket['conn']): void {
    const limiter = new RateLimiter(MAX_MESSAGES_PER_SECOND, 1_000);
    const countMessage = (): void => {
      if (limiter.tryAcquire()) return;
      webSocket.off('packet', countMessage);
      this.refuseSocket(webSocket.request.socket, { reason: 'tooManyMessages' });
    };
    webSocket.on('packet', countMessage);
  }

  private acceptSocket(socket: Socket): void {
    const tcpSocket = socket.request.socket;
    // Socket.IO allows several connections on one socket, which would evade the limits.
    if (this.connections.has(tcpSocket)) {
      this.refuseSocket(tcpSocket, { reason: 'invalidMessage' });
      return;
    }
    const connection = new DeviceConnection(socket, this.options.logger, () => {
      this.registry.completeHandshake(tcpSocket);
    });
    this.connections.set(tcpSocket, connection);
    this.options.onConnection(connection, socket.handshake.auth);
  }

  /** Sends `refusal` in the protocol that the socket has reached. */
  private refuseSocket(socket: TcpSocket, refusal: Refusal): void {
    const connection = this.connections.get(socket);
    if (connection) return connection.refuse(refusal);
    if (socket.bytesWritten === 0) socket.end(formatHttpRefusal(refusal)).resume();
    scheduleSocketDestruction(socket);
  }
}

function formatHttpRefusal(refusal: Refusal): string {
  const status =
    refusal.reason === 'handshakeTimeout' ? '408 Request Timeout' : '429 Too Many Requests';
  return `HTTP/1.1 ${status}\r\nConnection: close\r\n\r\n${JSON.stringify(refusal)}`;
}

function createListenError(error: NodeJS.ErrnoException, port: number): StartupError {
  return new StartupError(
    error.code === 'EADDRINUSE'
      ? `Port ${port} is in use. Close the program that uses it, or choose another with --port.`
      : `Nibwire cannot listen on port ${port} (${error.message}). Check --host and --port.`,
  );
}
