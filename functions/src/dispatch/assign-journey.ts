import type { Handler } from '../callable/handler';
import { assertActionAllowed, assertVersion } from '../journeys/journey-checks';
import { readJourney } from '../journeys/journey-reads';
import { transitionJourney } from '../journeys/transition-journey';
import { readPendingOffers, withdrawOffers } from '../offers/offer-store';
import { notifyDriver } from './change-notices';
import { assertDriverAvailable } from './driver-availability';

export const assignJourney: Handler<'assignJourney'> = async (request, context) => {
  const driverId = request.driver_id;
  const journey = await readJourney(context, request.journey_id);
  assertVersion(journey, request.version);
  assertActionAllowed(journey, 'assign');
  await assertDriverAvailable(context, journey, driverId, request.confirmed_conflict_ids);

  if (journey.status === 'offered') {
    for (const offer of await readPendingOffers(context, 'journey_id', journey.id)) {
      withdrawOffers(context, [offer], offer.driver_id === driverId ? 'assigned_directly' : 'journey_assigned');
    }
  }
  notifyDriver(context, 'assigned', { ...journey, driver_id: driverId });
  return { version: transitionJourney(context, journey, { status: 'assigned', driverId }) };
};
