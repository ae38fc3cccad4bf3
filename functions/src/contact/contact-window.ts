import { isActionAllowed, type Journey } from '@landau/domain';

import type { CallContext } from '../callable/handler';
import { collections } from '../database/collections';
import { readDocument, type TransactionContext } from '../database/transactions';
import { assertActionAllowed, assertAssignee } from '../journeys/journey-checks';
import { readJourney } from '../journeys/journey-reads';

export async function assertContactWindowOpen(context: CallContext, journeyId: string): Promise<void> {
  const journey = await readJourney(context, journeyId);
  assertAssignee(journey, context.callerId);
  assertActionAllowed(journey, 'contact_passenger');
}

/** Returns the id of the driver who can contact the passenger of `journey` now, or null if none can. */
export async function readContactDriverId(context: TransactionContext, journey: Journey): Promise<string | null> {
  if (journey.driver_id === null || !isActionAllowed('contact_passenger', journey.status)) return null;
  // A journey keeps its driver when that driver loses access.
  const driver = await readDocument(context, collections.profiles.doc(journey.driver_id));
  return driver?.authorised ? driver.id : null;
}
