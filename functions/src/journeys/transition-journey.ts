import { isActiveStatus, type JourneyStatus } from '@landau/domain';

import type { CallContext } from '../callable/handler';
import { collections } from '../database/collections';
import type { StoredJourney } from '../database/server-documents';
import { setDocument, updateDocument } from '../database/transactions';
import { enqueuePassengerEvent } from '../operator/passenger-outbox';
import { getNextTripIntervals } from './trip-intervals';

interface Transition {
  status: JourneyStatus;
  /** Defaults to the current driver. */
  driverId?: string | null;
  /** Defaults to the server's clock. A queued tap can precede the previous event, so `version` orders the events. */
  atMs?: number;
  /** The id of the StatusEvent. Defaults to a random id. */
  eventId?: string;
}

/** Changes the status or the driver of `journey`, with every write that follows from it. Returns the new version. */
export function transitionJourney(context: CallContext, journey: StoredJourney, transition: Transition): number {
  const { transaction, callerId, nowMs } = context;
  const {
    status,
    driverId = journey.driver_id,
    atMs = nowMs,
    eventId = collections.statusEvents.doc().id,
  } = transition;
  const version = journey.version + 1;
  const wasAssigned = journey.was_assigned || journey.driver_id !== null || driverId !== null;

  updateDocument(context, collections.journeys.doc(journey.id), {
    status,
    driver_id: driverId,
    version,
    updated_at: nowMs,
    // A request stays open while its driver continues the trip.
    reassignment_request: isActiveStatus(status) ? journey.reassignment_request : null,
    status_changed_at: atMs,
    was_assigned: wasAssigned,
    trip_intervals: getNextTripIntervals(journey, status, atMs),
  });

  if (status !== journey.status) {
    setDocument(context, collections.statusEvents.doc(eventId), {
      journey_id: journey.id,
      from_status: journey.status,
      to_status: status,
      actor_id: callerId,
      at: atMs,
      received_at: nowMs,
      version,
    });
  }
  if (isActiveStatus(journey.status) && !isActiveStatus(status)) {
    transaction.delete(collections.livePositions.doc(journey.id));
  }
  if (wasAssigned) {
    enqueuePassengerEvent(context, {
      journey_id: journey.id,
      event: { type: 'journey.status_changed', status, driver_id: driverId, version },
      occurred_at: atMs,
    });
  }
  return version;
}
