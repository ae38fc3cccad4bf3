import { ProfileSchema, type Preferences } from '@landau/domain';
import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '@/api-client/api-client';
import { isPermissionDenied } from '@/api-client/errors';
import { writePreferences } from '@/api-client/queries/account';
import { writeAcknowledgement } from '@/api-client/queries/change-notices';

import { createStoredValue, getUserKey, type KeyValueStorage } from './storage';

const PendingWritesSchema = v.object({
  preferences: v.nullable(v.partial(v.pick(ProfileSchema, ['notify_offers', 'reminder_minutes', 'appearance']))),
  acknowledged_notice_ids: v.array(v.string()),
});
type PendingWritesState = v.InferOutput<typeof PendingWritesSchema>;

/** The user's direct Firestore writes. Each is stored, and merged over server data, until the server confirms it. */
export interface PendingWrites {
  store: StoreApi<PendingWritesState>;
  load(): Promise<void>;
  updatePreferences(changes: Partial<Preferences>): void;
  acknowledgeNotice(noticeId: string): void;
  /** Sends everything pending again, since a restart of the listeners discards the SDK's own write queue. */
  flush(): void;
}

export function createPendingWrites(api: ApiClient, storage: KeyValueStorage, userId: string): PendingWrites {
  const store = createStore<PendingWritesState>(() => ({ preferences: null, acknowledged_notice_ids: [] }));
  const storedState = createStoredValue(storage, getUserKey(userId, 'pending-writes'), PendingWritesSchema);

  function updateState(changes: Partial<PendingWritesState>): void {
    store.setState(changes);
    storedState.write(store.getState()).catch(console.error);
  }

  /** Stays pending offline. The rules deny a repeated acknowledgement, which also settles the write. */
  function waitForWriteResult(write: Promise<void>): Promise<boolean> {
    return write.then(() => true, isPermissionDenied);
  }

  async function sendPreferences(preferences: Partial<Preferences>): Promise<void> {
    const isSettled = await waitForWriteResult(writePreferences(api.getFirestore(), userId, preferences));
    if (isSettled && store.getState().preferences === preferences) updateState({ preferences: null });
  }

  async function sendAcknowledgement(noticeId: string): Promise<void> {
    const isSettled = await waitForWriteResult(writeAcknowledgement(api.getFirestore(), noticeId));
    const remainingIds = store.getState().acknowledged_notice_ids.filter((id) => id !== noticeId);
    if (isSettled) updateState({ acknowledged_notice_ids: remainingIds });
  }

  return {
    store,
    load: () => storedState.read().then((state) => store.setState(state ?? {}), console.error),
    updatePreferences(changes) {
      const preferences = { ...store.getState().preferences, ...changes };
      updateState({ preferences });
      void sendPreferences(preferences);
    },
    acknowledgeNotice(noticeId) {
      updateState({ acknowledged_notice_ids: [...store.getState().acknowledged_notice_ids, noticeId] });
      void sendAcknowledgement(noticeId);
    },
    flush() {
      const { preferences, acknowledged_notice_ids } = store.getState();
      if (preferences) void sendPreferences(preferences);
      acknowledged_notice_ids.forEach(sendAcknowledgement);
    },
  };
}
