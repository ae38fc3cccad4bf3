import {
  DECLARATION_STATEMENTS,
  getNextStage,
  getStageRefusalReason,
  isStageTransitionAllowed,
  JOURNEY_STATUSES,
  MINUTE_MS,
  STAGES,
} from '@landau/domain';
import fc from 'fast-check';

import { NOW_MS, PROPERTY_OPTIONS } from './fixtures';

const DECLARATION = { rested: true, unimpaired: true, fit: true };
const VALID_START = {
  toStatus: 'en_route_pickup',
  declaration: DECLARATION,
  occurredAtMs: NOW_MS,
  hasActiveTrip: false,
};
const EARLIEST_START_MS = NOW_MS - 90 * MINUTE_MS;

function getRefusalReason(status, overrides) {
  return getStageRefusalReason({ status, pickup_time: NOW_MS }, { ...VALID_START, ...overrides });
}

test.each([
  ['draft', []],
  ['offered', []],
  ['assigned', ['en_route_pickup']],
  ['en_route_pickup', ['arrived_pickup']],
  ['arrived_pickup', ['en_route_pickup', 'on_board']],
  ['on_board', ['completed']],
  ['completed', []],
  ['cancelled', []],
])('%s can move to %j', (fromStatus, expected) => {
  expect(JOURNEY_STATUSES.filter((toStatus) => isStageTransitionAllowed(fromStatus, toStatus))).toEqual(expected);
});

test.each(['draft', 'offered', 'completed', 'cancelled'])('%s has no next stage', (status) => {
  expect(getNextStage(status)).toBeNull();
});

describe('starting a trip', () => {
  test.each([null, undefined, ...DECLARATION_STATEMENTS.map((statement) => ({ ...DECLARATION, [statement]: false }))])(
    'is refused with the declaration %j',
    (declaration) => {
      expect(getRefusalReason('assigned', { declaration })).toBe('declaration_required');
    },
  );

  test('is allowed exactly 90 minutes before the pickup', () => {
    expect(getRefusalReason('assigned', { occurredAtMs: EARLIEST_START_MS })).toBeNull();
  });

  test('is refused any earlier', () => {
    expect(getRefusalReason('assigned', { occurredAtMs: EARLIEST_START_MS - 1 })).toBe('start_window_not_open');
  });

  test('is refused while another trip runs', () => {
    expect(getRefusalReason('assigned', { hasActiveTrip: true })).toBe('active_trip_exists');
  });

  test('reports the start window before another trip', () => {
    expect(getRefusalReason('assigned', { occurredAtMs: 0, hasActiveTrip: true })).toBe('start_window_not_open');
  });
});

test('a step back is not subject to the rules for starting', () => {
  expect(getRefusalReason('arrived_pickup', { declaration: null, occurredAtMs: 0, hasActiveTrip: true })).toBeNull();
});

describe('any sequence of requested changes', () => {
  const changeArbitrary = fc.record({
    toStatus: fc.constantFrom(...JOURNEY_STATUSES),
    declaration: fc.constantFrom(DECLARATION, null),
    hasActiveTrip: fc.boolean(),
  });
  const changesArbitrary = fc.array(changeArbitrary, { maxLength: 150, size: 'max' });

  function listAcceptedChanges(changes) {
    const acceptedChanges = [];
    for (const change of changes) {
      const status = acceptedChanges.at(-1)?.toStatus ?? 'assigned';
      if (getRefusalReason(status, change) === null) acceptedChanges.push(change);
    }
    return acceptedChanges;
  }

  test('reaches the stages in order and skips none', () => {
    const property = fc.property(changesArbitrary, (changes) => {
      const reachedStages = [...new Set(listAcceptedChanges(changes).map(({ toStatus }) => toStatus))];
      expect(reachedStages).toEqual(STAGES.slice(1, reachedStages.length + 1));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('starts only with a declaration and no other trip', () => {
    const property = fc.property(changesArbitrary, (changes) => {
      const [firstChange] = listAcceptedChanges(changes);
      fc.pre(firstChange !== undefined);
      expect(firstChange).toEqual({ toStatus: 'en_route_pickup', declaration: DECLARATION, hasActiveTrip: false });
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('changes nothing after completion', () => {
    const property = fc.property(changesArbitrary, (changes) => {
      const statuses = listAcceptedChanges(changes).map(({ toStatus }) => toStatus);
      expect(statuses.slice(0, -1)).not.toContain('completed');
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
