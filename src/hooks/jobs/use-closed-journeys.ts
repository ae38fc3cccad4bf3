import type { Journey } from '@landau/domain';
import { useMemo } from 'react';

import { createClosedJourneysQuery, type JourneySortField } from '@/api-client/queries/journeys';
import { useRuntime } from '@/context/runtime-context';

import { useLocalJourneys } from '../trip/use-local-journeys';
import { useIsOffline } from '../use-connection';
import { useLiveQuery } from '../use-live-query';
import { usePagedLiveQuery, type PagedResult } from '../use-paged-live-query';

/** The driver's completed and cancelled journeys, including those whose completion is still queued. */
export function useClosedJourneys(sortField: JourneySortField): PagedResult<Journey> {
  const { userId, queries } = useRuntime();
  const result = usePagedLiveQuery((maxCount) => createClosedJourneysQuery(userId, sortField, maxCount));
  const localJourneys = useLocalJourneys().data;
  // Only the newest page is stored, so offline it stands in for every order.
  const storedPage = useLiveQuery(queries.closedJourneys).data;
  const isOffline = useIsOffline();
  const loadedJourneys = result.data ?? (isOffline ? storedPage : undefined);

  const data = useMemo(() => {
    if (!loadedJourneys) return undefined;
    const queuedJourneys = (localJourneys ?? []).filter(
      ({ id, status }) => status === 'completed' && !loadedJourneys.some((journey) => journey.id === id),
    );
    return [...queuedJourneys, ...loadedJourneys].sort((first, second) => second[sortField] - first[sortField]);
  }, [loadedJourneys, localJourneys, sortField]);

  return { ...result, data };
}
