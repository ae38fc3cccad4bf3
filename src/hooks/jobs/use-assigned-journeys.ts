import { isScheduledStatus, type Journey } from '@landau/domain';
import { useMemo } from 'react';

import type { LiveResult } from '@/api-client/listener-registry';
import { useRuntime } from '@/context/runtime-context';

import { useLocalJourneys } from '../trip/use-local-journeys';
import { useLiveQuery } from '../use-live-query';

const EMPTY_SCHEDULE: Journey[] = [];

/** The driver's journeys from `assigned` through `on_board`, with queued stage changes applied. */
export function useAssignedJourneys(): LiveResult<Journey[]> {
  const { data: journeys, error } = useLocalJourneys();
  return { data: useMemo(() => journeys?.filter(({ status }) => isScheduledStatus(status)), [journeys]), error };
}

/** As `useAssignedJourneys`, but empty while loading. */
export function useSchedule(): Journey[] {
  return useAssignedJourneys().data ?? EMPTY_SCHEDULE;
}

/** The driver's assigned journeys, and the newest page of their closed ones. */
export function useOwnJourneys(): LiveResult<Journey[]> {
  const { data: localJourneys, error } = useLocalJourneys();
  const { data: closedJourneys = EMPTY_SCHEDULE } = useLiveQuery(useRuntime().queries.closedJourneys);

  const data = useMemo(() => {
    // A journey that has just closed is in both lists for a moment.
    const closedIds = new Set(closedJourneys.map(({ id }) => id));
    return localJourneys?.filter(({ id }) => !closedIds.has(id)).concat(closedJourneys);
  }, [localJourneys, closedJourneys]);
  return { data, error };
}
