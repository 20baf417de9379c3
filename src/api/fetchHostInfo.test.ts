import { once } from 'node:events';
import { createServer } from 'node:http';

import { addCleanup } from '../../dev/testing/addCleanup';
import { getLoopbackAddress } from '../../dev/testing/getLoopbackAddress';
import { fetchHostInfo } from './fetchHostInfo';

const INFO_BODY =
  '{"hostId":"11111111-1111-4111-8111-111111111111","name":"工作室","os":"mac","protocolVersion":2}';

async function fetchFromServer(handleRequest) {
  const server = createServer(handleRequest);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  addCleanup(() => server.close().closeAllConnections());
  return fetchHostInfo(getLoopbackAddress(server.address().port));
}

describe('fetchHostInfo', () => {
  it('describes a companion of any protocol version', async () => {
    expect(await fetchFromServer((_request, response) => response.end(INFO_BODY))).toEqual({
      hostId: '11111111-1111-4111-8111-111111111111',
      name: '工作室',
      os: 'mac',
      protocolVersion: 2,
    });
  });

  it.each([
    ['answers with a web page', (_request, response) => response.end('<html>Printer</html>')],
    ['answers with other JSON', (_request, response) => response.end('{"name":"Printer"}')],
    ['closes the socket', (request) => request.destroy()],
    ['never answers', () => {}],
  ])('returns null for a server that %s', async (_case, handleRequest) => {
    expect(await fetchFromServer(handleRequest)).toBeNull();
  });

  it('returns null when reading the body never settles, as on Android after a reset', async () => {
    const fetchSpy = jest.spyOn(globalThis, 'fetch');
    addCleanup(() => fetchSpy.mockRestore());
    fetchSpy.mockResolvedValue({ json: () => new Promise(() => {}) });

    expect(await fetchHostInfo(getLoopbackAddress(1))).toBeNull();
  });

  it('follows no redirect', async () => {
    const requestedPaths = [];
    await fetchFromServer((request, response) => {
      requestedPaths.push(request.url);
      response.writeHead(302, { Location: '/elsewhere' }).end();
    });
    expect(requestedPaths).toEqual(['/info']);
  });
});
