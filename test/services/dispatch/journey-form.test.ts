import { createZonedCalendar, DAY_MS } from '@landau/domain';

import { resolveFormValues } from '@/utils/dispatch/form-resolver';
import { buildJourneyEdit, createJourneyFormSchema, getStoredFormValues } from '@/utils/dispatch/journey-form';

import { createJourney, NOW_MS } from '../../domain/fixtures';

const calendar = createZonedCalendar('Europe/London');

function editJourney(enteredValues, journeyOverrides) {
  const journey = createJourney({ passenger_phone: '+442079460018', ...journeyOverrides });
  const context = { calendar, currency: journey.currency, nowMs: NOW_MS, storedPickupTimeMs: journey.pickup_time };
  const formValues = { ...getStoredFormValues(journey, calendar), ...enteredValues };
  const { values, errors } = resolveFormValues(createJourneyFormSchema(context), formValues);
  return { errors, edit: buildJourneyEdit([journey], values) };
}

test('an edit has only the changed fields', () => {
  expect(editJourney({ passengers: ' 3', passenger_name: 'Amara Okafor ' }).edit).toStrictEqual({ passengers: 3 });
});

test('an old pickup time with seconds stays valid and unchanged', () => {
  const result = editJourney({ notes: '' }, { pickup_time: NOW_MS - 3 * DAY_MS + 1234 });

  expect(result).toStrictEqual({ errors: {}, edit: { notes: '' } });
});

test('emptied coordinates are cleared as a pair', () => {
  expect(editJourney({ dest_coordinates: ' ' }).edit).toStrictEqual({ dest_lat: null, dest_lng: null });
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
  ['pickup_address', '  ', /Enter the pickup address/],
  ['notes', 'x'.repeat(2001), /2000 characters or fewer/],
  ['duration_minutes', '1.5', /whole number from 5 to 1440/],
  ['passengers', '0', /whole number from 1 to 99/],
  ['pickup_coordinates', '151.2, 51.4', /latitude then longitude/],
  ['pickup_time', { date: '2027-07-02', time: '', instantMs: null }, /Choose the pickup time/],
  ['pickup_time', { date: '2027-06-01', time: '09:00', instantMs: null }, /more than a day ago/],
  ['pickup_time', { date: '2030-06-01', time: '09:00', instantMs: null }, /more than two years ahead/],
])('an invalid %s gets a message that names the cause (%#)', (field, value, expectedMessage) => {
  expect(editJourney({ [field]: value }).errors[field].message).toMatch(expectedMessage);
});
