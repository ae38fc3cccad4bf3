import type { Handler } from '../callable/handler';
import { collections } from '../database/collections';
import { assertActionAllowed } from '../journeys/journey-checks';
import { readJourney } from '../journeys/journey-reads';

export const deleteJourney: Handler<'deleteJourney'> = async ({ journey_id }, context) => {
  assertActionAllowed(await readJourney(context, journey_id), 'delete');

  context.transaction.delete(collections.journeys.doc(journey_id));
  context.transaction.delete(collections.journeyContacts.doc(journey_id));
};
