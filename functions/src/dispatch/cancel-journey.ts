import type { Handler } from '../callable/handler';
import { assertActionAllowed, assertVersion } from '../journeys/journey-checks';
import { readJourney } from '../journeys/journey-reads';
import { transitionJourney } from '../journeys/transition-journey';
import { readPendingOffers, withdrawOffers } from '../offers/offer-store';
import { notifyDriver } from './change-notices';

export const cancelJourney: Handler<'cancelJourney'> = async (request, context) => {
  const journey = await readJourney(context, request.journey_id);
  assertVersion(journey, request.version);
  assertActionAllowed(journey, 'cancel');

  if (journey.status === 'offered') {
    withdrawOffers(context, await readPendingOffers(context, 'journey_id', journey.id), 'journey_cancelled');
  }
  notifyDriver(context, 'cancelled', journey);
  return { version: transitionJourney(context, journey, { status: 'cancelled' }) };
};
