import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { createPushGateway } from '../../../dev/backend/push-gateway';
import { createGorushSender } from '../../../functions/src/adapters/gorush';

const servers = [];

afterEach(() => servers.splice(0).forEach((server) => server.close().closeAllConnections()));

/** Starts a stand-in gateway for one test. `sendPush` is the production adapter, addressed to it. */
export async function startLocalGateway() {
  const pushes = [];
  const requests = [];
  const gateway = createPushGateway((push) => pushes.push(push));
  const server = createServer(async (request, response) => {
    const body = await json(request);
    requests.push({ path: request.url, headers: request.headers, ...body });
    response.end(JSON.stringify(gateway.handleRequest(body)));
  });
  servers.push(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = `http://127.0.0.1:${server.address().port}/api/push`;
  const sendPush = createGorushSender({ url, token: 'secret', iosBundleId: 'com.example.app' });
  return { ...gateway, pushes, requests, sendPush };
}
