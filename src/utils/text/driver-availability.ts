import {
  getExpectedEndTime,
  getScheduleGap,
  isActiveStatus,
  isLateToStart,
  type ScheduleAdvice,
  type ScheduleEntry,
  type ScheduleGap,
  type ScheduleParameters,
} from '@landau/domain';

import { translate } from '@/locales/translate';

import { formatDuration } from './duration';
import type { Formatter } from './formatter';
import { formatOtherPickup } from './schedule';

// The schedule verdicts as an owner reads them. `candidate` is the journey that needs a driver.

function formatDrive({ driveMinutes }: ScheduleGap): string {
  if (driveMinutes === null) return translate('dispatch.availability.driveUnknown');
  if (driveMinutes === 0) return translate('dispatch.availability.sameAddress');
  return translate('dispatch.availability.drive', { duration: formatDuration(driveMinutes) });
}

/** `Busy 13:00–17:00`, `Finishes 12:10 · about 25 min away`, `Next pickup 16:00 · drive time not known` */
function formatNeighbour(candidate: ScheduleEntry, gap: ScheduleGap, nowMs: number, formatter: Formatter): string {
  const other = gap.later === candidate ? gap.earlier : gap.later;
  const endTimeMs = getExpectedEndTime(other, nowMs);
  const values = {
    start: formatOtherPickup(candidate, other, formatter),
    end: formatOtherPickup(candidate, { ...other, pickup_time: endTimeMs }, formatter),
    drive: formatDrive(gap),
  };

  if (gap.durationMs < 0) {
    return translate(`dispatch.availability.${isActiveStatus(other.status) ? 'onTrip' : 'overlap'}`, values);
  }
  if (other === gap.later) return translate('dispatch.availability.after', values);
  return translate(`dispatch.availability.${isLateToStart(other, nowMs) ? 'lateBefore' : 'before'}`, values);
}

/** The worst conflict, or else the journeys before and after `candidate`, one a line. */
export function formatDriverVerdict(
  candidate: ScheduleEntry,
  { conflicts: [conflict], gapBefore, gapAfter }: ScheduleAdvice,
  parameters: ScheduleParameters,
  formatter: Formatter,
): string {
  const gaps = conflict ? [getScheduleGap(candidate, conflict, parameters)] : [gapBefore, gapAfter];
  const lines = gaps.flatMap((gap) => (gap ? formatNeighbour(candidate, gap, parameters.nowMs, formatter) : []));
  return lines.join('\n') || translate('dispatch.availability.noConflict');
}

/** `Daniel Mensah could be late for their 14:30 pickup` */
export function formatDriverConflict(
  candidate: ScheduleEntry,
  gap: ScheduleGap,
  driverName: string,
  formatter: Formatter,
): string {
  const other = gap.later === candidate ? gap.earlier : gap.later;
  const values = { name: driverName, time: formatOtherPickup(candidate, other, formatter) };
  if (gap.durationMs < 0) return translate('dispatch.conflict.overlaps', values);
  return translate(`dispatch.conflict.${other === gap.earlier ? 'lateForThis' : 'lateForOther'}`, values);
}
