import { SECOND_MS } from '@landau/domain';
import type { QueryClient } from '@tanstack/react-query';

import type { Unsubscribe } from '@/services/platform';
import { createRetryTimer, type RetryTimer } from '@/services/retry-timer';

import type { ApiClient } from './api-client';
import { isPermissionDenied } from './errors';
import type { LiveQuery } from './live-query';

const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;

/** A query cache entry. Both fields are absent while the first snapshot is loading. */
export interface LiveResult<Data> {
  /** The last data from the server or from storage. It survives a failure of the listener. */
  data?: Data;
  error?: 'denied' | 'failed';
}

export interface ListenerRegistry {
  /** Keeps the listener of `query` running until the returned function is called. */
  retain<Data>(query: LiveQuery<Data>, onServerData?: (data: Data) => void): Unsubscribe;
  getData<Data>(query: LiveQuery<Data>): Data | undefined;
  setData<Data>(query: LiveQuery<Data>, data: Data): void;
  /** Resubscribes on a new Firestore instance, since the SDK's own backoff can take over a minute. */
  restartAll(): void;
  stopAll(): void;
}

interface Listener {
  query: LiveQuery<unknown>;
  subscribers: Set<(data: unknown) => void>;
  retryTimer: RetryTimer;
  unsubscribe?: Unsubscribe;
}

/** Runs one Firestore listener per retained query, and writes its results into `queryClient` under `[query.key]`. */
export function createListenerRegistry(
  api: ApiClient,
  queryClient: QueryClient,
  onStreamInterrupted: () => void,
): ListenerRegistry {
  const listeners = new Map<string, Listener>();

  const getData = <Data>(query: LiveQuery<Data>) => queryClient.getQueryData<LiveResult<Data>>([query.key])?.data;
  const setResult = <Data>(query: LiveQuery<Data>, result: LiveResult<Data>) =>
    queryClient.setQueryData([query.key], result);

  function stopListener(listener: Listener): void {
    listener.retryTimer.reset();
    listener.unsubscribe?.();
  }

  function startListener(listener: Listener): void {
    const { query, subscribers, retryTimer } = listener;
    let isSynchronized = false;

    function handleError(error: unknown): void {
      const isDenied = isPermissionDenied(error);
      if (!isDenied) console.error(`Listener ${query.key} failed`, error);
      setResult(query, { data: getData(query), error: isDenied ? 'denied' : 'failed' });
      listener.unsubscribe?.();
      retryTimer.scheduleRetry();
    }

    function handleSnapshot(parseData: () => unknown, isFromCache: boolean): void {
      if (isFromCache && isSynchronized) onStreamInterrupted();
      isSynchronized = !isFromCache;
      // Offline, the SDK emits an empty snapshot from its cache, which must not replace stored data.
      if (isFromCache) return;

      let data: unknown;
      try {
        data = parseData();
      } catch (error) {
        return handleError(error);
      }
      retryTimer.reset();
      setResult(query, { data });
      subscribers.forEach((subscriber) => subscriber(data));
    }

    listener.unsubscribe = query.subscribe(api.getFirestore(), { onSnapshot: handleSnapshot, onError: handleError });
  }

  function addListener(query: LiveQuery<unknown>): Listener {
    const retryTimer = createRetryTimer(() => startListener(listener), MAX_RETRY_DELAY_MS);
    const listener: Listener = { query, subscribers: new Set(), retryTimer };
    listeners.set(query.key, listener);
    startListener(listener);
    return listener;
  }

  return {
    retain<Data>(query: LiveQuery<Data>, onServerData?: (data: Data) => void) {
      const listener = listeners.get(query.key) ?? addListener(query);
      const subscriber = (data: unknown) => onServerData?.(data as Data);
      listener.subscribers.add(subscriber);
      return () => {
        listener.subscribers.delete(subscriber);
        if (listener.subscribers.size > 0) return;
        stopListener(listener);
        listeners.delete(query.key);
        setResult(query, {});
      };
    },
    getData,
    setData: (query, data) => setResult(query, { data }),
    restartAll() {
      listeners.forEach(stopListener);
      api.resetFirestore();
      listeners.forEach(startListener);
    },
    stopAll() {
      for (const listener of listeners.values()) {
        stopListener(listener);
        listener.subscribers.clear();
      }
      listeners.clear();
      api.resetFirestore();
    },
  };
}
