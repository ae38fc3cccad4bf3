import { listDispatchAlerts, MINUTE_MS } from '@landau/domain';

import { createJourney, NOW_MS } from './fixtures';

function listAlerts(overrides, related = {}) {
  return listDispatchAlerts(
    createJourney(overrides),
    { hasOpenOffer: false, hasUnacknowledgedNotice: false, ...related },
    NOW_MS,
  );
}

test.each([
  ['draft', -60, ['needs_driver']],
  ['offered', -60, ['needs_driver']],
  ['assigned', 0, []],
  ['assigned', 1, ['late_to_start']],
  ['on_board', 75, []],
  ['on_board', 76, ['late_to_finish']],
  ['completed', 600, []],
  ['cancelled', 600, []],
])(
  'a one-hour journey that is %s %d minutes after its pickup has the alerts %j',
  (status, elapsedMinutes, expected) => {
    expect(listAlerts({ status, pickup_time: NOW_MS - elapsedMinutes * MINUTE_MS })).toEqual(expected);
  },
);

test('a journey with an open offer does not need a driver', () => {
  expect(listAlerts({ status: 'offered' }, { hasOpenOffer: true })).toEqual([]);
});

test('alerts are listed most urgent first', () => {
  const overrides = { pickup_time: NOW_MS - 1, reassignment_request: { reason: 'Flat tyre', requested_at: NOW_MS } };

  const alerts = listAlerts(overrides, { hasUnacknowledgedNotice: true });

  expect(alerts).toEqual(['reassignment_requested', 'late_to_start', 'unacknowledged_change']);
});
