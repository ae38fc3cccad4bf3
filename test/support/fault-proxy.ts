import { once } from 'node:events';
import * as http from 'node:http';
import * as net from 'node:net';

import type { CallableName } from '@landau/domain';

import { DEV_HOST, DEV_PORTS } from '../../dev/config';

/**
 * `refuse` resets existing and new connections. `hang` keeps them open and discards their data; a connection that lost
 * data cannot continue, so it is reset when the mode changes.
 */
export type FaultMode = 'forward' | 'refuse' | 'hang';

interface EmulatorPorts {
  auth: number;
  firestore: number;
  functions: number;
}

export interface FaultProxy {
  /** The `ports` option of `createEmulatorConnection`. */
  ports: EmulatorPorts;
  setMode(mode: FaultMode): void;
  /** Resets the next connection to Firestore as it opens. Resolves after the reset. */
  resetNextFirestoreConnection(): Promise<void>;
  /** Lets the server complete the next call, then resets its connection. Resolves after the reset. */
  dropNextResponse(callableName: CallableName): Promise<void>;
  /** Counts the calls that reached the server, with or without a dropped response. */
  getRequestCount(callableName: CallableName): number;
  close(): Promise<void>;
}

async function listenOnEphemeralPort(server: net.Server): Promise<number> {
  await once(server.listen(0, DEV_HOST), 'listening');
  return (server.address() as net.AddressInfo).port;
}

function resetSocket(socket: net.Socket): void {
  // libuv rejects a reset while a shutdown is in progress.
  if (socket.writable) socket.resetAndDestroy();
  else socket.destroy();
}

/** Starts a TCP proxy that applies the fault mode, which works for HTTP and for Firestore's gRPC alike. */
async function startConnectionProxy(targetPort: number) {
  const clientSockets = new Set<net.Socket>();
  const interruptedSockets = new WeakSet<net.Socket>();
  let mode: FaultMode = 'forward';

  const server = net.createServer({ noDelay: true }, (clientSocket) => {
    clientSocket.on('error', () => clientSocket.destroy());
    if (mode === 'refuse') {
      clientSocket.resetAndDestroy();
      return;
    }

    function forwardUnlessHanging(forward: () => void): void {
      if (mode === 'hang') interruptedSockets.add(clientSocket);
      else if (!clientSocket.destroyed) forward();
    }

    const targetSocket = net.connect({ host: DEV_HOST, port: targetPort, noDelay: true });
    clientSockets.add(clientSocket);
    clientSocket.on('data', (chunk) => forwardUnlessHanging(() => targetSocket.write(chunk)));
    targetSocket.on('data', (chunk) => forwardUnlessHanging(() => clientSocket.write(chunk)));
    targetSocket.on('end', () => forwardUnlessHanging(() => clientSocket.end()));
    targetSocket.on('error', () => forwardUnlessHanging(() => resetSocket(clientSocket)));
    clientSocket.on('close', () => {
      clientSockets.delete(clientSocket);
      targetSocket.destroy();
    });
  });

  function setMode(nextMode: FaultMode): void {
    mode = nextMode;
    for (const socket of clientSockets) {
      if (mode === 'refuse' || (mode === 'forward' && interruptedSockets.has(socket))) resetSocket(socket);
    }
  }

  return {
    port: await listenOnEphemeralPort(server),
    setMode,
    resetNextConnection: () => once(server, 'connection').then(([socket]) => resetSocket(socket)),
    async close() {
      setMode('refuse');
      await once(server.close(), 'close');
    },
  };
}

/** Starts an HTTP proxy that counts calls by name and can drop their responses. */
async function startCallableProxy(targetPort: number) {
  const calledNames: string[] = [];
  const pendingDrops: { callableName: string; resolve(): void }[] = [];

  const server = http.createServer((request, response) => {
    const { method, url: path = '', headers } = request;
    const callableName = method === 'POST' ? path.slice(path.lastIndexOf('/') + 1) : '';
    calledNames.push(callableName);
    const dropIndex = pendingDrops.findIndex((drop) => drop.callableName === callableName);
    const [drop] = dropIndex === -1 ? [] : pendingDrops.splice(dropIndex, 1);

    const targetRequest = http.request({ host: DEV_HOST, port: targetPort, method, path, headers, agent: false });
    targetRequest.on('error', () => resetSocket(request.socket));
    targetRequest.on('response', (targetResponse) => {
      if (drop) {
        targetResponse.resume();
        resetSocket(request.socket);
        drop.resolve();
      } else {
        targetResponse.pipe(response.writeHead(targetResponse.statusCode ?? 502, targetResponse.headers));
      }
    });
    request.pipe(targetRequest);
  });

  return {
    port: await listenOnEphemeralPort(server),
    dropNextResponse: (callableName: string) =>
      new Promise<void>((resolve) => pendingDrops.push({ callableName, resolve })),
    getRequestCount: (callableName: string) => calledNames.filter((name) => name === callableName).length,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

/** Starts loopback proxies in front of the three emulators. */
export async function startFaultProxy(targetPorts: EmulatorPorts = DEV_PORTS): Promise<FaultProxy> {
  const callableProxy = await startCallableProxy(targetPorts.functions);
  const authProxy = await startConnectionProxy(targetPorts.auth);
  const firestoreProxy = await startConnectionProxy(targetPorts.firestore);
  const functionsProxy = await startConnectionProxy(callableProxy.port);
  const connectionProxies = [authProxy, firestoreProxy, functionsProxy];

  return {
    ports: { auth: authProxy.port, firestore: firestoreProxy.port, functions: functionsProxy.port },
    setMode: (mode) => connectionProxies.forEach((proxy) => proxy.setMode(mode)),
    resetNextFirestoreConnection: firestoreProxy.resetNextConnection,
    dropNextResponse: callableProxy.dropNextResponse,
    getRequestCount: callableProxy.getRequestCount,
    async close() {
      await Promise.all([...connectionProxies, callableProxy].map((proxy) => proxy.close()));
    },
  };
}
