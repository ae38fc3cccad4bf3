import { findScheduleConflicts, getIntervalGap, MINUTE_MS } from '@landau/domain';
import fc from 'fast-check';

import { PROPERTY_OPTIONS } from './fixtures';

function createInterval(id, startMinutes, durationMinutes) {
  return { id, pickup_time: startMinutes * MINUTE_MS, duration_minutes: durationMinutes };
}

const hasConflict = (first, second) => findScheduleConflicts(first, [second]).length > 0;

const candidate = createInterval('candidate', 600, 60);

test.each([
  ['starts 30 minutes after', 690, 60, false],
  ['starts 29 minutes after', 689, 60, true],
  ['ends 30 minutes before', 510, 60, false],
  ['ends 29 minutes before', 511, 60, true],
  ['is inside', 610, 5, true],
  ['contains', 0, 1440, true],
])('a journey that %s the candidate (minute %d for %d) conflicts: %s', (_description, start, duration, expected) => {
  expect(hasConflict(candidate, createInterval('other', start, duration))).toBe(expected);
});

test('a journey does not conflict with itself', () => {
  expect(hasConflict(candidate, createInterval(candidate.id, 615, 60))).toBe(false);
});

test('conflicts are listed smallest gap first', () => {
  const schedule = [createInterval('adjacent', 680, 60), createInterval('overlapping', 630, 60)];

  expect(findScheduleConflicts(candidate, schedule).map(({ id }) => id)).toEqual(['overlapping', 'adjacent']);
});

test.each([
  [680, 20],
  [645, -15],
])('the gap to a journey at minute %d is %d minutes', (startMinutes, expected) => {
  expect(getIntervalGap(candidate, createInterval('other', startMinutes, 60))).toBe(expected * MINUTE_MS);
});

describe('properties', () => {
  const createIntervalArbitrary = (id) =>
    fc.tuple(fc.nat(400), fc.integer({ min: 5, max: 180 })).map((times) => createInterval(id, ...times));
  const intervalArbitraries = [createIntervalArbitrary('first'), createIntervalArbitrary('second')];

  test('a conflict is symmetric', () => {
    const property = fc.property(...intervalArbitraries, (first, second) => {
      expect(hasConflict(first, second)).toBe(hasConflict(second, first));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('two journeys conflict exactly when they share a minute, each extended by 30', () => {
    const listMinutes = ({ pickup_time, duration_minutes }) =>
      Array.from({ length: duration_minutes + 30 }, (_value, index) => pickup_time / MINUTE_MS + index);
    const property = fc.property(...intervalArbitraries, (first, second) => {
      const firstMinutes = new Set(listMinutes(first));
      expect(hasConflict(first, second)).toBe(listMinutes(second).some((minute) => firstMinutes.has(minute)));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
