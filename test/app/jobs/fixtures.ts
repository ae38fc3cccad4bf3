import { randomUUID } from 'node:crypto';

import { addCalendarDays, createZonedCalendar, getJourneyDetails, getJourneySummary, HOUR_MS } from '@landau/domain';

import { DEV_OPERATOR } from '../../../dev/config';
import { buildJourneyFields, writeDocument, writeDocuments } from '../../support/backend';

const calendar = createZonedCalendar(DEV_OPERATOR.time_zone);

/** Returns the instant at which the operator's clocks show `time`, `dayOffset` days from today. */
export function getOperatorTime(dayOffset, time) {
  const date = addCalendarDays(calendar.getWallTime(Date.now()).date, dayOffset);
  return calendar.findInstants({ date, time })[0];
}

function buildOfferEntry(driver, { expires_at = Date.now() + HOUR_MS, ...fieldOverrides }) {
  const summary = getJourneySummary(buildJourneyFields(fieldOverrides));
  const offer = {
    journey_id: randomUUID(),
    driver_id: driver.id,
    state: 'pending',
    journey_summary: { ...summary, pickup_time: new Date(summary.pickup_time) },
    created_at: new Date(),
    expires_at: new Date(expires_at),
  };
  return [`offers/${randomUUID()}`, offer];
}

/** Writes pending offers with no journey, for list tests that need many offers or times that dispatch would refuse. */
export function writeOffers(driver, overridesList) {
  return writeDocuments(overridesList.map((overrides) => buildOfferEntry(driver, overrides)));
}

export function writeOffer(driver, overrides) {
  return writeOffers(driver, [overrides]);
}

export function writeClosedJourney(driver, status, fieldOverrides) {
  const details = getJourneyDetails(buildJourneyFields(fieldOverrides));
  return writeDocument(`journeys/${randomUUID()}`, {
    ...details,
    pickup_time: new Date(details.pickup_time),
    created_by: 'owner',
    driver_id: driver.id,
    status,
    version: 1,
    updated_at: new Date(),
  });
}
