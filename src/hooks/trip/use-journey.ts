import type { Journey } from '@landau/domain';

import { createJourneyQuery } from '@/api-client/queries/journeys';
import { useRuntime } from '@/context/runtime-context';
import { applyStageChanges } from '@/services/trip/stage-state';

import { useClosedJourneys } from '../jobs/use-closed-journeys';
import { useLiveQuery } from '../use-live-query';
import { useLocalJourneys } from './use-local-journeys';
import { useTripState } from './use-trip-state';

export interface JourneyResult {
  /** Undefined while loading, and null when the journey is not this user's. */
  journey: Journey | null | undefined;
  hasFailed: boolean;
}

/** One of the user's journeys, with queued stage changes applied. The stored lists supply it offline. */
export function useJourney(journeyId: string): JourneyResult {
  const { userId } = useRuntime();
  const stages = useTripState((state) => state.stages);
  const { data: localJourneys = [] } = useLocalJourneys();
  const { data: closedJourneys = [] } = useClosedJourneys('pickup_time');
  const { data: document, error } = useLiveQuery(createJourneyQuery(journeyId));

  const listedJourney = [...localJourneys, ...closedJourneys].find(({ id }) => id === journeyId);
  if (listedJourney) return { journey: listedJourney, hasFailed: false };
  if (document === undefined && error !== 'denied') return { journey: undefined, hasFailed: error !== undefined };

  // An owner can still read a journey that has gone to another driver.
  const isAssignee = error !== 'denied' && document?.driver_id === userId;
  return { journey: isAssignee ? applyStageChanges(stages, document) : null, hasFailed: false };
}
