import { HOUR_MS } from './durations';
import { getExpectedEndTime, type ScheduleEntry } from './schedule';

export const MIN_REST_MS = 8 * HOUR_MS;
const MAX_SHIFT_MS = 15 * HOUR_MS;

/** A run of journeys whose gaps are under `MIN_REST_MS`. */
export interface Shift {
  /** In order of pickup time. */
  entries: ScheduleEntry[];
  startMs: number;
  endMs: number;
}

export function listShifts(entries: readonly ScheduleEntry[], nowMs: number): Shift[] {
  const shifts: Shift[] = [];
  for (const entry of [...entries].sort((first, second) => first.pickup_time - second.pickup_time)) {
    const endMs = getExpectedEndTime(entry, nowMs);
    const shift = shifts.at(-1);
    if (shift && entry.pickup_time - shift.endMs < MIN_REST_MS) {
      shift.entries.push(entry);
      shift.endMs = Math.max(shift.endMs, endMs);
    } else {
      shifts.push({ entries: [entry], startMs: entry.pickup_time, endMs });
    }
  }
  return shifts;
}

export function isLongShift(shift: Shift): boolean {
  return shift.endMs - shift.startMs > MAX_SHIFT_MS;
}
