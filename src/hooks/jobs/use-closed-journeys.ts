import type { Journey } from '@landau/domain';

import { createClosedJourneysQuery, type JourneySortField } from '@/api-client/queries/journeys';
import { useRuntime } from '@/context/runtime-context';

import { usePagedLiveQuery, type PagedResult } from '../use-paged-live-query';

/** The driver's completed and cancelled journeys. */
export function useClosedJourneys(sortField: JourneySortField): PagedResult<Journey> {
  const { userId } = useRuntime();
  return usePagedLiveQuery((maxCount) => createClosedJourneysQuery(userId, sortField, maxCount));
}
