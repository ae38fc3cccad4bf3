import type { CallFunction } from '@/api-client/callables';
import type { ListenerRegistry } from '@/api-client/listener-registry';
import type { UserQueries } from '@/api-client/queries/user-queries';

import type { PlatformAdapters } from './platform-adapters';
import type { ServerClock } from './server-clock';

/** The services that do not depend on who is signed in. */
export interface CoreServices extends PlatformAdapters {
  clock: ServerClock;
}

/** What the services of one signed-in user share. */
export interface UserContext extends CoreServices {
  userId: string;
  callFunction: CallFunction;
  listeners: ListenerRegistry;
  queries: UserQueries;
  /** Aborted when the session ends. Every listener, timer and retry stops with it. */
  signal: AbortSignal;
}
