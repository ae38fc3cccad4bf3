import { getJourneySummary, LIMITS, listTermChanges } from '@landau/domain';

import { composePushText } from '../../../functions/src/notifications/push-text';
import { buildJourneyFields } from '../../support/documents';

const SUMMARY = getJourneySummary(buildJourneyFields({ pickup_time: Date.parse('2027-01-08T07:30Z') }));

function composeReplacementText(editedFields, previousSummary = SUMMARY) {
  const summary = { ...previousSummary, ...editedFields };
  return composePushText('offer', { summary, changes: listTermChanges(previousSummary, summary) }, 'Europe/London');
}

test.each([
  [{ fare_minor: 9500 }, 'Fare: £125.00 → £95.00'],
  [{ pickup_time: Date.parse('2027-01-09T10:00Z') }, 'Pickup time: Fri 8 Jan, 07:30 → Sat 9 Jan, 10:00'],
  [{ duration_minutes: 90 }, 'Duration: 1 h → 1 h 30 min'],
  [{ pickup_address: 'The Ritz, Piccadilly' }, 'Pickup: The Savoy → The Ritz'],
  [{ pickup_address: 'The Savoy, Strand, Westminster' }, 'Pickup changed'],
  [{ dest_address: '' }, 'Destination: Heathrow Terminal 5 → As directed'],
  [{ journey_type: 'hourly' }, 'Type: Transfer → Hourly hire'],
  [{ flight_number: 'BA178' }, 'Flight: None → BA178'],
  [{ passengers: 3 }, 'Passengers: 2 → 3'],
  [{ vehicle_class: 'MPV' }, 'Vehicle: Executive → MPV'],
  [{ notes: 'Ask for Ms Okafor' }, 'Notes changed'],
])('a replacement with %j starts with "%s"', (editedFields, expectedLine) => {
  expect(composeReplacementText(editedFields).body.split('\n')[0]).toBe(expectedLine);
});

test('a term that was changed back says so', () => {
  const changes = [{ field: 'fare_minor', old_value: 12_500, new_value: 12_500 }];

  expect(composePushText('offer', { summary: SUMMARY, changes }, 'UTC').body).toMatch(
    /^Fare changed back to £125\.00\n/,
  );
});

test('an hourly hire with no destination has its duration in place of one', () => {
  const summary = { ...SUMMARY, journey_type: 'hourly', dest_address: '', duration_minutes: 240 };

  expect(composePushText('assigned', { summary, changes: [] }, 'UTC').body).toBe(
    'Fri 8 Jan, 07:30 · The Savoy, as directed, 4 h',
  );
});

test('a replacement of the longest addresses leaves half of the 4,096-byte payload free', () => {
  const buildAddresses = (character) => ({
    pickup_address: character.repeat(LIMITS.maxAddressLength),
    dest_address: character.repeat(LIMITS.maxAddressLength),
  });

  const { body } = composeReplacementText(buildAddresses('𠮷'), { ...SUMMARY, ...buildAddresses('𠀋') });

  expect(Buffer.byteLength(body)).toBeLessThan(2048);
});
