import {
  applyJourneyEdit,
  DAY_MS,
  findInvalidJourneyField,
  getJourneyDetails,
  getJourneySummary,
  isSummaryChange,
  listFieldChanges,
} from '@landau/domain';

import { DEV_OPERATOR } from '../../dev/config';
import { createDetails, createJourney, NOW_MS } from './fixtures';

const details = createDetails();

test('a summary has neither the passenger name nor coordinates', () => {
  expect(Object.keys(getJourneySummary(createJourney()))).toEqual([
    'pickup_time',
    'duration_minutes',
    'pickup_address',
    'dest_address',
    'passengers',
    'vehicle_class',
    'fare_minor',
    'currency',
    'notes',
  ]);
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
  const changes = listFieldChanges(details, createDetails({ fare_minor: 13000 }));

  expect(changes).toEqual([{ field: 'fare_minor', old_value: 12000, new_value: 13000 }]);
});

test.each([
  ['notes', true],
  ['passenger_name', false],
  ['pickup_lat', false],
])('a change of %s changes the summary: %s', (field, expected) => {
  expect(isSummaryChange({ field })).toBe(expected);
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
  ])('for a new journey with %j returns %s', (overrides, expected) => {
    expect(findInvalidJourneyField(createDetails(overrides), null, DEV_OPERATOR, NOW_MS)).toBe(expected);
  });

  test('a value that an edit does not change stays valid', () => {
    const previous = createDetails({ pickup_time: NOW_MS - 2 * DAY_MS, vehicle_class: 'Coach', currency: 'EUR' });

    expect(findInvalidJourneyField({ ...previous, notes: 'Edited' }, previous, DEV_OPERATOR, NOW_MS)).toBeNull();
  });
});
