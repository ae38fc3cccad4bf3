import { SECOND_MS } from '@landau/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createRetryTimer } from '@/api-client/retry';

import type { UserContext } from './user-context';

const HEARTBEAT_INTERVAL_MS = 20 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * SECOND_MS;
/** Long enough for the cold start of a function, or for opening a stream. */
const PING_TIMEOUT_MS = 10 * SECOND_MS;
/** An open stream that takes longer than this to answer is replaced. */
const STREAM_TIMEOUT_MS = 4 * SECOND_MS;

export interface ConnectionState {
  /** `connecting` lasts from launch until the first check ends. */
  status: 'connecting' | 'online' | 'offline';
  /** The server time of the last successful check. */
  lastSyncTimeMs: number | null;
}

export interface ConnectionMonitor {
  store: StoreApi<ConnectionState>;
  /** Checks the connection now, unless a check is running. */
  checkConnection(): void;
  /** Replaces a running check, which may be hanging on a previous link. Resolves when the new check ends. */
  restartCheck(): Promise<void>;
  reportDisconnected(): void;
}

/** Decides whether the app is online by round trips to the server, since a connected link can carry nothing. */
export function createConnectionMonitor(context: UserContext): ConnectionMonitor {
  const { api, callFunction, clock, lifecycle, listeners, signal, userId } = context;
  const store = createStore<ConnectionState>(() => ({ status: 'connecting', lastSyncTimeMs: null }));
  const retryTimer = createRetryTimer(runScheduledCheck, signal, MAX_RETRY_DELAY_MS);
  let heartbeatTimeout: ReturnType<typeof setTimeout> | undefined;
  /** Identifies the running check. A check that finds another value here has been superseded. */
  let currentCheck: symbol | null = null;
  signal.addEventListener('abort', cancelCheck);

  const fetchServerTime = async () =>
    (await callFunction('getServerTime', {}, { timeoutMs: PING_TIMEOUT_MS })).server_time;

  function cancelCheck(): void {
    currentCheck = null;
    clearTimeout(heartbeatTimeout);
  }

  function reportConnected(): void {
    cancelCheck();
    retryTimer.cancelRetry();
    heartbeatTimeout = setTimeout(runScheduledCheck, HEARTBEAT_INTERVAL_MS);
    store.setState({ status: 'online', lastSyncTimeMs: clock.getTime() });
  }

  function reportDisconnected(): void {
    cancelCheck();
    retryTimer.scheduleRetry();
    store.setState({ status: 'offline' });
  }

  async function runCheck(): Promise<void> {
    if (signal.aborted) return;
    cancelCheck();
    const check = (currentCheck = Symbol('connection check'));
    try {
      await clock.synchronizeOffset(fetchServerTime);
      if (currentCheck !== check) return;
      // A restart downloads every list again, so a stream that answers is kept.
      await api.pingFirestore(userId, STREAM_TIMEOUT_MS).catch(async () => {
        if (currentCheck !== check) return;
        listeners.restartListeners();
        await api.pingFirestore(userId, PING_TIMEOUT_MS);
      });
      if (currentCheck === check) reportConnected();
    } catch {
      if (currentCheck === check) reportDisconnected();
    }
  }

  function checkConnection(): void {
    if (currentCheck === null) void runCheck();
  }

  /** Periodic checks end in the background. The return to the foreground calls `restartCheck`, which resumes them. */
  function runScheduledCheck(): void {
    if (lifecycle.isInForeground()) checkConnection();
  }

  return { store, checkConnection, restartCheck: runCheck, reportDisconnected };
}
