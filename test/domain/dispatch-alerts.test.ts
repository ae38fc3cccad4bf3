import { HOUR_MS, isAttentionRequired, listDispatchAlerts, listPushedDispatchAlerts, MINUTE_MS } from '@landau/domain';

import { createJourney, NOW_MS } from './fixtures';

const REQUEST = { reason: 'Flat tyre', requested_at: NOW_MS };

function createJourneyAt(status, minutesToPickup, overrides) {
  return createJourney({ status, pickup_time: NOW_MS + minutesToPickup * MINUTE_MS, ...overrides });
}

test.each([
  ['draft', 61, {}, ['needs_driver']],
  ['offered', 61, {}, ['needs_driver']],
  ['offered', 61, { hasOpenOffer: true }, []],
  ['offered', 60, { hasOpenOffer: true }, ['no_driver_near_pickup']],
  ['draft', -5, {}, ['no_driver_near_pickup']],
  ['assigned', 16, {}, []],
  ['assigned', 15, {}, ['not_started']],
  ['assigned', -600, {}, ['not_started']],
  ['assigned', 600, { hasUnacknowledgedNotice: true }, ['unacknowledged_change']],
  ['assigned', 20_000, { isDriverAccessRemoved: true }, ['driver_without_access']],
  ['on_board', -5, { isDriverAccessRemoved: true }, ['driver_without_access']],
  ['en_route_pickup', 0, {}, []],
  ['en_route_pickup', -1, {}, ['late_to_pickup']],
  ['en_route_pickup', -76, {}, ['late_to_pickup']],
  ['arrived_pickup', -1, {}, []],
  ['on_board', -75, {}, []],
  ['on_board', -76, {}, ['late_to_finish']],
  ['completed', -600, { isDriverAccessRemoved: true }, []],
  ['cancelled', 10, { isDriverAccessRemoved: true }, []],
])(
  'a one-hour journey that is %s %d minutes before its pickup, with %j, has %j',
  (status, minutes, context, expected) => {
    expect(listDispatchAlerts(createJourneyAt(status, minutes), context, NOW_MS)).toEqual(expected);
  },
);

test('alerts are listed most urgent first', () => {
  const journey = createJourneyAt('assigned', 5, { reassignment_request: REQUEST });

  const alerts = listDispatchAlerts(journey, { hasUnacknowledgedNotice: true }, NOW_MS);

  expect(alerts).toEqual(['not_started', 'reassignment_requested', 'unacknowledged_change']);
});

test('a reassignment request raises no alert once the passenger is on board', () => {
  expect(listDispatchAlerts(createJourneyAt('on_board', -5, { reassignment_request: REQUEST }), {}, NOW_MS)).toEqual(
    [],
  );
});

test.each([
  ['draft', 61, false, []],
  ['offered', 60, false, ['no_driver_near_pickup']],
  ['assigned', 15, true, ['driver_without_access', 'not_started']],
  ['en_route_pickup', -5, false, []],
])(
  'a journey that is %s %d minutes before its pickup, access removed: %s, pushes %j',
  (status, minutes, isDriverAccessRemoved, expected) => {
    expect(listPushedDispatchAlerts(createJourneyAt(status, minutes), { isDriverAccessRemoved }, NOW_MS)).toEqual(
      expected,
    );
  },
);

test.each([
  [[], 1, false],
  [['needs_driver'], 48, true],
  [['needs_driver', 'unacknowledged_change'], 48.01, false],
  [['unacknowledged_change'], 48, true],
  [['driver_without_access'], 300, true],
  [['reassignment_requested', 'unacknowledged_change'], 300, true],
])('for %j, %d hours before the pickup, isAttentionRequired is %s', (alerts, hours, expected) => {
  expect(isAttentionRequired(alerts, NOW_MS + hours * HOUR_MS, NOW_MS)).toBe(expected);
});
