import type { Handler } from '../callable/handler';
import { collections } from '../database/collections';
import { updateDocument } from '../database/transactions';
import { assertActionAllowed, assertAssignee } from '../journeys/journey-checks';
import { readJourney } from '../journeys/journey-reads';

export const withdrawReassignmentRequest: Handler<'withdrawReassignmentRequest'> = async ({ journey_id }, context) => {
  const journey = await readJourney(context, journey_id);
  assertAssignee(journey, context.callerId);
  assertActionAllowed(journey, 'update');
  if (journey.reassignment_request === null) return;

  updateDocument(context, collections.journeys.doc(journey.id), {
    reassignment_request: null,
    updated_at: context.nowMs,
  });
};
