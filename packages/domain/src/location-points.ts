import * as v from 'valibot';

import { getDistanceMeters, type Coordinates } from './coordinates';
import { SECOND_MS } from './durations';
import { EpochMsSchema, IdSchema, LatitudeSchema, LongitudeSchema } from './field-schemas';

const POINT_INTERVAL_MS = 10 * SECOND_MS;
const POINT_DISTANCE_M = 25;
const MAX_ACCURACY_M = 100;
const MAX_CLOCK_LEAD_MS = 60 * SECOND_MS;

const AccuracySchema = v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_ACCURACY_M));

export const LocationPointSchema = v.object({
  id: IdSchema,
  journey_id: IdSchema,
  lat: LatitudeSchema,
  lng: LongitudeSchema,
  accuracy_m: AccuracySchema,
  speed_mps: v.nullish(v.pipe(v.number(), v.finite()), null),
  recorded_at: EpochMsSchema,
});
export type LocationPoint = v.InferOutput<typeof LocationPointSchema>;

export type TimedPosition = Coordinates & { recorded_at: number };

/** A period in which one driver had a journey's trip running. `ended_at` is null while it still runs. */
export interface TripInterval {
  driver_id: string;
  started_at: number;
  ended_at: number | null;
}

/** Location providers report an unknown accuracy as null or as a negative number. */
export function isAccuracyAcceptable(accuracyMeters: number | null): accuracyMeters is number {
  return v.is(AccuracySchema, accuracyMeters);
}

/** Applies the sampling rule: a point every 10 s or every 25 m, whichever comes first. */
export function shouldRecordPoint(previous: TimedPosition | null, candidate: TimedPosition): boolean {
  if (previous === null) return true;
  const elapsedMs = candidate.recorded_at - previous.recorded_at;
  if (elapsedMs <= 0) return false;
  return elapsedMs >= POINT_INTERVAL_MS || getDistanceMeters(previous, candidate) >= POINT_DISTANCE_M;
}

/** Returns the interval in which `driverId` recorded a point at `recordedAtMs`, or undefined to reject the point. */
export function findTripInterval(
  intervals: readonly TripInterval[],
  driverId: string,
  recordedAtMs: number,
  nowMs: number,
): TripInterval | undefined {
  return intervals.find(
    (interval) =>
      interval.driver_id === driverId &&
      recordedAtMs >= interval.started_at &&
      recordedAtMs <= (interval.ended_at ?? nowMs + MAX_CLOCK_LEAD_MS),
  );
}
