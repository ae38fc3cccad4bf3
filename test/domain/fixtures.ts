import { getJourneySummary, HOUR_MS, MINUTE_MS } from '@landau/domain';

export const NOW_MS = Date.parse('2027-07-01T09:00:00Z');

export const PROPERTY_OPTIONS = { seed: 20270701, numRuns: 300 };

export function createDetails(overrides = {}) {
  return {
    pickup_time: NOW_MS + HOUR_MS,
    duration_minutes: 60,
    pickup_address: 'Heathrow Terminal 5',
    pickup_lat: 51.47,
    pickup_lng: -0.4543,
    dest_address: '12 Brook Street',
    dest_lat: 51.5135,
    dest_lng: -0.1449,
    passenger_name: 'Amara Okafor',
    passengers: 2,
    vehicle_class: 'Executive',
    fare_minor: 12000,
    currency: 'GBP',
    notes: 'Meet in arrivals.',
    ...overrides,
  };
}

export function createJourney(overrides = {}) {
  return {
    ...createDetails(),
    id: 'journey',
    created_by: 'owner',
    driver_id: 'driver',
    status: 'assigned',
    version: 2,
    updated_at: NOW_MS,
    reassignment_request: null,
    ...overrides,
  };
}

export function createOffer(overrides = {}) {
  return {
    id: 'offer',
    journey_id: 'journey',
    driver_id: 'driver',
    state: 'pending',
    journey_summary: getJourneySummary(createDetails()),
    created_at: NOW_MS,
    expires_at: NOW_MS + 30 * MINUTE_MS,
    withdrawal_reason: null,
    ...overrides,
  };
}
