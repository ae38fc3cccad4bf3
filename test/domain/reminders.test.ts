import { getReminderId, getReminderTime, MINUTE_MS } from '@landau/domain';

import { createJourney, NOW_MS } from './fixtures';

test('a reminder is due its lead time before the pickup', () => {
  expect(getReminderTime(createJourney({ pickup_time: NOW_MS }), 15)).toBe(NOW_MS - 15 * MINUTE_MS);
});

test.each([{ id: 'other' }, { driver_id: 'other' }, { pickup_time: NOW_MS }])(
  '%j gives a new reminder id',
  (overrides) => {
    expect(getReminderId(createJourney(overrides))).not.toBe(getReminderId(createJourney()));
  },
);

test('an edit of another field keeps the reminder id', () => {
  expect(getReminderId(createJourney({ notes: 'Edited', version: 3 }))).toBe(getReminderId(createJourney()));
});
