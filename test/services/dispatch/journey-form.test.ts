import { createZonedCalendar, DAY_MS, MINUTE_MS } from '@landau/domain';

import { resolveFormValues } from '@/utils/dispatch/form-resolver';
import {
  buildJourneyEdit,
  createJourneyFormSchema,
  getNewFormValues,
  getStoredFormValues,
} from '@/utils/dispatch/journey-form';

import { DEV_OPERATOR } from '../../../dev/config';
import { NOW_MS } from '../../domain/fixtures';
import { buildJourney } from '../../support/documents';

const calendar = createZonedCalendar('Europe/London');

function editJourney(enteredValues, journeyOverrides) {
  const journey = buildJourney({
    pickup_time: NOW_MS + DAY_MS,
    notes: 'Child seat',
    passenger_phone: '+442079460018',
    ...journeyOverrides,
  });
  const context = { calendar, currency: journey.currency, nowMs: NOW_MS, storedPickupTimeMs: journey.pickup_time };
  const formValues = { ...getStoredFormValues(journey, calendar), ...enteredValues };
  const { values, errors } = resolveFormValues(createJourneyFormSchema(context, formValues), formValues);
  return { errors, edit: buildJourneyEdit([journey], values) };
}

test('an edit has only the changed fields', () => {
  expect(editJourney({ passengers: ' 3', passenger_name: 'Amara Okafor ' }).edit).toStrictEqual({ passengers: 3 });
});

test('an old pickup time with seconds stays valid and unchanged', () => {
  const result = editJourney({ notes: '' }, { pickup_time: NOW_MS - 3 * DAY_MS + 1234 });

  expect(result).toStrictEqual({ errors: {}, edit: { notes: '' } });
});

test('a new form has no duration', () => {
  expect(getNewFormValues(DEV_OPERATOR, '2027-07-01').duration_minutes).toBe('');
});

test('an emptied flight number and sign name are sent as null', () => {
  const { edit } = editJourney({ flight_number: ' ', sign_name: '' }, { flight_number: 'BA178', sign_name: 'Okafor' });

  expect(edit).toStrictEqual({ flight_number: null, sign_name: null });
});

test.each([
  ['u2 8012', 'U28012'],
  ['EZY 8012 A', 'EZY8012A'],
  ['BA 178 / B6 20', 'BA178/B620'],
])('the flight number %j is sent as %j', (text, expected) => {
  expect(editJourney({ flight_number: text }).edit).toStrictEqual({ flight_number: expected });
});

test('an address keeps its position when only its letter case and punctuation change', () => {
  const position = { coordinates: { lat: 51.5104, lng: -0.1208 }, address: 'The Savoy, Strand, London' };

  const { edit } = editJourney({ pickup_address: { text: 'THE SAVOY - Strand London', position } });

  expect(edit).toMatchObject({ pickup_lat: 51.5104, pickup_lng: -0.1208 });
});

test('stored positions that are over 1,000 km apart need no second confirmation', () => {
  expect(editJourney({ notes: '' }, { dest_lat: 41.8, dest_lng: 12.24 }).errors).toEqual({});
});

test.each([
  [15, []],
  [16, ['pickup_time']],
])('a pickup time %d minutes ago has the errors %j', (minutes, expectedFields) => {
  const pickup_time = { ...calendar.getWallTime(NOW_MS - minutes * MINUTE_MS), instantMs: null };

  expect(Object.keys(editJourney({ pickup_time }).errors)).toEqual(expectedFields);
});

test.each([
  ['85', 'GBP', 8500],
  ['85.5', 'GBP', 8550],
  ['85,50', 'GBP', 8550],
  ['£1,250.00', 'GBP', 125_000],
  ['1.250,00', 'GBP', 125_000],
  ['12000', 'JPY', 12_000],
])('fare %s in %s is %i minor units', (text, currency, expectedFareMinor) => {
  expect(editJourney({ fare_minor: text }, { currency, fare_minor: 1 }).edit).toEqual({
    fare_minor: expectedFareMinor,
  });
});

test.each([
  ['pickup_address', { text: '  ', position: null }, /Enter the pickup address/],
  ['notes', 'x'.repeat(2001), /2000 characters or fewer/],
  ['duration_minutes', '1.5', /whole number from 5 to 1440/],
  ['passengers', '0', /whole number from 1 to 99/],
  ['duration_minutes', '', /whole number from 5 to 1440/],
  ['flight_number', 'BA178 (T5)', /only the flight number/],
  ['flight_number', 'BA178 T5', /only the flight number/],
  ['flight_number', 'BA 17 14', /only the flight number/],
  ['flight_number', 'ba2 from JFK', /only the flight number/],
  ['fare_minor', '-5', /can’t be negative/],
  ['fare_minor', 'abc', /as a number/],
  ['fare_minor', '', /Enter the fare\./],
  ['pickup_time', { date: '2028-03-26', time: '01:30', instantMs: null }, /doesn’t exist on that date/],
  ['pickup_time', { date: '2027-07-02', time: '', instantMs: null }, /Choose the pickup time/],
  ['pickup_time', { date: '2027-06-01', time: '09:00', instantMs: null }, /more than a day ago/],
  ['pickup_time', { date: '2030-06-01', time: '09:00', instantMs: null }, /more than two years ahead/],
])('an invalid %s gets a message that names the cause (%#)', (field, value, expectedMessage) => {
  expect(editJourney({ [field]: value }).errors[field].message).toMatch(expectedMessage);
});
