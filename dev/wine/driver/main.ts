// Runs under Wine. Serves `POST /<target>/<method>`, whose body is the JSON array of arguments.

import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import { createTargets } from './createTargets';

type Methods = Record<string, (...values: unknown[]) => unknown>;

const targets = createTargets() as unknown as Record<string, Methods>;

async function callMethod(request: IncomingMessage): Promise<unknown> {
  const [, targetName = '', methodName = ''] = request.url?.split('/') ?? [];
  const target = targets[targetName];
  if (!target?.[methodName]) throw new Error(`unknown method ${request.url}`);
  return target[methodName](...((await json(request)) as unknown[]));
}

const server = createServer((request, response) => {
  callMethod(request).then(
    (result) => response.end(JSON.stringify({ result })),
    (error: Error) => response.end(JSON.stringify({ errorMessage: error.message })),
  );
});

server.listen(0, '127.0.0.1', () => {
  const { port } = server.address() as AddressInfo;
  console.log(JSON.stringify({ event: 'listening', port }));
});
