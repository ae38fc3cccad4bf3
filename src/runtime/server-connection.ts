import { SECOND_MS } from '@landau/domain';
import { QueryClient } from '@tanstack/react-query';

import type { CallFunction } from '@/api-client/callables';
import { ConnectionError, isRefusal } from '@/api-client/errors';
import { createListenerRegistry, type ListenerRegistry } from '@/api-client/listener-registry';
import { pingFirestore } from '@/api-client/ping-firestore';
import { createConnectionMonitor, type ConnectionMonitor } from '@/services/connection-monitor';

import type { CoreServices } from './create-services';

/** Long enough for the cold start of a function. */
const PING_TIMEOUT_MS = 10 * SECOND_MS;

/** One user's calls and listeners, and the monitor that each of their failures prompts to check the connection. */
export interface ServerConnection {
  call: CallFunction;
  queryClient: QueryClient;
  listeners: ListenerRegistry;
  connection: ConnectionMonitor;
}

export function createServerConnection(
  { api, clock, lifecycle }: CoreServices,
  userId: string,
  onAuthorisationLost: () => void,
): ServerConnection {
  const callAsUser = api.createCaller(userId);
  const call: CallFunction = (name, request, options) =>
    callAsUser(name, request, options).catch((error: unknown) => {
      if (error instanceof ConnectionError && name !== 'getServerTime') connection.checkConnection();
      if (isRefusal(error, 'not_authorised')) onAuthorisationLost();
      throw error;
    });

  const queryClient = new QueryClient({
    defaultOptions: {
      // The registry empties an entry when its listener stops, and preserves the identity of unchanged documents.
      queries: { gcTime: Infinity, structuralSharing: false, networkMode: 'always', retry: false },
    },
  });
  const listeners = createListenerRegistry(api, queryClient, () => connection.checkConnection());

  const fetchServerTime = async () => (await call('getServerTime', {}, { timeoutMs: PING_TIMEOUT_MS })).server_time;
  const connection = createConnectionMonitor({
    pingFunctions: () => clock.synchronize(fetchServerTime),
    pingFirestore: () => pingFirestore(api.getFirestore(), userId, PING_TIMEOUT_MS),
    restartListeners: listeners.restartAll,
    isInForeground: lifecycle.isInForeground,
    getTime: clock.getTime,
  });

  return { call, queryClient, listeners, connection };
}
