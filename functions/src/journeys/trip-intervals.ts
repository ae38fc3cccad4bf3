import { getEarliestStartTime, isActiveStatus, type JourneyStatus, type TripInterval } from '@landau/domain';

import type { StoredJourney } from '../database/server-documents';

/** An imported journey has no `trip_intervals`, so its trip counts from the earliest time at which it could start. */
export function getTripIntervals(journey: StoredJourney): TripInterval[] {
  const { trip_intervals, driver_id, status, updated_at } = journey;
  if (trip_intervals) return trip_intervals;
  if (driver_id === null || !(isActiveStatus(status) || status === 'completed')) return [];

  const startedAtMs = Math.min(getEarliestStartTime(journey), updated_at);
  return [{ driver_id, started_at: startedAtMs, ended_at: status === 'completed' ? updated_at : null }];
}

/** Returns the intervals of `journey` after it moves to `toStatus` at `atMs`. */
export function getNextTripIntervals(journey: StoredJourney, toStatus: JourneyStatus, atMs: number): TripInterval[] {
  const intervals = getTripIntervals(journey);
  if (!isActiveStatus(toStatus)) {
    return intervals.map((interval) => ({ ...interval, ended_at: interval.ended_at ?? atMs }));
  }
  if (isActiveStatus(journey.status) || journey.driver_id === null) return intervals;
  return [...intervals, { driver_id: journey.driver_id, started_at: atMs, ended_at: null }];
}
