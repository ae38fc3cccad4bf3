import { ProfileSchema, type Preferences } from '@landau/domain';
import * as v from 'valibot';

import { isPermissionDenied } from '@/api-client/errors';

import { createPersistedStore } from './persisted-store';
import type { UserContext } from './user-context';

const PendingWritesSchema = v.object({
  preferences: v.nullable(v.partial(v.pick(ProfileSchema, ['notify_offers', 'reminder_minutes', 'appearance']))),
  acknowledged_notice_ids: v.array(v.string()),
});

/** The rules deny a repeated acknowledgement, which also settles the write. */
function isWriteSettled(write: Promise<void>): Promise<boolean> {
  return write.then(() => true, isPermissionDenied);
}

/** The user's direct Firestore writes. Each is stored, and merged over server data, until the server confirms it. */
export function createPendingWrites(context: UserContext) {
  const { api, userId } = context;
  const store = createPersistedStore(context, 'pending-writes', PendingWritesSchema, {
    preferences: null,
    acknowledged_notice_ids: [],
  });

  async function sendPreferences(): Promise<void> {
    const { preferences } = store.getState();
    if (!preferences || !(await isWriteSettled(api.writePreferences(userId, preferences)))) return;
    await store.updateState((state) => (state.preferences === preferences ? { ...state, preferences: null } : state));
  }

  function updateNoticeIds(getNextIds: (noticeIds: string[]) => string[]): Promise<void> {
    return store.updateState((state) => ({
      ...state,
      acknowledged_notice_ids: getNextIds(state.acknowledged_notice_ids),
    }));
  }

  async function sendAcknowledgement(noticeId: string): Promise<void> {
    if (!(await isWriteSettled(api.writeAcknowledgement(noticeId)))) return;
    await updateNoticeIds((noticeIds) => noticeIds.filter((id) => id !== noticeId));
  }

  return {
    store,
    updatePreferences(changes: Partial<Preferences>): void {
      store
        .updateState((state) => ({ ...state, preferences: { ...state.preferences, ...changes } }))
        .then(sendPreferences, console.error);
    },
    acknowledgeNotices(newIds: string[]): void {
      updateNoticeIds((noticeIds) => [...noticeIds, ...newIds]).then(
        () => newIds.forEach(sendAcknowledgement),
        console.error,
      );
    },
    /** Sends everything pending again, since a restart of the listeners discards the SDK's own write queue. */
    flushWrites(): void {
      void sendPreferences();
      store.getState().acknowledged_notice_ids.forEach(sendAcknowledgement);
    },
  };
}

export type PendingWrites = ReturnType<typeof createPendingWrites>;
