import { on, once } from 'node:events';
import type { IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';

import {
  acceptPairing,
  acceptSession,
  type SessionAuth,
  type SessionCredentials,
} from '@nibwire/protocol';
import { WebSocketServer, type WebSocket } from 'ws';

import { addCleanup } from '../addCleanup';
import { nodeCrypto } from '../nodeCrypto';
import { RawPeer } from './RawPeer';

const OPEN_PACKET = '0{"sid":"a","upgrades":[],"pingInterval":600000,"pingTimeout":600000}';

export const RAW_CREDENTIALS: SessionCredentials = {
  hostId: '11111111-1111-4111-8111-111111111111',
  deviceId: '22222222-2222-4222-8222-222222222222',
  pairKey: new Uint8Array(32).fill(3),
};

/** Each function takes the next connection of the app up to the step that it names. */
interface RawCompanion {
  port: number;
  credentials: SessionCredentials;
  acceptSocket: () => Promise<{ peer: RawPeer; request: IncomingMessage }>;
  acceptAuth: () => Promise<{ peer: RawPeer; auth: unknown }>;
  /** Stops after `pair:reveal`. `code` is the one that this end derived. */
  acceptReveal: (hostId?: string) => Promise<{ peer: RawPeer; code: string | null }>;
  /** Stops after `session:accept`. */
  acceptProof: () => Promise<RawPeer>;
  /** Answers the first ping, after which the app streams. */
  acceptStream: () => Promise<RawPeer>;
}

/** A WebSocket server on loopback, through which a test plays the companion. */
export async function startRawCompanion(): Promise<RawCompanion> {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  const connections = on(server, 'connection');
  await once(server, 'listening');
  addCleanup(() => {
    server.clients.forEach((socket) => socket.terminate());
    server.close();
  });

  const acceptSocket: RawCompanion['acceptSocket'] = async () => {
    const [socket, request] = (await connections.next()).value as [WebSocket, IncomingMessage];
    return { peer: new RawPeer(socket), request };
  };

  const acceptAuth: RawCompanion['acceptAuth'] = async () => {
    const { peer } = await acceptSocket();
    peer.sendFrame(OPEN_PACKET);
    const connectPacket = String(await peer.receiveFrame('text'));
    peer.sendFrame('40{"sid":"b"}');
    return { peer, auth: JSON.parse(connectPacket.slice('40'.length)) as unknown };
  };

  const acceptReveal: RawCompanion['acceptReveal'] = async (hostId = RAW_CREDENTIALS.hostId) => {
    const { peer } = await acceptAuth();
    const handshake = acceptPairing(nodeCrypto, hostId, (await peer.receiveEvent()).data);
    peer.sendEvent('pair:response', handshake.response);
    peer.channel = handshake.channel;
    const { nonce } = (await peer.receiveMessage('pair:reveal')) as { nonce: Uint8Array };
    return { peer, code: handshake.deriveCode(nonce) };
  };

  const acceptProof: RawCompanion['acceptProof'] = async () => {
    const { peer, auth } = await acceptAuth();
    const handshake = acceptSession(nodeCrypto, RAW_CREDENTIALS, (auth as SessionAuth).proof);
    if (!handshake) throw new Error('proof was not made with RAW_CREDENTIALS');
    peer.sendEvent('session:accept', handshake.response);
    peer.channel = handshake.channel;
    return peer;
  };

  const acceptStream: RawCompanion['acceptStream'] = async () => {
    const peer = await acceptProof();
    peer.sendMessage('pong', await peer.receiveMessage('ping'));
    return peer;
  };

  const { port } = server.address() as AddressInfo;
  const credentials = RAW_CREDENTIALS;
  return { port, credentials, acceptSocket, acceptAuth, acceptReveal, acceptProof, acceptStream };
}
