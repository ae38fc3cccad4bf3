import { addCalendarDays, createZonedCalendar, MINUTE_MS } from '@landau/domain';

import { DEV_OPERATOR } from '../config';

const ROUNDING_MS = 5 * MINUTE_MS;
const MORNING_TIME = '06:00';

/** Every assigned journey that is timed from now ends at least 30 minutes before this offset. */
const SHIFT_MINUTES = 9 * 60;

/** Each function returns a multiple of five minutes when its argument is one. */
export interface PickupTimes {
  getTimeFromNow(offsetMinutes: number): number;
  /** Counts from 06:00 tomorrow, or from the end of the current shift when that is later. */
  getTimeTomorrow(offsetMinutes: number): number;
  /** The `HH:mm` time `dayOffset` days from today, delayed by as much as `getTimeTomorrow` is. */
  getTimeOnDay(dayOffset: number, time: string): number;
}

export function createPickupTimes(nowMs: number, timeZone = DEV_OPERATOR.time_zone): PickupTimes {
  const calendar = createZonedCalendar(timeZone);
  const roundedNowMs = Math.ceil(nowMs / ROUNDING_MS) * ROUNDING_MS;
  const today = calendar.getWallTime(nowMs).date;
  const findTime = (dayOffset: number, time: string) =>
    Math.max(...calendar.findInstants({ date: addCalendarDays(today, dayOffset), time }));
  const morningMs = Math.max(findTime(1, MORNING_TIME), roundedNowMs + SHIFT_MINUTES * MINUTE_MS);
  return {
    getTimeFromNow: (offsetMinutes) => roundedNowMs + offsetMinutes * MINUTE_MS,
    getTimeTomorrow: (offsetMinutes) => morningMs + offsetMinutes * MINUTE_MS,
    getTimeOnDay: (dayOffset, time) => findTime(dayOffset, time) + morningMs - findTime(1, MORNING_TIME),
  };
}
