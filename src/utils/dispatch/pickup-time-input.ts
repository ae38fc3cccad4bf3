import { isPickupTimeAllowed, MINUTE_MS, type WallTime, type ZonedCalendar } from '@landau/domain';

const MAX_UNCONFIRMED_AGE_MS = 15 * MINUTE_MS;

export interface PickupTimeInput extends WallTime {
  /** The stored pickup time, or the owner's choice where clocks repeat. Null after a change of date or time. */
  instantMs: number | null;
  isPastConfirmed?: boolean;
}

export interface PickupTimeContext {
  calendar: ZonedCalendar;
  nowMs: number;
  /** Stays valid however old it is, so an overdue journey can still be edited. */
  storedPickupTimeMs?: number;
}

type PickupTimeError =
  | 'dateRequired'
  | 'timeRequired'
  | 'timeSkipped'
  | 'occurrenceRequired'
  | 'timeTooEarly'
  | 'timeTooLate'
  | 'pastUnconfirmed';

export function parsePickupTime(
  input: PickupTimeInput,
  { calendar, nowMs, storedPickupTimeMs }: PickupTimeContext,
): { timeMs: number; error?: never } | { timeMs?: number; error: PickupTimeError } {
  if (input.date === '') return { error: 'dateRequired' };
  if (input.time === '') return { error: 'timeRequired' };

  const [timeMs, repeatedTimeMs] = input.instantMs === null ? calendar.findInstants(input) : [input.instantMs];
  if (timeMs === undefined) return { error: 'timeSkipped' };
  if (repeatedTimeMs !== undefined) return { error: 'occurrenceRequired' };
  if (timeMs === storedPickupTimeMs) return { timeMs };
  if (!isPickupTimeAllowed(timeMs, nowMs)) return { error: timeMs < nowMs ? 'timeTooEarly' : 'timeTooLate' };
  if (nowMs - timeMs > MAX_UNCONFIRMED_AGE_MS && !input.isPastConfirmed) return { timeMs, error: 'pastUnconfirmed' };
  return { timeMs };
}
