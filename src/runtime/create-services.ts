import type { PlatformAdapters } from '@/services/platform-adapters';
import { createServerClock } from '@/services/server-clock';
import type { CoreServices } from '@/services/user-context';

import { createSession, type Session } from './session';

export interface Services extends CoreServices {
  session: Session;
}

/** Builds the services of one process. It starts no listener or timer, so a headless launch can call it too. */
export function createServices(adapters: PlatformAdapters): Services {
  const coreServices = { ...adapters, clock: createServerClock(adapters.storage, adapters.device.getTime) };
  return { ...coreServices, session: createSession(coreServices) };
}
