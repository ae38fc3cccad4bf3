import type { Journey, JourneySummary, Offer } from './documents';
import { getDriveMinutes } from './drive-time';
import { MINUTE_MS } from './durations';
import { isActiveStatus } from './journey-status';

/** A driver is due at a pickup this long before its time. */
const ARRIVAL_MARGIN_MINUTES = 15;
const MIN_GAP_WITHOUT_DRIVE_TIME_MS = 30 * MINUTE_MS;

export type JourneyInterval = Pick<JourneySummary, 'pickup_time' | 'duration_minutes'>;

/** A journey, or the journey of an offer. `id` is the journey's. */
export type ScheduleEntry = JourneySummary & Pick<Journey, 'id' | 'status' | 'status_changed_at'>;

export interface ScheduleParameters {
  nowMs: number;
  /** `drive_minutes_per_10_km` of the operator's settings. */
  minutesPer10Km: number;
}

/** The time between two journeys of one driver. */
export interface ScheduleGap {
  earlier: ScheduleEntry;
  later: ScheduleEntry;
  /** Negative when the journeys overlap. */
  durationMs: number;
  /** Null, like `leaveByMs`, when the drive time is not known. */
  driveMinutes: number | null;
  leaveByMs: number | null;
  isConflict: boolean;
}

export function getOfferEntry(offer: Offer): ScheduleEntry {
  return { ...offer.journey_summary, id: offer.journey_id, status: 'offered', status_changed_at: offer.created_at };
}

export function getEndTime(interval: JourneyInterval): number {
  return interval.pickup_time + interval.duration_minutes * MINUTE_MS;
}

/** A running trip lasts from the later of its pickup time and its boarding, and never ends before `nowMs`. */
export function getExpectedEndTime(entry: ScheduleEntry, nowMs: number): number {
  if (!isActiveStatus(entry.status)) return getEndTime(entry);
  const boardingTimeMs = entry.status === 'on_board' ? entry.status_changed_at : nowMs;
  return Math.max(nowMs, Math.max(entry.pickup_time, boardingTimeMs) + entry.duration_minutes * MINUTE_MS);
}

/** Orders entries as they will be driven. A running trip is first, since no other can start until it ends. */
export function compareScheduleEntries(first: ScheduleEntry, second: ScheduleEntry): number {
  return (
    Number(isActiveStatus(second.status)) - Number(isActiveStatus(first.status)) ||
    first.pickup_time - second.pickup_time
  );
}

export function getScheduleGap(
  first: ScheduleEntry,
  second: ScheduleEntry,
  parameters: ScheduleParameters,
): ScheduleGap {
  const [earlier, later] = compareScheduleEntries(first, second) < 0 ? [first, second] : [second, first];
  const endTimeMs = getExpectedEndTime(earlier, parameters.nowMs);
  const durationMs = later.pickup_time - endTimeMs;
  const driveMinutes = getDriveMinutes(earlier, later, parameters.minutesPer10Km);
  const leaveByMs =
    driveMinutes === null ? null : later.pickup_time - (driveMinutes + ARRIVAL_MARGIN_MINUTES) * MINUTE_MS;
  const isConflict = leaveByMs === null ? durationMs < MIN_GAP_WITHOUT_DRIVE_TIME_MS : leaveByMs < endTimeMs;
  return { earlier, later, durationMs, driveMinutes, leaveByMs, isConflict };
}

/** Returns the journeys in `schedule` that conflict with `candidate`, smallest gap first. */
export function findScheduleConflicts<Entry extends ScheduleEntry>(
  candidate: ScheduleEntry,
  schedule: readonly Entry[],
  parameters: ScheduleParameters,
): Entry[] {
  const getGap = (entry: Entry) => getScheduleGap(candidate, entry, parameters);
  return schedule
    .filter((entry) => entry.id !== candidate.id && getGap(entry).isConflict)
    .sort((first, second) => getGap(first).durationMs - getGap(second).durationMs);
}
