import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';

import { DAY_MS, MINUTE_MS } from './durations';

/** What a clock on the wall shows in some time zone. */
export interface WallTime {
  /** `yyyy-MM-dd` */
  date: string;
  /** `HH:mm` */
  time: string;
}

/** A half-open interval of epoch milliseconds. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

export interface ZonedCalendar {
  getWallTime(timeMs: number): WallTime;
  /** Returns the instants that show `wallTime`: none when clocks skip it, two (earlier first) when they repeat it. */
  findInstants(wallTime: WallTime): number[];
  /** Returns the week from Monday that contains `date`. */
  getWeekRange(date: string): TimeRange;
  getMonthRange(date: string): TimeRange;
}

export function addCalendarDays(date: string, dayCount: number): string {
  return lightFormat(addDays(parseISO(date), dayCount), 'yyyy-MM-dd');
}

function parseAsUtc({ date, time }: WallTime): number {
  return Date.parse(`${date}T${time}:00Z`);
}

/**
 * Converts between instants and wall times in `timeZone`, whatever the zone of the device. It uses `Intl` directly
 * because date-fns-tz builds a local Date, which is an hour out inside the device's own daylight-saving gap.
 */
export function createZonedCalendar(timeZone: string): ZonedCalendar {
  const dateTimeFormat = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  });

  function getWallTime(timeMs: number): WallTime {
    const [month, day, year, hour, minute] = dateTimeFormat.format(timeMs).match(/\d+/g) ?? [];
    return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
  }

  function getOffset(timeMs: number): number {
    return parseAsUtc(getWallTime(timeMs)) - Math.floor(timeMs / MINUTE_MS) * MINUTE_MS;
  }

  /** Returns `wallTime` under the offset of the previous day, and under that of the next day. */
  function getCandidateInstants(wallTime: WallTime): [number, number] {
    const utcMs = parseAsUtc(wallTime);
    return [utcMs - getOffset(utcMs - DAY_MS), utcMs - getOffset(utcMs + DAY_MS)];
  }

  function findInstants(wallTime: WallTime): number[] {
    if (Number.isNaN(parseAsUtc(wallTime))) return [];
    // The comparison is by text, because `Date.parse` reads 30 February as a day in March.
    return [...new Set(getCandidateInstants(wallTime))].filter((timeMs) => {
      const { date, time } = getWallTime(timeMs);
      return date === wallTime.date && time === wallTime.time;
    });
  }

  function getDayStart(day: Date): number {
    const midnight = { date: lightFormat(day, 'yyyy-MM-dd'), time: '00:00' };
    // Where clocks skip midnight, the day starts at the transition.
    return findInstants(midnight)[0] ?? getCandidateInstants(midnight)[0];
  }

  return {
    getWallTime,
    findInstants,
    getWeekRange(date) {
      const monday = startOfISOWeek(parseISO(date));
      return { startMs: getDayStart(monday), endMs: getDayStart(addDays(monday, 7)) };
    },
    getMonthRange(date) {
      const firstDay = startOfMonth(parseISO(date));
      return { startMs: getDayStart(firstDay), endMs: getDayStart(addMonths(firstDay, 1)) };
    },
  };
}
