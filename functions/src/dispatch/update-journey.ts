import {
  applyJourneyEdit,
  getOfferExpiry,
  isOfferOpen,
  isSummaryChange,
  listFieldChanges,
  type Journey,
} from '@landau/domain';

import type { Handler } from '../callable/handler';
import { collections } from '../database/collections';
import { readOperatorSettings } from '../database/operator-settings';
import { readDocument, setDocument, updateDocument, type TransactionContext } from '../database/transactions';
import { assertActionAllowed, assertConflictsConfirmed, assertVersion } from '../journeys/journey-checks';
import { readJourney, readSchedule } from '../journeys/journey-reads';
import { issueOffers, readPendingOffers, withdrawOffers } from '../offers/offer-store';
import { notifyDriver } from './change-notices';
import { assertDetailsValid, parsePassengerPhone } from './journey-validation';

/** An offer's terms never change, so each open offer is withdrawn and issued again with the terms of `journey`. */
async function replaceOpenOffers(context: TransactionContext, journey: Journey): Promise<void> {
  const pendingOffers = await readPendingOffers(context, 'journey_id', journey.id);
  const openOffers = pendingOffers.filter((offer) => isOfferOpen(offer, context.nowMs));
  const driverIds = openOffers.map((offer) => offer.driver_id);

  const replacements = issueOffers(context, journey, driverIds, getOfferExpiry(journey.pickup_time, context.nowMs));
  withdrawOffers(context, openOffers, 'replaced', replacements);
}

export const updateJourney: Handler<'updateJourney'> = async (request, context) => {
  const { journey_id: journeyId, journey_fields: edit } = request;
  const contactReference = collections.journeyContacts.doc(journeyId);
  const [contact, operator] = await Promise.all([readDocument(context, contactReference), readOperatorSettings()]);
  const phone = edit.passenger_phone === undefined ? null : parsePassengerPhone(edit.passenger_phone, operator);

  const journey = await readJourney(context, journeyId);
  const details = applyJourneyEdit(journey, edit);
  assertDetailsValid(details, journey, operator, context.nowMs);
  assertVersion(journey, request.version);
  assertActionAllowed(journey, 'update');

  const changes = listFieldChanges(journey, details);
  const isPhoneChanged = phone !== null && phone !== contact?.passenger_phone;
  if (changes.length === 0 && !isPhoneChanged) return { version: journey.version };

  const editedJourney = { ...journey, ...details };
  const isTimeChanged = changes.some(({ field }) => field === 'pickup_time' || field === 'duration_minutes');
  if (isTimeChanged && journey.driver_id !== null) {
    const schedule = await readSchedule(context, journey.driver_id);
    assertConflictsConfirmed(editedJourney, schedule, request.confirmed_conflict_ids);
  }

  const version = journey.version + 1;
  if (journey.status === 'offered' && changes.some(isSummaryChange)) await replaceOpenOffers(context, editedJourney);
  if (changes.length > 0) notifyDriver(context, 'edited', editedJourney, { changes });
  if (isPhoneChanged) setDocument(context, contactReference, { passenger_phone: phone });
  updateDocument(context, collections.journeys.doc(journeyId), { ...details, version, updated_at: context.nowMs });
  return { version };
};
