import { isReassignmentConfirmed, REASSIGN_CONFIRMATION, type Journey } from '@landau/domain';

import type { CallContext, Handler } from '../callable/handler';
import { createRefusal } from '../callable/refusal';
import { collections } from '../database/collections';
import { updateDocument } from '../database/transactions';
import { assertActionAllowed, assertVersion } from '../journeys/journey-checks';
import { readJourney } from '../journeys/journey-reads';
import { transitionJourney } from '../journeys/transition-journey';
import { notifyDriver } from './change-notices';
import { assertDriverAvailable } from './driver-availability';

/** Answers a reassignment request by keeping the driver. The status and the driver stay, and so does the version. */
function dismissReassignmentRequest(context: CallContext, journey: Journey): void {
  updateDocument(context, collections.journeys.doc(journey.id), {
    reassignment_request: null,
    updated_at: context.nowMs,
  });
  notifyDriver(context, 'assigned', journey, { cause: 'request_declined' });
}

export const reassignJourney: Handler<'reassignJourney'> = async (request, context) => {
  const driverId = request.driver_id;
  const journey = await readJourney(context, request.journey_id);
  assertVersion(journey, request.version);
  assertActionAllowed(journey, 'reassign');

  const isSameDriver = driverId === journey.driver_id;
  if (isSameDriver && (journey.reassignment_request || journey.status === 'assigned')) {
    if (journey.reassignment_request) dismissReassignmentRequest(context, journey);
    return { version: journey.version };
  }

  if (driverId !== null) await assertDriverAvailable(context, journey, driverId, request.confirmed_conflict_ids);
  if (!isReassignmentConfirmed(journey.status, request.confirmation)) {
    throw createRefusal(
      'confirmation_required',
      `Status ${journey.status} requires confirmation ${REASSIGN_CONFIRMATION}`,
    );
  }

  if (!isSameDriver) notifyDriver(context, 'removed', journey);
  notifyDriver(
    context,
    'assigned',
    { ...journey, driver_id: driverId },
    { cause: isSameDriver ? 'start_undone' : null },
  );
  const status = driverId === null ? 'offered' : 'assigned';
  return { version: transitionJourney(context, journey, { status, driverId }) };
};
