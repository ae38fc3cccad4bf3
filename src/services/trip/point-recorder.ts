import {
  isAccuracyAcceptable,
  LocationPointSchema,
  SECOND_MS,
  shouldRecordPoint,
  type LocationPoint,
} from '@landau/domain';
import { nanoid } from 'nanoid';
import * as v from 'valibot';

import type { LocationFix } from '../location-service';
import { createStoredValue, getUserKey } from '../storage';
import type { PointQueue } from './point-queue';
import type { ActiveTrip } from './stage-state';
import type { TripContext } from './trip-store';

/** Returns a function that filters and samples fixes into `pointQueue`. Its calls must not overlap. */
export function createPointRecorder({ userId, storage, clock }: TripContext, pointQueue: PointQueue) {
  // Stored, because each headless invocation can run in a new JavaScript runtime.
  const storedLastPoint = createStoredValue(storage, getUserKey(userId, 'trip/last-point'), LocationPointSchema);

  /** A time taken before the clock was corrected backwards would block every fix until the clock reached it again. */
  const isAheadOfClock = (timeMs: number) => timeMs > clock.getTime() + SECOND_MS;

  function convertFix(fix: LocationFix, trip: ActiveTrip): LocationPoint | null {
    const recordedAtMs = Math.floor(fix.deviceTimeMs + clock.getOffset());
    // The first fix can be a cached one from before the trip.
    const isBeforeTrip = recordedAtMs < trip.startedAtMs && !isAheadOfClock(trip.startedAtMs);
    if (isBeforeTrip || !isAccuracyAcceptable(fix.accuracyMeters)) return null;
    const point = {
      id: nanoid(),
      journey_id: trip.journeyId,
      lat: fix.lat,
      lng: fix.lng,
      accuracy_m: fix.accuracyMeters,
      speed_mps: fix.speedMps !== null && fix.speedMps >= 0 ? fix.speedMps : null,
      recorded_at: recordedAtMs,
    };
    // One invalid point would make its whole chunk unreadable.
    return v.is(LocationPointSchema, point) ? point : null;
  }

  async function readLastPoint(trip: ActiveTrip): Promise<LocationPoint | null> {
    const point = await storedLastPoint.read().catch(console.error);
    return point && point.journey_id === trip.journeyId && !isAheadOfClock(point.recorded_at) ? point : null;
  }

  return async function recordPoints(fixes: LocationFix[], trip: ActiveTrip): Promise<void> {
    const previousPoint = await readLastPoint(trip);
    const points: LocationPoint[] = [];
    for (const fix of fixes) {
      const point = convertFix(fix, trip);
      if (point && shouldRecordPoint(points.at(-1) ?? previousPoint, point)) points.push(point);
    }

    const lastPoint = points.at(-1);
    if (!lastPoint) return;
    await pointQueue.appendPoints(points);
    await storedLastPoint.write(lastPoint).catch(console.error);
    await clock.storeTime();
  };
}
