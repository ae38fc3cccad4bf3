import type { CallContext } from '../callable/handler';
import { assertActionAllowed, assertAssignee } from '../journeys/journey-checks';
import { readJourney } from '../journeys/journey-reads';

export async function assertContactWindowOpen(context: CallContext, journeyId: string): Promise<void> {
  const journey = await readJourney(context, journeyId);
  assertAssignee(journey, context.callerId);
  assertActionAllowed(journey, 'contact_passenger');
}
