import type { RequestListener } from 'node:http';

import type { HostInfo } from '@nibwire/protocol';

/** Serves `GET /info`. Of all web pages, only those at `additionalOrigins` can read it. */
export function createInfoHandler(
  hostInfo: HostInfo,
  additionalOrigins: string[],
): RequestListener {
  return ({ method, url, headers: { origin } }, response) => {
    // An idle keep-alive socket would count against the limit on unauthenticated sockets.
    response.setHeader('Connection', 'close');
    if (method !== 'GET' || url !== '/info') {
      response.writeHead(404).end();
      return;
    }
    if (origin && additionalOrigins.includes(origin)) {
      response.setHeader('Access-Control-Allow-Origin', origin);
    }
    response.writeHead(200, {
      'Content-Type': 'application/json; charset=utf-8',
      'Cache-Control': 'no-store',
    });
    response.end(JSON.stringify(hostInfo));
  };
}
