import type { JourneySummary } from './documents';
import { MINUTE_MS } from './durations';

const MIN_JOURNEY_GAP_MS = 30 * MINUTE_MS;

export type JourneyInterval = Pick<JourneySummary, 'pickup_time' | 'duration_minutes'>;

export function getEndTime(interval: JourneyInterval): number {
  return interval.pickup_time + interval.duration_minutes * MINUTE_MS;
}

/** Returns the time between two intervals in milliseconds, which is negative when they overlap. */
export function getIntervalGap(first: JourneyInterval, second: JourneyInterval): number {
  return Math.max(first.pickup_time, second.pickup_time) - Math.min(getEndTime(first), getEndTime(second));
}

/**
 * Returns the journeys in `schedule` that overlap `candidate` or are under 30 minutes from it, smallest gap first.
 * `candidate.id` is a journey id, so that a journey never conflicts with itself.
 */
export function findScheduleConflicts<Item extends JourneyInterval & { id: string }>(
  candidate: JourneyInterval & { id: string },
  schedule: readonly Item[],
): Item[] {
  return schedule
    .filter((journey) => journey.id !== candidate.id && getIntervalGap(candidate, journey) < MIN_JOURNEY_GAP_MS)
    .sort((first, second) => getIntervalGap(candidate, first) - getIntervalGap(candidate, second));
}
