import { SECOND_MS } from '@landau/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createRetryTimer } from './retry-timer';

const HEARTBEAT_INTERVAL_MS = 20 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * SECOND_MS;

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
  /** Restarts the listeners and checks the connection. Resolves when the check ends, whatever its result. */
  reconnect(): Promise<void>;
  reportDisconnected(): void;
  stop(): void;
}

interface Dependencies {
  pingFunctions(): Promise<void>;
  pingFirestore(): Promise<void>;
  restartListeners(): void;
  isInForeground(): boolean;
  getTime(): number;
}

/** Decides whether the app is online by round trips to the server, since a connected link can carry nothing. */
export function createConnectionMonitor(dependencies: Dependencies): ConnectionMonitor {
  const store = createStore<ConnectionState>(() => ({ status: 'connecting', lastSyncTimeMs: null }));
  const retryTimer = createRetryTimer(runScheduledCheck, MAX_RETRY_DELAY_MS);
  let heartbeatTimeout: ReturnType<typeof setTimeout> | undefined;
  /** Identifies the running check. A check that finds another value here has been superseded. */
  let currentCheck: symbol | null = null;
  let areListenersStale = false;
  let isStopped = false;

  function restartListeners(): void {
    areListenersStale = false;
    dependencies.restartListeners();
  }

  function reportConnected(): void {
    currentCheck = null;
    retryTimer.reset();
    heartbeatTimeout = setTimeout(runScheduledCheck, HEARTBEAT_INTERVAL_MS);
    store.setState({ status: 'online', lastSyncTimeMs: dependencies.getTime() });
  }

  function reportDisconnected(): void {
    currentCheck = null;
    areListenersStale = true;
    retryTimer.scheduleRetry();
    store.setState({ status: 'offline' });
  }

  async function runCheck(): Promise<void> {
    const check = Symbol('connection check');
    currentCheck = check;
    clearTimeout(heartbeatTimeout);
    try {
      await dependencies.pingFunctions();
      if (currentCheck !== check) return;
      if (areListenersStale) restartListeners();
      await dependencies.pingFirestore();
      if (currentCheck === check) reportConnected();
    } catch {
      if (currentCheck === check) reportDisconnected();
    }
  }

  function checkConnection(): void {
    if (currentCheck === null && !isStopped) void runCheck();
  }

  /** Periodic checks end in the background. The return to the foreground calls `reconnect`, which resumes them. */
  function runScheduledCheck(): void {
    if (dependencies.isInForeground()) checkConnection();
  }

  return {
    store,
    checkConnection,
    async reconnect() {
      if (isStopped) return;
      restartListeners();
      await runCheck();
    },
    reportDisconnected,
    stop() {
      isStopped = true;
      currentCheck = null;
      retryTimer.reset();
      clearTimeout(heartbeatTimeout);
    },
  };
}
