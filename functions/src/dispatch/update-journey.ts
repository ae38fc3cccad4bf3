import { applyJourneyEdit, getEarliestStartTime, listChangedEndpoints, listFieldChanges } from '@landau/domain';

import { saveAddresses } from '../addresses/save-addresses';
import type { Handler } from '../callable/handler';
import { collections } from '../database/collections';
import { readOperatorSettings } from '../database/operator-settings';
import { readDocument, setDocument, updateDocument } from '../database/transactions';
import { assertConflictsConfirmed, readDriverSchedule } from '../journeys/driver-schedule';
import { assertActionAllowed, assertVersion } from '../journeys/journey-checks';
import { readJourney } from '../journeys/journey-reads';
import { updateOpenOffers } from '../offers/update-open-offers';
import { notifyDriver } from './change-notices';
import { assertDetailsValid, parsePassengerPhone } from './journey-validation';

/** The fields on which a schedule conflict depends: the times, the addresses and their coordinates. */
const SCHEDULE_FIELD = /^(pickup|dest|duration)_/;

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
  if (journey.driver_id !== null && changes.some(({ field }) => SCHEDULE_FIELD.test(field))) {
    const schedule = await readDriverSchedule(context, journey.driver_id);
    // A started trip that is postponed by days would otherwise overlap every journey until its new pickup time.
    const isPostponed = journey.status !== 'on_board' && context.nowMs < getEarliestStartTime(editedJourney);
    const status = isPostponed ? 'assigned' : journey.status;
    assertConflictsConfirmed({ ...editedJourney, status }, schedule, request.confirmed_conflict_ids);
  }

  const version = journey.version + 1;
  if (journey.status === 'offered') await updateOpenOffers(context, journey, editedJourney);
  if (changes.length > 0) notifyDriver(context, 'edited', editedJourney, { changes });
  saveAddresses(context, details, listChangedEndpoints(journey, details));
  if (isPhoneChanged) setDocument(context, contactReference, { passenger_phone: phone });
  updateDocument(context, collections.journeys.doc(journeyId), { ...details, version, updated_at: context.nowMs });
  return { version };
};
