import { REQUEST_SCHEMAS } from '@landau/domain';
import * as v from 'valibot';

import { createDetails } from './fixtures';

const JOURNEY_FIELDS = { ...createDetails(), passenger_phone: '020 7946 0018' };

function findInvalidPath(callableName, request) {
  const { issues } = v.safeParse(REQUEST_SCHEMAS[callableName], request);
  return issues ? v.getDotPath(issues[0]) : undefined;
}

function findInvalidJourneyPath(overrides) {
  return findInvalidPath('createJourney', { journey_id: 'a', journey_fields: { ...JOURNEY_FIELDS, ...overrides } });
}

test('verifyCode normalises the address and the code', () => {
  const request = v.parse(REQUEST_SCHEMAS.verifyCode, { email: ' Driver@Example.com ', code: '004-217' });

  expect(request).toEqual({ email: 'driver@example.com', code: '004217', request_id: null });
});

test.each([undefined, null])('confirmed_conflict_ids of %s is an empty list', (value) => {
  const request = v.parse(REQUEST_SCHEMAS.acceptOffer, { offer_id: 'a', confirmed_conflict_ids: value });

  expect(request.confirmed_conflict_ids).toEqual([]);
});

test('updateJourney adds no field that the request omits', () => {
  const request = v.parse(REQUEST_SCHEMAS.updateJourney, {
    journey_id: 'a',
    version: 1,
    journey_fields: { passengers: 3 },
  });

  expect(request.journey_fields).toStrictEqual({ passengers: 3 });
});

test('setPushToken clears a token without a platform', () => {
  expect(v.parse(REQUEST_SCHEMAS.setPushToken, { token: null })).toEqual({ token: null, platform: null });
});

test.each([
  ['verifyCode', 'code', { email: 'driver@example.com', code: '12345' }],
  ['setPushToken', 'platform', { token: 'token' }],
  ['declineOffer', 'reason', { offer_id: 'a', reason: 'a'.repeat(201) }],
  ['requestReassignment', 'reason', { journey_id: 'a', reason: ' ' }],
  ['sendPassengerMessage', 'body', { message_id: 'a', journey_id: 'a', body: 'a'.repeat(501) }],
  ['ingestPoints', 'points', { points: Array(51).fill({}) }],
  ['offerJourney', 'driver_ids', { journey_id: 'a', driver_ids: [] }],
  ['offerJourney', 'driver_ids', { journey_id: 'a', driver_ids: Array(101).fill('a') }],
  ['cancelJourney', 'version', { journey_id: 'a', version: 1.5 }],
  ['updateJourney', 'journey_fields.status', { journey_id: 'a', version: 1, journey_fields: { status: 'completed' } }],
])('%s names the invalid %s', (callableName, expected, request) => {
  expect(findInvalidPath(callableName, request)).toBe(expected);
});

describe.each([
  ['passengers', 1, 99],
  ['duration_minutes', 5, 1440],
  ['fare_minor', 0, 1_000_000_000],
])('%s', (field, minimum, maximum) => {
  test.each([minimum, maximum])('accepts %d', (value) => {
    expect(findInvalidJourneyPath({ [field]: value })).toBeUndefined();
  });

  test.each([minimum - 1, minimum + 0.5, maximum + 1])('refuses %d', (value) => {
    expect(findInvalidJourneyPath({ [field]: value })).toBe(`journey_fields.${field}`);
  });
});

test.each([
  ['passenger_name', 100],
  ['pickup_address', 300],
  ['dest_address', 300],
  ['notes', 2000],
])('%s holds at most %d characters', (field, maxLength) => {
  expect(findInvalidJourneyPath({ [field]: 'a'.repeat(maxLength) })).toBeUndefined();
  expect(findInvalidJourneyPath({ [field]: 'a'.repeat(maxLength + 1) })).toBe(`journey_fields.${field}`);
});
