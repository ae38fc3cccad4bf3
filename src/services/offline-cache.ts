import { EarningSchema, MessageSchema } from '@landau/domain';
import * as v from 'valibot';

import type { LiveQuery } from '@/api-client/live-query';
import { EarningsTotalSchema } from '@/api-client/queries/earnings';

import type { ConnectionMonitor } from './connection-monitor';
import { createPersistedStore } from './persisted-store';
import { createStoredValue, getUserKey } from './storage';
import type { UserContext } from './user-context';

const SCREEN_DATA_NAME = 'screen-data';

/** A screen stores these when it loads them, so that a launch starts no listener for them. */
const ScreenDataSchema = v.object({
  earnings: v.optional(v.array(EarningSchema)),
  earningsTotals: v.optional(v.object({ totals: v.array(EarningsTotalSchema), fetchedAtMs: v.number() })),
  messages: v.optional(v.array(MessageSchema)),
});
export type ScreenData = v.InferOutput<typeof ScreenDataSchema>;

/** The stored copy of what the app shows before its first round trip. */
export function createOfflineCache(
  { userId, storage, listeners, queries, signal }: UserContext,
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
  const screenDataStore = createPersistedStore({ userId, storage, signal }, SCREEN_DATA_NAME, ScreenDataSchema, {});

  return {
    screenDataStore,
    /** Fills the query cache from storage. An unreadable entry is skipped, since the server has the original. */
    async loadEntries(): Promise<void> {
      const reads = entries.map(async ({ query, storedData }) => listeners.setData(query, await storedData.read()));
      reads.push(storedSyncTime.read().then((lastSyncTimeMs = null) => connection.store.setState({ lastSyncTimeMs })));
      await Promise.all([...reads, screenDataStore.loadState()].map((read) => read.catch(console.error)));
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
      await storage.removeItem(getUserKey(userId, SCREEN_DATA_NAME));
    },
  };
}
