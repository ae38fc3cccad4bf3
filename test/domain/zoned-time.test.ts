import { execFileSync } from 'node:child_process';

import { addCalendarDays, createZonedCalendar, MINUTE_MS } from '@landau/domain';
import fc from 'fast-check';

import { NOW_MS, PROPERTY_OPTIONS } from './fixtures';

const london = createZonedCalendar('Europe/London');

const parseRange = (start, end) => ({ startMs: Date.parse(start), endMs: Date.parse(end) });

test.each([
  ['Europe/London', '2027-07-01T22:59Z', '2027-07-01', '23:59'],
  ['Europe/London', '2027-07-01T23:00Z', '2027-07-02', '00:00'],
  ['Europe/London', '2027-07-01T23:30Z', '2027-07-02', '00:30'],
  ['Asia/Kathmandu', '2027-01-01T00:00Z', '2027-01-01', '05:45'],
  ['Pacific/Kiritimati', '2027-12-31T10:00Z', '2028-01-01', '00:00'],
])('in %s, %s is %s %s', (timeZone, instant, date, time) => {
  expect(createZonedCalendar(timeZone).getWallTime(Date.parse(instant))).toEqual({ date, time });
});

test("getWallTime is right inside the device's own daylight-saving gap", () => {
  const script = `require('@landau/domain').createZonedCalendar('Europe/London').getWallTime(Date.parse('2027-03-14T02:30Z')).time`;

  // Jest gives each test a copy of process.env, so only a new process can have another zone.
  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--print', script], {
    env: { ...process.env, TZ: 'America/New_York' },
    encoding: 'utf8',
  });

  expect(output.trim()).toBe('02:30');
});

describe('findInstants', () => {
  test.each([
    ['Europe/London', '2027-03-28', '00:59', ['2027-03-28T00:59Z']],
    ['Europe/London', '2027-03-28', '01:30', []],
    ['Europe/London', '2027-03-28', '02:00', ['2027-03-28T01:00Z']],
    ['Europe/London', '2027-10-31', '01:30', ['2027-10-31T00:30Z', '2027-10-31T01:30Z']],
    ['Europe/London', '2027-10-31', '02:00', ['2027-10-31T02:00Z']],
    ['America/New_York', '2027-03-14', '02:30', []],
    ['Australia/Lord_Howe', '2027-04-04', '01:45', ['2027-04-03T14:45Z', '2027-04-03T15:15Z']],
  ])('in %s, %s %s occurs at %j', (timeZone, date, time, instants) => {
    expect(createZonedCalendar(timeZone).findInstants({ date, time })).toEqual(instants.map(Date.parse));
  });

  test.each([
    ['2027-02-30', '10:00'],
    ['2027-13-01', '10:00'],
    ['2027-01-01', '25:00'],
    ['', ''],
  ])('the invalid wall time %j %j never occurs', (date, time) => {
    expect(london.findInstants({ date, time })).toEqual([]);
  });

  test.each(['Europe/London', 'America/Santiago', 'Pacific/Chatham'])('inverts getWallTime in %s', (timeZone) => {
    const calendar = createZonedCalendar(timeZone);
    const property = fc.property(fc.nat(366 * 24 * 60), (offsetMinutes) => {
      const timeMs = NOW_MS + offsetMinutes * MINUTE_MS;
      expect(calendar.findInstants(calendar.getWallTime(timeMs))).toContain(timeMs);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

test.each([
  ['2027-03-22', '2027-03-22T00:00Z', '2027-03-28T23:00Z'],
  ['2027-03-28', '2027-03-22T00:00Z', '2027-03-28T23:00Z'],
  ['2027-01-01', '2026-12-28T00:00Z', '2027-01-04T00:00Z'],
])('the London week of %s is from %s to %s', (date, start, end) => {
  expect(london.getWeekRange(date)).toEqual(parseRange(start, end));
});

test.each([
  ['2027-10-31', '2027-09-30T23:00Z', '2027-11-01T00:00Z'],
  ['2028-02-29', '2028-02-01T00:00Z', '2028-03-01T00:00Z'],
])('the London month of %s is from %s to %s', (date, start, end) => {
  expect(london.getMonthRange(date)).toEqual(parseRange(start, end));
});

test('a month whose first midnight is skipped starts at the transition', () => {
  const { startMs } = createZonedCalendar('America/Asuncion').getMonthRange('2023-10-15');

  expect(startMs).toBe(Date.parse('2023-10-01T04:00Z'));
});

test.each([
  ['2027-12-31', 1, '2028-01-01'],
  ['2028-03-01', -1, '2028-02-29'],
])('%s plus %d days is %s', (date, dayCount, expected) => {
  expect(addCalendarDays(date, dayCount)).toBe(expected);
});
