import { isScheduledStatus } from '@landau/domain';

import { useRuntime } from '@/context/runtime-context';
import { getJourneyChanges, type StageChange } from '@/services/trip/stage-state';

import { useStorageRequest } from './use-storage-request';
import { useTripState } from './use-trip-state';

export interface UnrecordedTrip {
  journeyId: string;
  route: StageChange['route'];
  changes: StageChange[];
  /** The journey is still the driver's, so they can complete it. */
  isAssigned: boolean;
}

/** The trips with stages that the server refused, which the driver has to act on. */
export function useStageAlerts() {
  const { unrecordedChanges, serverRevisions } = useTripState((state) => state.stages);

  const routesByJourneyId = new Map(unrecordedChanges.map((change) => [change.journey_id, change.route]));
  const unrecordedTrips = [...routesByJourneyId].map(([journeyId, route]): UnrecordedTrip => ({
    journeyId,
    route,
    changes: getJourneyChanges(unrecordedChanges, journeyId),
    isAssigned: serverRevisions.some(({ id, status }) => id === journeyId && isScheduledStatus(status)),
  }));
  return { unrecordedTrips, alertCount: unrecordedTrips.length };
}

export function useStageAlertDismissal() {
  return useStorageRequest(useRuntime().trip.dismissUnrecordedChanges);
}
