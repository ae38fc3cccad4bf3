import type { Handler } from '../callable/handler';
import { collections } from '../database/collections';
import { updateDocument } from '../database/transactions';
import { assertActionAllowed, assertAssignee } from '../journeys/journey-checks';
import { readJourney } from '../journeys/journey-reads';
import { enqueueOwnerPush } from '../notifications/push-outbox';

export const requestReassignment: Handler<'requestReassignment'> = async ({ journey_id, reason }, context) => {
  const journey = await readJourney(context, journey_id);
  assertAssignee(journey, context.callerId);
  assertActionAllowed(journey, 'reassign');
  if (journey.reassignment_request?.reason === reason) return;

  updateDocument(context, collections.journeys.doc(journey.id), {
    reassignment_request: { reason, requested_at: context.nowMs },
    updated_at: context.nowMs,
  });
  enqueueOwnerPush(context, 'reassignment_requested', journey);
};
