import {
  getScheduleGap,
  MINUTE_MS,
  type JourneyInterval,
  type ScheduleEntry,
  type ScheduleGap,
  type ScheduleParameters,
  type Shift,
} from '@landau/domain';

import { translate } from '@/locales/translate';

import { formatApproximateDuration, formatDuration } from './duration';
import type { Formatter } from './formatter';

/** The pickup time by which a sentence about `subject` names `other`: `14:30`, or `23:00 (Tue 12 Jan)`. */
export function formatOtherPickup(subject: JourneyInterval, other: JourneyInterval, formatter: Formatter): string {
  const time = formatter.formatTime(other.pickup_time);
  const day = formatter.formatDay(other.pickup_time);
  return day === formatter.formatDay(subject.pickup_time) ? time : translate('schedule.timeOnDay', { time, day });
}

/** Says how `subject` conflicts with the driver's `other` journey: `You could be late for your 14:30 pickup`. */
export function formatConflict(
  subject: ScheduleEntry,
  other: ScheduleEntry,
  parameters: ScheduleParameters,
  formatter: Formatter,
): string {
  const gap = getScheduleGap(subject, other, parameters);
  const time = formatOtherPickup(subject, other, formatter);
  if (gap.durationMs < 0) return translate('schedule.overlaps', { time });
  return gap.later === subject ? translate('schedule.lateForThis') : translate('schedule.lateForOther', { time });
}

/** `20 h from 09:40 today with no 8-hour rest` */
export function formatLongShift({ startMs, endMs }: Shift, formatter: Formatter): string {
  return translate('schedule.longShift', {
    duration: formatApproximateDuration(endMs - startMs),
    start: formatter.formatTimeAndDay(startMs),
  });
}

/** `About 1 h drive · leave by 11:45`, `20 min for a drive of about 30 min` */
export function formatGap(
  { durationMs, driveMinutes, leaveByMs, isConflict }: ScheduleGap,
  formatter: Formatter,
): string {
  if (durationMs < 0) return translate('schedule.gap.overlap');
  const duration = formatDuration(Math.floor(durationMs / MINUTE_MS));
  if (driveMinutes === null || leaveByMs === null) return translate('schedule.gap.unknown', { duration });
  if (driveMinutes === 0) return translate('schedule.gap.sameAddress', { duration });

  const drive = formatDuration(driveMinutes);
  if (isConflict) return translate('schedule.gap.tooShort', { duration, drive });
  return translate('schedule.gap.leaveBy', { drive, time: formatter.formatTime(leaveByMs) });
}
