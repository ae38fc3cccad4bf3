import type { Journey, LivePosition } from '@landau/domain';
import { useMemo } from 'react';

import type { LiveResult } from '@/api-client/listener-registry';
import { activeJourneysQuery, livePositionsQuery } from '@/api-client/queries/dispatch';

import { useLiveQuery } from '../use-live-query';
import { useDispatchTime } from './use-dispatch-time';
import { useDriverNames } from './use-drivers';

export interface LiveTrip {
  journey: Journey;
  driverName: string;
  position: LivePosition | undefined;
  positionAgeMs: number | null;
}

export function useLiveTrips(): LiveResult<LiveTrip[]> {
  const nowMs = useDispatchTime();
  const getDriverName = useDriverNames();
  const journeys = useLiveQuery(activeJourneysQuery);
  const positions = useLiveQuery(livePositionsQuery);

  const trips = useMemo(() => {
    if (!positions.data) return undefined;
    const positionsByJourneyId = new Map(positions.data.map((position) => [position.journey_id, position]));
    return journeys.data?.map((journey) => {
      const position = positionsByJourneyId.get(journey.id);
      const positionAgeMs = position ? nowMs - position.recorded_at : null;
      return { journey, driverName: getDriverName(journey.driver_id), position, positionAgeMs };
    });
  }, [journeys.data, positions.data, getDriverName, nowMs]);

  return { data: trips, error: journeys.error ?? positions.error };
}
