import { once } from 'node:events';
import { createServer, type Server as HttpServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { Server as SocketServer } from 'socket.io';

import type { Discovery } from '../discovery/types';
import type { Companion } from '../types';
import { createRequestHandler } from './createRequestHandler';
import { PageLinks } from './PageLinks';
import { createSecret, isSameOrigin, isValidToken } from './requestGuards';
import type { ControlAccess, ControlEvents, ControlState } from './types';
import { watchPenSamples } from './watchPenSamples';

const LOOPBACK_ADDRESS = '127.0.0.1';

interface ControlServerOptions {
  companion: Companion;
  discovery: Omit<Discovery, 'close'>;
  /** The built control page. */
  pageDirectory: string;
  onQuit: () => void;
}

export interface ControlServer {
  access: ControlAccess;
  getState(): ControlState;
  /** Returns a single-use URL of the page. */
  createPageLink(): string;
  close(): Promise<void>;
}

/** Serves the control page and its API on a free loopback port. */
export async function startControlServer(options: ControlServerOptions): Promise<ControlServer> {
  const { companion, discovery } = options;
  const getState = (): ControlState => ({
    hostInfo: companion.hostInfo,
    port: companion.port,
    ...companion.getState(),
    ...discovery.getState(),
  });

  const httpServer = createServer().listen(0, LOOPBACK_ADDRESS);
  await once(httpServer, 'listening');
  const { port } = httpServer.address() as AddressInfo;
  const access = { origin: `http://${LOOPBACK_ADDRESS}:${port}`, token: createSecret() };
  const pageLinks = new PageLinks(access);
  httpServer.on('request', createRequestHandler({ ...options, access, pageLinks }));

  const socketServer = attachSocketServer(httpServer, access);
  socketServer.on('connection', (socket) => socket.emit('state', getState()));
  const subscriptions = [
    companion.events.on('stateChange', () => socketServer.emit('state', getState())),
    discovery.events.on('stateChange', () => socketServer.emit('state', getState())),
    watchPenSamples(companion, (samples) => socketServer.emit('penSamples', samples)),
  ];

  return {
    access,
    getState,
    createPageLink: () => pageLinks.createLink(),
    async close() {
      for (const unsubscribe of subscriptions) unsubscribe();
      httpServer.closeAllConnections();
      await socketServer.close();
    },
  };
}

function attachSocketServer(
  httpServer: HttpServer,
  access: ControlAccess,
): SocketServer<Record<string, never>, ControlEvents> {
  return new SocketServer<Record<string, never>, ControlEvents>(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    allowRequest: (request, respond) => respond(null, isSameOrigin(request, access)),
  }).use((socket, next) => {
    if (isValidToken(socket.handshake.auth.token, access)) next();
    else next(new Error('invalid token'));
  });
}
