// Builders of documents as the app holds them: with an `id`, and with times as epoch milliseconds.
import { randomUUID } from 'node:crypto';

import {
  addCalendarDays,
  createZonedCalendar,
  getJourneyDetails,
  getJourneySummary,
  HOUR_MS,
  MINUTE_MS,
} from '@landau/domain';

import { DEV_OPERATOR } from '../../dev/config';
import { buildNewProfile } from '../../functions/src/profiles/new-profile';

/** The signed-in user of a test that has no emulator, and the default driver of each document. */
export const USER_ID = 'user';

const calendar = createZonedCalendar(DEV_OPERATOR.time_zone);

/** Returns the instant at which the operator's clocks show `time`, `dayOffset` days from today. */
export function getOperatorTime(dayOffset, time) {
  const date = addCalendarDays(calendar.getWallTime(Date.now()).date, dayOffset);
  return calendar.findInstants({ date, time })[0];
}

/** By default the pickup is near enough for the trip to start, and too far away for a reminder. */
export function buildJourneyFields(overrides) {
  return {
    pickup_time: Math.floor(Date.now() / MINUTE_MS + 85) * MINUTE_MS,
    duration_minutes: 60,
    pickup_address: 'The Savoy, Strand, London',
    pickup_lat: 51.5104,
    pickup_lng: -0.1208,
    dest_address: 'Heathrow Terminal 5, Longford',
    dest_lat: 51.4723,
    dest_lng: -0.4887,
    passenger_name: 'Amara Okafor',
    passenger_phone: '+442079460018',
    passengers: 2,
    vehicle_class: 'Executive',
    fare_minor: 12_500,
    currency: 'GBP',
    notes: '',
    ...overrides,
  };
}

export function buildProfile(overrides) {
  const id = overrides?.id ?? randomUUID();
  return {
    id,
    ...buildNewProfile({ role: 'driver', email: `${id}@example.com`, display_name: 'Daniel Mensah' }),
    ...overrides,
  };
}

export function buildJourney(overrides) {
  return {
    ...getJourneyDetails(buildJourneyFields(overrides)),
    id: randomUUID(),
    created_by: 'owner',
    driver_id: USER_ID,
    status: 'assigned',
    version: 2,
    updated_at: Date.now(),
    status_changed_at: Date.now(),
    reassignment_request: null,
    ...overrides,
  };
}

/** `overrides` can have fields of the offer and of its summary. */
export function buildOffer(overrides = {}) {
  const offer = {
    id: randomUUID(),
    journey_id: randomUUID(),
    driver_id: USER_ID,
    state: 'pending',
    journey_summary: getJourneySummary(buildJourneyFields(overrides)),
    created_at: Date.now(),
    expires_at: Date.now() + 30 * MINUTE_MS,
    closed_at: null,
    changes: [],
    decline_reason: null,
    withdrawal_reason: null,
    replaced_by: null,
  };
  return { ...offer, ...Object.fromEntries(Object.entries(overrides).filter(([field]) => field in offer)) };
}

export function buildNotice(journey, overrides) {
  return {
    id: randomUUID(),
    journey_id: journey.id,
    driver_id: USER_ID,
    notice_type: 'edited',
    cause: null,
    changes: [],
    journey_summary: getJourneySummary(journey),
    created_at: journey.updated_at,
    acknowledged_at: null,
    ...overrides,
  };
}

export function buildEarning(journey, overrides) {
  return {
    id: journey.id,
    journey_id: journey.id,
    driver_id: journey.driver_id,
    amount_minor: journey.fare_minor,
    currency: journey.currency,
    payment_status: 'pending',
    journey_summary: getJourneySummary(journey),
    completed_at: journey.pickup_time + HOUR_MS,
    updated_at: journey.pickup_time + HOUR_MS,
    ...overrides,
  };
}
