import { isScheduledStatus, type Journey } from '@landau/domain';
import { useMemo } from 'react';

import type { LiveResult } from '@/api-client/listener-registry';

import { useLocalJourneys } from '../trip/use-local-journeys';

const EMPTY_SCHEDULE: Journey[] = [];

/** The driver's journeys from `assigned` through `on_board`, with queued stage changes applied. */
export function useAssignedJourneys(): LiveResult<Journey[]> {
  const { data: journeys, error } = useLocalJourneys();
  return { data: useMemo(() => journeys?.filter(({ status }) => isScheduledStatus(status)), [journeys]), error };
}

/** The journeys to check for schedule conflicts. The server checks again, so it can be empty while loading. */
export function useSchedule(): Journey[] {
  return useAssignedJourneys().data ?? EMPTY_SCHEDULE;
}
