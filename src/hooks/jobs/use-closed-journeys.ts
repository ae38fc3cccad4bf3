import type { Journey } from '@landau/domain';
import { useMemo } from 'react';

import { createClosedJourneysQuery, type JourneySortField } from '@/api-client/queries/journeys';
import { useRuntime } from '@/context/runtime-context';

import { useLocalJourneys } from '../trip/use-local-journeys';
import { usePagedLiveQuery, type PagedResult } from '../use-paged-live-query';

/** The driver's completed and cancelled journeys, including those whose completion is still queued. */
export function useClosedJourneys(sortField: JourneySortField): PagedResult<Journey> {
  const { userId } = useRuntime();
  const result = usePagedLiveQuery((maxCount) => createClosedJourneysQuery(userId, sortField, maxCount));
  const localJourneys = useLocalJourneys().data;

  const data = useMemo(() => {
    const serverJourneys = result.data ?? [];
    const queuedJourneys = (localJourneys ?? []).filter(
      ({ id, status }) => status === 'completed' && !serverJourneys.some((journey) => journey.id === id),
    );
    if (queuedJourneys.length === 0) return result.data;
    return [...queuedJourneys, ...serverJourneys].sort((first, second) => second[sortField] - first[sortField]);
  }, [result.data, localJourneys, sortField]);

  return { ...result, data };
}
