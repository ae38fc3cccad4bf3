import { getConflictingChange, getJourneyChanges, type StageChange } from '@/services/trip/stage-state';

import { useTripState } from './use-trip-state';

export interface UnrecordedTrip {
  journeyId: string;
  route: StageChange['route'];
  changes: StageChange[];
}

/** What the stage queue needs the driver to act on. */
export function useStageAlerts() {
  const conflictingChange = useTripState((state) => getConflictingChange(state.stages));
  const changes = useTripState((state) => state.stages.unrecordedChanges);

  const routesByJourneyId = new Map(changes.map((change) => [change.journey_id, change.route]));
  const unrecordedTrips = [...routesByJourneyId].map(([journeyId, route]): UnrecordedTrip => ({
    journeyId,
    route,
    changes: getJourneyChanges(changes, journeyId),
  }));
  return { conflictingChange, unrecordedTrips, alertCount: unrecordedTrips.length + (conflictingChange ? 1 : 0) };
}
