import type { QueryClient } from '@tanstack/react-query';

import type { ApiClient } from './api-client';
import { isPermissionDenied } from './errors';
import type { ParsedSnapshot } from './firestore-listener';
import type { LiveQuery } from './live-query';
import { createRetryTimer, type RetryTimer } from './retry';

/** A query cache entry. Both fields are absent while the first snapshot is loading. */
export interface LiveResult<Data> {
  /** The last data from the server or from storage. It survives a failure of the listener. */
  data?: Data;
  /** `incomplete`: the listener works, but a document failed its schema and is missing from `data`. */
  error?: 'denied' | 'failed' | 'incomplete';
}

export interface ListenerRegistry {
  /** Keeps the listener of `query` running until the returned function is called. */
  retainListener<Data>(query: LiveQuery<Data>, onServerData?: (data: Data) => void): () => void;
  getData<Data>(query: LiveQuery<Data>): Data | undefined;
  setData<Data>(query: LiveQuery<Data>, data: Data): void;
  /** Resubscribes on a new Firestore instance, since the SDK's own backoff can take over a minute. */
  restartListeners(): void;
}

interface Listener {
  query: LiveQuery<unknown>;
  subscribers: Set<(data: unknown) => void>;
  retryTimer: RetryTimer;
  unsubscribe?: () => void;
}

interface Dependencies {
  api: Pick<ApiClient, 'startListener' | 'resetFirestore'>;
  queryClient: QueryClient;
  /** Stops every listener. A query's data stays until its last subscriber releases it. */
  signal: AbortSignal;
  onStreamInterrupted(): void;
}

/** Runs one Firestore listener per retained query, and writes its results into `queryClient` under `[query.key]`. */
export function createListenerRegistry({
  api,
  queryClient,
  signal,
  onStreamInterrupted,
}: Dependencies): ListenerRegistry {
  const listeners = new Map<string, Listener>();

  const getData = <Data>(query: LiveQuery<Data>) => queryClient.getQueryData<LiveResult<Data>>([query.key])?.data;
  const setResult = <Data>(query: LiveQuery<Data>, result: LiveResult<Data>) =>
    queryClient.setQueryData([query.key], result);

  function stopListener(listener: Listener): void {
    listener.retryTimer.cancelRetry();
    listener.unsubscribe?.();
  }

  function startListener(listener: Listener): void {
    if (signal.aborted) return;
    const { query, subscribers, retryTimer } = listener;
    let isSynchronized = false;

    function handleError(error: unknown): void {
      const isDenied = isPermissionDenied(error);
      if (!isDenied) console.error(`Listener ${query.key} failed`, error);
      setResult(query, { data: getData(query), error: isDenied ? 'denied' : 'failed' });
      retryTimer.scheduleRetry();
    }

    function handleSnapshot({ data, isFromCache, isIncomplete }: ParsedSnapshot): void {
      if (isFromCache && isSynchronized) onStreamInterrupted();
      isSynchronized = !isFromCache;
      // Offline, the SDK emits an empty snapshot from its cache, which must not replace stored data.
      if (isFromCache) return;

      retryTimer.cancelRetry();
      if (data === undefined) return void setResult(query, { data: getData(query), error: 'incomplete' });
      setResult(query, isIncomplete ? { data, error: 'incomplete' } : { data });
      subscribers.forEach((subscriber) => subscriber(data));
    }

    listener.unsubscribe = api.startListener(query, { onSnapshot: handleSnapshot, onError: handleError });
  }

  function addListener(query: LiveQuery<unknown>): Listener {
    const retryTimer = createRetryTimer(() => startListener(listener), signal);
    const listener: Listener = { query, subscribers: new Set(), retryTimer };
    listeners.set(query.key, listener);
    startListener(listener);
    return listener;
  }

  function stopListeners(): void {
    listeners.forEach(stopListener);
    api.resetFirestore();
  }
  signal.addEventListener('abort', stopListeners);

  return {
    retainListener<Data>(query: LiveQuery<Data>, onServerData?: (data: Data) => void) {
      const listener = listeners.get(query.key) ?? addListener(query);
      const subscriber = (data: unknown) => onServerData?.(data as Data);
      listener.subscribers.add(subscriber);
      return () => {
        if (!listener.subscribers.delete(subscriber) || listener.subscribers.size > 0) return;
        stopListener(listener);
        listeners.delete(query.key);
        setResult(query, {});
      };
    },
    getData,
    setData: (query, data) => setResult(query, { data }),
    restartListeners() {
      stopListeners();
      listeners.forEach(startListener);
    },
  };
}
