import { once } from 'node:events';
import { request } from 'node:http';

import { io } from 'socket.io-client';

import { startTestControlServer } from '../../../dev/desktop/startTestControlServer';
import { pairDevice } from '../../../dev/testing/pairDevice';

let server;
let authorization;

beforeEach(async () => {
  server = await startTestControlServer();
  authorization = `Bearer ${server.access.token}`;
});

afterEach(() => server.close());

async function sendRequest(url, headers = {}, body = undefined) {
  const options = {
    method: body ? 'POST' : 'GET',
    headers: { 'content-type': 'application/json', ...headers },
  };
  const [response] = await once(
    request(new URL(url, server.access.origin), options).end(body),
    'response',
  );
  return response.resume();
}

const requestPageLink = (headers) => sendRequest('/api/page-links', headers, '{}');

/** Resolves with the name of the first event. */
function connectSocket(token, extraHeaders = {}) {
  const socket = io(server.access.origin, {
    transports: ['websocket'],
    auth: { token },
    extraHeaders,
  });
  return new Promise((resolve) => {
    for (const event of ['state', 'connect_error']) socket.on(event, () => resolve(event));
  }).finally(() => socket.close());
}

describe('HTTP API', () => {
  it('accepts the token', async () => {
    expect((await requestPageLink({ authorization })).statusCode).toBe(200);
  });

  it.each([
    ['a missing token', {}],
    ['an empty token', { authorization: 'Bearer ' }],
    ['a wrong token', { authorization: `Bearer ${'A'.repeat(43)}` }],
  ])('refuses %s', async (_name, headers) => {
    expect((await requestPageLink(headers)).statusCode).toBe(401);
  });

  it.each([
    { host: 'attacker.example' },
    { origin: 'https://attacker.example' },
    { origin: 'http://127.0.0.1:8081' },
    { origin: 'null' },
  ])('refuses %j despite a valid token', async (headers) => {
    expect((await requestPageLink({ authorization, ...headers })).statusCode).toBe(403);
  });

  it('runs no command without the token', async () => {
    const { deviceId } = await pairDevice(server.companion);

    await sendRequest('/api/commands', {}, JSON.stringify({ type: 'removeDevice', deviceId }));

    expect(server.getState().pairedDevices).toHaveLength(1);
  });

  it('refuses an allowPairing command that names no pairing', async () => {
    const response = await sendRequest(
      '/api/commands',
      { authorization },
      '{"type":"allowPairing"}',
    );

    expect(response.statusCode).toBe(400);
  });
});

describe('WebSocket', () => {
  it('sends the state to a client with the token', async () => {
    expect(await connectSocket(server.access.token)).toBe('state');
  });

  it.each([undefined, 'wrong', { length: 43 }])('refuses the token %j', async (token) => {
    expect(await connectSocket(token)).toBe('connect_error');
  });

  it.each([{ host: 'attacker.example' }, { origin: 'https://attacker.example' }])(
    'refuses %j despite a valid token',
    async (headers) => {
      expect(await connectSocket(server.access.token, headers)).toBe('connect_error');
    },
  );
});

describe('page link', () => {
  it('redirects a page link to the page with the token', async () => {
    expect((await sendRequest(server.createPageLink())).headers.location).toBe(server.pageUrl);
  });

  it('gives no token for a page link that was already used', async () => {
    const pageLink = server.createPageLink();
    await sendRequest(pageLink);

    expect((await sendRequest(pageLink)).headers.location).toBe(server.access.origin);
  });
});
