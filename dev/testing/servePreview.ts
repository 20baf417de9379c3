import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';

import sirv from 'sirv';

interface PreviewServer {
  origin: string;
  close: () => void;
}

/** Serves the output of `npm run build:preview` on a free loopback port. */
export async function servePreview(): Promise<PreviewServer> {
  const server = createServer(sirv(join(__dirname, '../dist'), { single: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return { origin: `http://127.0.0.1:${port}`, close: () => server.close().closeAllConnections() };
}
