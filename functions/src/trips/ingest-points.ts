import {
  findTripInterval,
  isActiveStatus,
  LocationPointSchema,
  type Journey,
  type LocationPoint,
} from '@landau/domain';
import * as v from 'valibot';

import type { Handler } from '../callable/handler';
import { collections } from '../database/collections';
import { readDocuments, setDocument } from '../database/transactions';
import { assertClockAccurate } from '../journeys/journey-checks';
import { getTripIntervals } from '../journeys/trip-intervals';

function parseWellFormedPoints(candidates: unknown[]): LocationPoint[] {
  return candidates.flatMap((candidate) => {
    const result = v.safeParse(LocationPointSchema, candidate);
    return result.success ? [result.output] : [];
  });
}

function isDriving(driverId: string, journey: Journey | undefined): boolean {
  return journey?.driver_id === driverId && isActiveStatus(journey.status);
}

export const ingestPoints: Handler<'ingestPoints'> = async (request, context) => {
  const { callerId, nowMs } = context;
  assertClockAccurate(request.sent_at, nowMs);
  const points = parseWellFormedPoints(request.points);
  const pointIds = points.map((point) => point.id);
  const journeyIds = [...new Set(points.map((point) => point.journey_id))];
  const [existingPoints, journeys, livePositions] = await Promise.all([
    readDocuments(context, collections.locationPoints, pointIds),
    readDocuments(context, collections.journeys, journeyIds),
    readDocuments(context, collections.livePositions, journeyIds),
  ]);

  const { tracking_started_at } = request;
  const hasNewerTrackingSession = (journeyId: string) =>
    tracking_started_at !== null && tracking_started_at < (livePositions.get(journeyId)?.tracking_started_at ?? 0);

  const storedIds = new Set<string>();
  const newestPoints = new Map<string, LocationPoint>();
  let duplicateCount = 0;
  for (const point of points) {
    if (existingPoints.has(point.id) || storedIds.has(point.id)) {
      duplicateCount += 1;
      continue;
    }
    const journey = journeys.get(point.journey_id);
    const interval = journey && findTripInterval(getTripIntervals(journey), callerId, point.recorded_at, nowMs);
    if (!interval) continue;

    setDocument(context, collections.locationPoints.doc(point.id), { ...point, driver_id: callerId });
    storedIds.add(point.id);

    const newestPoint = newestPoints.get(journey.id) ?? livePositions.get(journey.id);
    const isNewest = !newestPoint || point.recorded_at > newestPoint.recorded_at;
    if (interval.ended_at === null && isNewest) newestPoints.set(journey.id, point);
  }

  for (const [journeyId, point] of newestPoints) {
    if (hasNewerTrackingSession(journeyId)) continue;
    setDocument(context, collections.livePositions.doc(journeyId), {
      ...point,
      driver_id: callerId,
      tracking_started_at,
    });
  }
  return {
    stored_count: storedIds.size,
    duplicate_count: duplicateCount,
    rejected_count: request.points.length - storedIds.size - duplicateCount,
    ended_journey_ids: journeyIds.filter(
      (journeyId) => !isDriving(callerId, journeys.get(journeyId)) || hasNewerTrackingSession(journeyId),
    ),
  };
};
