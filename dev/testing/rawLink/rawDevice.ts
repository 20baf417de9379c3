import { initiatePairing, initiateSession, type SessionCredentials } from '@nibwire/protocol';
import { WebSocket } from 'ws';

import { addCleanup } from '../addCleanup';
import { nodeCrypto } from '../nodeCrypto';
import { RawPeer } from './RawPeer';

interface PairedEndpoint {
  port: number;
  credentials: SessionCredentials;
}

/** Opens a WebSocket to a companion on loopback. */
export async function openRawSocket(
  port: number,
  headers: Record<string, string> = { Origin: 'nibwire://app' },
): Promise<RawPeer> {
  const url = `ws://127.0.0.1:${port}/socket.io/?EIO=4&transport=websocket`;
  const peer = new RawPeer(new WebSocket(url, { headers }));
  addCleanup(() => peer.close());
  await peer.receiveFrame('text');
  return peer;
}

export async function connectRawDevice(port: number, auth: object): Promise<RawPeer> {
  const peer = await openRawSocket(port);
  peer.sendFrame(`40${JSON.stringify(auth)}`);
  await peer.receiveFrame('text');
  return peer;
}

/** Stops after `pair:response`. */
export async function requestRawPairing({
  port,
  hostId,
}: {
  port: number;
  hostId: string;
}): Promise<{ peer: RawPeer; nonce: Uint8Array; code: string }> {
  const { request, nonce, readResponse } = initiatePairing(nodeCrypto, hostId);
  const peer = await connectRawDevice(port, { purpose: 'pairing', protocolVersion: 1, hostId });
  peer.sendEvent('pair:request', request);
  const { channel, code } = readResponse((await peer.receiveEvent()).data);
  peer.channel = channel;
  return { peer, nonce, code };
}

/** Stops after `session:accept`, so the device is not authenticated yet. */
export async function requestRawSession({ port, credentials }: PairedEndpoint): Promise<RawPeer> {
  const { auth, readResponse } = initiateSession(nodeCrypto, credentials);
  const peer = await connectRawDevice(port, auth);
  peer.channel = readResponse((await peer.receiveEvent()).data);
  return peer;
}

/** Starts a session on the primary display. It sends no pings. */
export async function startRawSession(endpoint: PairedEndpoint): Promise<RawPeer> {
  const peer = await requestRawSession(endpoint);
  peer.sendMessage('session:start', { isReconnection: false, lastSourceRevision: 0 });
  peer.sendMessage('source:set', { source: null, shouldRaise: false });
  await peer.receiveMessage('source:changed');
  return peer;
}
