import * as v from 'valibot';

import type { ListenerRegistry } from '@/api-client/listener-registry';
import type { LiveQuery } from '@/api-client/live-query';
import { createProfileQuery, operatorQuery } from '@/api-client/queries/account';
import { createUnacknowledgedNoticesQuery } from '@/api-client/queries/change-notices';
import { createAssignedJourneysQuery, createClosedJourneysQuery } from '@/api-client/queries/journeys';
import { createPendingOffersQuery } from '@/api-client/queries/offers';
import { FIRST_PAGE_SIZE } from '@/constants/paging';
import type { ConnectionMonitor } from '@/services/connection-monitor';
import { createStoredValue, getUserKey, type KeyValueStorage } from '@/services/storage';

/** The stored copy of what the app shows before its first round trip. */
export interface OfflineCache {
  /** Fills the query cache from storage. An unreadable entry is skipped, since the server has the original. */
  load(): Promise<void>;
  /** Stores what the query cache holds now. */
  save(): Promise<void>;
  /** Starts the listeners, and stores their data until the registry and the monitor stop. */
  startSaving(): void;
  clear(): Promise<void>;
}

interface Dependencies {
  userId: string;
  storage: KeyValueStorage;
  listeners: ListenerRegistry;
  connection: ConnectionMonitor;
}

export function createOfflineCache({ userId, storage, listeners, connection }: Dependencies): OfflineCache {
  const queriesByName: Record<string, LiveQuery<unknown>> = {
    profile: createProfileQuery(userId),
    operator: operatorQuery,
    offers: createPendingOffersQuery(userId),
    'assigned-journeys': createAssignedJourneysQuery(userId),
    'closed-journeys': createClosedJourneysQuery(userId, 'pickup_time', FIRST_PAGE_SIZE),
    'change-notices': createUnacknowledgedNoticesQuery(userId),
  };
  const entries = Object.entries(queriesByName).map(([name, query]) => ({
    query,
    storedData: createStoredValue(storage, getUserKey(userId, name), query.schema),
  }));
  const storedSyncTime = createStoredValue(storage, getUserKey(userId, 'last-sync-time'), v.nullable(v.number()));

  return {
    async load() {
      const reads = entries.map(async ({ query, storedData }) => listeners.setData(query, await storedData.read()));
      reads.push(storedSyncTime.read().then((lastSyncTimeMs = null) => connection.store.setState({ lastSyncTimeMs })));
      await Promise.all(reads.map((read) => read.catch(console.error)));
    },
    async save() {
      const loadedEntries = entries.filter(({ query }) => listeners.getData(query) !== undefined);
      await Promise.all(loadedEntries.map(({ query, storedData }) => storedData.write(listeners.getData(query))));
    },
    startSaving() {
      for (const { query, storedData } of entries) {
        listeners.retain(query, (data) => storedData.write(data).catch(console.error));
      }
      connection.store.subscribe(({ status, lastSyncTimeMs }) => {
        if (status === 'online') storedSyncTime.write(lastSyncTimeMs).catch(console.error);
      });
    },
    async clear() {
      await Promise.all([storedSyncTime.remove(), ...entries.map(({ storedData }) => storedData.remove())]);
    },
  };
}
