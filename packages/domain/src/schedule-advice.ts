import {
  compareScheduleEntries,
  findScheduleConflicts,
  getExpectedEndTime,
  getScheduleGap,
  type ScheduleEntry,
  type ScheduleGap,
  type ScheduleParameters,
} from './schedule';
import { isLongShift, listShifts, type Shift } from './shifts';

/** In order of precedence. Only `enough_time` says that the driver can get there. */
export type ScheduleVerdict = 'conflict' | 'long_shift' | 'drive_time_unknown' | 'enough_time' | 'no_conflict';

export interface ScheduleAdvice {
  verdict: ScheduleVerdict;
  /** Smallest gap first. The server refuses the candidate until each of these is confirmed. */
  conflicts: ScheduleEntry[];
  /** The gaps to the nearest unfinished journeys in `shift`. */
  gapBefore: ScheduleGap | null;
  gapAfter: ScheduleGap | null;
  shift: Shift;
}

function findSmallestGap(candidate: ScheduleEntry, entries: ScheduleEntry[], parameters: ScheduleParameters) {
  const gaps = entries.map((entry) => getScheduleGap(candidate, entry, parameters));
  return gaps.sort((first, second) => first.durationMs - second.durationMs)[0] ?? null;
}

/** A journey that is late to start cannot end at its booked time, so it counts as starting now. */
function canLeaveInTime({ earlier, leaveByMs }: ScheduleGap, nowMs: number): boolean {
  const status = earlier.status === 'assigned' ? 'en_route_pickup' : earlier.status;
  return leaveByMs !== null && leaveByMs >= getExpectedEndTime({ ...earlier, status }, nowMs);
}

function getVerdict(advice: Omit<ScheduleAdvice, 'verdict'>, nowMs: number): ScheduleVerdict {
  const { conflicts, gapBefore, gapAfter, shift } = advice;
  if (conflicts.length > 0) return 'conflict';
  if (isLongShift(shift)) return 'long_shift';
  if (gapBefore?.driveMinutes === null || gapAfter?.driveMinutes === null) return 'drive_time_unknown';
  return gapBefore && canLeaveInTime(gapBefore, nowMs) ? 'enough_time' : 'no_conflict';
}

/** Says how `candidate` fits one driver's `journeys`: the unfinished ones, and completed ones, which count for rest. */
export function getScheduleAdvice(
  candidate: ScheduleEntry,
  journeys: readonly ScheduleEntry[],
  parameters: ScheduleParameters,
): ScheduleAdvice {
  const isOtherUnfinished = (entry: ScheduleEntry) => entry !== candidate && entry.status !== 'completed';
  const otherJourneys = journeys.filter(({ id }) => id !== candidate.id);
  const shift = listShifts([...otherJourneys, candidate], parameters.nowMs).find(({ entries }) =>
    entries.includes(candidate),
  );
  if (!shift) throw new Error(`getScheduleAdvice: no shift contains journey ${candidate.id}`);

  const neighbours = shift.entries.filter(isOtherUnfinished);
  const laterNeighbours = neighbours.filter((entry) => compareScheduleEntries(candidate, entry) < 0);
  const earlierNeighbours = neighbours.filter((entry) => compareScheduleEntries(candidate, entry) >= 0);
  const advice = {
    conflicts: findScheduleConflicts(candidate, otherJourneys.filter(isOtherUnfinished), parameters),
    gapBefore: findSmallestGap(candidate, earlierNeighbours, parameters),
    gapAfter: findSmallestGap(candidate, laterNeighbours, parameters),
    shift,
  };
  return { ...advice, verdict: getVerdict(advice, parameters.nowMs) };
}
