import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { WebSocket, WebSocketServer } from 'ws';

import { addCleanup } from '../../../dev/testing/addCleanup';

/** Relays WebSocket frames on loopback. In a TCP capture, masking would hide the app's payloads. */
export async function startFrameRecorder(
  targetPort: number,
): Promise<{ port: number; getPayloads: () => Buffer }> {
  const payloads: Buffer[] = [];

  function relayFrames(source: WebSocket, destination: WebSocket): void {
    addCleanup(() => source.terminate());
    source.on('close', () => destination.close());
    source.on('message', (data: Buffer, isBinary) => {
      payloads.push(data);
      destination.send(data, { binary: isBinary });
    });
  }

  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  addCleanup(() => server.close());
  server.on('connection', (app, { url, headers: { origin } }) => {
    const companion = new WebSocket(`ws://127.0.0.1:${targetPort}${url}`, { origin });
    relayFrames(app, companion);
    relayFrames(companion, app);
  });
  await once(server, 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    getPayloads: () => Buffer.concat(payloads),
  };
}
