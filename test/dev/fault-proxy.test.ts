import { once } from 'node:events';
import { createServer } from 'node:http';
import { connect } from 'node:net';

import { DEV_HOST } from '../../dev/config';
import { startFaultProxy } from '../support/fault-proxy';

let server;
let proxy;
let receivedPaths;

beforeEach(async () => {
  receivedPaths = [];
  server = createServer((request, response) => {
    receivedPaths.push(request.url);
    response.end('response body');
  });
  await once(server.listen(0, DEV_HOST), 'listening');
  const { port } = server.address();
  proxy = await startFaultProxy({ auth: port, firestore: port, functions: port });
});

afterEach(async () => {
  await proxy.close();
  server.close().closeAllConnections();
});

async function sendRequest(name, { service = 'functions', signal } = {}) {
  const response = await fetch(`http://${DEV_HOST}:${proxy.ports[service]}/region/${name}`, { method: 'POST', signal });
  return response.text();
}

async function openConnection() {
  const socket = connect(proxy.ports.firestore, DEV_HOST);
  socket.write('GET /first HTTP/1.1\r\nHost: localhost\r\n\r\n');
  await once(socket, 'data');
  return socket;
}

describe.each(['auth', 'firestore', 'functions'])('%s proxy', (service) => {
  test('forwards a request and its response', async () => {
    await expect(sendRequest('acceptOffer', { service })).resolves.toBe('response body');
  });

  test('refuse fails a new connection', async () => {
    proxy.setMode('refuse');

    const [error] = await once(connect(proxy.ports[service], DEV_HOST), 'error');

    expect(error.code).toBe('ECONNRESET');
  });

  test('hang leaves a request unanswered and never delivers it', async () => {
    proxy.setMode('hang');
    const hangingRequest = sendRequest('acceptOffer', { service, signal: AbortSignal.timeout(300) });
    await expect(hangingRequest).rejects.toMatchObject({ name: 'TimeoutError' });

    proxy.setMode('forward');
    await sendRequest('declineOffer', { service });

    expect(receivedPaths).toEqual(['/region/declineOffer']);
  });
});

test('refuse resets an existing connection', async () => {
  const socket = await openConnection();

  proxy.setMode('refuse');

  await expect(once(socket, 'error')).resolves.toMatchObject([{ code: 'ECONNRESET' }]);
});

test('an existing connection that lost data stays open until hang ends', async () => {
  const socket = await openConnection();
  proxy.setMode('hang');
  socket.write('GET /second HTTP/1.1\r\nHost: localhost\r\n\r\n');
  await expect(once(socket, 'data', { signal: AbortSignal.timeout(300) })).rejects.toMatchObject({
    name: 'AbortError',
  });

  proxy.setMode('forward');

  await expect(once(socket, 'error')).resolves.toMatchObject([{ code: 'ECONNRESET' }]);
  expect(receivedPaths).toEqual(['/first']);
});

test('dropNextResponse fails a call that the server received', async () => {
  const drop = proxy.dropNextResponse('acceptOffer');

  await expect(sendRequest('acceptOffer')).rejects.toThrow('fetch failed');

  await drop;
  expect(receivedPaths).toEqual(['/region/acceptOffer']);
});

test('dropNextResponse affects one call of the named callable', async () => {
  proxy.dropNextResponse('acceptOffer');

  await expect(sendRequest('declineOffer')).resolves.toBe('response body');
  await expect(sendRequest('acceptOffer')).rejects.toThrow('fetch failed');
  await expect(sendRequest('acceptOffer')).resolves.toBe('response body');
});

test('getRequestCount counts each callable separately', async () => {
  await Promise.all(['acceptOffer', 'acceptOffer', 'declineOffer'].map((name) => sendRequest(name)));

  expect(['acceptOffer', 'declineOffer', 'changeStage'].map(proxy.getRequestCount)).toEqual([2, 1, 0]);
});
