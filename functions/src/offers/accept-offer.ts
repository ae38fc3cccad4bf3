import { isActionAllowed } from '@landau/domain';

import type { Handler } from '../callable/handler';
import { createRefusal } from '../callable/refusal';
import { collections } from '../database/collections';
import { readDocument } from '../database/transactions';
import { assertConflictsConfirmed, readDriverSchedule } from '../journeys/driver-schedule';
import { transitionJourney } from '../journeys/transition-journey';
import {
  assertAnswerAllowed,
  closeOffer,
  findAnsweredOffer,
  readAnswerJourneyId,
  readPendingOffers,
  withdrawOffers,
} from './offer-store';

export const acceptOffer: Handler<'acceptOffer'> = async (request, context) => {
  const { callerId, nowMs } = context;
  const journeyId = await readAnswerJourneyId(context, request);
  const [journey, pendingOffers, schedule] = await Promise.all([
    readDocument(context, collections.journeys.doc(journeyId)),
    readPendingOffers(context, 'journey_id', journeyId),
    readDriverSchedule(context, callerId),
  ]);
  const offer = await findAnsweredOffer(context, request.offer_id, journeyId, pendingOffers);

  const isRepeat = offer.state === 'accepted' && journey?.driver_id === callerId && journey.status !== 'cancelled';
  if (isRepeat) return { journey_id: journeyId };
  assertAnswerAllowed(offer, request.valid_until, nowMs);
  if (!journey || !isActionAllowed('assign', journey.status)) {
    throw createRefusal('offer_unavailable', `Journey ${journeyId} has status ${journey?.status}`);
  }
  assertConflictsConfirmed(journey, schedule, request.confirmed_conflict_ids);

  const otherOffers = pendingOffers.filter(({ id }) => id !== offer.id);
  closeOffer(context, offer, { state: 'accepted' });
  withdrawOffers(context, otherOffers, 'journey_assigned');
  transitionJourney(context, journey, { status: 'assigned', driverId: callerId });
  return { journey_id: journeyId };
};
