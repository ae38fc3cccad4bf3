import {
  DAY_MS,
  estimateRoadKm,
  findScheduleConflicts,
  getDriveMinutes,
  getScheduleAdvice,
  HOUR_MS,
  isScheduledStatus,
  MINUTE_MS,
} from '@landau/domain';
import fc from 'fast-check';

import { buildJourney } from '../support/documents';
import { buildDestination, buildPickup, PLACES } from '../support/places';
import { PROPERTY_OPTIONS } from './fixtures';

const { heathrow, gatwick, savoy, manchester, unmapped } = PLACES;

const parseTime = (time, dayOffset = 0) => Date.parse(`2027-01-12T${time}Z`) + dayOffset * DAY_MS;
const removeCoordinates = (place) => ({ ...place, lat: null, lng: null });

function buildEntry(pickupTimeMs, pickup, destination, overrides) {
  return buildJourney({
    pickup_time: pickupTimeMs,
    ...buildPickup(pickup),
    ...buildDestination(destination),
    ...overrides,
  });
}

function getAdvice(offer, journeys, nowMs = parseTime('00:00')) {
  return getScheduleAdvice({ ...offer, status: 'offered' }, journeys, { nowMs, minutesPer10Km: 30 });
}

const heathrowDrop = buildEntry(parseTime('07:00'), savoy, heathrow);

describe('after a drop at Heathrow at 08:00', () => {
  test.each(['08:30', '09:14'])('S1: a Gatwick pickup at %s conflicts, with a drive of an hour', (time) => {
    expect(getAdvice(buildEntry(parseTime(time), gatwick, savoy), [heathrowDrop])).toMatchObject({
      verdict: 'conflict',
      conflicts: [heathrowDrop],
      gapBefore: { driveMinutes: 60 },
    });
  });

  test('S1: a Gatwick pickup at 09:15 has enough time, leaving by 08:00', () => {
    expect(getAdvice(buildEntry(parseTime('09:15'), gatwick, savoy), [heathrowDrop])).toMatchObject({
      verdict: 'enough_time',
      gapBefore: { leaveByMs: parseTime('08:00') },
    });
  });

  test.each([heathrow, removeCoordinates(heathrow)])(
    'S3: a pickup there at 08:20 has enough time, given %j',
    (pickup) => {
      expect(getAdvice(buildEntry(parseTime('08:20'), pickup, savoy), [heathrowDrop]).verdict).toBe('enough_time');
    },
  );

  test.each([
    ['08:30', 'drive_time_unknown'],
    ['08:29', 'conflict'],
  ])('S4: a pickup with no coordinates at %s is %s', (time, expected) => {
    expect(getAdvice(buildEntry(parseTime(time), unmapped, savoy), [heathrowDrop]).verdict).toBe(expected);
  });

  test('a pickup is not said to have enough time while that drop is late to start', () => {
    expect(getAdvice(buildEntry(parseTime('09:15'), gatwick, savoy), [heathrowDrop], parseTime('07:20')).verdict).toBe(
      'no_conflict',
    );
  });

  test('once completed, the drop is neither a conflict nor a neighbour', () => {
    const journeys = [{ ...heathrowDrop, status: 'completed' }];

    expect(getAdvice(buildEntry(parseTime('08:30'), gatwick, savoy), journeys)).toMatchObject({
      verdict: 'no_conflict',
      gapBefore: null,
    });
  });
});

test('S2: ending in Manchester 30 minutes before a pickup at the Savoy conflicts, with a drive of 3 h 55 min', () => {
  const advice = getAdvice(buildEntry(parseTime('10:45'), savoy, manchester), [
    buildEntry(parseTime('12:15'), savoy, heathrow),
  ]);

  expect(advice).toMatchObject({ verdict: 'conflict', gapAfter: { driveMinutes: 235 } });
});

test('S5: a trip that is still on board after its booked end conflicts with a pickup in 10 minutes', () => {
  const trip = buildEntry(parseTime('00:40'), savoy, heathrow, {
    status: 'on_board',
    status_changed_at: parseTime('00:40'),
  });

  expect(getAdvice(buildEntry(parseTime('02:15'), heathrow, savoy), [trip], parseTime('02:05')).verdict).toBe(
    'conflict',
  );
});

test('S6: a one-hour trip that waits at its pickup 100 minutes late conflicts with a pickup in 45 minutes', () => {
  const trip = { ...heathrowDrop, status: 'arrived_pickup' };

  expect(getAdvice(buildEntry(parseTime('09:25'), heathrow, savoy), [trip], parseTime('08:40')).verdict).toBe(
    'conflict',
  );
});

test('S7: a journey of the night before is a neighbour', () => {
  const nightJourney = buildEntry(parseTime('23:00'), savoy, heathrow, { duration_minutes: 300 });

  const { gapBefore } = getAdvice(buildEntry(parseTime('04:45', 1), heathrow, savoy), [nightJourney]);

  expect(gapBefore).toMatchObject({ earlier: nightJourney, durationMs: 45 * MINUTE_MS });
});

describe('S8: after journeys at 09:40, 14:30 and 22:30', () => {
  const buildDay = (status) =>
    ['09:40', '14:30', '22:30'].map((time) => buildEntry(parseTime(time), savoy, heathrow, { status }));

  test.each(['assigned', 'completed'])('that are %s, an offer at 04:30 makes a shift of 20 h', (status) => {
    const offer = buildEntry(parseTime('04:30', 1), savoy, gatwick, { duration_minutes: 70 });

    expect(getAdvice(offer, buildDay(status))).toMatchObject({
      verdict: 'long_shift',
      conflicts: [],
      shift: { startMs: parseTime('09:40'), endMs: parseTime('09:40') + 20 * HOUR_MS },
    });
  });

  test('an offer exactly 8 hours after the last starts a new shift', () => {
    expect(getAdvice(buildEntry(parseTime('07:30', 1), savoy, gatwick), buildDay('assigned')).verdict).toBe(
      'no_conflict',
    );
  });
});

test('S9: offers at 09:15 and 09:30 each conflict with the other, and not with themselves', () => {
  const offers = ['09:15', '09:30'].map((time) => buildEntry(parseTime(time), savoy, heathrow, { status: 'offered' }));

  const conflicts = offers.map((offer) => findScheduleConflicts(offer, offers, { nowMs: 0, minutesPer10Km: 30 }));

  expect(conflicts).toEqual([[offers[1]], [offers[0]]]);
});

test('S10: a 09:15 pickup that is moved to Manchester conflicts with the Heathrow drop', () => {
  expect(getAdvice(buildEntry(parseTime('09:15'), manchester, savoy), [heathrowDrop]).conflicts).toEqual([
    heathrowDrop,
  ]);
});

test('a journey conflicts across a rest when the drive is longer than the rest', () => {
  const inverness = { address: 'Inverness', lat: 57.48, lng: -4.22 };

  expect(getAdvice(buildEntry(parseTime('17:00'), inverness, savoy), [heathrowDrop]).verdict).toBe('conflict');
});

test('an offer cannot be driven before a trip that is already running', () => {
  const offer = buildEntry(parseTime('05:45'), savoy, savoy, { duration_minutes: 20 });

  expect(getAdvice(offer, [{ ...heathrowDrop, status: 'en_route_pickup' }], parseTime('05:35')).verdict).toBe(
    'conflict',
  );
});

test('conflicts are ordered by their gap, smallest first', () => {
  const journeys = ['08:10', '07:30'].map((time) => buildEntry(parseTime(time), savoy, heathrow));

  expect(getAdvice(heathrowDrop, journeys).conflicts).toEqual([journeys[1], journeys[0]]);
});

describe('getDriveMinutes', () => {
  test.each([
    ["14 St. John's Wood Rd, London", ' 14  ST JOHN’S WOOD RD london.', 0],
    ['Terminal 5, TW6 2GA', 'Terminal 5 TW62GA', 0],
    ['1-2 High Street', '12 High Street', null],
    ['', '-', null],
  ])('from %j to %j with no coordinates is %s', (origin, destination, expected) => {
    const journey = buildEntry(0, { ...unmapped, address: destination }, { ...unmapped, address: origin });

    expect(getDriveMinutes(journey, journey, 30)).toBe(expected);
  });

  test("scales with the operator's minutes per 10 km", () => {
    expect(getDriveMinutes(heathrowDrop, buildEntry(0, gatwick, savoy), 56)).toBe(115);
  });
});

test('a road distance is 1.3 times the straight line', () => {
  expect(estimateRoadKm(buildEntry(0, heathrow, gatwick))).toBeCloseTo(53.1, 0);
});

test("the verdict is never enough_time where the server refuses, or where a neighbour's drive time is unknown", () => {
  const placeArbitrary = fc.constantFrom(...Object.values(PLACES));
  const entryArbitrary = fc
    .tuple(
      fc.nat(240),
      placeArbitrary,
      placeArbitrary,
      fc.integer({ min: 5, max: 120 }),
      fc.constantFrom('assigned', 'assigned', 'assigned', 'on_board', 'completed'),
    )
    .map(([step, pickup, destination, duration_minutes, status]) =>
      buildEntry(parseTime('00:00') + step * 5 * MINUTE_MS, pickup, destination, {
        duration_minutes,
        status,
        status_changed_at: parseTime('00:00'),
      }),
    );
  const isDriveKnown = (from, to) =>
    from.dest_address === to.pickup_address || (from.dest_lat !== null && to.pickup_lat !== null);
  let greenCount = 0;

  fc.assert(
    fc.property(
      entryArbitrary,
      fc.array(entryArbitrary, { maxLength: 4 }),
      fc.nat(6 * HOUR_MS),
      (entry, journeys, elapsedMs) => {
        const offer = { ...entry, status: 'offered' };
        const nowMs = parseTime('00:00') + elapsedMs;
        const { verdict, gapBefore, gapAfter } = getAdvice(offer, journeys, nowMs);
        if (verdict !== 'enough_time') return;

        greenCount += 1;
        const serverSchedule = journeys.filter(({ status }) => isScheduledStatus(status));
        expect(findScheduleConflicts(offer, serverSchedule, { nowMs, minutesPer10Km: 30 })).toEqual([]);
        expect(isDriveKnown(gapBefore.earlier, offer)).toBe(true);
        expect(gapAfter === null || isDriveKnown(offer, gapAfter.later)).toBe(true);
      },
    ),
    { ...PROPERTY_OPTIONS, numRuns: 1500 },
  );
  expect(greenCount).toBeGreaterThan(50);
});
