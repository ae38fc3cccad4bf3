import { findTripInterval, isAccuracyAcceptable, LocationPointSchema, shouldRecordPoint } from '@landau/domain';
import * as v from 'valibot';

import { NOW_MS } from './fixtures';

const METERS_PER_DEGREE = 111_195;
const point = { id: 'point', journey_id: 'journey', lat: 51.5, lng: -0.1, accuracy_m: 5, recorded_at: NOW_MS };

test('the first point is recorded', () => {
  expect(shouldRecordPoint(null, point)).toBe(true);
});

test.each([
  [9999, 24, false],
  [10_000, 0, true],
  [1000, 26, true],
  [0, 100, false],
  [-1000, 100, false],
])('a point %d ms and %d m after the previous is recorded: %s', (elapsedMs, distanceMeters, expected) => {
  const candidate = { ...point, lat: point.lat + distanceMeters / METERS_PER_DEGREE, recorded_at: NOW_MS + elapsedMs };

  expect(shouldRecordPoint(point, candidate)).toBe(expected);
});

test.each([
  [0, true],
  [100, true],
  [100.1, false],
  [-1, false],
  [NaN, false],
  [null, false],
])('an accuracy of %p m is acceptable: %s', (accuracyMeters, expected) => {
  expect(isAccuracyAcceptable(accuracyMeters)).toBe(expected);
});

test('a point with no speed has a null speed_mps', () => {
  expect(v.parse(LocationPointSchema, point).speed_mps).toBeNull();
});

test.each([{ lat: 91 }, { lng: -181 }, { accuracy_m: 101 }, { speed_mps: Infinity }])(
  'a point with %p is malformed',
  (overrides) => {
    expect(v.is(LocationPointSchema, { ...point, ...overrides })).toBe(false);
  },
);

describe('findTripInterval', () => {
  const endedInterval = { driver_id: 'previous', started_at: 1000, ended_at: 2000 };
  const runningInterval = { driver_id: 'current', started_at: 3000, ended_at: null };

  test.each([
    ['previous', 999, undefined],
    ['previous', 1000, endedInterval],
    ['previous', 2000, endedInterval],
    ['previous', 2001, undefined],
    ['current', 1500, undefined],
    ['current', NOW_MS + 60_000, runningInterval],
    ['current', NOW_MS + 60_001, undefined],
  ])('for the %s driver at %d returns %j', (driverId, recordedAtMs, expected) => {
    expect(findTripInterval([endedInterval, runningInterval], driverId, recordedAtMs, NOW_MS)).toBe(expected);
  });
});
