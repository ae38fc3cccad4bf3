import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

const servers = [];

afterEach(() => servers.splice(0).forEach((server) => server.close().closeAllConnections()));

/** Starts a loopback HTTP server for one test. It answers with each of `statusCodes` in turn, and then with 200. */
export async function startRecordingServer(statusCodes = []) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const statusCode = statusCodes[requests.length] ?? 200;
    requests.push({ path: request.url, headers: request.headers, body: await text(request) });
    response.writeHead(statusCode, { location: '/redirected' }).end();
  });
  servers.push(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${server.address().port}`, requests };
}
