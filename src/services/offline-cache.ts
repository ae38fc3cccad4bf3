import * as v from 'valibot';

import type { LiveQuery } from '@/api-client/live-query';

import type { ConnectionMonitor } from './connection-monitor';
import { createStoredValue, getUserKey } from './storage';
import type { UserContext } from './user-context';

/** The stored copy of what the app shows before its first round trip. */
export function createOfflineCache(
  { userId, storage, listeners, queries }: UserContext,
  connection: ConnectionMonitor,
) {
  const queriesByName: Record<string, LiveQuery<unknown>> = {
    profile: queries.profile,
    operator: queries.operator,
    offers: queries.offers,
    'assigned-journeys': queries.assignedJourneys,
    'closed-journeys': queries.closedJourneys,
    'change-notices': queries.changeNotices,
  };
  const entries = Object.entries(queriesByName).map(([name, query]) => ({
    query,
    storedData: createStoredValue(storage, getUserKey(userId, name), query.resultSchema),
  }));
  const storedSyncTime = createStoredValue(storage, getUserKey(userId, 'last-sync-time'), v.nullable(v.number()));

  return {
    /** Fills the query cache from storage. An unreadable entry is skipped, since the server has the original. */
    async loadEntries(): Promise<void> {
      const reads = entries.map(async ({ query, storedData }) => listeners.setData(query, await storedData.read()));
      reads.push(storedSyncTime.read().then((lastSyncTimeMs = null) => connection.store.setState({ lastSyncTimeMs })));
      await Promise.all(reads.map((read) => read.catch(console.error)));
    },
    /** Starts the listeners, and stores their data until the session ends. */
    startListeners(): void {
      for (const { query, storedData } of entries) {
        listeners.retainListener(query, (data) => storedData.write(data).catch(console.error));
      }
      connection.store.subscribe(({ status, lastSyncTimeMs }) => {
        if (status === 'online') storedSyncTime.write(lastSyncTimeMs).catch(console.error);
      });
    },
    async removeEntries(): Promise<void> {
      await Promise.all([storedSyncTime.remove(), ...entries.map(({ storedData }) => storedData.remove())]);
    },
  };
}
