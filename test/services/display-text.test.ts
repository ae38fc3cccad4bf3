import { createZonedCalendar, DAY_MS, HOUR_MS, MINUTE_MS } from '@landau/domain';

import { formatConflict } from '@/utils/text/schedule';
import { formatApproximateDuration, formatCountdown, formatDuration } from '@/utils/text/duration';
import { createFormatter } from '@/utils/text/formatter';
import { formatRoute } from '@/utils/text/journey';

import { buildJourney } from '../support/documents';

const timeZone = 'Europe/London';
const formatter = createFormatter({
  calendar: createZonedCalendar(timeZone),
  today: '2027-01-07',
  timeZone,
  regionalSettings: { locale: 'en-GB', timeZone, uses24HourClock: true },
});

test.each([
  ['2027-01-06T09:12Z', 'yesterday at 09:12'],
  ['2027-01-07T00:00Z', 'at 00:00'],
  ['2027-01-11T06:00Z', 'on Mon 11 Jan at 06:00'],
  ['2026-12-31T23:59Z', 'on Thu 31 Dec 2026 at 23:59'],
])('formatTimePhrase formats %s as %j', (isoTime, expected) => {
  expect(formatter.formatTimePhrase(Date.parse(isoTime))).toBe(expected);
});

test.each([
  [45, '45 min'],
  [120, '2 h'],
  [70, '1 h 10 min'],
])('formatDuration formats %i minutes as %j', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

test.each([
  [MINUTE_MS - 1, 'Under 1 min'],
  [5 * MINUTE_MS - 2_000, '5 min'],
  [119 * MINUTE_MS, '1 h 59 min'],
  [10.9 * HOUR_MS, '11 h'],
  [7 * DAY_MS, '7 days'],
])('formatApproximateDuration formats %i ms as %j', (durationMs, expected) => {
  expect(formatApproximateDuration(durationMs)).toBe(expected);
});

test.each([
  [1, '0:01'],
  [24 * MINUTE_MS + 8_000, '24:08'],
  [HOUR_MS, '1 h'],
])('formatCountdown formats %i ms as %j', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});

test.each([
  ['2027-01-07T23:30Z', 'Overlaps your 23:30 journey'],
  ['2027-01-07T22:00Z', 'You could be late for this pickup'],
  ['2027-01-08T00:20Z', 'You could be late for your 00:20 (Tomorrow) pickup'],
])('formatConflict describes a journey at %s, beside one at 23:00, as %j', (isoTime, expected) => {
  const buildEntry = (pickupIsoTime) => buildJourney({ pickup_time: Date.parse(pickupIsoTime) });
  const parameters = { nowMs: 0, minutesPer10Km: 30 };

  expect(formatConflict(buildEntry('2027-01-07T23:00Z'), buildEntry(isoTime), parameters, formatter)).toBe(expected);
});

test('placeholder syntax in an address stays text', () => {
  expect(formatRoute({ pickup_address: '%{destination} $& Bar', dest_address: 'Soho' })).toBe(
    '%{destination} $& Bar to Soho',
  );
});

test.each([
  [70, '11:55'],
  [1440, 'Tomorrow, 10:45'],
])('formatEndTime formats the end of %i minutes from 10:45 as %j', (duration_minutes, expected) => {
  expect(formatter.formatEndTime({ pickup_time: Date.parse('2027-01-07T10:45Z'), duration_minutes })).toBe(expected);
});
