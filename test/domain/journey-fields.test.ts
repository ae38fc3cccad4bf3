import {
  applyJourneyEdit,
  DAY_MS,
  findInvalidJourneyField,
  FlightNumberSchema,
  getJourneyDetails,
  getJourneySummary,
  listFieldChanges,
  listTermChanges,
} from '@landau/domain';
import * as v from 'valibot';

import { DEV_OPERATOR } from '../../dev/config';
import { createDetails, createJourney, NOW_MS } from './fixtures';

const details = getJourneyDetails(createDetails());

test('a summary does not identify the passenger', () => {
  const summary = getJourneySummary(createJourney({ passenger_name: 'Amara Okafor', sign_name: 'Ms Okafor' }));

  expect(JSON.stringify(summary)).not.toContain('Okafor');
});

describe('FlightNumberSchema', () => {
  test.each([
    [' ba 178 ', 'BA178'],
    ['u2\u00a08461', 'U28461'],
    ['\u200eＢＡ１７８', 'BA178'],
    ['BA178 / AA6143', 'BA178/AA6143'],
    ['g\u2011abcd', 'G-ABCD'],
    [' ', null],
  ])('reads %j as %j', (text, expected) => {
    expect(v.parse(FlightNumberSchema, text)).toBe(expected);
  });

  test.each(['BA178 (T5)', 'BA178, 07:30', 'B'.repeat(21)])('refuses %j', (text) => {
    expect(v.is(FlightNumberSchema, text)).toBe(false);
  });
});

test('the stored details exclude the passenger phone', () => {
  expect(getJourneyDetails({ ...details, passenger_phone: '020 7946 0018' })).toEqual(details);
});

describe('applyJourneyEdit', () => {
  test('a new address without coordinates clears those of its endpoint only', () => {
    const expected = { ...details, pickup_address: 'Gatwick', pickup_lat: null, pickup_lng: null };

    expect(applyJourneyEdit(details, { pickup_address: 'Gatwick' })).toEqual(expected);
  });

  test('a new address with coordinates stores them', () => {
    const edit = { dest_address: 'Gatwick', dest_lat: 51.16, dest_lng: -0.18 };

    expect(applyJourneyEdit(details, edit)).toEqual({ ...details, ...edit });
  });

  test('an unchanged address keeps its coordinates', () => {
    expect(applyJourneyEdit(details, { pickup_address: details.pickup_address })).toEqual(details);
  });

  test('null clears the notes', () => {
    expect(applyJourneyEdit(details, { notes: null }).notes).toBe('');
  });
});

test('listFieldChanges lists only the changed fields, with both values', () => {
  const changes = listFieldChanges(details, { ...details, fare_minor: 13000 });

  expect(changes).toEqual([{ field: 'fare_minor', old_value: 12000, new_value: 13000 }]);
});

test.each([
  [{ notes: 'Child seat' }, 1],
  [{ flight_number: 'BA178' }, 1],
  [{ journey_type: 'hourly' }, 1],
  [{ passenger_name: 'Lena Fischer' }, 0],
  [{ sign_name: 'Ms Fischer' }, 0],
  [{ pickup_lat: 51 }, 0],
])("the edit %j changes %d of an offer's terms", (edit, expectedCount) => {
  expect(listTermChanges(details, { ...details, ...edit })).toHaveLength(expectedCount);
});

describe('findInvalidJourneyField', () => {
  test.each([
    [{ pickup_time: NOW_MS - DAY_MS }, null],
    [{ pickup_time: NOW_MS - DAY_MS - 1 }, 'pickup_time'],
    [{ pickup_time: Date.parse('2029-07-01T09:00Z') }, null],
    [{ pickup_time: Date.parse('2029-07-01T09:01Z') }, 'pickup_time'],
    [{ currency: 'EUR' }, 'currency'],
    [{ vehicle_class: 'Coach' }, 'vehicle_class'],
    [{ pickup_lat: null }, 'pickup_lat'],
    [{ dest_lng: null }, 'dest_lng'],
    [{ dest_lat: null, dest_lng: null }, null],
    [{ journey_type: 'transfer', dest_address: '', dest_lat: null, dest_lng: null }, 'dest_address'],
    [{ journey_type: 'hourly', dest_address: '', dest_lat: null, dest_lng: null }, null],
    [{ journey_type: 'hourly', dest_address: '' }, 'dest_address'],
  ])('for a new journey with %j returns %s', (overrides, expected) => {
    expect(findInvalidJourneyField(createDetails(overrides), null, DEV_OPERATOR, NOW_MS)).toBe(expected);
  });

  test('a value that an edit does not change stays valid', () => {
    const previous = createDetails({ pickup_time: NOW_MS - 2 * DAY_MS, vehicle_class: 'Coach', currency: 'EUR' });

    expect(findInvalidJourneyField({ ...previous, notes: 'Edited' }, previous, DEV_OPERATOR, NOW_MS)).toBeNull();
  });
});
