import {
  getEarliestStartTime,
  getJourneySummary,
  getPickupTimeAtStart,
  getStageIndex,
  getStageRefusalReason,
  isActiveStatus,
  type Journey,
} from '@landau/domain';

import type { CallContext, Handler } from '../callable/handler';
import { createRefusal } from '../callable/refusal';
import { collections } from '../database/collections';
import type { StoredJourney } from '../database/server-documents';
import { queryDocuments, readDocument, setDocument, type TransactionContext } from '../database/transactions';
import { assertAssignee, assertClockAccurate, assertVersion } from '../journeys/journey-checks';
import { readJourney, readSchedule } from '../journeys/journey-reads';
import { transitionJourney } from '../journeys/transition-journey';
import { getTripIntervals } from '../journeys/trip-intervals';

/** An owner may continue any trip, but only its driver can declare fitness and so start it. */
function assertCallerMayChangeStage({ callerId, callerProfile }: CallContext, journey: Journey): void {
  const isOwner = callerProfile.role === 'owner';
  const hasStarted = getStageIndex(journey.status) > getStageIndex('assigned');
  if (!(isOwner && hasStarted)) assertAssignee(journey, callerId);
}

/** Clamps `timeMs` between the start of the running trip, if there is one, and the server's clock. */
function clampTapTime(journey: StoredJourney, timeMs: number, nowMs: number): number {
  const runningInterval = getTripIntervals(journey).find(({ ended_at }) => ended_at === null);
  return Math.max(runningInterval?.started_at ?? 0, Math.min(timeMs, nowMs));
}

/** The driver's change notices are the record of earlier pickup times. */
async function readPickupTimeAtStart(context: CallContext, journey: Journey, knownAtMs: number): Promise<number> {
  const query = collections.changeNotices
    .where('journey_id', '==', journey.id)
    .where('driver_id', '==', context.callerId);
  return getPickupTimeAtStart(journey, await queryDocuments(context, query), knownAtMs);
}

function createEarning(context: TransactionContext, journey: Journey, completedAtMs: number): void {
  if (journey.driver_id === null) throw new Error(`Journey ${journey.id} has status ${journey.status} and no driver`);

  setDocument(context, collections.earnings.doc(journey.id), {
    journey_id: journey.id,
    driver_id: journey.driver_id,
    amount_minor: journey.fare_minor,
    currency: journey.currency,
    payment_status: 'pending',
    payment_event_at: null,
    journey_summary: getJourneySummary(journey),
    completed_at: completedAtMs,
    updated_at: context.nowMs,
  });
}

export const changeStage: Handler<'changeStage'> = async (request, context) => {
  const { callerId, nowMs } = context;
  const { to_status: toStatus, declaration } = request;

  // A repeat returns its original version, so that the caller's next change still detects an edit made since.
  const eventId = `${request.journey_id}:${callerId}:${request.request_id}`;
  const recordedEvent = await readDocument(context, collections.statusEvents.doc(eventId));
  if (recordedEvent) return { version: recordedEvent.version };

  assertClockAccurate(request.sent_at, nowMs);
  const journey = await readJourney(context, request.journey_id);
  assertCallerMayChangeStage(context, journey);
  assertVersion(journey, request.version);

  const isStart = journey.status === 'assigned';
  const hasActiveTrip = isStart && (await readSchedule(context, callerId)).some(({ status }) => isActiveStatus(status));
  const occurredAtMs = clampTapTime(journey, request.occurred_at, nowMs);
  const isEarlyStart = isStart && occurredAtMs < getEarliestStartTime(journey);
  // A phone that was already offline knows of no postponement after `journey_updated_at`.
  const knownAtMs = request.journey_updated_at ?? occurredAtMs;
  const pickup_time = isEarlyStart ? await readPickupTimeAtStart(context, journey, knownAtMs) : journey.pickup_time;
  const reason = getStageRefusalReason(
    { ...journey, pickup_time },
    { toStatus, declaration, occurredAtMs, hasActiveTrip },
  );
  if (reason) throw createRefusal(reason, `Journey ${journey.id} cannot change from ${journey.status} to ${toStatus}`);

  if (isStart && declaration) {
    setDocument(context, collections.fitnessDeclarations.doc(), {
      ...declaration,
      journey_id: journey.id,
      driver_id: callerId,
      declared_at: occurredAtMs,
    });
  }
  if (toStatus === 'completed') createEarning(context, journey, occurredAtMs);
  return { version: transitionJourney(context, journey, { status: toStatus, atMs: occurredAtMs, eventId }) };
};
