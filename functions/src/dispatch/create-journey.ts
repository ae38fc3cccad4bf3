import { ENDPOINTS, getJourneyDetails, INITIAL_JOURNEY_VERSION, listFieldChanges } from '@landau/domain';

import { saveAddresses } from '../addresses/save-addresses';
import type { Handler } from '../callable/handler';
import { createFieldRefusal } from '../callable/refusal';
import { collections } from '../database/collections';
import { readOperatorSettings } from '../database/operator-settings';
import { readDocument, setDocument } from '../database/transactions';
import { assertDetailsValid, parsePassengerPhone } from './journey-validation';

export const createJourney: Handler<'createJourney'> = async ({ journey_id, journey_fields }, context) => {
  const { callerId, nowMs } = context;
  const journeyReference = collections.journeys.doc(journey_id);
  const contactReference = collections.journeyContacts.doc(journey_id);
  const [existingJourney, operator] = await Promise.all([
    readDocument(context, journeyReference),
    readOperatorSettings(),
  ]);

  const details = getJourneyDetails(journey_fields);
  assertDetailsValid(details, existingJourney ?? null, operator, nowMs);
  const passengerPhone = parsePassengerPhone(journey_fields.passenger_phone, operator);

  if (existingJourney?.version === INITIAL_JOURNEY_VERSION) {
    // Different fields are not a repeat, and reporting success would silently discard them.
    const contact = await readDocument(context, contactReference);
    if (listFieldChanges(existingJourney, details).length > 0 || contact?.passenger_phone !== passengerPhone) {
      throw createFieldRefusal('journey_id', `Journey ${journey_id} exists with different journey_fields`);
    }
  }
  if (existingJourney) return { version: existingJourney.version };

  saveAddresses(context, details, ENDPOINTS);
  setDocument(context, contactReference, { passenger_phone: passengerPhone });
  setDocument(context, journeyReference, {
    ...details,
    created_by: callerId,
    driver_id: null,
    status: 'draft',
    version: INITIAL_JOURNEY_VERSION,
    updated_at: nowMs,
    reassignment_request: null,
    status_changed_at: nowMs,
    was_assigned: false,
    trip_intervals: null,
  });
  return { version: INITIAL_JOURNEY_VERSION };
};
