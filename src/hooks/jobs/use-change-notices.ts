import { foldChangeNotices, HOUR_MS, type JourneyNotice } from '@landau/domain';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { LiveResult } from '@/api-client/listener-registry';
import { useRuntime } from '@/context/runtime-context';

import { useClockValue } from '../use-clock-value';
import { useLiveQuery } from '../use-live-query';
import { useOwnJourneys } from './use-assigned-journeys';

/** One notice for each journey with a change that the driver has not acknowledged, newest first. */
export function useChangeNotices(): LiveResult<JourneyNotice[]> {
  const { queries, pendingWrites } = useRuntime();
  const { data: notices, error } = useLiveQuery(queries.changeNotices);
  const { data: journeys } = useOwnJourneys();
  const acknowledgedIds = useStore(pendingWrites.store, (state) => state.acknowledged_notice_ids);
  const hourStartMs = useClockValue((nowMs) => nowMs - (nowMs % HOUR_MS));

  const data = useMemo(() => {
    const unacknowledgedNotices = notices?.filter(({ id }) => !acknowledgedIds.includes(id));
    return unacknowledgedNotices && journeys && foldChangeNotices(unacknowledgedNotices, journeys, hourStartMs);
  }, [notices, acknowledgedIds, journeys, hourStartMs]);
  return { data, error };
}

export function useJourneyNotice(journeyId: string): JourneyNotice | undefined {
  return useChangeNotices().data?.find((notice) => notice.journeyId === journeyId);
}

/** Returns a function that acknowledges notices at once, and tells dispatch when there is a connection. */
export function useNoticeAcknowledgement(): (noticeIds: string[]) => void {
  return useRuntime().pendingWrites.acknowledgeNotices;
}
