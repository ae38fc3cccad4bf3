import { createApiClient, type ApiClient } from '@/api-client/api-client';
import { createServerClock, type ServerClock } from '@/services/server-clock';

import type { PlatformAdapters } from './platform-adapters';
import { createSession, type Session } from './session';

/** The services that do not depend on who is signed in. */
export interface CoreServices extends PlatformAdapters {
  api: ApiClient;
  clock: ServerClock;
}

export interface Services extends CoreServices {
  session: Session;
}

/** Builds the services of one process. It starts no listener or timer, so a headless launch can call it too. */
export function createServices(adapters: PlatformAdapters): Services {
  const coreServices: CoreServices = {
    ...adapters,
    api: createApiClient(adapters.firebase),
    clock: createServerClock(adapters.storage, adapters.device.getTime),
  };
  return { ...coreServices, session: createSession(coreServices) };
}
