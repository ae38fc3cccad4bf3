import type { ChangeNotice } from '@landau/domain';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { createUnacknowledgedNoticesQuery } from '@/api-client/queries/change-notices';
import { useRuntime } from '@/context/runtime-context';

import { useLiveQuery } from '../use-live-query';
import { useTapCooldown } from '../use-tap-cooldown';

/** The notices that the driver has not acknowledged, newest first. */
export function useChangeNotices(): ChangeNotice[] {
  const { userId, pendingWrites } = useRuntime();
  const { data: notices } = useLiveQuery(createUnacknowledgedNoticesQuery(userId));
  const acknowledgedIds = useStore(pendingWrites.store, (state) => state.acknowledged_notice_ids);

  return useMemo(
    () =>
      (notices ?? [])
        .filter((notice) => !acknowledgedIds.includes(notice.id))
        .sort((first, second) => second.created_at - first.created_at),
    [notices, acknowledgedIds],
  );
}

export interface NoticeAcknowledgement {
  acknowledgeNotice(noticeId: string): void;
  isCoolingDown: boolean;
}

/** Share one between the notices of a list: the next one takes its position, and a double tap must not dismiss it. */
export function useNoticeAcknowledgement(): NoticeAcknowledgement {
  const { pendingWrites } = useRuntime();
  const { isCoolingDown, startCooldown } = useTapCooldown();

  return {
    isCoolingDown,
    acknowledgeNotice(noticeId) {
      startCooldown();
      pendingWrites.acknowledgeNotice(noticeId);
    },
  };
}
