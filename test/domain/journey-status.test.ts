import {
  isActionAllowed,
  isActiveStatus,
  isReassignmentConfirmed,
  isScheduledStatus,
  JOURNEY_STATUSES,
} from '@landau/domain';

function listStatusRange(firstStatus, lastStatus) {
  return JOURNEY_STATUSES.slice(JOURNEY_STATUSES.indexOf(firstStatus), JOURNEY_STATUSES.indexOf(lastStatus) + 1);
}

test.each([
  ['delete', 'draft', 'draft'],
  ['offer', 'draft', 'offered'],
  ['assign', 'draft', 'offered'],
  ['reassign', 'assigned', 'arrived_pickup'],
  ['update', 'draft', 'on_board'],
  ['cancel', 'draft', 'on_board'],
  ['contact_passenger', 'en_route_pickup', 'on_board'],
])('%s is allowed from %s through %s', (action, firstStatus, lastStatus) => {
  const allowedStatuses = JOURNEY_STATUSES.filter((status) => isActionAllowed(action, status));

  expect(allowedStatuses).toEqual(listStatusRange(firstStatus, lastStatus));
});

test('a trip is active from en_route_pickup through on_board', () => {
  expect(JOURNEY_STATUSES.filter(isActiveStatus)).toEqual(['en_route_pickup', 'arrived_pickup', 'on_board']);
});

test('a journey is scheduled from assigned through on_board', () => {
  expect(JOURNEY_STATUSES.filter(isScheduledStatus)).toEqual(listStatusRange('assigned', 'on_board'));
});

test.each([
  ['assigned', null, true],
  ['en_route_pickup', null, false],
  ['en_route_pickup', 'yes', false],
  ['en_route_pickup', 'REASSIGN', true],
  ['arrived_pickup', 'Reassign ', true],
])('a reassignment from %s with %j is confirmed: %s', (status, confirmation, expected) => {
  expect(isReassignmentConfirmed(status, confirmation)).toBe(expected);
});
