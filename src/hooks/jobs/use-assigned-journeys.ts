import type { Journey } from '@landau/domain';

import type { LiveResult } from '@/api-client/listener-registry';
import { createAssignedJourneysQuery } from '@/api-client/queries/journeys';
import { useRuntime } from '@/context/runtime-context';

import { useLiveQuery } from '../use-live-query';

const EMPTY_SCHEDULE: Journey[] = [];

/** The driver's journeys from `assigned` through `on_board`. */
export function useAssignedJourneys(): LiveResult<Journey[]> {
  return useLiveQuery(createAssignedJourneysQuery(useRuntime().userId));
}

/** The journeys to check for schedule conflicts. The server checks again, so it can be empty while loading. */
export function useSchedule(): Journey[] {
  return useAssignedJourneys().data ?? EMPTY_SCHEDULE;
}
